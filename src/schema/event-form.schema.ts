import { endsAfterStart } from '@pressrow/contract/event-rules';
import { newEventSchema } from '@pressrow/contract/event.schema';
import type { EventSettings } from '@pressrow/contract/event.type';
import { instant } from '@pressrow/contract/field.schema';
import type { ObjectSchema } from 'joi';
import { i18n } from '@/src/libs/i18n';
import { typedWebAddress } from './auth.schema';

export const eventFormSchema = newEventSchema.keys({
  endsAt: instant.allow(null).custom((endsAt: string, helpers) => {
    const [{ startsAt }] = helpers.state.ancestors;
    return endsAfterStart({ startsAt, endsAt })
      ? endsAt
      : helpers.message({ custom: i18n.t('eventForm.endsTooEarly') });
  }),
  pageUrl: typedWebAddress.empty('').allow(null).default(null),
}) as ObjectSchema<EventSettings>;
