import { FontAwesome } from '@react-native-vector-icons/fontawesome/static';
import type { ReactNode } from 'react';
import { useColors, type ColorToken } from '@/src/libs/theme';
import type { IconName } from '@/src/types/ui.type';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'muted',
}: IconProps): ReactNode {
  return (
    <FontAwesome
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  );
}
