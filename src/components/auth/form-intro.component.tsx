import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Banner } from '@/src/components/ui/banner';
import { Text } from '@/src/components/ui/text';
import { useIsShortWindow } from '@/src/components/ui/useIsShortWindow';
import { useSession } from '@/src/store/useSession';
import type { IconName } from '@/src/types/ui.type';

interface FormIntroProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The server that a mailed link names. */
  linkServerUrl?: string;
}

/** Introduces a form that takes a mailed code, and says when submitting it would change the server or the user. */
export function FormIntro({
  icon,
  title,
  hint,
  linkServerUrl,
}: FormIntroProps): ReactNode {
  const { t } = useTranslation();
  const { me, serverUrl } = useSession();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <View className="items-center gap-2">
        {!isShortWindow && (
          <View className="pb-2 pt-4">
            <Avatar icon={icon} size="large" />
          </View>
        )}
        <Text variant="display" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" className="max-w-full text-center">
          {hint}
        </Text>
      </View>
      {linkServerUrl !== undefined && linkServerUrl !== serverUrl && (
        <Banner
          tone="warning"
          isInset
          message={t('auth.server.switchMessage', {
            next: linkServerUrl,
            current: serverUrl,
          })}
        />
      )}
      {me && (
        <Banner
          tone="muted"
          isInset
          message={t('auth.replacesAccount', { email: me.email })}
        />
      )}
    </>
  );
}
