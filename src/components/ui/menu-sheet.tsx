import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconAction } from '@/src/types/ui.type';
import { ConfirmSheet } from './confirm-sheet';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

interface MenuSheetProps {
  title: string;
  /** Entries that are false are left out. */
  actions: (IconAction | false)[];
  onClosed(): void;
}

/** Opens when mounted. The chosen action runs once the menu has gone, so it may open another sheet. */
export function MenuSheet({
  title,
  actions,
  onClosed,
}: MenuSheetProps): ReactNode {
  const [outcome, setOutcome] = useState<{ chosen?: IconAction } | null>(null);
  const close = (chosen?: IconAction): void =>
    setOutcome(first => first ?? { chosen });
  return (
    <SheetFrame
      isOpen={outcome === null}
      title={title}
      onClose={() => close()}
      onClosed={() => {
        onClosed();
        outcome?.chosen?.onPress();
      }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="pb-3"
      >
        {actions
          .filter(action => action !== false)
          .map(action => (
            <Pressable
              key={action.label}
              feedback="fill"
              className="flex-row items-center gap-4 px-5 py-4"
              onPress={() => close(action)}
            >
              <View className="w-6 items-center">
                <Icon
                  name={action.icon}
                  color={action.isDestructive ? 'danger' : 'primary'}
                />
              </View>
              <Text
                variant="action"
                tone={action.isDestructive ? 'danger' : 'ink'}
                className="flex-1"
              >
                {action.label}
              </Text>
            </Pressable>
          ))}
      </ScrollView>
      {outcome === null && <ConfirmSheet />}
    </SheetFrame>
  );
}
