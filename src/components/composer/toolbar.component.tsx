import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import type { IconAction } from '@/src/types/ui.type';

export function Toolbar({
  actions,
}: {
  actions: (IconAction & { disabled?: boolean })[];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap px-2">
      {actions.map(({ icon, label, disabled, onPress }) => (
        <Pressable
          key={label}
          disabled={disabled}
          className={`grow items-center gap-1 px-1 py-2 ${disabled ? 'opacity-40' : ''}`}
          onPress={onPress}
        >
          <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} size={17} color="primary" />
          </View>
          <Text variant="label">{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
