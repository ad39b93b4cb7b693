import { DAY, SECOND } from '@pressrow/contract/time';
import { addMilliseconds } from './clock';
import { decryptText, encryptText } from './crypto';
import type { Queryable } from './database';
import { enqueueJob, type Job } from './jobs';
import type { Mail } from './mailer';
import type { Platform } from './platform.type';

const JOB_NAME = 'send_mail';
/** Longer than the SMTP timeouts, so that only a crashed process loses its claim. */
const CLAIM_TIMEOUT_MS = 45 * SECOND;
const RETRY_DELAY_MS = 15 * SECOND;

/** Stores `mail` in the transaction `db` and returns its id. Sending is retried for `ttlMs`. */
export async function enqueueMail(
  { settings, clock }: Platform,
  db: Queryable,
  mail: Mail,
  ttlMs = 2 * DAY,
): Promise<string> {
  const now = clock.now();
  const { id } = await db.queryOne<{ id: string }>(
    'INSERT INTO mails (encrypted_payload, due_at, expires_at) VALUES ($1, $2, $3) RETURNING id',
    [
      encryptText(settings.SECRET, JSON.stringify(mail)),
      now,
      addMilliseconds(now, ttlMs),
    ],
  );
  await enqueueJob(db, JOB_NAME, id);
  return id;
}

function isRecipientRejected(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

export async function sendQueuedMail(
  { settings, clock, db, mailer }: Platform,
  mailId: string,
): Promise<void> {
  const now = clock.now();
  const row = await db.queryOptional<{
    encryptedPayload: string;
    isExpired: boolean;
  }>(
    `UPDATE mails SET due_at = $3 WHERE id = $1 AND due_at <= $2
     RETURNING encrypted_payload AS "encryptedPayload", expires_at <= $2 AS "isExpired"`,
    [mailId, now, addMilliseconds(now, CLAIM_TIMEOUT_MS)],
  );
  if (!row) return;
  const deleteMail = (): Promise<number> =>
    db.execute('DELETE FROM mails WHERE id = $1', [mailId]);
  try {
    if (!row.isExpired)
      await mailer.sendMail(
        JSON.parse(decryptText(settings.SECRET, row.encryptedPayload)),
      );
  } catch (error) {
    if (isRecipientRejected(error)) await deleteMail();
    else
      await db.execute('UPDATE mails SET due_at = $2 WHERE id = $1', [
        mailId,
        addMilliseconds(now, RETRY_DELAY_MS),
      ]);
    throw error;
  }
  await deleteMail();
}

export function createMailJob(platform: Platform): Job {
  return {
    name: JOB_NAME,
    dueRowsSql: 'SELECT id FROM mails WHERE due_at <= $1',
    processRow: id => sendQueuedMail(platform, id),
  };
}
