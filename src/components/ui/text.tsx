import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const text = tv({
  variants: {
    variant: {
      display: 'font-inter-bold text-2xl text-ink',
      heading: 'font-inter-bold text-lg leading-6 text-ink',
      title: 'font-inter-bold text-base text-ink',
      action: 'font-inter-semibold text-base text-ink',
      body: 'font-inter text-base text-ink',
      strong: 'font-inter-semibold text-sm text-ink',
      secondary: 'font-inter text-sm text-muted',
      label: 'font-inter-semibold text-xs text-muted',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      primary: 'text-primary',
      danger: 'text-danger',
      warning: 'text-warning',
      'on-primary': 'text-on-primary',
      'on-header': 'text-on-header',
    },
  },
  defaultVariants: { variant: 'body' },
});

export function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps & VariantProps<typeof text>): ReactNode {
  return (
    <NativeText className={text({ variant, tone, className })} {...props} />
  );
}
