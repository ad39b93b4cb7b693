import type { IncidentQuery } from '@pressrow/contract/sports.schema';
import type {
  Incident,
  IncidentContent,
  IncidentPage,
} from '@pressrow/contract/sports.type';
import type { ChangeSource } from '../live/live.type';
import type { Queryable } from '../platform/database';
import {
  aggregateAsJson,
  buildPage,
  MAX_POSITION,
} from '../platform/pagination';
import type { Platform } from '../platform/platform.type';
import type { Settings } from '../platform/settings';
import {
  ATHLETE_SELECT_SQL,
  toAthlete,
  type AthleteRow,
} from './athlete.queries';

export interface IncidentRow extends Omit<
  Incident,
  keyof IncidentContent | 'athlete'
> {
  content: IncidentContent;
  athlete: AthleteRow | null;
}

/** Selects `IncidentRow`s. Append a WHERE clause. */
export const INCIDENT_SELECT_SQL = `SELECT id, event_id AS "eventId", match_id AS "matchId", content, state,
    is_withdrawn AS "isWithdrawn", post_id AS "postId", format_iso(created_at) AS "createdAt", stamp, position,
    (SELECT to_json(athlete) FROM (${ATHLETE_SELECT_SQL} WHERE athletes.id = content ->> 'athleteId') athlete) AS athlete
  FROM incidents`;

export function toIncident(
  settings: Settings,
  { content, athlete, ...row }: IncidentRow,
): Incident {
  return {
    ...row,
    ...content,
    athlete: athlete && toAthlete(settings, athlete),
  };
}

export function getIncidentRow(
  db: Queryable,
  incidentId: string,
): Promise<IncidentRow> {
  return db.queryOne(`${INCIDENT_SELECT_SQL} WHERE id = $1`, [incidentId]);
}

export async function listIncidents(
  { db, settings }: Platform,
  eventId: string,
  { cursor = MAX_POSITION, limit, state }: IncidentQuery,
): Promise<IncidentPage> {
  const pageSql = `${INCIDENT_SELECT_SQL} WHERE event_id = $1 AND position < $2 AND ($3::text IS NULL OR state = $3)
    ORDER BY position DESC LIMIT $4`;
  const { rows, stamp, queuedCount } = await db.queryOne<{
    rows: IncidentRow[];
    stamp: number;
    queuedCount: number;
  }>(
    `SELECT ${aggregateAsJson(pageSql)} AS rows, latest_stamp AS stamp,
       (SELECT count(*) FROM incidents WHERE event_id = $1 AND state = 'queued') AS "queuedCount"
     FROM events WHERE id = $1`,
    [eventId, cursor, state, limit + 1],
  );
  const incidents = rows.map(row => toIncident(settings, row));
  return { ...buildPage(incidents, limit), stamp, queuedCount };
}

/** Readers receive an incident only as part of its post. */
export function createIncidentChangeSource(
  settings: Settings,
): ChangeSource<IncidentRow> {
  return {
    selectSql: `${INCIDENT_SELECT_SQL} WHERE event_id = $1`,
    everPublicSql: 'false',
    toConsoleChange: row => ({
      type: 'pbp.incident',
      stamp: row.stamp,
      data: toIncident(settings, row),
    }),
    toPublicChange: () => null,
  };
}
