import type { Platform } from '../platform/platform.type';
import { createInvite } from './invite.service';

export interface NewOrganisation {
  name: string;
  ownerEmail: string;
}

/** Creates an organisation and enqueues its owner's invite. */
export function createOrganisation(
  platform: Platform,
  { name, ownerEmail }: NewOrganisation,
): Promise<{ orgId: string; inviteCode: string; mailId: string }> {
  return platform.db.runTransaction(async db => {
    const { orgId } = await db.queryOne<{ orgId: string }>(
      'INSERT INTO organisations (name, created_at) VALUES ($1, $2) RETURNING id AS "orgId"',
      [name, platform.clock.now()],
    );
    const { inviteCode, mailId } = await createInvite(platform, db, orgId, {
      email: ownerEmail,
      role: 'owner',
    });
    return { orgId, inviteCode, mailId };
  });
}
