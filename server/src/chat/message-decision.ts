import type { MessageAction } from '@pressrow/contract/chat.type';
import type { EventTransaction } from '../live/live.type';

interface Decision {
  action: MessageAction | 'ban';
  /** Null when no member chose the action, as for the comments of a deleted post. */
  userId: string | null;
  /** Required with the `ban` action. */
  banId?: string;
}

const HIDE_SQL = `state = 'hidden', state_before_hide = coalesce(nullif(state, 'hidden'), state_before_hide)`;

/** The columns that each action sets. `new_stamp` is the row's new stamp. */
const ASSIGNMENTS_SQL: Record<Decision['action'], string> = {
  approve: `state = 'live', published_stamp = coalesce(published_stamp, new_stamp)`,
  unapprove: `state = 'pending'`,
  hide: HIDE_SQL,
  ban: HIDE_SQL,
  restore: 'state = state_before_hide',
  unflag: 'is_flagged = false',
  reflag: 'is_flagged = true',
  delete: `state = 'deleted', text = '', reader_name = '', is_flagged = false, flag_reasons = '[]'`,
};

/** Restamps the replies and posts that quote or count `messageIds`, and suppresses posts whose message is not live. */
async function updateDependentRows(
  { db, restampRows }: EventTransaction,
  messageIds: readonly string[],
): Promise<void> {
  const { replyIds, postIds } = await db.queryOne<
    Record<'replyIds' | 'postIds', string[]>
  >(
    `WITH quoting_posts AS (
       UPDATE posts SET is_suppressed = messages.state <> 'live' FROM messages
       WHERE quoted_message_id = ANY($1) AND messages.id = quoted_message_id AND posts.deleted_at IS NULL
       RETURNING posts.id)
     SELECT ARRAY(SELECT id FROM messages WHERE reply_to_id = ANY($1) AND state <> 'deleted') AS "replyIds",
       ARRAY(SELECT id FROM quoting_posts UNION
         SELECT post_id FROM messages WHERE id = ANY($1) AND post_id IS NOT NULL AND published_stamp IS NOT NULL) AS "postIds"`,
    [messageIds],
  );
  await restampRows('messages', replyIds);
  await restampRows('posts', postIds);
}

/** Runs every change of a message's state. The caller has checked that `action` applies to each of `messageIds`. */
export async function storeDecision(
  transaction: EventTransaction,
  messageIds: readonly string[],
  { action, userId, banId }: Decision,
): Promise<void> {
  if (messageIds.length === 0) return;
  await transaction.db.execute(
    `UPDATE messages
     SET ${ASSIGNMENTS_SQL[action]}, stamp = new_stamp, decision = $3, decided_by = $4, decided_at = $5, hidden_by_ban_id = $6
     FROM (SELECT id, $2::bigint + ordinal - 1 AS new_stamp FROM unnest($1::uuid[]) WITH ORDINALITY ids (id, ordinal)) target
     WHERE messages.id = target.id`,
    [
      messageIds,
      transaction.reserveStamps(messageIds.length),
      action,
      userId,
      transaction.now,
      banId,
    ],
  );
  await updateDependentRows(transaction, messageIds);
}

/** Returns the ids of the event's messages that match `conditionSql`, in which $2 is `value`. */
export async function selectMessageIds(
  { db, event }: EventTransaction,
  conditionSql: string,
  value: string,
): Promise<string[]> {
  const rows = await db.queryRows<{ id: string }>(
    `SELECT id FROM messages WHERE event_id = $1 AND ${conditionSql}`,
    [event.id, value],
  );
  return rows.map(row => row.id);
}
