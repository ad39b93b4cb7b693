import type { AppContext } from '../context.type';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import {
  EVENT_WRITTEN_TOPIC,
  type WriteNotification,
} from './channel-registry';
import type { EventTransaction, LockedEvent } from './live.type';

interface TransactionOptions {
  /** Delivers the changes with the next chat tick instead of immediately. */
  isBatched?: boolean;
  /** Accepts a soft-deleted event, which is otherwise a 404. */
  includeDeleted?: boolean;
}

interface LockRow extends LockedEvent {
  isDeleted: boolean;
  /** Every new stamp must be greater than this. */
  baseStamp: number;
}

function lockEvent(
  db: Queryable,
  eventId: string,
  now: Date,
): Promise<LockRow | undefined> {
  return db.queryOptional(
    `SELECT id, org_id AS "orgId", get_effective_status(status, starts_at, ends_at, $2) AS status, language,
       chat_enabled AS "chatEnabled", moderation_mode AS "moderationMode", chat_controls AS "chatControls",
       pbp_mode AS "pbpMode", match_id AS "matchId", deleted_at IS NOT NULL AS "isDeleted",
       greatest(latest_stamp, get_clock_stamp()) AS "baseStamp"
     FROM events WHERE id = $1 FOR NO KEY UPDATE`,
    [eventId, now],
  );
}

/**
 * Runs every stamped write. The event's row lock makes stamps unique and ordered by commit.
 * If `callback` reserves a stamp, all processes are notified after the commit.
 */
export async function runEventTransaction<Result>(
  context: AppContext,
  eventId: string,
  callback: (transaction: EventTransaction) => Promise<Result>,
  { isBatched = false, includeDeleted = false }: TransactionOptions = {},
): Promise<Result> {
  let reservedCount = 0;

  async function runLocked(db: Queryable): Promise<Result> {
    const now = context.clock.now();
    const row = await lockEvent(db, eventId, now);
    if (!row || (row.isDeleted && !includeDeleted))
      throw new NotFoundError('event');
    const { baseStamp, isDeleted, ...event } = row;

    function reserveStamps(count = 1): number {
      const firstStamp = baseStamp + reservedCount + 1;
      reservedCount += count;
      return firstStamp;
    }

    async function restampRows(
      table: string,
      rowIds: readonly string[],
    ): Promise<void> {
      if (rowIds.length === 0) return;
      await db.execute(
        `UPDATE ${table} SET stamp = $2::bigint + target.ordinal - 1
         FROM unnest($1::uuid[]) WITH ORDINALITY target (id, ordinal) WHERE ${table}.id = target.id`,
        [rowIds, reserveStamps(rowIds.length)],
      );
    }

    const result = await callback({
      db,
      event,
      now,
      reserveStamps,
      restampRows,
    });
    if (reservedCount > 0) {
      await db.execute('UPDATE events SET latest_stamp = $2 WHERE id = $1', [
        eventId,
        baseStamp + reservedCount,
      ]);
    }
    return result;
  }

  // Waiting in memory instead of on the row lock stops one busy event from occupying the whole pool.
  const result = await context.live.writeMutex.runExclusive(eventId, () =>
    context.db.runTransaction(runLocked),
  );
  if (reservedCount > 0) {
    await context.bus.publish(EVENT_WRITTEN_TOPIC, {
      eventId,
      isBatched,
    } satisfies WriteNotification);
  }
  return result;
}
