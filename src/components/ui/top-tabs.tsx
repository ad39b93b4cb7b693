import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import type { Action } from '@/src/types/ui.type';
import { CountPill } from './badge';
import { Pressable } from './pressable';
import { Text } from './text';

interface TopTabsProps {
  /** The end to scroll to when the tabs don't fit, so that the selected one is in view. */
  visibleEdge?: 'start' | 'end';
}

/** Its tabs share the width, and scroll when they don't fit. */
export function TopTabs({
  visibleEdge,
  children,
}: PropsWithChildren<TopTabsProps>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToEdge(): void {
    if (visibleEdge === 'start') scrollRef.current?.scrollTo({ x: 0 });
    if (visibleEdge === 'end') scrollRef.current?.scrollToEnd();
  }

  useEffect(scrollToEdge, [visibleEdge]);
  return (
    <View className="border-b border-line">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        onLayout={scrollToEdge}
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
