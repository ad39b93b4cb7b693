import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { tv } from 'tailwind-variants';
import type { Action, IconName } from '@/src/types/ui.type';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

const TONES = {
  solid: 'on-primary',
  danger: 'on-primary',
  soft: 'primary',
  'soft-danger': 'danger',
  outline: 'ink',
  ghost: 'primary',
  plain: 'muted',
  header: 'on-header',
} as const;

const button = tv({
  base: 'flex-row items-center justify-center gap-2',
  variants: {
    variant: {
      solid: 'bg-primary',
      danger: 'bg-danger',
      soft: 'bg-tint',
      'soft-danger': 'bg-danger-tint',
      outline: 'border border-line',
      ghost: '',
      plain: '',
      header: '',
    },
    size: {
      regular: 'min-h-[50px] rounded-control px-5 py-2',
      small: 'rounded-control px-4 py-1',
      round: 'rounded-full',
    },
    isDisabled: { true: 'opacity-40' },
  },
});

interface SharedProps
  extends Action, Omit<PressableProps, 'onPress' | 'children'> {
  variant?: keyof typeof TONES;
  /** Shows a spinner, and takes no second tap. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'solid',
  size = 'regular',
  isBusy,
  disabled,
  className,
  onPress,
  ...props
}: SharedProps & {
  icon?: IconName;
  size?: 'regular' | 'small' | 'round';
}): ReactNode {
  const tone = TONES[variant];
  return (
    <Pressable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={button({
        variant,
        size,
        isDisabled: Boolean(disabled),
        className,
      })}
      onPress={() => onPress()}
      {...props}
    >
      {isBusy ? (
        <Spinner color={tone} />
      ) : (
        icon && (
          <Icon name={icon} size={size === 'round' ? 20 : 16} color={tone} />
        )
      )}
      {size !== 'round' && (
        <Text
          variant={size === 'small' ? 'strong' : 'action'}
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

/** A round button whose label is only read aloud. */
export function IconButton(props: SharedProps & { icon: IconName }): ReactNode {
  return (
    <Button variant="plain" size="round" aria-label={props.label} {...props} />
  );
}

/** A screen's main action. Leave 96 px free at the end of the list beneath it. */
export function FloatingButton(props: Action & { icon: IconName }): ReactNode {
  return (
    <IconButton
      variant="solid"
      className="absolute bottom-5 right-5 h-14 w-14 shadow-md"
      {...props}
    />
  );
}
