import { sendMagicLink } from '../accounts/sign-in.service';
import { NotFoundError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';

export interface NewStaffAccount {
  email: string;
  name: string;
}

/** Grants inbox access to `email` and mails it a sign-in link. An existing user keeps their name and password. */
export async function addStaffAccount(
  platform: Platform,
  { email, name }: NewStaffAccount,
): Promise<{ userId: string }> {
  const user = await platform.db.queryOne<{ userId: string }>(
    `INSERT INTO users (email, name, is_staff) VALUES ($1, $2, true)
     ON CONFLICT (email) DO UPDATE SET is_staff = true RETURNING id AS "userId"`,
    [email, name],
  );
  await sendMagicLink(platform, email);
  return user;
}

/** Revokes the inbox access of `email`. The account and its replies remain. */
export async function removeStaffAccess(
  { db }: Platform,
  email: string,
): Promise<{ userId: string }> {
  const user = await db.queryOptional<{ userId: string }>(
    'UPDATE users SET is_staff = false WHERE email = $1 AND is_staff RETURNING id AS "userId"',
    [email],
  );
  if (!user) throw new NotFoundError('staff account');
  return user;
}
