import Joi from 'joi';
import {
  EVENT_STATUSES,
  MODERATION_MODES,
  PBP_MODES,
  TOPICS,
  type EventSettings,
  type EventListName,
  type NewEvent,
} from './event.type';
import {
  callerKey,
  instant,
  line,
  paging,
  webAddress,
  type Paging,
} from './field.schema';
import { TEXT_LIMITS } from './limits';

export const eventEditSchema = Joi.object<Partial<EventSettings>>({
  title: line({ min: TEXT_LIMITS.eventTitleMin, max: TEXT_LIMITS.eventTitle }),
  topic: Joi.string().valid(...TOPICS),
  startsAt: instant,
  endsAt: instant.allow(null),
  language: Joi.string()
    .trim()
    .replace('_', '-')
    .pattern(
      /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i,
      'a language code, such as en or pt-BR',
    )
    .custom((tag: string) =>
      tag.replace(/^[a-z]+/i, language => language.toLowerCase()),
    ),
  chatEnabled: Joi.boolean(),
  moderationMode: Joi.string().valid(...MODERATION_MODES),
  pbpMode: Joi.string().valid(...PBP_MODES),
  matchId: callerKey.allow(null),
  themeColor: Joi.string()
    .trim()
    .pattern(/^#[0-9a-f]{6}$/i, 'a colour, such as #1F7A75'),
  pageUrl: webAddress.allow(null),
});

export const newEventSchema = eventEditSchema
  .fork(['title', 'topic', 'startsAt'], field => field.required())
  .append<NewEvent>({ clientId: callerKey });

export interface EventQuery extends Paging {
  status?: EventListName;
  /** `newest` is by time of creation, and `earliest` by `startsAt`. */
  order: 'newest' | 'earliest';
}

export const eventListSchema = Joi.object<EventQuery>({
  ...paging,
  status: Joi.valid(...EVENT_STATUSES, 'deleted').empty(''),
  order: Joi.valid('newest', 'earliest').empty('').default('newest'),
});
