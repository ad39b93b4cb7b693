import type { InviteAcceptance, SignIn } from '@pressrow/contract/account.type';
import { INVITE_DAYS } from '@pressrow/contract/limits';
import type { NewInvite, TeamMember } from '@pressrow/contract/team.type';
import { DAY } from '@pressrow/contract/time';
import { findCredentials } from '../accounts/account.queries';
import { formatCodeInstructions } from '../accounts/code-link';
import { hashPassword } from '../accounts/password';
import { createSession } from '../accounts/session.service';
import { addMilliseconds } from '../platform/clock';
import { generateCode, hashCode } from '../platform/crypto';
import type { Queryable } from '../platform/database';
import { RuleViolationError } from '../platform/http-error';
import { enqueueMail } from '../platform/mail-queue';
import type { Platform } from '../platform/platform.type';
import { MEMBER_COLUMNS } from './member.queries';

interface CreatedInvite {
  member: TeamMember;
  inviteCode: string;
  mailId: string;
}

/** Stores and mails an invite in the transaction `db`. Inviting the same `email` again replaces the earlier code. */
export async function createInvite(
  platform: Platform,
  db: Queryable,
  orgId: string,
  { email, role }: NewInvite,
): Promise<CreatedInvite> {
  const inviteCode = generateCode();
  const member = await db.queryOptional<TeamMember>(
    `INSERT INTO members (org_id, email, role, status, invite_hash, invite_expires_at)
     VALUES ($1, $2, $3, 'invited', $4, $5)
     ON CONFLICT (org_id, email) DO UPDATE
       SET role = $3, status = 'invited', user_id = NULL, invite_hash = $4, invite_expires_at = $5
       WHERE members.status <> 'active'
     RETURNING ${MEMBER_COLUMNS}`,
    [
      orgId,
      email,
      role,
      hashCode(inviteCode),
      addMilliseconds(platform.clock.now(), INVITE_DAYS * DAY),
    ],
  );
  if (!member)
    throw new RuleViolationError(
      'already_member',
      'That person is already in the team',
      'email',
    );
  const organisation = await db.queryOne<{ name: string }>(
    'SELECT name FROM organisations WHERE id = $1',
    [orgId],
  );
  const mailId = await enqueueMail(platform, db, {
    to: email,
    subject: `Join ${organisation.name} on Pressrow`,
    text: [
      `You are invited to join ${organisation.name} on Pressrow, as ${role}. The invite lasts ${INVITE_DAYS} days.`,
      formatCodeInstructions(platform, 'invite', inviteCode),
    ].join('\n\n'),
  });
  return { member, inviteCode, mailId };
}

/** Returns the user id for `email`. An existing user's name and password are never changed. */
async function findOrCreateUser(
  db: Queryable,
  email: string,
  { name, password }: InviteAcceptance,
): Promise<string> {
  const credentials = await findCredentials(db, email);
  if (credentials) return credentials.userId;
  if (!name || !password)
    throw new RuleViolationError(
      'profile_required',
      'Enter your name and choose a password',
    );
  // The no-op update returns the row when another invite for `email` was accepted concurrently.
  const user = await db.queryOne<{ id: string }>(
    `INSERT INTO users (email, name, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id`,
    [email, name, await hashPassword(password)],
  );
  return user.id;
}

export function acceptInvite(
  platform: Platform,
  acceptance: InviteAcceptance,
): Promise<SignIn> {
  const now = platform.clock.now();
  return platform.db.runTransaction(async db => {
    const invite = await db.queryOptional<{ id: string; email: string }>(
      `SELECT id, email FROM members
       WHERE invite_hash = $1 AND status = 'invited' AND invite_expires_at > $2 FOR UPDATE`,
      [hashCode(acceptance.code), now],
    );
    if (!invite)
      throw new RuleViolationError(
        'invite_invalid',
        'Invite no longer valid',
        'code',
      );
    const userId = await findOrCreateUser(db, invite.email, acceptance);
    await db.execute(
      `UPDATE members SET user_id = $2, status = 'active', invite_hash = NULL, invite_expires_at = NULL WHERE id = $1`,
      [invite.id, userId],
    );
    return createSession(db, { userId, now });
  });
}
