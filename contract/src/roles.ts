export const ROLES = ['owner', 'editor', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

const DESK = ['owner', 'editor'] as const;
const OWNER = ['owner'] as const;

/** The one table behind every route, socket and hidden button. */
const ROLE_TABLE = {
  'events.read': ROLES,
  'chat.moderate': ROLES,
  'incidents.decide': ROLES,
  'support.use': ROLES,
  // A moderator's only posts are those made by their approval of an incident.
  'posts.editOwn': ROLES,
  'events.manage': DESK,
  'posts.write': DESK,
  'social.curate': DESK,
  'analytics.read': DESK,
  'team.read': DESK,
  'connections.read': DESK,
  'team.manage': OWNER,
  'connections.manage': OWNER,
  'earnings.read': OWNER,
  'events.purge': OWNER,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLE_TABLE;

export function may(role: Role, permission: Permission): boolean {
  return ROLE_TABLE[permission].some(allowed => allowed === role);
}
