import type { TeamMember } from '@pressrow/contract/team.type';
import { ACCESS_CHANGED_TOPIC } from '../accounts/access';
import { NotFoundError, RuleViolationError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';
import { MEMBER_COLUMNS } from './member.queries';

interface MemberUpdate {
  orgId: string;
  memberId: string;
  role?: TeamMember['role'];
  status?: 'removed';
}

/** Changes a member's role, removes a member or revokes an invite. Throws a 422 if no active owner would remain. */
export async function updateMember(
  platform: Platform,
  { orgId, memberId, role, status }: MemberUpdate,
): Promise<TeamMember> {
  const updatedMember = await platform.db.runTransaction(async db => {
    // Serializes team changes, so that two owners cannot demote each other concurrently.
    await db.execute(
      'SELECT FROM organisations WHERE id = $1 FOR NO KEY UPDATE',
      [orgId],
    );
    const member = await db.queryOptional<TeamMember>(
      `UPDATE members SET role = coalesce($2, role), status = coalesce($3, status)
       WHERE id = $1 AND status <> 'removed' RETURNING ${MEMBER_COLUMNS}`,
      [memberId, role, status],
    );
    if (!member) throw new NotFoundError('member');
    const owner = await db.queryOptional(
      `SELECT FROM members WHERE org_id = $1 AND role = 'owner' AND status = 'active'`,
      [orgId],
    );
    if (!owner)
      throw new RuleViolationError(
        'last_owner',
        'The last owner cannot be removed or demoted',
      );
    return member;
  });
  await platform.bus.publish(ACCESS_CHANGED_TOPIC, null);
  return updatedMember;
}
