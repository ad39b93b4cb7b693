import type {
  Connection,
  ConnectionNetwork,
} from '@pressrow/contract/connection.type';
import type { AppContext } from '../../context.type';
import { decryptText, encryptText } from '../../platform/crypto';
import { isNetworkError, NetworkError } from '../networks/network-error';
import type { NetworkAccount } from '../networks/network.type';
import { CONNECTIONS_CHANGED_TOPIC } from './connection.queries';
import { enqueueExpiryMails, type ExpiredConnection } from './expiry-mail';

export interface ConnectionKey {
  orgId: string;
  network: ConnectionNetwork;
}

interface ConnectionRow extends Pick<Connection, 'id' | 'status'> {
  encryptedAccount: string;
}

const CONNECTION_SQL =
  'SELECT id, status, encrypted_account AS "encryptedAccount" FROM connections WHERE org_id = $1 AND network = $2';

/** Throws an `auth` error if SECRET has changed since the account was stored. */
export function decryptAccount(
  { settings }: AppContext,
  encryptedAccount: string,
): NetworkAccount {
  try {
    return JSON.parse(decryptText(settings.SECRET, encryptedAccount));
  } catch (cause) {
    throw new NetworkError('auth', { cause });
  }
}

/** X's refresh tokens work once, so the row stays locked from reading the token until its successor is committed. */
function refreshConnection(
  context: AppContext,
  { orgId, network }: ConnectionKey,
  staleRow: ConnectionRow,
): Promise<ConnectionRow> {
  const { adapters, refreshMutex } = context.social;
  // Waiting in memory stops an organisation's sources from each holding a pooled connection.
  return refreshMutex.runExclusive(staleRow.id, () =>
    context.db.runTransaction(async db => {
      const row = await db.queryOptional<ConnectionRow>(
        `${CONNECTION_SQL} FOR UPDATE`,
        [orgId, network],
      );
      if (!row) throw new NetworkError('disconnected');
      if (row.encryptedAccount !== staleRow.encryptedAccount) return row;
      const account = decryptAccount(context, row.encryptedAccount);
      const tokens =
        account.refreshToken &&
        (await adapters[network].oauth.refreshTokens?.(account.refreshToken));
      if (!tokens) throw new NetworkError('auth');
      const { accessToken, refreshToken = account.refreshToken } = tokens;
      const encryptedAccount = encryptText(
        context.settings.SECRET,
        JSON.stringify({ ...account, accessToken, refreshToken }),
      );
      await db.execute(
        'UPDATE connections SET encrypted_account = $2 WHERE id = $1',
        [row.id, encryptedAccount],
      );
      return { ...row, encryptedAccount };
    }),
  );
}

/** Does nothing if the tokens were replaced after `row` was read. */
async function updateStatus(
  context: AppContext,
  row: ConnectionRow,
  status: Connection['status'],
  errorMessage?: string,
): Promise<void> {
  const orgId = await context.db.runTransaction(async db => {
    const connection = await db.queryOptional<ExpiredConnection>(
      `UPDATE connections SET status = $3, last_error = coalesce($4, last_error), last_error_at = coalesce($5, last_error_at)
     WHERE id = $1 AND encrypted_account = $2 AND status <> 'expired' RETURNING org_id AS "orgId", network, account_name AS "accountName"`,
      [
        row.id,
        row.encryptedAccount,
        status,
        errorMessage,
        errorMessage && context.clock.now(),
      ],
    );
    if (connection && status === 'expired')
      await enqueueExpiryMails(context, db, connection);
    return connection?.orgId;
  });
  if (orgId && status !== row.status)
    await context.bus.publish(CONNECTIONS_CHANGED_TOPIC, { orgId });
}

/** Runs `task` with the connected account. After an `auth` error it refreshes the tokens and runs `task` once more. */
export async function runWithAccount<Result>(
  context: AppContext,
  key: ConnectionKey,
  task: (account: NetworkAccount) => Promise<Result>,
): Promise<Result> {
  const storedRow = await context.db.queryOptional<ConnectionRow>(
    CONNECTION_SQL,
    [key.orgId, key.network],
  );
  if (!storedRow) throw new NetworkError('disconnected');
  if (storedRow.status === 'expired') throw new NetworkError('auth');
  let row = storedRow;
  const runTask = async (): Promise<Result> =>
    task(decryptAccount(context, row.encryptedAccount));
  try {
    const result = await runTask().catch(async (error: unknown) => {
      if (!isNetworkError(error, 'auth')) throw error;
      row = await refreshConnection(context, key, row);
      return runTask();
    });
    if (row.status === 'error') await updateStatus(context, row, 'ok');
    return result;
  } catch (error) {
    if (isNetworkError(error, 'auth', 'billing', 'rate'))
      await updateStatus(
        context,
        row,
        error.kind === 'auth' ? 'expired' : 'error',
        error.getUserMessage(key.network),
      );
    throw error;
  }
}

/** Runs `task` with the connected account, or with null when the connection cannot be used. */
export function runWithOptionalAccount<Result>(
  context: AppContext,
  key: ConnectionKey,
  task: (account: NetworkAccount | null) => Promise<Result>,
): Promise<Result> {
  return runWithAccount(context, key, task).catch((error: unknown) => {
    if (
      !isNetworkError(
        error,
        'disconnected',
        'auth',
        'billing',
        'rate',
        'permission',
      )
    )
      throw error;
    return task(null);
  });
}
