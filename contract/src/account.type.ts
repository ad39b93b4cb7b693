import type { Role } from './roles';

export interface NotificationSwitches {
  /** On the device. */
  pendingChat: boolean;
  queuedIncidents: boolean;
  /** By e-mail. */
  supportReplies: boolean;
  expiredConnections: boolean;
}

export interface User {
  id: string;
  email: string;
  name: string;
  /** Answers support threads. */
  isStaff: boolean;
  notifications: NotificationSwitches;
}

export interface Membership {
  id: string;
  orgId: string;
  orgName: string;
  plan: 'free' | 'pro';
  role: Role;
}

export interface SignIn {
  accessToken: string;
  refreshToken: string;
  user: User;
  memberships: Membership[];
}

export interface Me extends User {
  memberships: Membership[];
  /** False for 15 minutes after signing in by magic link. */
  needsCurrentPassword: boolean;
}

export interface ProfileEdit {
  name?: string;
  password?: string;
  currentPassword?: string;
  notifications?: Partial<NotificationSwitches>;
}

export interface InviteAcceptance {
  code: string;
  name?: string;
  password?: string;
}
