import type { Role } from '@pressrow/contract/roles';
import type { Platform } from '../platform/platform.type';
import type { ConsoleConnection } from './live.type';

interface SessionRoles {
  sessionId: string;
  rolesByOrgId: Record<string, Role> | null;
}

/** Returns 401 after a sign-out, 403 after a removal, 409 after a role change, and null while access is unchanged. */
function getCloseStatus(
  { actor }: ConsoleConnection,
  session: SessionRoles | undefined,
): number | null {
  if (!session) return 401;
  const role = session.rolesByOrgId?.[actor.orgId];
  if (!role) return 403;
  return role === actor.role ? null : 409;
}

/** Closes those `connections` whose session or role has changed since the handshake, and returns their count. */
export async function closeUnauthorizedConnections(
  { db, clock }: Platform,
  connections: ConsoleConnection[],
): Promise<number> {
  if (connections.length === 0) return 0;
  const rows = await db.queryRows<SessionRoles>(
    `SELECT id AS "sessionId",
       (SELECT json_object_agg(org_id, role) FROM members
        WHERE members.user_id = sessions.user_id AND status = 'active') AS "rolesByOrgId"
     FROM sessions WHERE id = ANY($1) AND expires_at > $2`,
    [connections.map(({ actor }) => actor.sessionId), clock.now()],
  );
  const sessions = new Map(rows.map(row => [row.sessionId, row]));
  let closedCount = 0;
  for (const connection of connections) {
    const status = getCloseStatus(
      connection,
      sessions.get(connection.actor.sessionId),
    );
    if (status === null) continue;
    connection.closeSocket(status);
    closedCount++;
  }
  return closedCount;
}
