import type { ReactElement } from 'react';
import SystemDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '@/src/types/device.type';

export function DatePicker({
  value,
  ...dialog
}: DatePickerProps): ReactElement | null {
  // On Android each mounted picker removes the others' listeners when it renders, so only the open one is mounted.
  return dialog.open ? (
    <SystemDatePicker {...dialog} modal date={value} />
  ) : null;
}
