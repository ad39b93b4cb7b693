import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useDevice } from '@/src/providers/device.provider';
import type { Action, IconName } from '@/src/types/ui.type';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { TINTS, type Tint } from './tints';

const ICONS: Record<Tint, IconName> = {
  primary: 'info-circle',
  muted: 'info-circle',
  warning: 'exclamation-triangle',
  danger: 'exclamation-circle',
};

interface BannerProps {
  message: string;
  tone?: Tint;
  icon?: IconName;
  action?: Action;
  /** Rounded, to sit among fields. Otherwise it runs from edge to edge. */
  isInset?: boolean;
}

export function Banner({
  message,
  tone = 'primary',
  icon = ICONS[tone],
  action,
  isInset,
}: BannerProps): ReactNode {
  const { screenReader } = useDevice();
  const isError = tone === 'danger';

  // iOS ignores `aria-live`.
  useEffect(() => {
    if (isError && Platform.OS === 'ios') screenReader.announce(message);
  }, [isError, message, screenReader]);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row items-center gap-3 px-4 ${TINTS[tone]} ${isInset ? 'rounded-2xl py-1' : ''}`}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text variant="secondary" tone={tone} className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Pressable
          className="max-w-[45%] justify-center"
          onPress={() => action.onPress()}
        >
          <Text variant="strong" tone={tone} className="text-center underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
