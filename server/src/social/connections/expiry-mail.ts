import type { Connection } from '@pressrow/contract/connection.type';
import { NETWORK_NAMES } from '@pressrow/contract/social.type';
import type { Queryable } from '../../platform/database';
import { enqueueMail } from '../../platform/mail-queue';
import type { Platform } from '../../platform/platform.type';

export type ExpiredConnection = Pick<
  Connection,
  'orgId' | 'network' | 'accountName'
>;

/** Enqueues a mail, in the transaction `db`, to each owner whose `expiredConnections` notification is on. */
export async function enqueueExpiryMails(
  platform: Platform,
  db: Queryable,
  { orgId, network, accountName }: ExpiredConnection,
): Promise<void> {
  const recipients = await db.queryRows<{ email: string; orgName: string }>(
    `SELECT users.email, organisations.name AS "orgName"
     FROM members JOIN users ON users.id = user_id JOIN organisations ON organisations.id = org_id
     WHERE org_id = $1 AND role = 'owner' AND status = 'active' AND notifications @> '{"expiredConnections": true}'`,
    [orgId],
  );
  for (const { email, orgName } of recipients) {
    await enqueueMail(platform, db, {
      to: email,
      subject: `Reconnect ${NETWORK_NAMES[network]} for ${orgName}`,
      text: [
        `The connection to ${accountName} on ${NETWORK_NAMES[network]} has expired, so Pressrow can no longer use that account.`,
        'To reconnect it, open Settings in the app, then Connections.',
      ].join('\n\n'),
    });
  }
}
