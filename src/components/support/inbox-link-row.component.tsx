import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/src/components/ui/avatar';
import { ListRow } from '@/src/components/ui/list-row';
import type { Navigation } from '@/src/types/route.type';

export function InboxLinkRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <ListRow
      title={t('support.inbox.title')}
      subtitle={t('support.inbox.hint')}
      leading={<Avatar icon="inbox" />}
      onPress={() => navigation.navigate('StaffInbox')}
    />
  );
}
