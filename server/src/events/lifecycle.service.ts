import { canReopen } from '@pressrow/contract/event-rules';
import { PURGE_AFTER_DAYS, REOPEN_HOURS } from '@pressrow/contract/limits';
import { DAY, HOUR } from '@pressrow/contract/time';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import { releaseMedia } from '../media/media-retention';
import { addMilliseconds } from '../platform/clock';
import { RuleViolationError } from '../platform/http-error';
import type { Job } from '../platform/jobs';
import { EVENT_LIST_TOPIC, type EventListNotification } from './event.changes';
import { updateEventRow } from './event.service';

/** The cascading delete of an event with millions of messages exceeds the pool's query timeout. */
const PURGE_TIMEOUT_MS = HOUR;

// Each transition succeeds when the event already has its target status, so that a request can be retried.

export function startEvent(
  context: AppContext,
  eventId: string,
): Promise<void> {
  return updateEventRow(context, eventId, async ({ db, now }, { status }) => {
    if (status === 'ended')
      throw new RuleViolationError(
        'event_ended',
        'This event has ended. Reopen it instead',
      );
    await db.execute(
      `UPDATE events SET status = 'live', starts_at = least(starts_at, $2) WHERE id = $1`,
      [eventId, now],
    );
  });
}

export function endEvent(context: AppContext, eventId: string): Promise<void> {
  return updateEventRow(context, eventId, async ({ db, now }, { status }) => {
    if (status === 'scheduled')
      throw new RuleViolationError(
        'event_not_live',
        'This event is not live yet',
      );
    await db.execute(
      `UPDATE events SET status = 'ended', ended_at = coalesce(ended_at, $2) WHERE id = $1`,
      [eventId, now],
    );
  });
}

export function reopenEvent(
  context: AppContext,
  eventId: string,
): Promise<void> {
  return updateEventRow(context, eventId, async ({ db, now }, event) => {
    if (event.status === 'scheduled')
      throw new RuleViolationError(
        'event_not_live',
        'This event is not live yet',
      );
    if (event.status === 'ended' && !canReopen(event, now.getTime())) {
      throw new RuleViolationError(
        'reopen_expired',
        `An event can only be reopened within ${REOPEN_HOURS} hours of its end`,
      );
    }
    await db.execute(
      `UPDATE events SET status = 'live', ended_at = NULL, ends_at = CASE WHEN ends_at > $2 THEN ends_at END WHERE id = $1`,
      [eventId, now],
    );
  });
}

export function deleteEvent(
  context: AppContext,
  eventId: string,
): Promise<void> {
  return updateEventRow(context, eventId, ({ db, now }) =>
    db.execute('UPDATE events SET deleted_at = $2 WHERE id = $1', [
      eventId,
      now,
    ]),
  );
}

export function restoreEvent(
  context: AppContext,
  eventId: string,
): Promise<void> {
  return updateEventRow(
    context,
    eventId,
    ({ db }) =>
      db.execute('UPDATE events SET deleted_at = NULL WHERE id = $1', [
        eventId,
      ]),
    {
      includeDeleted: true,
    },
  );
}

/** Erases the event and its rows if it was deleted at or before `deletedBefore`. Returns whether it did. */
export async function purgeEvent(
  context: AppContext,
  eventId: string,
  deletedBefore: Date | 'infinity',
): Promise<boolean> {
  async function deleteRows({
    db,
  }: EventTransaction): Promise<string | undefined> {
    const media = await db.queryRows<{ id: string }>(
      'SELECT media_id AS id FROM post_media JOIN posts ON posts.id = post_id WHERE event_id = $1',
      [eventId],
    );
    const event = await db.queryOptional<{ orgId: string }>(
      'DELETE FROM events WHERE id = $1 AND deleted_at <= $2 RETURNING org_id AS "orgId"',
      [eventId, deletedBefore],
      PURGE_TIMEOUT_MS,
    );
    await releaseMedia(
      context,
      db,
      media.map(({ id }) => id),
    );
    return event?.orgId;
  }
  const orgId = await runEventTransaction(context, eventId, deleteRows, {
    includeDeleted: true,
  });
  if (!orgId) return false;
  await context.bus.publish(EVENT_LIST_TOPIC, {
    orgId,
    purgedEventId: eventId,
  } satisfies EventListNotification);
  return true;
}

export function createLifecycleJobs(context: AppContext): Job[] {
  return [
    {
      name: 'update_event_status',
      dueRowsSql: `SELECT id FROM events WHERE (status = 'scheduled' AND starts_at <= $1) OR (status = 'live' AND ends_at <= $1)`,
      // `updateEventRow` stores the effective status itself.
      processRow: eventId =>
        updateEventRow(context, eventId, async () => {}, {
          includeDeleted: true,
        }),
    },
    {
      name: 'purge_event',
      // Skips an event that is being purged. Otherwise each sweep would leave one more worker waiting for its lock.
      dueRowsSql: `SELECT id FROM events WHERE deleted_at <= $1::timestamptz - interval '${PURGE_AFTER_DAYS * 24} hours'
        FOR KEY SHARE SKIP LOCKED`,
      async processRow(eventId) {
        await purgeEvent(
          context,
          eventId,
          addMilliseconds(context.clock.now(), -PURGE_AFTER_DAYS * DAY),
        );
      },
    },
  ];
}
