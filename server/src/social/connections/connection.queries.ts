import type { Connection } from '@pressrow/contract/connection.type';
import type { Queryable } from '../../platform/database';

/** Published with an organisation's id after one of its connections changes. */
export const CONNECTIONS_CHANGED_TOPIC = 'connections.changed';

export const CONNECTION_COLUMNS = `id, org_id AS "orgId", network, account_name AS "accountName", status,
  format_iso(last_error_at) AS "lastErrorAt", last_error AS "lastError"`;

export function listConnections(
  db: Queryable,
  orgId: string,
): Promise<Connection[]> {
  return db.queryRows(
    `SELECT ${CONNECTION_COLUMNS} FROM connections WHERE org_id = $1 ORDER BY network`,
    [orgId],
  );
}
