import type { Me, ProfileEdit } from '@pressrow/contract/account.type';
import { MAGIC_LINK_MINUTES } from '@pressrow/contract/limits';
import { MINUTE } from '@pressrow/contract/time';
import { addMilliseconds } from '../platform/clock';
import { RuleViolationError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';
import { ACCESS_CHANGED_TOPIC, type AuthenticatedUser } from './access';
import { getUser, listMemberships } from './account.queries';
import { hashPassword, verifyPassword } from './password';

interface PasswordState {
  passwordHash: string | null;
  needsCurrentPassword: boolean;
}

function getPasswordState(
  { db, clock }: Platform,
  { sessionId }: AuthenticatedUser,
): Promise<PasswordState> {
  return db.queryOne(
    `SELECT password_hash AS "passwordHash", NOT (by_magic_link AND created_at > $2) AS "needsCurrentPassword"
     FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1`,
    [sessionId, addMilliseconds(clock.now(), -MAGIC_LINK_MINUTES * MINUTE)],
  );
}

export async function getProfile(
  platform: Platform,
  user: AuthenticatedUser,
): Promise<Me> {
  const [profile, memberships, { needsCurrentPassword }] = await Promise.all([
    getUser(platform.db, user.userId),
    listMemberships(platform.db, user.userId),
    getPasswordState(platform, user),
  ]);
  return { ...profile, memberships, needsCurrentPassword };
}

export async function verifyCurrentPassword(
  platform: Platform,
  user: AuthenticatedUser,
  currentPassword = '',
): Promise<void> {
  const { passwordHash, needsCurrentPassword } = await getPasswordState(
    platform,
    user,
  );
  if (
    !needsCurrentPassword ||
    (await verifyPassword(passwordHash, currentPassword))
  )
    return;
  const message = currentPassword
    ? 'That is not your current password'
    : 'Enter your current password';
  throw new RuleViolationError('wrong_password', message, 'currentPassword');
}

/** A new `edit.password` also deletes the user's other sessions. */
export async function updateProfile(
  platform: Platform,
  { userId, sessionId }: AuthenticatedUser,
  edit: ProfileEdit,
): Promise<void> {
  const passwordHash = edit.password ? await hashPassword(edit.password) : null;
  await platform.db.runTransaction(async db => {
    await db.execute(
      `UPDATE users
       SET name = coalesce($2, name), password_hash = coalesce($3, password_hash), notifications = notifications || $4
       WHERE id = $1`,
      [userId, edit.name, passwordHash, edit.notifications ?? {}],
    );
    if (passwordHash)
      await db.execute('DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [
        userId,
        sessionId,
      ]);
  });
  if (passwordHash) await platform.bus.publish(ACCESS_CHANGED_TOPIC, null);
}
