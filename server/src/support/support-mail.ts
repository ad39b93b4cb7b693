import { MINUTE } from '@pressrow/contract/time';
import type { Queryable } from '../platform/database';
import { enqueueMail } from '../platform/mail-queue';
import type { Platform } from '../platform/platform.type';

export interface PreviousMessage {
  fromStaff: boolean;
  createdAt: Date;
}

interface MailedMessage {
  orgId: string;
  orgName: string;
  authorName: string;
  text: string;
  /** Undefined for the first message of a thread. */
  previousMessage: PreviousMessage | undefined;
}

/** A staff message that follows another within this interval sends no mail. */
const FOLLOW_UP_INTERVAL_MS = 15 * MINUTE;

/** Mails SUPPORT_EMAIL about a member's `message`, unless the thread was already waiting. */
export async function enqueueWaitingMail(
  platform: Platform,
  db: Queryable,
  message: MailedMessage,
): Promise<void> {
  const { orgName, authorName, text, previousMessage } = message;
  const { SUPPORT_EMAIL } = platform.settings;
  const wasWaiting = previousMessage?.fromStaff === false;
  if (!SUPPORT_EMAIL || wasWaiting) return;
  await enqueueMail(platform, db, {
    to: SUPPORT_EMAIL,
    subject: `${orgName} is waiting for support`,
    text: [
      `${authorName} of ${orgName} wrote:`,
      text.trim() || '(An attachment)',
      'Answer from the support inbox in the Pressrow app.',
    ].join('\n\n'),
  });
}

/** Lists the active members with `supportReplies` on who wrote within 7 days of the organisation's last message. */
function listReplyRecipients(
  db: Queryable,
  orgId: string,
): Promise<{ email: string }[]> {
  return db.queryRows(
    `SELECT users.email FROM members JOIN users ON users.id = members.user_id
     WHERE members.org_id = $1 AND members.status = 'active' AND (users.notifications -> 'supportReplies')::boolean
       AND users.id IN (
         SELECT author_id FROM support_messages
         WHERE org_id = $1 AND NOT from_staff AND created_at >= (
           SELECT max(created_at) - interval '7 days' FROM support_messages WHERE org_id = $1 AND NOT from_staff))`,
    [orgId],
  );
}

/** Mails a staff `message` to the members who took part in the conversation. */
export async function enqueueReplyMails(
  platform: Platform,
  db: Queryable,
  message: MailedMessage,
): Promise<void> {
  const { orgId, orgName, authorName, text, previousMessage } = message;
  const isFollowUp =
    previousMessage?.fromStaff &&
    platform.clock.now().getTime() - previousMessage.createdAt.getTime() <
      FOLLOW_UP_INTERVAL_MS;
  if (isFollowUp) return;
  for (const { email } of await listReplyRecipients(db, orgId)) {
    await enqueueMail(platform, db, {
      to: email,
      subject: `Pressrow support replied to ${orgName}`,
      text: [
        `${authorName} wrote:`,
        text,
        'To answer, open Support in the Pressrow app. You can turn these e-mails off in Settings.',
      ].join('\n\n'),
    });
  }
}
