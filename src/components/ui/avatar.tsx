import { initials } from '@pressrow/contract/initials';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import type { IconName } from '@/src/types/ui.type';
import { Icon } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tints';

const SIZES = {
  small: { box: 'h-8 w-8', icon: 14, text: 'label' },
  regular: { box: 'h-12 w-12', icon: 20, text: 'title' },
  large: { box: 'h-20 w-20', icon: 34, text: 'display' },
} as const;

interface AvatarProps {
  /** Its initials show until the picture has loaded, and when there is none. */
  name?: string;
  uri?: string | null;
  /** For a row that is no person, or a name with no letters. */
  icon?: IconName;
  size?: keyof typeof SIZES;
  tone?: Tint;
}

export function Avatar({
  name = '',
  uri,
  icon = 'user',
  size = 'regular',
  tone = 'primary',
}: AvatarProps): ReactNode {
  const [loadedUri, setLoadedUri] = useState<string>();
  const letters = initials(name);
  const sizes = SIZES[size];
  const fallback = letters ? (
    <Text aria-hidden variant={sizes.text} tone={tone} allowFontScaling={false}>
      {letters}
    </Text>
  ) : (
    <Icon name={icon} size={sizes.icon} color={tone} />
  );
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-full ${sizes.box} ${TINTS[tone]}`}
    >
      {(!uri || uri !== loadedUri) && fallback}
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={name}
          className="absolute inset-0"
          onLoad={() => setLoadedUri(uri)}
        />
      ) : null}
    </View>
  );
}
