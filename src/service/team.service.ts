import type { Role } from '@pressrow/contract/roles';
import type { NewInvite, TeamMember } from '@pressrow/contract/team.type';
import type { Api } from './api.service';

export function getMemberListPath(orgId: string): string {
  return `/orgs/${orgId}/members`;
}

/** Inviting an `email` again replaces its earlier code. */
export function sendInvite(
  api: Api,
  orgId: string,
  { email, role }: NewInvite,
): Promise<TeamMember> {
  return api.post(`/orgs/${orgId}/invites`, { email, role });
}

export function updateMemberRole(
  api: Api,
  memberId: string,
  role: Role,
): Promise<TeamMember> {
  return api.patch(`/members/${memberId}`, { role });
}

/** Removes a member or revokes an invite. */
export function deleteMember(api: Api, memberId: string): Promise<TeamMember> {
  return api.delete(`/members/${memberId}`);
}
