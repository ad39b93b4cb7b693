import type { Page } from '@pressrow/contract/api.type';
import type { Connection } from '@pressrow/contract/connection.type';
import type { Paging } from '@pressrow/contract/field.schema';
import type { Queryable } from '../../platform/database';
import { buildPage, MAX_POSITION } from '../../platform/pagination';

/** Published with an organisation's id after one of its connections changes. */
export const CONNECTIONS_CHANGED_TOPIC = 'connections.changed';

export const CONNECTION_COLUMNS = `id, org_id AS "orgId", network, account_name AS "accountName", status,
  format_iso(last_error_at) AS "lastErrorAt", last_error AS "lastError"`;

export async function listConnections(
  db: Queryable,
  orgId: string,
  { cursor = MAX_POSITION, limit }: Paging,
): Promise<Page<Connection>> {
  const rows = await db.queryRows<Connection & { position: number }>(
    `SELECT ${CONNECTION_COLUMNS}, position FROM connections
     WHERE org_id = $1 AND position < $2 ORDER BY position DESC LIMIT $3`,
    [orgId, cursor, limit + 1],
  );
  return buildPage(rows, limit);
}
