import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutButton } from '@/src/components/auth/sign-out-button.component';
import { Button } from '@/src/components/ui/button';
import { useSession } from '@/src/store/useSession';
import type { Navigation } from '@/src/types/route.type';

/** Accept invite, and Sign out for a user who cannot reach Settings because no organisation is open. */
export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const membership = useSession(state => state.membership);
  return (
    <View className="gap-2">
      <Button
        variant="outline"
        label={t('auth.invite.accept')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      {!membership && <SignOutButton />}
    </View>
  );
}
