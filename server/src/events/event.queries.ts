import type { EventQuery } from '@pressrow/contract/event.schema';
import type {
  EventPage,
  EventRecord,
  EventListName,
  LiveEvent,
} from '@pressrow/contract/event.type';
import { aggregateAsJson, buildPage } from '../platform/pagination';
import type { Queryable } from '../platform/database';
import type { Platform } from '../platform/platform.type';
import { toEventRecord, type EventRow } from './event.projection';

type MemberEventRow = EventRow & Pick<LiveEvent, 'liveViewers' | 'unreadChat'>;

export const EVENT_COLUMNS = `events.id, events.position, events.org_id AS "orgId", title, topic, events.status,
  format_iso(starts_at) AS "startsAt", format_iso(ends_at) AS "endsAt", format_iso(ended_at) AS "endedAt", language,
  chat_enabled AS "chatEnabled", moderation_mode AS "moderationMode", chat_controls AS "chatControls",
  pbp_mode AS "pbpMode", match_id AS "matchId", theme_color AS "themeColor", page_url AS "pageUrl",
  embed_key AS "embedKey", created_by AS "createdBy", format_iso(events.created_at) AS "createdAt",
  format_iso(events.deleted_at) AS "deletedAt", events.stamp,
  (SELECT name FROM organisations WHERE organisations.id = events.org_id) AS publisher`;

/** $1 is the id of the requesting user. */
const MEMBER_EVENT_COLUMNS = `${EVENT_COLUMNS}, count_live_viewers(events.id) AS "liveViewers",
  count_unread_chat(events.id, $1) AS "unreadChat"`;

const STATUS_FILTER_SQL: Record<EventListName | 'all', string> = {
  all: 'deleted_at IS NULL',
  live: "deleted_at IS NULL AND status = 'live'",
  scheduled: "deleted_at IS NULL AND status = 'scheduled'",
  ended: "deleted_at IS NULL AND status = 'ended'",
  deleted: 'deleted_at IS NOT NULL',
};

/** $3 is the cursor. */
const ORDER_SQL: Record<EventQuery['order'], string> = {
  newest: 'AND ($3::bigint IS NULL OR position < $3) ORDER BY position DESC',
  earliest: `AND ($3::bigint IS NULL OR (starts_at, position) >
      (SELECT starts_at, position FROM events WHERE org_id = $2 AND position = $3))
    ORDER BY starts_at, position`,
};

export function getEventRow(db: Queryable, eventId: string): Promise<EventRow> {
  return db.queryOne(`SELECT ${EVENT_COLUMNS} FROM events WHERE id = $1`, [
    eventId,
  ]);
}

export async function getEventRecord(
  { db, settings }: Platform,
  eventId: string,
): Promise<EventRecord> {
  return toEventRecord(settings, await getEventRow(db, eventId));
}

export async function getEventForUser(
  { db, settings }: Platform,
  { userId, eventId }: { userId: string; eventId: string },
): Promise<LiveEvent> {
  const row = await db.queryOne<MemberEventRow>(
    `SELECT ${MEMBER_EVENT_COLUMNS} FROM events WHERE id = $2`,
    [userId, eventId],
  );
  return toEventRecord(settings, row);
}

export async function listEvents(
  { db, settings }: Platform,
  { userId, orgId }: { userId: string; orgId: string },
  { status, order, cursor, limit }: EventQuery,
): Promise<EventPage> {
  const pageSql = `SELECT ${MEMBER_EVENT_COLUMNS} FROM events
    WHERE org_id = $2 AND ${STATUS_FILTER_SQL[status ?? 'all']} ${ORDER_SQL[order]} LIMIT $4`;
  const { rows, ...counts } = await db.queryOne<
    EventPage['counts'] & { rows: MemberEventRow[] }
  >(
    `SELECT ${aggregateAsJson(pageSql)} AS rows,
       count(*) FILTER (WHERE deleted_at IS NULL AND status = 'live') AS live,
       count(*) FILTER (WHERE deleted_at IS NULL AND status = 'scheduled') AS scheduled,
       count(*) FILTER (WHERE deleted_at IS NULL AND status = 'ended') AS ended,
       count(deleted_at) AS deleted
     FROM events WHERE org_id = $2`,
    [userId, orgId, cursor, limit + 1],
  );
  const { items, next } = buildPage(rows, limit);
  return {
    items: items.map(row => toEventRecord(settings, row)),
    next,
    counts,
  };
}
