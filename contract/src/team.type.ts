import type { Role } from './roles';

export interface TeamMember {
  id: string;
  orgId: string;
  /** Null until the invite is accepted, as is `name`. */
  userId: string | null;
  name: string | null;
  email: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  inviteExpiresAt: string | null;
  position: number;
}

export interface NewInvite {
  email: string;
  role: Role;
}
