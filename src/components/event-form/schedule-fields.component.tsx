import { HOUR } from '@pressrow/contract/time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/src/components/ui/date-field';
import type { EventFieldProps } from './event-form.type';

const SUGGESTED_DURATION_MS = 3 * HOUR;

export function ScheduleFields({
  control,
  readOnly,
  hasStarted,
}: EventFieldProps & { hasStarted: boolean }): ReactNode {
  const { t } = useTranslation();
  const startsAt = useController({
    control,
    name: 'startsAt',
    rules: { deps: 'endsAt' },
  });
  const endsAt = useController({ control, name: 'endsAt' });
  return (
    <>
      <DateField
        label={t('eventForm.startsAt')}
        hint={hasStarted ? undefined : t('eventForm.startsAtHint')}
        value={startsAt.field.value}
        error={startsAt.fieldState.error?.message}
        readOnly={readOnly}
        onChange={startsAt.field.onChange}
      />
      <DateField
        label={t('eventForm.endsAt')}
        placeholder={t('eventForm.noEnd')}
        value={endsAt.field.value}
        suggestion={Date.parse(startsAt.field.value) + SUGGESTED_DURATION_MS}
        error={endsAt.fieldState.error?.message}
        clear={{
          label: t('eventForm.clearEnd'),
          onPress: () => endsAt.field.onChange(null),
        }}
        readOnly={readOnly}
        onChange={endsAt.field.onChange}
      />
    </>
  );
}
