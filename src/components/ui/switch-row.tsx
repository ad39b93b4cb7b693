import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Pressable } from './pressable';
import { Text } from './text';

const track = tv({
  base: 'w-[52px] rounded-full p-1',
  variants: {
    value: { true: 'items-end bg-primary', false: 'items-start bg-muted/70' },
    disabled: { true: 'opacity-40' },
  },
});

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  hint,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      className="flex-row items-center gap-4 p-1"
      onPress={() => onChange(!value)}
    >
      <View className="flex-1">
        <Text variant="action">{label}</Text>
        {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
      </View>
      <View className={track({ value, disabled })}>
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}
