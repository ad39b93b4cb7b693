import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { useColors } from '@/src/libs/theme';
import { Text } from './text';

export type TextBoxProps = TextInputProps & { ref?: Ref<TextInput> };

const textBox = tv({
  base: 'min-w-0 font-inter text-[16px] text-ink web:outline-none',
});

/** A bare text input in the theme's type and colours. Give it an `aria-label`. */
export function TextBox({ className, ...props }: TextBoxProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={textBox({ className })}
      {...props}
    />
  );
}

/** A composer's pill. It starts as one line and grows with an unseen copy of its text. */
export function GrowingTextBox({
  label,
  ...props
}: TextBoxProps & { label: string; value: string }): ReactNode {
  return (
    <View className="max-h-40 flex-1 overflow-hidden rounded-[22px] bg-sunken">
      <Text aria-hidden className="px-4 py-2.5 opacity-0 web:invisible">
        {`${props.value}\u200b`}
      </Text>
      <TextBox
        multiline
        aria-label={label}
        placeholder={label}
        className="absolute inset-0 h-full px-4 py-2.5 leading-6"
        {...props}
      />
    </View>
  );
}
