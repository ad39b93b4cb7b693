import type { Membership, User } from '@pressrow/contract/account.type';
import type { Queryable } from '../platform/database';

export function getUser(db: Queryable, userId: string): Promise<User> {
  return db.queryOne(
    'SELECT id, email, name, is_staff AS "isStaff", notifications FROM users WHERE id = $1',
    [userId],
  );
}

export function findCredentials(
  db: Queryable,
  email: string,
): Promise<{ userId: string; passwordHash: string | null } | undefined> {
  return db.queryOptional(
    'SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
}

export function listMemberships(
  db: Queryable,
  userId: string,
): Promise<Membership[]> {
  return db.queryRows(
    `SELECT members.id, org_id AS "orgId", name AS "orgName", plan, role
     FROM members JOIN organisations ON organisations.id = org_id
     WHERE user_id = $1 AND status = 'active' ORDER BY members.position`,
    [userId],
  );
}
