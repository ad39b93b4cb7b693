import type { SignIn } from '@pressrow/contract/account.type';
import { DAY, HOUR } from '@pressrow/contract/time';
import { addMilliseconds } from '../platform/clock';
import { generateToken, hashToken } from '../platform/crypto';
import type { Queryable } from '../platform/database';
import { UnauthorizedError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';
import { ACCESS_CHANGED_TOPIC } from './access';
import { getUser, listMemberships } from './account.queries';

const ACCESS_TOKEN_TTL_MS = HOUR;
/** Measured from the last refresh. */
const SESSION_TTL_MS = 90 * DAY;

interface SessionRow {
  sessionId: string;
  userId: string;
}

async function issueTokens(
  db: Queryable,
  { sessionId, userId }: SessionRow,
  parentHash: Buffer | null,
  now: Date,
): Promise<SignIn> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await db.execute(
    `INSERT INTO session_tokens (refresh_hash, parent_hash, session_id, access_hash, access_expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      hashToken(refreshToken),
      parentHash,
      sessionId,
      hashToken(accessToken),
      addMilliseconds(now, ACCESS_TOKEN_TTL_MS),
    ],
  );
  return {
    accessToken,
    refreshToken,
    user: await getUser(db, userId),
    memberships: await listMemberships(db, userId),
  };
}

export async function createSession(
  db: Queryable,
  {
    userId,
    now,
    byMagicLink = false,
  }: { userId: string; now: Date; byMagicLink?: boolean },
): Promise<SignIn> {
  const session = await db.queryOne<SessionRow>(
    `INSERT INTO sessions (user_id, by_magic_link, created_at, expires_at) VALUES ($1, $2, $3, $4)
     RETURNING id AS "sessionId", user_id AS "userId"`,
    [userId, byMagicLink, now, addMilliseconds(now, SESSION_TTL_MS)],
  );
  return issueTokens(db, session, null, now);
}

/**
 * Issues another successor of `refreshToken`, and revokes its parent and siblings.
 * `refreshToken` and its other successors stay valid, because the response can be lost.
 */
export function refreshSession(
  platform: Platform,
  refreshToken: string,
): Promise<SignIn> {
  const refreshHash = hashToken(refreshToken);
  const now = platform.clock.now();
  return platform.db.runTransaction(async db => {
    const session = await db.queryOptional<SessionRow>(
      `UPDATE sessions SET expires_at = $3
       WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_hash = $1) AND expires_at > $2
       RETURNING id AS "sessionId", user_id AS "userId"`,
      [refreshHash, now, addMilliseconds(now, SESSION_TTL_MS)],
    );
    // A sibling's refresh may have revoked the token while this one waited for the session's row lock.
    const token = await db.queryOptional(
      'SELECT FROM session_tokens WHERE refresh_hash = $1',
      [refreshHash],
    );
    if (!session || !token) throw new UnauthorizedError();
    await db.execute(
      'DELETE FROM session_tokens WHERE session_id = $1 AND refresh_hash <> $2 AND parent_hash IS DISTINCT FROM $2',
      [session.sessionId, refreshHash],
    );
    return issueTokens(db, session, refreshHash, now);
  });
}

export async function deleteSession(
  { db, bus }: Platform,
  refreshToken: string,
): Promise<void> {
  const deletedCount = await db.execute(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_hash = $1)',
    [hashToken(refreshToken)],
  );
  if (deletedCount > 0) await bus.publish(ACCESS_CHANGED_TOPIC, null);
}
