import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { tv } from 'tailwind-variants';
import type { Action, IconName } from '@/src/types/ui.type';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const chip = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full px-3 py-2',
  variants: { isChosen: { true: 'bg-primary', false: 'bg-sunken' } },
});

interface ChipProps extends Action {
  icon?: IconName;
  isChosen: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

/** On its own, a filter or a flag that is on or off. */
export function Chip({
  label,
  icon,
  isChosen,
  role = 'checkbox',
  ...props
}: ChipProps): ReactNode {
  const restingTone = props.disabled ? 'muted' : 'ink';
  const tone = isChosen ? 'on-primary' : restingTone;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      className="justify-center"
      {...props}
    >
      <View className={chip({ isChosen })}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="strong" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChoiceChipsProps<Value> {
  /** Read aloud. Wrap the chips in a `Field` to show it too. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  disabled?: boolean;
  /** One line that scrolls, for a filter above a list. */
  isStrip?: boolean;
  onChange(value: Value): void;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  disabled,
  isStrip,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-1.5 ${isStrip ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isChosen={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isStrip) return chips;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
