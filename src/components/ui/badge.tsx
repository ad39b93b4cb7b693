import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/src/types/ui.type';
import { Icon } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tints';

const GROUNDS = { ...TINTS, live: 'bg-danger' };
const LARGEST_COUNT = 99;

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tint | 'live';
}

/** A state in a word, such as Live, Draft or Flagged. */
export function Badge({ label, icon, tone = 'muted' }: BadgeProps): ReactNode {
  const color = tone === 'live' ? 'on-primary' : tone;
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-md px-1.5 py-0.5 ${GROUNDS[tone]}`}
    >
      {icon && <Icon name={icon} size={11} color={color} />}
      <Text
        variant="label"
        tone={color}
        className={tone === 'live' ? 'uppercase' : 'shrink'}
      >
        {label}
      </Text>
    </View>
  );
}

interface CountPillProps {
  count: number;
  icon?: IconName;
  /** What is read aloud, such as "3 unread". */
  label?: string;
  /** Grey, for a count that asks for nothing. */
  isQuiet?: boolean;
}

/** Draws nothing at zero. */
export function CountPill({
  count,
  icon,
  label,
  isQuiet,
}: CountPillProps): ReactNode {
  if (count <= 0) return null;
  const color = isQuiet ? 'muted' : 'on-primary';
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      className={`min-w-[20px] flex-row items-center justify-center gap-1 rounded-full px-1.5 py-0.5 ${GROUNDS[isQuiet ? 'muted' : 'live']}`}
    >
      {icon && <Icon name={icon} size={11} color={color} />}
      <Text variant="label" tone={color}>
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </View>
  );
}
