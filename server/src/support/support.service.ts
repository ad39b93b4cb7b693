import type {
  NewSupportMessage,
  SupportMessage,
} from '@pressrow/contract/support.type';
import type { AppContext } from '../context.type';
import { retainMedia } from '../media/media-retention';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';
import {
  enqueueReplyMails,
  enqueueWaitingMail,
  type PreviousMessage,
} from './support-mail';
import { getSupportMessage } from './support.queries';

/** A user who is authorized for the thread of `orgId`, as a member or as support staff. */
export interface ThreadParticipant {
  orgId: string;
  userId: string;
  name: string;
  fromStaff: boolean;
}

interface MessageNotification {
  orgId: string;
  messageId: string;
}

const MESSAGE_CREATED_TOPIC = 'support-message.created';

/** Cancels the expiry of the upload `objectKey` and returns its media id. */
async function retainAttachment(
  db: Queryable,
  orgId: string,
  objectKey: string,
): Promise<string> {
  const media = await db.queryOptional<{ id: string }>(
    'SELECT id FROM media WHERE object_key = $1 AND org_id = $2',
    [objectKey, orgId],
  );
  if (!media) throw new NotFoundError('attachment');
  await retainMedia(db, {
    orgId,
    mediaIds: [media.id],
    allowedKinds: ['attachment'],
  });
  return media.id;
}

/** Stores `message` with its mails in the transaction `db`, and returns its id. A repeated `clientId` stores nothing. */
async function storeMessage(
  platform: Platform,
  db: Queryable,
  { orgId, userId, name: authorName, fromStaff }: ThreadParticipant,
  message: NewSupportMessage,
): Promise<string> {
  const { clientId, text, attachmentKey, device } = message;
  // Serializes the thread's writes, so that positions follow commit order and a retry finds the first attempt.
  const { orgName } = await db.queryOne<{ orgName: string }>(
    'SELECT name AS "orgName" FROM organisations WHERE id = $1 FOR NO KEY UPDATE',
    [orgId],
  );
  const duplicate = await db.queryOptional<{ id: string }>(
    'SELECT id FROM support_messages WHERE org_id = $1 AND author_id = $2 AND client_id = $3',
    [orgId, userId, clientId],
  );
  if (duplicate) return duplicate.id;

  const previousMessage = await db.queryOptional<PreviousMessage>(
    `SELECT from_staff AS "fromStaff", created_at AS "createdAt" FROM support_messages
     WHERE org_id = $1 ORDER BY position DESC LIMIT 1`,
    [orgId],
  );
  const mediaId = attachmentKey
    ? await retainAttachment(db, orgId, attachmentKey)
    : null;
  const { id, position } = await db.queryOne<{ id: string; position: number }>(
    `INSERT INTO support_messages (org_id, author_id, client_id, from_staff, text, media_id, device, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id, position`,
    [
      orgId,
      userId,
      clientId,
      fromStaff,
      text,
      mediaId,
      device,
      platform.clock.now(),
    ],
  );
  await db.execute(
    `INSERT INTO support_threads (org_id, position, is_waiting) VALUES ($1, $2, $3)
     ON CONFLICT (org_id) DO UPDATE SET position = $2, is_waiting = $3`,
    [orgId, position, !fromStaff],
  );
  const enqueueMails = fromStaff ? enqueueReplyMails : enqueueWaitingMail;
  await enqueueMails(platform, db, {
    orgId,
    orgName,
    authorName,
    text,
    previousMessage,
  });
  return id;
}

export async function createSupportMessage(
  platform: Platform,
  author: ThreadParticipant,
  message: NewSupportMessage,
): Promise<SupportMessage> {
  const { orgId } = author;
  const messageId = await platform.db.runTransaction(db =>
    storeMessage(platform, db, author, message),
  );
  await platform.bus.publish(MESSAGE_CREATED_TOPIC, {
    orgId,
    messageId,
  } satisfies MessageNotification);
  return getSupportMessage(platform, orgId, messageId);
}

/** Sends `support.message` to the organisation's sockets when any process stores a message. */
export function registerMessageDelivery(context: AppContext): void {
  context.bus.subscribe<MessageNotification>(
    MESSAGE_CREATED_TOPIC,
    async ({ orgId, messageId }) => {
      const connections = [...context.live.connections].filter(
        ({ actor }) => actor.orgId === orgId,
      );
      if (connections.length === 0) return;
      const data = await getSupportMessage(context, orgId, messageId);
      for (const connection of connections)
        connection.sendChanges([{ type: 'support.message', data }]);
    },
  );
}
