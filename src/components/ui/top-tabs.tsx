import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Action } from '@/src/types/ui.type';
import { CountPill } from './badge';
import { Pressable } from './pressable';
import { Text } from './text';

/** Its tabs share the width, and scroll when they don't fit. */
export function TopTabs({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="border-b border-line">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row">
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

interface TopTabProps extends Action {
  isChosen: boolean;
  count?: number;
  /** Grey, for a count that asks for nothing. */
  isQuiet?: boolean;
}

export function TopTab({
  label,
  isChosen,
  count = 0,
  isQuiet,
  onPress,
}: TopTabProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-selected={isChosen}
      feedback="fill"
      className="min-h-[48px] grow flex-row items-center justify-center gap-1.5 px-2.5"
      onPress={onPress}
    >
      <Text variant="strong" tone={isChosen ? 'primary' : 'muted'}>
        {label}
      </Text>
      <CountPill count={count} isQuiet={isQuiet} />
      {isChosen && (
        <View className="absolute inset-x-2 bottom-0 h-[3px] rounded-t-full bg-primary" />
      )}
    </Pressable>
  );
}
