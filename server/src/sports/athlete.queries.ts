import type { AthleteInput } from '@pressrow/contract/sports.schema';
import type { Athlete } from '@pressrow/contract/sports.type';
import type { Queryable } from '../platform/database';
import type { Settings } from '../platform/settings';

export interface AthleteRow extends AthleteInput {
  headshotPath: string | null;
}

/** Selects `AthleteRow`s. Append joins or a WHERE clause. */
export const ATHLETE_SELECT_SQL = `SELECT athletes.id, athletes.name,
    '/files/sports/headshots/' || headshots.id || '.jpg?v=' || headshots.version AS "headshotPath"
  FROM athletes LEFT JOIN headshots ON headshots.athlete_id = athletes.id`;

export function toAthlete(
  { PUBLIC_URL }: Settings,
  { id, name, headshotPath }: AthleteRow,
): Athlete {
  return { id, name, headshotUrl: headshotPath && PUBLIC_URL + headshotPath };
}

/** Returns the ids of the athletes that were inserted or renamed. */
export async function upsertAthletes(
  db: Queryable,
  athletes: AthleteInput[],
): Promise<string[]> {
  // A fixed order prevents a deadlock between two matches that share athletes.
  const rows = await db.queryRows<{ id: string }>(
    `INSERT INTO athletes (id, name) SELECT DISTINCT * FROM unnest($1::text[], $2::text[]) ORDER BY 1
     ON CONFLICT (id) DO UPDATE SET name = excluded.name WHERE athletes.name <> excluded.name
     RETURNING id`,
    [athletes.map(({ id }) => id), athletes.map(({ name }) => name)],
  );
  return rows.map(({ id }) => id);
}

/** Appends `entries` to their matches' line-ups, and returns the athlete id of each entry that was new. */
export async function insertLineupEntries(
  db: Queryable,
  entries: { matchId: string; athleteId: string }[],
): Promise<string[]> {
  const rows = await db.queryRows<{ id: string }>(
    `INSERT INTO match_athletes (match_id, athlete_id)
     SELECT * FROM json_to_recordset($1) AS entry ("matchId" text, "athleteId" text)
     ON CONFLICT DO NOTHING RETURNING athlete_id AS id`,
    [JSON.stringify(entries)],
  );
  return rows.map(({ id }) => id);
}
