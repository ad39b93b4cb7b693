import {
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { failureText } from '@/src/libs/i18n';
import { useDevice, useIsOnline } from '@/src/providers/device.provider';
import type { Action, IconName } from '@/src/types/ui.type';
import { Avatar } from './avatar';
import { Button } from './button';
import { Spinner } from './spinner';
import { Text } from './text';
import type { Tint } from './tints';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tint;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-8"
    >
      <View className="w-full max-w-sm items-center gap-2">
        <Avatar icon={icon} size="large" tone={tone} />
        <Text variant="heading" className="pt-2 text-center">
          {title}
        </Text>
        {Boolean(hint) && (
          <Text variant="secondary" className="max-w-full text-center">
            {hint}
          </Text>
        )}
        {action && <Button className="mt-3 px-8" {...action} />}
        {children}
      </View>
    </ScrollView>
  );
}

/** Shows a spinner or, after a `failure`, the offline or error state. Calls `onRetry` on a tap, or when the device reconnects. */
export function PendingState({
  failure,
  onRetry,
}: {
  failure: unknown;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = { label: t('common.retry'), onPress: onRetry };
  const { online } = useDevice();
  const handleConnectivity = useEffectEvent((isConnected: boolean) => {
    if (isConnected && failure) onRetry();
  });
  useEffect(
    () => online.subscribe(isConnected => handleConnectivity(isConnected)),
    [online],
  );

  if (!failure) {
    return (
      <View className="flex-1 items-center justify-center p-8">
        <Spinner size="large" />
      </View>
    );
  }
  return isOnline ? (
    <EmptyState
      icon="exclamation"
      tone="danger"
      title={t('common.notLoaded')}
      hint={failureText(failure)}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="plane"
      tone="warning"
      title={t('common.offline')}
      hint={t('common.offlineHint')}
      action={retry}
    />
  );
}
