import type { Page, StampedPage } from './api.type';
import type { RowChange } from './change.type';

export const INCIDENT_TYPES = [
  'goal',
  'card',
  'sub',
  'score',
  'other',
] as const;
export const INCIDENT_STATES = ['queued', 'published', 'skipped'] as const;

export type IncidentType = (typeof INCIDENT_TYPES)[number];
export type IncidentState = (typeof INCIDENT_STATES)[number];

export interface Athlete {
  id: string;
  name: string;
  headshotUrl: string | null;
}

export interface Match {
  id: string;
  competition: string;
  home: string;
  away: string;
  startsAt: string;
  athletes: Athlete[];
}

/** By `startsAt`, descending or ascending. `competition` sorts by competition, then as `earliest`. */
export const MATCH_ORDERS = ['newest', 'earliest', 'competition'] as const;
export type MatchOrder = (typeof MATCH_ORDERS)[number];

/** Dates are YYYY-MM-DD in the request's time zone. */
export interface MatchFilter {
  date?: string;
  /** The first date of an open-ended range. Ignored when `date` is set. */
  from?: string;
  competition?: string;
  /** Part of either team's name. */
  q?: string;
  order: MatchOrder;
}

export interface MatchPage extends Page<Match> {
  /** Every competition with a match on the requested `date`. Empty without a `date`. */
  competitions: string[];
}

/** The fields that the feed sends, and may correct. */
export interface IncidentContent {
  minute: number;
  type: IncidentType;
  athleteId: string | null;
  text: string;
}

export interface Incident extends IncidentContent {
  id: string;
  eventId: string;
  matchId: string;
  /** Null when `athleteId` is null or unknown. */
  athlete: Athlete | null;
  state: IncidentState;
  isWithdrawn: boolean;
  /** Set while `state` is published. */
  postId: string | null;
  createdAt: string;
  stamp: number;
  /** The stamp at which it arrived. */
  position: number;
}

export interface IncidentPage extends StampedPage<Incident> {
  /** Of the whole event, whatever the filter. */
  queuedCount: number;
}

export type IncidentChange = RowChange<'pbp.incident', Incident>;

export type IncidentSummary = Pick<
  Incident,
  'minute' | 'type' | 'athlete' | 'isWithdrawn'
>;

export interface SportsPostFields {
  /** Present when `origin` is incident. */
  incident?: IncidentSummary;
}
