import Joi from 'joi';
import {
  callerKey,
  instant,
  line,
  paging,
  prose,
  search,
  type Paging,
} from './field.schema';
import { TEXT_LIMITS } from './limits';
import {
  INCIDENT_STATES,
  INCIDENT_TYPES,
  MATCH_ORDERS,
  type Athlete,
  type IncidentContent,
  type IncidentState,
  type Match,
  type MatchFilter,
} from './sports.type';

const MAX_ATHLETES_PER_MATCH = 500;
const MAX_MINUTE = 9999;

export type AthleteInput = Pick<Athlete, 'id' | 'name'>;
export type MatchInput = Omit<Match, 'athletes'>;

export interface FeedMatch extends MatchInput {
  /** Replaces the match's line-up. When omitted, the line-up is unchanged. */
  athletes?: AthleteInput[];
}

export interface FeedIncidentKey {
  matchId: string;
  externalId: string;
}

export interface MatchQuery extends MatchFilter {
  timeZone: string;
  cursor?: string;
  limit: number;
}

export interface IncidentQuery extends Paging {
  state?: IncidentState;
}

/** Data providers send ids as strings or as integers. */
const feedId = Joi.alternatives().conditional(Joi.number().strict(), {
  then: Joi.number().integer().cast('string'),
  otherwise: callerKey,
});

export const sportsName = line({ min: 1, max: TEXT_LIMITS.name });

export const timeZone = Joi.string().custom((name: string, helpers) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions()
      .timeZone;
  } catch {
    return helpers.error('string.pattern.name', {
      name: 'a time zone, such as Europe/London',
    });
  }
});

const calendarDate = Joi.string()
  .empty('')
  .custom((date: string, helpers) =>
    instant.validate(`${date}T00:00Z`).error
      ? helpers.error('string.pattern.name', {
          name: 'a date, such as 2027-03-01',
        })
      : date,
  );

export const matchQuerySchema = Joi.object<MatchQuery>({
  date: calendarDate,
  from: calendarDate,
  competition: search,
  q: search,
  order: Joi.valid(...MATCH_ORDERS)
    .empty('')
    .default('newest'),
  timeZone: timeZone.empty('').default('UTC'),
  cursor: Joi.string().empty(''),
  limit: paging.limit,
});

export const incidentQuerySchema = Joi.object<IncidentQuery>({
  ...paging,
  state: Joi.string()
    .valid(...INCIDENT_STATES)
    .empty(''),
});

export const sportsIdSchema = Joi.object<{ id: string }>({
  id: callerKey.required(),
});

export const feedMatchSchema = Joi.object<FeedMatch>({
  id: callerKey.required(),
  competition: sportsName.required(),
  home: sportsName.required(),
  away: sportsName.required(),
  startsAt: instant.required(),
  athletes: Joi.array()
    .max(MAX_ATHLETES_PER_MATCH)
    .items(Joi.object({ id: feedId.required(), name: sportsName.required() }))
    .unique('id'),
});

export const feedIncidentKeySchema = Joi.object<FeedIncidentKey>({
  matchId: callerKey.required(),
  externalId: callerKey.required(),
});

export const feedIncidentSchema = Joi.object<IncidentContent>({
  minute: Joi.number().integer().min(0).max(MAX_MINUTE).required(),
  type: Joi.string()
    .valid(...INCIDENT_TYPES)
    .required(),
  athleteId: feedId.empty('').allow(null).default(null),
  // A corrected text can become a post's correction.
  text: prose({ min: 1, max: TEXT_LIMITS.correction }).required(),
});
