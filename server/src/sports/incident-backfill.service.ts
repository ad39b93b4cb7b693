import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';

async function insertMissingIncidents(
  transaction: EventTransaction,
): Promise<void> {
  const { db, event, now } = transaction;
  if (event.pbpMode === 'off') return;
  const missingRows = await db.queryRows<{ externalId: string }>(
    `SELECT external_id AS "externalId" FROM feed_incidents
     WHERE match_id = $1 AND NOT is_withdrawn
       AND external_id NOT IN (SELECT external_id FROM incidents WHERE match_id = $1 AND event_id = $2)
     ORDER BY arrival_order`,
    [event.matchId, event.id],
  );
  await db.execute(
    `INSERT INTO incidents (event_id, match_id, external_id, content, created_at, stamp, position)
     SELECT $2, match_id, external_id, content, $3, $5::bigint + ordinal - 1, $5::bigint + ordinal - 1
     FROM feed_incidents JOIN unnest($4::text[]) WITH ORDINALITY missing (external_id, ordinal) USING (external_id)
     WHERE match_id = $1`,
    [
      event.matchId,
      event.id,
      now,
      missingRows.map(row => row.externalId),
      transaction.reserveStamps(missingRows.length),
    ],
  );
}

/**
 * Queues the incidents that the feed sent before the event followed its match. Auto mode does not publish them.
 * Call it after the event's settings have committed: every later incident then reaches the event through the feed.
 */
export function backfillIncidents(
  context: AppContext,
  eventId: string,
): Promise<void> {
  return runEventTransaction(context, eventId, insertMissingIncidents);
}
