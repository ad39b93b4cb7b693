import { createPressable } from '@gluestack-ui/core/pressable/creator';
import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps,
} from 'react-native';
import { tv } from 'tailwind-variants';

const Root = createPressable<PressableProps>({ Root: NativePressable });

const pressable = tv({
  base: 'min-h-[44px] min-w-[44px]',
  variants: {
    feedback: {
      fade: 'data-[active=true]:opacity-60',
      fill: 'data-[active=true]:bg-sunken',
    },
  },
});

/** Whatever can be tapped: a button by default, big enough for a thumb, and visibly pressed. */
export function Pressable({
  feedback = 'fade',
  className,
  ...props
}: PressableProps & { feedback?: 'fade' | 'fill' }): ReactNode {
  return (
    <Root
      role="button"
      className={pressable({ feedback, className })}
      {...props}
    />
  );
}
