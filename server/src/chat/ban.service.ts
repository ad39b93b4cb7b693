import type { Ban, NewBan } from '@pressrow/contract/chat.type';
import { MINUTE } from '@pressrow/contract/time';
import type { EventActor, OrgActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import { addMilliseconds } from '../platform/clock';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import { BAN_COLUMNS, listReaderBans } from './ban.queries';
import { selectMessageIds, storeDecision } from './message-decision';

/** Returns the active ban of the same scope and duration if there is one, so that a repeated request adds none. */
async function insertBanOnce(
  { db, event, now }: EventTransaction,
  { userId }: EventActor,
  { readerId, minutes, allEvents }: NewBan,
): Promise<Ban> {
  const scopeEventId = allEvents ? null : event.id;
  const existingBan = await db.queryOptional<Ban>(
    `SELECT ${BAN_COLUMNS} FROM bans
     WHERE reader_id = $1 AND is_ban_active(bans, $2, $3) AND event_id IS NOT DISTINCT FROM $2
       AND expires_at - created_at IS NOT DISTINCT FROM make_interval(mins => $4)`,
    [readerId, scopeEventId, now, minutes],
  );
  if (existingBan) return existingBan;
  const ban = await db.queryOptional<Ban>(
    `INSERT INTO bans (org_id, reader_id, event_id, created_by, created_at, expires_at)
     SELECT org_id, id, $3, $4, $5, $6 FROM readers WHERE id = $1 AND org_id = $2
     RETURNING ${BAN_COLUMNS}`,
    [
      readerId,
      event.orgId,
      scopeEventId,
      userId,
      now,
      minutes ? addMilliseconds(now, minutes * MINUTE) : null,
    ],
  );
  if (!ban) throw new NotFoundError('reader');
  return ban;
}

async function hideReaderMessages(
  transaction: EventTransaction,
  ban: Ban,
): Promise<void> {
  const { db, event, now } = transaction;
  // The lock makes a concurrent `liftBan` wait, so that it also restores the messages that are hidden here.
  const activeBan = await db.queryOptional(
    'SELECT FROM bans WHERE id = $1 AND is_ban_active(bans, $2, $3) FOR SHARE',
    [ban.id, event.id, now],
  );
  if (!activeBan) return;
  const messageIds = await selectMessageIds(
    transaction,
    `reader_id = $2 AND state IN ('pending', 'live')`,
    ban.readerId,
  );
  await storeDecision(transaction, messageIds, {
    action: 'ban',
    userId: ban.by,
    banId: ban.id,
  });
}

/** Restores the messages that `liftedBan` hid, or transfers them to another ban that still applies. */
async function restoreReaderMessages(
  transaction: EventTransaction,
  liftedBan: Ban,
  userId: string,
): Promise<void> {
  const { db, event, now } = transaction;
  const [remainingBan] = await listReaderBans(
    db,
    liftedBan.readerId,
    event.id,
    now,
  );
  await storeDecision(
    transaction,
    await selectMessageIds(transaction, 'hidden_by_ban_id = $2', liftedBan.id),
    remainingBan
      ? { action: 'ban', userId: remainingBan.by, banId: remainingBan.id }
      : { action: 'restore', userId },
  );
}

/** Runs `callback` in one transaction for each of `events`. Soft-deleted events are included, as they can be restored. */
async function runInEvents(
  context: AppContext,
  events: { id: string }[],
  callback: (transaction: EventTransaction) => Promise<void>,
): Promise<void> {
  for (const { id } of events)
    await runEventTransaction(context, id, callback, { includeDeleted: true });
}

/** Lists the events, apart from the actor's, in which `readerId` has a message or may be about to have one. */
async function listOtherAffectedEvents(
  db: Queryable,
  { orgId, eventId }: EventActor,
  readerId: string,
): Promise<{ id: string }[]> {
  const openEventsSql = `SELECT id FROM events WHERE org_id = $1 AND status <> 'ended'`;
  // A locked event may yet commit a message that it accepted before the ban. Any later transaction sees the ban.
  const lockedEvents = await db.queryRows<{ id: string }>(
    `${openEventsSql} EXCEPT SELECT id FROM (${openEventsSql} FOR SHARE SKIP LOCKED) unlocked`,
    [orgId],
  );
  // This is a second statement, so that its snapshot includes all commits up to that check.
  return db.queryRows(
    `SELECT event_id AS id FROM messages WHERE reader_id = $1 UNION SELECT unnest($2::uuid[]) EXCEPT SELECT $3::uuid`,
    [readerId, lockedEvents.map(({ id }) => id), eventId],
  );
}

/** Bans a reader and hides their messages wherever the ban applies. */
export async function banReader(
  context: AppContext,
  actor: EventActor,
  newBan: NewBan,
): Promise<Ban> {
  const ban = await runEventTransaction(
    context,
    actor.eventId,
    async transaction => {
      const storedBan = await insertBanOnce(transaction, actor, newBan);
      await hideReaderMessages(transaction, storedBan);
      return storedBan;
    },
  );
  if (ban.allEvents) {
    const otherEvents = await listOtherAffectedEvents(
      context.db,
      actor,
      ban.readerId,
    );
    await runInEvents(context, otherEvents, transaction =>
      hideReaderMessages(transaction, ban),
    );
  }
  return ban;
}

/** Ends a ban and restores the messages that it hid. The row is deleted last, so that a retry can finish the work. */
export async function liftBan(
  context: AppContext,
  { userId }: OrgActor,
  banId: string,
): Promise<void> {
  const { db } = context;
  const ban = await db.queryOptional<Ban>(
    `UPDATE bans SET expires_at = 'epoch' WHERE id = $1 RETURNING ${BAN_COLUMNS}`,
    [banId],
  );
  if (!ban) throw new NotFoundError('ban');
  const events = await db.queryRows<{ id: string }>(
    'SELECT DISTINCT event_id AS id FROM messages WHERE hidden_by_ban_id = $1',
    [banId],
  );
  await runInEvents(context, events, transaction =>
    restoreReaderMessages(transaction, ban, userId),
  );
  await db.execute('DELETE FROM bans WHERE id = $1', [banId]);
}
