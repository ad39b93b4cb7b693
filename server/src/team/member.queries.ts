import type { Page } from '@pressrow/contract/api.type';
import type { Paging } from '@pressrow/contract/field.schema';
import type { TeamMember } from '@pressrow/contract/team.type';
import type { Queryable } from '../platform/database';
import { buildPage, MAX_POSITION } from '../platform/pagination';

export const MEMBER_COLUMNS = `id, org_id AS "orgId", user_id AS "userId", email, role, status, position,
  (SELECT name FROM users WHERE users.id = user_id), format_iso(invite_expires_at) AS "inviteExpiresAt"`;

export async function listMembers(
  db: Queryable,
  orgId: string,
  { cursor = MAX_POSITION, limit }: Paging,
): Promise<Page<TeamMember>> {
  const rows = await db.queryRows<TeamMember>(
    `SELECT ${MEMBER_COLUMNS} FROM members
     WHERE org_id = $1 AND status <> 'removed' AND position < $2 ORDER BY position DESC LIMIT $3`,
    [orgId, cursor, limit + 1],
  );
  return buildPage(rows, limit);
}
