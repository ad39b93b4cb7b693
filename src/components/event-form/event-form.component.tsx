import type { EventRecord, EventSettings } from '@pressrow/contract/event.type';
import type { Match } from '@pressrow/contract/sports.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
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
import {
  clearHiddenFields,
  createDefaultValues,
  linkMatch,
  pickChangedFields,
} from './event-form-values';

interface EventFormProps {
  /** The event to edit. Without it, the form creates one. */
  event?: EventRecord;
  /** Preselected, and linked when the form is saved. */
  match: Match | null;
}

export function EventForm({ event, match }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const mayManage = useMay('events.manage');
  const [initialValues] = useState<EventSettings>(
    () => event ?? createDefaultValues(match),
  );
  const [clientId] = useState(() => generateUuid());
  const { control, formState, getValues, resetField, setValue, submit } =
    useSchemaForm({
      schema: eventFormSchema,
      defaultValues: match ? linkMatch(initialValues, match) : initialValues,
      mode: 'onTouched',
      onSubmit: saveEvent,
    });
  const { isDirty, dirtyFields } = formState;
  const leavePage = useLeaveGuard(isDirty);

  function selectMatch(selectedMatch: Match): void {
    const { matchId, pbpMode } = linkMatch(getValues(), selectedMatch);
    setValue('matchId', matchId, { shouldDirty: true, shouldValidate: true });
    setValue('pbpMode', pbpMode, { shouldDirty: true });
    if (event) return;
    // A new event takes these from its match, unless the user has set them.
    const matchValues = createDefaultValues(selectedMatch);
    for (const name of ['title', 'startsAt'] as const) {
      if (!dirtyFields[name])
        resetField(name, { defaultValue: matchValues[name] });
    }
  }

  async function createEvent(values: EventSettings): Promise<void> {
    const { create, edit } = useEvents.getState();
    const createdEvent = await create({ ...values, clientId });
    // After a lost response, `createdEvent` has the values of the earlier attempt.
    const changedFields = pickChangedFields(createdEvent, values);
    if (Object.keys(changedFields).length > 0)
      await edit(createdEvent.id, changedFields);
  }

  async function saveEvent(formValues: EventSettings): Promise<void> {
    const values = clearHiddenFields(formValues);
    if (event)
      await useEvents
        .getState()
        .edit(event.id, pickChangedFields(initialValues, values));
    else await createEvent(values);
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
      <EventFields
        control={control}
        readOnly={!mayManage}
        hasStarted={event !== undefined && event.status !== 'scheduled'}
        onSelectMatch={selectMatch}
      />
    </ScrollBody>
  );
}
