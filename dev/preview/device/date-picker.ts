import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '@/src/types/device.type';
import { element } from './element';
import { systemDialog } from './system-dialog';

const FIELDS = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE },
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
};

export function DatePicker({
  open,
  mode,
  value,
  onConfirm,
  onCancel,
  ...wording
}: DatePickerProps): null {
  const ask = useEffectEvent(async (signal: AbortSignal) => {
    const { type, format } = FIELDS[mode];
    const field = element('input', {
      type,
      value: moment(value).format(format),
      required: true,
      ariaLabel: wording.title,
    });
    if (await systemDialog({ ...wording, content: [field], signal })) {
      onConfirm(moment(field.value).toDate());
    } else {
      onCancel();
    }
  });

  useEffect(() => {
    const showing = new AbortController();
    if (open) void ask(showing.signal);
    return (): void => showing.abort();
  }, [open]);

  return null;
}
