import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

/** The outline of an input, or of a button that stands for one. */
export const fieldBox = tv({
  base: 'min-h-[50px] flex-row items-center rounded-control border',
  variants: {
    isInvalid: {
      true: 'border-danger',
      false: 'border-muted/50 data-[focus=true]:border-primary',
    },
    readOnly: { true: 'border-line bg-sunken' },
  },
});

/** A label above a control, and its hint or error beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="strong" className="px-1">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="secondary" tone="danger" className="px-1">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="secondary" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
