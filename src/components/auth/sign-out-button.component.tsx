import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { showFailure } from '@/src/libs/toast';
import { confirm } from '@/src/store/useConfirm';
import { useSession } from '@/src/store/useSession';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const session = useSession(state => state.session);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await session?.signOut().catch(showFailure);
  }

  return (
    <Button
      variant="soft-danger"
      icon="sign-out"
      label={t('auth.signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
