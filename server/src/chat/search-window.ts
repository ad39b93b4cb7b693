import type { Queryable } from '../platform/database';

/** The most rows of one index range that a page of an unindexed search reads. */
export const SEARCH_WINDOW_SIZE = 10_000;

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

/** Whether the trigram index can find `searchTerm`. It cannot find a two-character word, punctuation or an emoji. */
export function hasTrigram(searchTerm: string): boolean {
  return TRIGRAM_PATTERN.test(searchTerm);
}

/**
 * Returns the last position of a search window, or undefined if every range ends inside the window. Each of
 * `rangeConditions` selects one index range of `messages`, with $1 as `eventId` and $2 as `cursor`.
 */
export async function findWindowEnd(
  db: Queryable,
  {
    eventId,
    cursor,
    rangeConditions,
    direction,
  }: {
    eventId: string;
    cursor: number;
    rangeConditions: string[];
    direction: 'ASC' | 'DESC';
  },
): Promise<number | undefined> {
  const orderSql = `ORDER BY position ${direction}`;
  const rangeEnds = rangeConditions.map(
    condition =>
      `(SELECT position FROM messages WHERE ${condition} ${orderSql} OFFSET ${SEARCH_WINDOW_SIZE - 1} LIMIT 1)`,
  );
  const row = await db.queryOptional<{ position: number }>(
    `SELECT position FROM (${rangeEnds.join(' UNION ALL ')}) range_ends ${orderSql} LIMIT 1`,
    [eventId, cursor],
  );
  return row?.position;
}
