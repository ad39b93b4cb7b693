import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import type { IconAction } from '@/src/types/ui.type';

/** Above this, a word no longer fits one of five columns on a 320 px screen. */
const MAX_LABEL_SCALE = 1.3;

export function Toolbar({
  actions,
}: {
  actions: (IconAction & { disabled?: boolean })[];
}): ReactNode {
  return (
    <View className="flex-row px-1">
      {actions.map(({ icon, label, disabled, onPress }) => (
        <Pressable
          key={label}
          disabled={disabled}
          className={`flex-1 items-center gap-1 py-2 ${disabled ? 'opacity-40' : ''}`}
          onPress={onPress}
        >
          <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} size={17} color="primary" />
          </View>
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className="text-center"
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
