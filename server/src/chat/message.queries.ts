import { hash } from 'node:crypto';
import type { StampedPage } from '@pressrow/contract/api.type';
import {
  LISTED_STATES,
  MESSAGE_KINDS,
  type ChatMessage,
  type MessageCounts,
  type MessageFilter,
  type MessagePage,
  type PublicMessage,
} from '@pressrow/contract/chat.type';
import type { Paging } from '@pressrow/contract/field.schema';
import type { EventActor } from '../accounts/access';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import {
  aggregateAsJson,
  buildPage,
  MAX_POSITION,
} from '../platform/pagination';
import { MESSAGE_COLUMNS, toPublicMessage } from './message.projection';
import { findWindowEnd, hasTrigram } from './search-window';

interface PageRow {
  rows: ChatMessage[];
  stamp: number;
}

const KIND_SQL = { chat: 'post_id IS NULL', comment: 'post_id IS NOT NULL' };
const ORDERS = {
  oldest: { comparison: '>', direction: 'ASC', firstCursor: 0 },
  newest: { comparison: '<', direction: 'DESC', firstCursor: MAX_POSITION },
} as const;
const COUNTS_SQL = `SELECT received, pending, live, hidden, backlog, flagged_pending AS "flaggedPending", flagged_live AS "flaggedLive"
  FROM message_counts WHERE scope_id = $1`;
const ZERO_COUNTS: MessageCounts = {
  received: 0,
  pending: 0,
  live: 0,
  hidden: 0,
  flaggedPending: 0,
  flaggedLive: 0,
  backlog: 0,
};

/** Returns the same UUID for every repeat of a request, even one that was dropped and never stored. */
export function deriveMessageId(
  eventId: string,
  senderId: string,
  clientId: string,
): string {
  const hex = hash('sha256', `${eventId}:${senderId}:${clientId}`);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

/** Returns those of `messageIds` that are in the event, deleted ones included, in order of arrival. */
export function findMessages(
  db: Queryable,
  eventId: string,
  messageIds: readonly string[],
): Promise<ChatMessage[]> {
  return db.queryRows(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE event_id = $1 AND id = ANY($2) ORDER BY created_stamp`,
    [eventId, messageIds],
  );
}

export async function getMessage(
  db: Queryable,
  eventId: string,
  messageId: string,
): Promise<ChatMessage> {
  const [message] = await findMessages(db, eventId, [messageId]);
  if (!message) throw new NotFoundError('message');
  return message;
}

/** A search that no index covers reads one window of rows, so its page can be short or empty and still have a `next`. */
export async function listMessages(
  db: Queryable,
  eventId: string,
  {
    state,
    kind,
    flagged,
    readerId,
    q: searchTerm,
    order = 'newest',
    cursor,
    limit,
  }: MessageFilter & Paging,
): Promise<MessagePage> {
  const { comparison, direction, firstCursor } = ORDERS[order];
  const pageSql = `ORDER BY position ${direction} LIMIT $3`;
  // One index range for each state and kind, so that no filter scans rows of the others.
  const rangeConditions = (state ? [state] : LISTED_STATES).flatMap(
    rangeState =>
      (kind ? [kind] : MESSAGE_KINDS).map(
        rangeKind =>
          `event_id = $1 AND state = '${rangeState}' AND ${KIND_SQL[rangeKind]} AND position ${comparison} $2`,
      ),
  );
  const windowEnd =
    searchTerm && !hasTrigram(searchTerm)
      ? await findWindowEnd(db, {
          eventId,
          cursor: cursor ?? firstCursor,
          rangeConditions,
          direction,
        })
      : undefined;
  const rangeQueries = rangeConditions.map(
    condition => `(SELECT * FROM messages
      WHERE ${condition} AND (NOT $4 OR is_flagged) AND ($5::uuid IS NULL OR reader_id = $5)
        AND ($6::text IS NULL OR search_text LIKE build_like_pattern($6))
        AND ($7::bigint IS NULL OR NOT position ${comparison} $7)
      ${pageSql})`,
  );
  const rowsSql = `SELECT ${MESSAGE_COLUMNS} FROM (${rangeQueries.join(' UNION ALL ')}) messages ${pageSql}`;
  const { rows, stamp, counts } = await db.queryOne<
    PageRow & { counts: MessageCounts[] }
  >(
    `SELECT ${aggregateAsJson(rowsSql)} AS rows, ${aggregateAsJson(COUNTS_SQL)} AS counts, latest_stamp AS stamp
     FROM events WHERE id = $1`,
    [
      eventId,
      cursor ?? firstCursor,
      limit + 1,
      flagged === true,
      readerId,
      searchTerm || null,
      windowEnd,
    ],
  );
  const { items, next } = buildPage(rows, limit);
  return {
    items,
    next: next ?? windowEnd?.toString() ?? null,
    stamp,
    counts: counts[0] ?? ZERO_COUNTS,
  };
}

export async function listPublicMessages(
  db: Queryable,
  eventId: string,
  { postId, cursor = MAX_POSITION, limit }: Paging & { postId?: string },
): Promise<StampedPage<PublicMessage>> {
  const rowsSql = `SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE events.chat_enabled AND event_id = $1 AND state = 'live' AND position < $2
      AND CASE WHEN $4::uuid IS NULL THEN post_id IS NULL
        ELSE post_id = $4 AND (SELECT is_public FROM posts WHERE posts.id = $4 AND posts.event_id = $1) END
    ORDER BY position DESC LIMIT $3`;
  const page = await db.queryOptional<PageRow>(
    `SELECT ${aggregateAsJson(rowsSql)} AS rows, latest_stamp AS stamp FROM events WHERE id = $1 AND deleted_at IS NULL`,
    [eventId, cursor, limit + 1, postId],
  );
  if (!page) throw new NotFoundError('liveblog');
  return {
    ...buildPage(page.rows.map(toPublicMessage), limit),
    stamp: page.stamp,
  };
}

export async function markChatRead(
  db: Queryable,
  { eventId, userId }: EventActor,
): Promise<void> {
  await db.execute(
    `INSERT INTO chat_read_marks (event_id, user_id, read_count)
     SELECT event_id, $2, received FROM message_counts WHERE scope_id = $1
     ON CONFLICT (event_id, user_id) DO UPDATE SET read_count = greatest(chat_read_marks.read_count, excluded.read_count)`,
    [eventId, userId],
  );
}
