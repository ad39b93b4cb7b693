import type {
  FeedMatch,
  MatchInput,
  MatchQuery,
} from '@pressrow/contract/sports.schema';
import type {
  Match,
  MatchOrder,
  MatchPage,
} from '@pressrow/contract/sports.type';
import { cleanText } from '@pressrow/contract/text';
import type { Database, Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import { aggregateAsJson } from '../platform/pagination';
import type { Platform } from '../platform/platform.type';
import type { Settings } from '../platform/settings';
import {
  ATHLETE_SELECT_SQL,
  insertLineupEntries,
  toAthlete,
  upsertAthletes,
  type AthleteRow,
} from './athlete.queries';
import { getDayRange } from './time-zone';

interface MatchRow extends MatchInput {
  athletes: AthleteRow[];
}

const LINEUP_SQL = aggregateAsJson(
  `${ATHLETE_SELECT_SQL} JOIN match_athletes ON match_athletes.athlete_id = athletes.id
   WHERE match_id = matches.id ORDER BY position`,
);
const MATCH_COLUMNS = `id, competition, home, away, format_iso(starts_at) AS "startsAt", ${LINEUP_SQL} AS athletes`;

/** $5 is the id of the previous page's last match. */
const ORDER_SQL: Record<MatchOrder, string> = {
  newest: `AND ($5::text IS NULL OR (starts_at, id) < (SELECT starts_at, id FROM matches WHERE id = $5))
    ORDER BY starts_at DESC, id DESC`,
  earliest: `AND ($5::text IS NULL OR (starts_at, id) > (SELECT starts_at, id FROM matches WHERE id = $5))
    ORDER BY starts_at, id`,
  competition: `AND ($5::text IS NULL OR (competition, starts_at, id) >
      (SELECT competition, starts_at, id FROM matches WHERE id = $5))
    ORDER BY competition, starts_at, id`,
};

function toMatch(settings: Settings, row: MatchRow): Match {
  return {
    ...row,
    athletes: row.athletes.map(athlete => toAthlete(settings, athlete)),
  };
}

/** A match id can contain any character, and a cursor must be safe in a URL. */
function encodeCursor(matchId: string): string {
  return Buffer.from(matchId).toString('base64url');
}

function decodeCursor(cursor: string): string {
  return cleanText(Buffer.from(cursor, 'base64url').toString());
}

export async function getMatch(
  { db, settings }: Platform,
  matchId: string,
): Promise<Match> {
  const row = await db.queryOptional<MatchRow>(
    `SELECT ${MATCH_COLUMNS} FROM matches WHERE id = $1`,
    [matchId],
  );
  if (!row) throw new NotFoundError('match');
  return toMatch(settings, row);
}

export async function listMatches(
  { db, settings }: Platform,
  {
    date,
    from,
    timeZone,
    competition,
    q: searchTerm,
    order,
    cursor,
    limit,
  }: MatchQuery,
): Promise<MatchPage> {
  const firstDate = date ?? from;
  const rangeStart = firstDate
    ? getDayRange(firstDate, timeZone).start
    : '-infinity';
  const rangeEnd = date ? getDayRange(date, timeZone).end : 'infinity';
  const pageSql = `SELECT ${MATCH_COLUMNS} FROM matches
    WHERE starts_at >= $1 AND starts_at < $2
      AND ($3::text IS NULL OR competition = $3)
      AND ($4::text IS NULL OR search_text LIKE build_like_pattern($4))
      ${ORDER_SQL[order]} LIMIT $6`;
  const { rows, competitions } = await db.queryOne<{
    rows: MatchRow[];
    competitions: string[];
  }>(
    `SELECT ${aggregateAsJson(pageSql)} AS rows,
       ARRAY(SELECT DISTINCT competition FROM matches WHERE $7 AND starts_at >= $1 AND starts_at < $2 ORDER BY 1)
         AS competitions`,
    [
      rangeStart,
      rangeEnd,
      competition || null,
      searchTerm || null,
      cursor && decodeCursor(cursor),
      limit + 1,
      date !== undefined,
    ],
  );
  const items = rows.slice(0, limit).map(row => toMatch(settings, row));
  const lastItem = items.at(-1);
  return {
    items,
    next: rows.length > limit && lastItem ? encodeCursor(lastItem.id) : null,
    competitions,
  };
}

/** Returns the number of matches that were inserted or changed. */
export function upsertMatches(
  db: Queryable,
  matches: MatchInput[],
): Promise<number> {
  return db.execute(
    `INSERT INTO matches (id, competition, home, away, starts_at)
     SELECT * FROM json_to_recordset($1) AS match (id text, competition text, home text, away text, "startsAt" timestamptz)
     ON CONFLICT (id) DO UPDATE
     SET competition = excluded.competition, home = excluded.home, away = excluded.away, starts_at = excluded.starts_at
     WHERE (matches.competition, matches.home, matches.away, matches.starts_at)
       <> (excluded.competition, excluded.home, excluded.away, excluded.starts_at)`,
    [JSON.stringify(matches)],
  );
}

export function saveFeedMatch(
  database: Database,
  { athletes, ...match }: FeedMatch,
): Promise<void> {
  return database.runTransaction(async db => {
    await upsertMatches(db, [match]);
    if (!athletes) return;
    await upsertAthletes(db, athletes);
    await db.execute('DELETE FROM match_athletes WHERE match_id = $1', [
      match.id,
    ]);
    await insertLineupEntries(
      db,
      athletes.map(({ id }) => ({ matchId: match.id, athleteId: id })),
    );
  });
}
