import type { NotificationSwitches } from '@pressrow/contract/account.type';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/src/components/ui/banner';
import { SectionTitle } from '@/src/components/ui/list-row';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { Text } from '@/src/components/ui/text';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { updateProfile } from '@/src/service/profile.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';

/** Shows the new value while it is being saved, and the stored value again if saving fails. */
function NotificationSwitch({
  name,
}: {
  name: keyof NotificationSwitches;
}): ReactNode {
  const { t } = useTranslation();
  const { session, me } = useNewsroom();
  const { isBusy, runAction } = useAsyncAction();
  const [pendingValue, setPendingValue] = useState(false);

  function saveValue(value: boolean): Promise<void> {
    setPendingValue(value);
    return updateProfile(session, { notifications: { [name]: value } });
  }

  return (
    <View className="border-b border-line px-3 py-2">
      <SwitchRow
        label={t(`settings.notifications.${name}`)}
        hint={t(`settings.notifications.${name}Hint`)}
        value={isBusy ? pendingValue : me.notifications[name]}
        onChange={value => runAction(() => saveValue(value))}
      />
    </View>
  );
}

/** Renders nothing unless the system denies the notification permission. */
function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const [isDenied, setIsDenied] = useState(false);

  useFocusEffect(
    useCallback(() => {
      permissions
        .request('notifications')
        .then(isGranted => setIsDenied(!isGranted), showFailure);
    }, [permissions]),
  );

  function openSystemSettings(): void {
    setIsDenied(false);
    permissions.openSettings().catch(showFailure);
  }

  if (!isDenied) return null;
  return (
    <Banner
      tone="warning"
      message={t('settings.notifications.denied')}
      action={{ label: t('media.openSettings'), onPress: openSystemSettings }}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { pendingChat, queuedIncidents } = useNewsroom().me.notifications;
  const mayManageConnections = useMay('connections.manage');
  return (
    <>
      <SectionTitle>{t('settings.notifications.localTitle')}</SectionTitle>
      <Text variant="secondary" className="px-4 pb-2">
        {t('settings.notifications.localHint')}
      </Text>
      {(pendingChat || queuedIncidents) && <PermissionBanner />}
      <NotificationSwitch name="pendingChat" />
      <NotificationSwitch name="queuedIncidents" />
      <SectionTitle>{t('settings.notifications.mailTitle')}</SectionTitle>
      <NotificationSwitch name="supportReplies" />
      {mayManageConnections && <NotificationSwitch name="expiredConnections" />}
    </>
  );
}
