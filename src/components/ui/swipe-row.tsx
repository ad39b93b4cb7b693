import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { IconAction } from '@/src/types/ui.type';
import { Icon } from './icon';
import { Text } from './text';

interface SwipeRowProps {
  /** Shown on the left, and run by a swipe to the right. */
  leading?: IconAction;
  /** Shown on the right, and run by a swipe to the left. */
  trailing?: IconAction;
  /** Turns the gesture off without remounting the row, which leaving out both actions does. */
  disabled?: boolean;
}

function Underlay({ icon, label, isDestructive }: IconAction): ReactNode {
  return (
    <View
      aria-hidden
      className={`w-28 items-center justify-center gap-1 ${isDestructive ? 'bg-danger' : 'bg-primary'}`}
    >
      <Icon name={icon} color="on-primary" />
      <Text variant="label" tone="on-primary">
        {label}
      </Text>
    </View>
  );
}

/** A shortcut only: give the row a button for each action too. */
export function SwipeRow({
  leading,
  trailing,
  disabled,
  children,
}: PropsWithChildren<SwipeRowProps>): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  // A list may hand this row to another item mid-swipe. The swipe is for the one that was touched.
  const touched = useRef<SwipeRowProps>({});
  if (!leading && !trailing) return children;
  return (
    <Swipeable
      ref={row}
      enabled={!disabled}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leading && (() => <Underlay {...leading} />)}
      renderRightActions={trailing && (() => <Underlay {...trailing} />)}
      onSwipeableOpenStartDrag={() => {
        touched.current = { leading, trailing };
      }}
      onSwipeableWillOpen={direction => {
        row.current?.close();
        touched.current[
          direction === SwipeDirection.RIGHT ? 'leading' : 'trailing'
        ]?.onPress();
        touched.current = {};
      }}
    >
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
