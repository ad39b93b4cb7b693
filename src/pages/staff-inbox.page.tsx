import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/src/components/support/offline-banner.component';
import { ThreadList } from '@/src/components/support/thread-list.component';
import { Screen } from '@/src/components/ui/screen';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { useSession } from '@/src/store/useSession';
import type { Navigation } from '@/src/types/route.type';

export function StaffInboxPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const session = useSession(state => state.session);
  const [isWaiting, setIsWaiting] = useState(true);
  if (!session) return null;
  return (
    <Screen
      title={t('support.inbox.title')}
      action={{
        icon: 'user-circle-o',
        label: t('settings.profile.title'),
        onPress: () => navigation.navigate('Profile'),
      }}
    >
      <TopTabs>
        <TopTab
          label={t('support.inbox.waiting')}
          isChosen={isWaiting}
          onPress={() => setIsWaiting(true)}
        />
        <TopTab
          label={t('support.inbox.answered')}
          isChosen={!isWaiting}
          onPress={() => setIsWaiting(false)}
        />
      </TopTabs>
      <OfflineBanner />
      <ThreadList session={session} isWaiting={isWaiting} />
    </Screen>
  );
}
