import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { ListRow } from '@/src/components/ui/list-row';
import { useMay } from '@/src/providers/newsroom.provider';
import type { Navigation } from '@/src/types/route.type';
import { useConnectionList } from './useConnectionList';

export function ConnectionsSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const hasExpired = useConnectionList()?.items.some(
    ({ status }) => status === 'expired',
  );
  if (!useMay('connections.read')) return null;
  return (
    <ListRow
      title={t('connections.title')}
      subtitle={t('connections.settingsHint')}
      leading={<Avatar icon="plug" />}
      trailing={
        hasExpired ? (
          <Badge tone="warning" label={t('connections.statuses.expired')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Connections')}
    />
  );
}
