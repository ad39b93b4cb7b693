import { createInput } from '@gluestack-ui/core/input/creator';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { IconButton } from './button';
import { Field, fieldBox, type FieldProps } from './field';
import { TextBox, type TextBoxProps } from './text-box';

const Box = createInput<ViewProps, ViewProps, ViewProps, TextBoxProps>({
  Root: View,
  Icon: View,
  Slot: View,
  Input: TextBox,
});
// gluestack types a ref as the component's props, though it holds the text input.
const Entry = Box.Input as ComponentType<TextBoxProps>;

export interface InputProps extends FieldProps, TextBoxProps {
  /** For a single paragraph. The input starts as one line and grows, and Return ends the input. */
  isWrapping?: boolean;
}

const WRAPPING_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
} as const;

/** For addresses and codes, which the keyboard must not correct. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT_PROPS = {
  ...VERBATIM,
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export function Input({
  label,
  hint,
  error,
  readOnly,
  secureTextEntry,
  isWrapping,
  ...props
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = Boolean(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <Box
        isInvalid={isInvalid}
        isReadOnly={readOnly}
        className={fieldBox({ isInvalid, readOnly })}
      >
        <Entry
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          className={`flex-1 px-4 py-3 ${props.multiline ? 'min-h-[112px]' : 'min-h-[48px]'}`}
          {...(secureTextEntry && VERBATIM)}
          {...(isWrapping && WRAPPING_PROPS)}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-slash' : 'eye'}
            label={t(isRevealed ? 'common.conceal' : 'common.reveal')}
            className="mr-1"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Box>
    </Field>
  );
}
