import { X_LOGO_PATH } from '@pressrow/contract/x-logo';
import { FontAwesome } from '@react-native-vector-icons/fontawesome/static';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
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
  const colors = useColors();
  // This version of FontAwesome predates X's logo.
  if (name === 'x-logo')
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path d={X_LOGO_PATH} fill={colors[color]} />
      </Svg>
    );
  return (
    <FontAwesome aria-hidden name={name} size={size} color={colors[color]} />
  );
}
