import { randomUUID } from 'node:crypto';
import type {
  BulkAction,
  BulkResult,
  ChatMessage,
  MessageAction,
  NewReply,
} from '@pressrow/contract/chat.type';
import type { Post } from '@pressrow/contract/post.type';
import type { EventActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import { HttpError, NotFoundError } from '../platform/http-error';
import { getPost } from '../posts/post.queries';
import { insertPost } from '../posts/post.service';
import { findBannedReaderIds } from './ban.queries';
import { findClosedChatError } from './intake-rules';
import { storeDecision } from './message-decision';
import { deriveMessageId, findMessages, getMessage } from './message.queries';

// The REST routes and `chat.action` both call these functions. Each is idempotent.

/** Whether an action changes a message. When it does not, and there is no conflict, it succeeds without a write. */
const HAS_EFFECT: Record<MessageAction, (message: ChatMessage) => boolean> = {
  approve: ({ state }) => state === 'pending',
  unapprove: ({ state, fromPublisher }) => state === 'live' && !fromPublisher,
  // Hiding a message that a ban hid keeps it hidden when that ban is lifted.
  hide: ({ state, decision }) =>
    state === 'pending' || state === 'live' || decision === 'ban',
  restore: ({ state }) => state === 'hidden',
  unflag: ({ flagged }) => flagged,
  reflag: ({ flagged, flagReasons }) => !flagged && flagReasons.length > 0,
  delete: ({ state }) => state !== 'deleted',
};

function findConflict(
  action: MessageAction,
  { state, readerId, readerName, decidedByName }: ChatMessage,
  bannedReaderIds: ReadonlySet<string | null>,
): HttpError | undefined {
  if (action === 'hide' || action === 'delete') return undefined;
  if (state === 'deleted' || (state === 'hidden' && action !== 'restore')) {
    const reason = decidedByName
      ? `Already ${state} by ${decidedByName}`
      : `Already ${state}`;
    return new HttpError(409, `already_${state}`, reason);
  }
  if (bannedReaderIds.has(readerId))
    return new HttpError(
      409,
      'reader_banned',
      `${readerName} is banned. Unban them to bring their messages back`,
    );
  return undefined;
}

/** Applies `action` where it can, and returns the error for each other id. */
async function applyAction(
  transaction: EventTransaction,
  { userId }: EventActor,
  { action, ids }: BulkAction,
): Promise<Map<string, HttpError>> {
  const messages = await findMessages(
    transaction.db,
    transaction.event.id,
    ids,
  );
  const bannedReaderIds = await findBannedReaderIds(
    transaction,
    messages.flatMap(message => message.readerId ?? []),
  );
  const notFound = new NotFoundError('message');
  const errors = new Map<string, HttpError>(ids.map(id => [id, notFound]));
  const changedIds: string[] = [];
  for (const message of messages) {
    const conflict = findConflict(action, message, bannedReaderIds);
    if (conflict) {
      errors.set(message.id, conflict);
      continue;
    }
    errors.delete(message.id);
    if (HAS_EFFECT[action](message)) changedIds.push(message.id);
  }
  await storeDecision(transaction, changedIds, { action, userId });
  return errors;
}

async function applyActionOrThrow(
  transaction: EventTransaction,
  actor: EventActor,
  action: MessageAction,
  messageId: string,
): Promise<void> {
  const [error] = (
    await applyAction(transaction, actor, { action, ids: [messageId] })
  ).values();
  if (error) throw error;
}

export function moderateMessage(
  context: AppContext,
  actor: EventActor,
  action: MessageAction,
  messageId: string,
): Promise<ChatMessage> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    await applyActionOrThrow(transaction, actor, action, messageId);
    return getMessage(transaction.db, actor.eventId, messageId);
  });
}

export function moderateMessages(
  context: AppContext,
  actor: EventActor,
  bulkAction: BulkAction,
): Promise<BulkResult> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const errors = await applyAction(transaction, actor, bulkAction);
    return {
      items: await findMessages(transaction.db, actor.eventId, bulkAction.ids),
      refused: [...errors].map(([id, { code, message }]) => ({
        id,
        code,
        message,
      })),
    };
  });
}

/** Publishes a reply under the organisation's name, and approves the message if it is pending. */
export function replyToMessage(
  context: AppContext,
  actor: EventActor,
  messageId: string,
  { clientId, text }: NewReply,
): Promise<ChatMessage> {
  const { eventId, userId, orgId } = actor;
  const replyId = deriveMessageId(eventId, userId, clientId);
  return runEventTransaction(context, eventId, async transaction => {
    const { db, event, now } = transaction;
    const [existingReply] = await findMessages(db, eventId, [replyId]);
    if (existingReply) return existingReply;
    const closedError = findClosedChatError(event);
    if (closedError) throw closedError;
    await applyActionOrThrow(transaction, actor, 'approve', messageId);
    const { postId } = await db.queryOne<Pick<ChatMessage, 'postId'>>(
      `INSERT INTO messages (id, event_id, post_id, reply_to_id, reader_name, text, state, decision, decided_by, decided_at,
         created_at, stamp, created_stamp, published_stamp)
       SELECT $1, event_id, post_id, id, (SELECT name FROM organisations WHERE id = $3), $4, 'live', 'reply', $5, $6, $6, $7, $7, $7
       FROM messages WHERE id = $2
       RETURNING post_id AS "postId"`,
      [
        replyId,
        messageId,
        orgId,
        text,
        userId,
        now,
        transaction.reserveStamps(),
      ],
    );
    if (postId) await transaction.restampRows('posts', [postId]);
    return getMessage(db, eventId, replyId);
  });
}

/** Returns the post that quotes the message, publishing it unless it exists. Approves the message if it is pending. */
export function promoteMessage(
  context: AppContext,
  actor: EventActor,
  messageId: string,
): Promise<Post> {
  return runEventTransaction(context, actor.eventId, async transaction => {
    const { db } = transaction;
    await applyActionOrThrow(transaction, actor, 'approve', messageId);
    const existingPost = await db.queryOptional<{ id: string }>(
      'SELECT id FROM posts WHERE quoted_message_id = $1 AND deleted_at IS NULL',
      [messageId],
    );
    if (existingPost) return getPost(context, db, existingPost.id);
    const postId = await insertPost(context, transaction, {
      clientId: randomUUID(),
      authorId: actor.userId,
      origin: 'message',
    });
    await db.execute('UPDATE posts SET quoted_message_id = $2 WHERE id = $1', [
      postId,
      messageId,
    ]);
    return getPost(context, db, postId);
  });
}
