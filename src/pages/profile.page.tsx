import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '@/src/components/settings/account-actions.component';
import { ProfileForm } from '@/src/components/settings/profile-form.component';
import { Screen } from '@/src/components/ui/screen';
import { useSession } from '@/src/store/useSession';

export function ProfilePage(): ReactNode {
  const { t } = useTranslation();
  const { session, me, membership } = useSession();
  if (!session || !me) return null;
  return (
    <Screen title={t('settings.profile.title')}>
      <ProfileForm session={session} me={me}>
        {!membership && <AccountActions />}
      </ProfileForm>
    </Screen>
  );
}
