import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '@/src/libs/time';
import { useDevice } from '@/src/providers/device.provider';
import type { Action } from '@/src/types/ui.type';
import { IconButton } from './button';
import { Field, fieldBox, type FieldProps } from './field';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface DateFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  /** Where the picker opens while there is no value. */
  suggestion?: number;
  clear?: Action;
  readOnly?: boolean;
  onChange(value: string): void;
}

export function DateField({
  value,
  placeholder,
  suggestion = 0,
  clear,
  readOnly,
  onChange,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const shown = value ? formatDayAndTime(value) : placeholder;
  return (
    <Field {...field}>
      <View className={fieldBox({ isInvalid: Boolean(field.error), readOnly })}>
        <Pressable
          aria-label={`${field.label}: ${shown}`}
          disabled={readOnly}
          className="flex-1 flex-row items-center gap-3 px-4 py-3"
          onPress={() => setIsPicking(true)}
        >
          <Icon name="calendar-o" size={16} />
          <Text tone={value ? 'ink' : 'muted'} className="flex-1">
            {shown}
          </Text>
        </Pressable>
        {clear && value !== null && !readOnly && (
          <IconButton icon="times-circle" className="mr-1" {...clear} />
        )}
      </View>
      <DatePicker
        open={isPicking}
        mode="datetime"
        value={new Date(value ?? suggestion)}
        title={field.label}
        confirmText={t('common.done')}
        cancelText={t('common.cancel')}
        onConfirm={date => {
          setIsPicking(false);
          onChange(date.toISOString());
        }}
        onCancel={() => setIsPicking(false)}
      />
    </Field>
  );
}
