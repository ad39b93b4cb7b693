import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Action } from '@/src/types/ui.type';
import { Pressable } from './pressable';
import { Text } from './text';

/** The one row under the console's tabs: a pane's lists, then `actions`. The tabs scroll when they don't fit. */
export function SegmentedTabs({
  actions,
  children,
}: PropsWithChildren<{ actions: ReactNode }>): ReactNode {
  return (
    <View className="flex-row items-center gap-1 border-b border-line py-1 pl-2 pr-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="rounded-xl bg-sunken"
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row">
          {children}
        </View>
      </ScrollView>
      {actions}
    </View>
  );
}

interface SegmentedTabProps extends Action {
  isSelected: boolean;
  /** A second line, such as a count. */
  detail?: string;
  /** Draws `detail` in red. */
  isUrgent?: boolean;
}

export function SegmentedTab({
  label,
  isSelected,
  detail,
  isUrgent,
  onPress,
}: SegmentedTabProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      className="min-w-[60px] grow p-0.5"
      onPress={onPress}
    >
      <View
        className={`grow items-center justify-center rounded-[10px] border px-1 ${isSelected ? 'border-primary bg-surface' : 'border-transparent'}`}
      >
        <Text
          variant="strong"
          tone={isSelected ? 'primary' : 'ink'}
          className="leading-[18px]"
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="label" tone={isUrgent ? 'danger' : 'muted'}>
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
