import type { Page } from '@pressrow/contract/api.type';
import type { Ban } from '@pressrow/contract/chat.type';
import type { Paging } from '@pressrow/contract/field.schema';
import type { EventActor } from '../accounts/access';
import type { EventTransaction } from '../live/live.type';
import type { Queryable } from '../platform/database';
import { buildPage, MAX_POSITION } from '../platform/pagination';
import type { Platform } from '../platform/platform.type';

/** Selects a `Ban` from `bans`. */
export const BAN_COLUMNS = `id, position, event_id AS "eventId", event_id IS NULL AS "allEvents", reader_id AS "readerId",
  (SELECT name FROM readers WHERE readers.id = reader_id) AS "readerName",
  created_by AS by, (SELECT name FROM users WHERE users.id = created_by) AS "byName",
  format_iso(created_at) AS "createdAt", format_iso(expires_at) AS "expiresAt"`;

/** Lists the bans that now apply in the actor's event. */
export async function listBans(
  { db, clock }: Platform,
  { orgId, eventId }: EventActor,
  { cursor = MAX_POSITION, limit }: Paging,
): Promise<Page<Ban>> {
  const pageSql = 'ORDER BY position DESC LIMIT $5';
  // One index range each, so that expired timeouts and other events' permanent bans are never read.
  const rangeQueries = [
    'expires_at IS NULL AND event_id = $2',
    'expires_at IS NULL AND event_id IS NULL',
    'expires_at > $3',
  ].map(
    rangeSql => `(SELECT * FROM bans
      WHERE org_id = $1 AND ${rangeSql} AND is_ban_active(bans, $2, $3) AND position < $4 ${pageSql})`,
  );
  const rows = await db.queryRows<Ban>(
    `SELECT ${BAN_COLUMNS} FROM (${rangeQueries.join(' UNION ALL ')}) bans ${pageSql}`,
    [orgId, eventId, clock.now(), cursor, limit + 1],
  );
  return buildPage(rows, limit);
}

/** Lists the bans on `readerId` that apply in `eventId` at `now`, the longest first. */
export function listReaderBans(
  db: Queryable,
  readerId: string,
  eventId: string,
  now: Date,
): Promise<Ban[]> {
  return db.queryRows(
    `SELECT ${BAN_COLUMNS} FROM bans WHERE reader_id = $1 AND is_ban_active(bans, $2, $3) ORDER BY expires_at DESC`,
    [readerId, eventId, now],
  );
}

export async function findBannedReaderIds(
  { db, event, now }: EventTransaction,
  readerIds: readonly string[],
): Promise<Set<string>> {
  const rows = await db.queryRows<{ id: string }>(
    'SELECT reader_id AS id FROM bans WHERE reader_id = ANY($1) AND is_ban_active(bans, $2, $3)',
    [readerIds, event.id, now],
  );
  return new Set(rows.map(row => row.id));
}
