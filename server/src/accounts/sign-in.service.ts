import type { SignIn } from '@pressrow/contract/account.type';
import { MAGIC_LINK_MINUTES } from '@pressrow/contract/limits';
import { MINUTE } from '@pressrow/contract/time';
import { addMilliseconds } from '../platform/clock';
import { generateCode, hashCode } from '../platform/crypto';
import { UnauthorizedError } from '../platform/http-error';
import { enqueueMail } from '../platform/mail-queue';
import type { Platform } from '../platform/platform.type';
import { findCredentials } from './account.queries';
import { formatCodeInstructions } from './code-link';
import { verifyPassword } from './password';
import { createSession } from './session.service';

const MAGIC_LINK_TTL_MS = MAGIC_LINK_MINUTES * MINUTE;

export async function signInWithPassword(
  { db, clock }: Platform,
  email: string,
  password: string,
): Promise<SignIn> {
  const credentials = await findCredentials(db, email);
  const isCorrect = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isCorrect)
    throw new UnauthorizedError('Wrong e-mail or password');
  return createSession(db, { userId: credentials.userId, now: clock.now() });
}

/** Does nothing when `email` has no account. */
export async function sendMagicLink(
  platform: Platform,
  email: string,
): Promise<void> {
  const code = generateCode();
  const text = [
    `Sign in to Pressrow. This works once, for ${MAGIC_LINK_MINUTES} minutes.`,
    formatCodeInstructions(platform, 'magic', code),
    'If you did not ask for this, you can ignore it.',
  ].join('\n\n');
  await platform.db.runTransaction(async db => {
    const insertedCount = await db.execute(
      'INSERT INTO magic_links (code_hash, user_id, expires_at) SELECT $1, id, $3 FROM users WHERE email = $2',
      [
        hashCode(code),
        email,
        addMilliseconds(platform.clock.now(), MAGIC_LINK_TTL_MS),
      ],
    );
    if (insertedCount === 0) return;
    await enqueueMail(
      platform,
      db,
      { to: email, subject: 'Your Pressrow sign-in link', text },
      MAGIC_LINK_TTL_MS,
    );
  });
}

export function signInWithMagicCode(
  platform: Platform,
  code: string,
): Promise<SignIn> {
  const now = platform.clock.now();
  return platform.db.runTransaction(async db => {
    const link = await db.queryOptional<{ userId: string }>(
      'DELETE FROM magic_links WHERE code_hash = $1 AND expires_at > $2 RETURNING user_id AS "userId"',
      [hashCode(code), now],
    );
    if (!link)
      throw new UnauthorizedError(
        'This link is no longer valid. Ask for a new one',
      );
    return createSession(db, { userId: link.userId, now, byMagicLink: true });
  });
}
