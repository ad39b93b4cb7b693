import { DEFAULT_EVENT_SETTINGS } from '@pressrow/contract/event-rules';
import type { EventRecord, EventSettings } from '@pressrow/contract/event.type';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { FormError, useSchemaForm } from '@/src/components/ui/form';
import { useLeaveGuard } from '@/src/components/ui/leave-guard';
import { ScrollBody } from '@/src/components/ui/screen';
import { showToast } from '@/src/libs/toast';
import { useMay } from '@/src/providers/newsroom.provider';
import { eventFormSchema } from '@/src/schema/event-form.schema';
import { useEvents } from '@/src/store/useEvents';
import { EventFields } from './event-fields.component';

function createDefaultValues(): EventSettings {
  const startsAt = moment().add(90, 'minutes').startOf('hour').toISOString();
  return { ...DEFAULT_EVENT_SETTINGS, title: '', topic: 'news', startsAt };
}

/** Sending only changed fields preserves a colleague's concurrent change to the others. */
function pickChangedFields(
  initialValues: EventSettings,
  values: EventSettings,
): Partial<EventSettings> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof EventSettings],
    ),
  );
}

/** Edits `event`, or creates an event when it is undefined. */
export function EventForm({ event }: { event?: EventRecord }): ReactNode {
  const { t } = useTranslation();
  const mayManage = useMay('events.manage');
  const [initialValues] = useState<EventSettings>(
    () => event ?? createDefaultValues(),
  );
  const { control, formState, submit } = useSchemaForm({
    schema: eventFormSchema,
    defaultValues: initialValues,
    mode: 'onTouched',
    onSubmit: saveEvent,
  });
  const leavePage = useLeaveGuard(formState.isDirty);

  async function saveEvent(values: EventSettings): Promise<void> {
    if (event)
      await useEvents
        .getState()
        .edit(event.id, pickChangedFields(initialValues, values));
    else await useEvents.getState().create(values);
    showToast(t(event ? 'eventForm.saved' : 'eventForm.created'));
    leavePage();
  }

  const footer = mayManage && (
    <>
      <FormError control={control} />
      <Button
        label={t('common.save')}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      {!mayManage && (
        <Banner
          tone="muted"
          icon="lock"
          isInset
          message={t('eventForm.readOnly')}
        />
      )}
      <EventFields control={control} readOnly={!mayManage} />
    </ScrollBody>
  );
}
