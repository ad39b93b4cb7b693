import { setTimeout } from 'node:timers/promises';
import type {
  BacklogApproval,
  BacklogResult,
  ChatMessage,
} from '@pressrow/contract/chat.type';
import type { FlagReason } from '@pressrow/contract/flag.type';
import type { EventActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import type { Flagger } from './flags/flagger';
import { storeDecision } from './message-decision';
import { createFlaggerLoader } from './word-list.service';

type BacklogRow = Pick<ChatMessage, 'id' | 'text' | 'readerName'>;
type ApproveBacklog = (
  actor: EventActor,
  approval: BacklogApproval,
) => Promise<BacklogResult>;

/** Bounds how long a post can wait for the event's lock. */
const BATCH_SIZE = 50;
/** Every approved message is sent to every reader, so one request publishes at most 250 a second. */
const BATCH_INTERVAL_MS = 200;
const BATCHES_PER_REQUEST = 5;

async function storeFlagReasons(
  { db, restampRows }: EventTransaction,
  messages: { id: string; reasons: FlagReason[] }[],
): Promise<void> {
  if (messages.length === 0) return;
  await db.execute(
    `UPDATE messages SET is_flagged = true, flag_reasons = target.reasons
     FROM jsonb_to_recordset($1) target (id uuid, reasons jsonb) WHERE messages.id = target.id`,
    [JSON.stringify(messages)],
  );
  await restampRows(
    'messages',
    messages.map(({ id }) => id),
  );
}

/** A message with a word that was blocked after it arrived is flagged instead of approved. */
async function approveBatch(
  transaction: EventTransaction,
  { userId }: EventActor,
  { upToStamp }: BacklogApproval,
  flagMessage: Flagger,
): Promise<BacklogResult> {
  const { db, event } = transaction;
  const rows = await db.queryRows<BacklogRow>(
    `SELECT id, text, reader_name AS "readerName" FROM messages
     WHERE event_id = $1 AND is_backlog AND created_stamp <= $2 ORDER BY created_stamp LIMIT $3`,
    [event.id, upToStamp, BATCH_SIZE + 1],
  );
  const batch = rows.slice(0, BATCH_SIZE).map(({ id, text, readerName }) => ({
    id,
    reasons: flagMessage({
      text,
      language: event.language,
      authorName: readerName,
    }).filter(({ rule }) => rule === 'blocked-word'),
  }));
  const approvedIds = batch
    .filter(({ reasons }) => reasons.length === 0)
    .map(({ id }) => id);
  await storeFlagReasons(
    transaction,
    batch.filter(({ reasons }) => reasons.length > 0),
  );
  await storeDecision(transaction, approvedIds, { action: 'approve', userId });
  return { approvedCount: approvedIds.length, more: rows.length > BATCH_SIZE };
}

/** Returns a function that approves the oldest part of an event's backlog. Its caller repeats it while `more` is true. */
export function createBacklogApprover(context: AppContext): ApproveBacklog {
  const loadFlagger = createFlaggerLoader(context.db);
  return async (actor, approval) => {
    const flagger = await loadFlagger(actor.orgId);
    let approvedCount = 0;
    for (let index = 0; index < BATCHES_PER_REQUEST; index++) {
      const result = await runEventTransaction(
        context,
        actor.eventId,
        transaction => approveBatch(transaction, actor, approval, flagger),
        { isBatched: true },
      );
      approvedCount += result.approvedCount;
      if (!result.more) return { approvedCount, more: false };
      await setTimeout(BATCH_INTERVAL_MS);
    }
    return { approvedCount, more: true };
  };
}
