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
