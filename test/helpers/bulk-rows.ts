import type { Queryable } from '../../server/src/platform/database';

/** Inserts `count` published posts, "Update 1" first, directly into the database. It sends no NOTIFY. */
export async function insertPosts(
  db: Queryable,
  eventId: string,
  count: number,
  bodySuffix = '',
) {
  await db.execute(
    `WITH event AS (UPDATE events SET latest_stamp = latest_stamp + $2 WHERE id = $1 RETURNING *)
     INSERT INTO posts (event_id, author_id, client_id, body, search_text, state, created_at, published_at, updated_at, stamp, position)
     SELECT event.id, created_by, gen_random_uuid(), 'Update ' || index || $3, lower('Update ' || index || $3), 'published',
       now(), now(), now(), latest_stamp - $2 + index, latest_stamp - $2 + index
     FROM event, generate_series(1, $2) index`,
    [eventId, count, bodySuffix],
  );
}

/** Inserts `count` copies of the event `eventId`. Every tenth is scheduled, and the others have ended. */
export async function insertEvents(
  db: Queryable,
  eventId: string,
  count: number,
) {
  const copiedColumns = `org_id, topic, language, chat_enabled, moderation_mode, pbp_mode, theme_color, created_by,
    created_at, stamp, latest_stamp`;
  await db.execute(
    `INSERT INTO events (${copiedColumns}, title, embed_key, status, starts_at)
     SELECT ${copiedColumns}, 'Event ' || index, gen_random_uuid(),
       CASE WHEN index % 10 = 0 THEN 'scheduled' ELSE 'ended' END, now() + index * interval '1 hour'
     FROM events, generate_series(1, $2) index WHERE id = $1`,
    [eventId, count],
  );
}
