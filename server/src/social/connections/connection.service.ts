import type {
  ConfirmConnectionReply,
  Connection,
  ConnectionNetwork,
} from '@pressrow/contract/connection.type';
import { NETWORK_NAMES } from '@pressrow/contract/social.type';
import { MINUTE } from '@pressrow/contract/time';
import type { OrgActor } from '../../accounts/access';
import type { AppContext } from '../../context.type';
import { addMilliseconds } from '../../platform/clock';
import {
  decryptText,
  encryptText,
  generateToken,
  hashToken,
  signText,
} from '../../platform/crypto';
import { RuleViolationError } from '../../platform/http-error';
import { toNetworkError } from '../networks/network-error';
import type { NetworkAccount } from '../networks/network.type';
import { decryptAccount, type ConnectionKey } from './account-access';
import {
  CONNECTION_COLUMNS,
  CONNECTIONS_CHANGED_TOPIC,
} from './connection.queries';

export type CallbackResult =
  { grant: string; orgId: string } | { errorMessage: string };

const ATTEMPT_TTL_MS = 10 * MINUTE;

const NO_ACCOUNT_MESSAGES: Record<ConnectionNetwork, string> = {
  twitter: 'X did not return an account',
  facebook:
    'This Facebook account cannot post to any Page. Pressrow connects to Pages, not to profiles',
  instagram:
    'None of this account’s Facebook Pages is linked to an Instagram business or creator account',
  youtube: 'This Google account has no YouTube channel',
};

function buildRedirectUri(
  { settings }: AppContext,
  network: ConnectionNetwork,
): string {
  return `${settings.PUBLIC_URL}/connections/${network}/callback`;
}

/** The PKCE verifier is derived from `state` with the server's secret, so that it needs no storage. */
function deriveCodeVerifier({ settings }: AppContext, state: string): string {
  return signText(settings.SECRET, `pkce:${state}`);
}

/** Returns the URL of the network's consent page. */
export async function startAuthorization(
  context: AppContext,
  { orgId, userId }: OrgActor,
  network: ConnectionNetwork,
): Promise<string> {
  const { db, clock, social } = context;
  if (!social.configuredNetworks.includes(network))
    throw new RuleViolationError(
      'network_not_configured',
      `${NETWORK_NAMES[network]} is not set up on this server. Whoever runs it can add the keys`,
    );
  const state = generateToken();
  await db.execute(
    'INSERT INTO connection_attempts (org_id, user_id, network, state_hash, expires_at) VALUES ($1, $2, $3, $4, $5)',
    [
      orgId,
      userId,
      network,
      hashToken(state),
      addMilliseconds(clock.now(), ATTEMPT_TTL_MS),
    ],
  );
  return social.adapters[network].oauth.buildAuthorizeUrl({
    redirectUri: buildRedirectUri(context, network),
    state,
    codeChallenge: hashToken(deriveCodeVerifier(context, state)).toString(
      'base64url',
    ),
  });
}

/** Consumes `state` and exchanges `code`. Nothing is connected until the user who started the flow confirms the grant. */
export async function completeAuthorization(
  context: AppContext,
  network: ConnectionNetwork,
  { state = '', code }: Partial<Record<string, string>>,
): Promise<CallbackResult> {
  const { db, clock, settings, social, logger } = context;
  const attempt = await db.queryOptional<{ id: string; orgId: string }>(
    `UPDATE connection_attempts SET state_hash = NULL, expires_at = $4
     WHERE state_hash = $1 AND network = $2 AND expires_at > $3 RETURNING id, org_id AS "orgId"`,
    [
      hashToken(state),
      network,
      clock.now(),
      addMilliseconds(clock.now(), ATTEMPT_TTL_MS),
    ],
  );
  if (!attempt)
    return {
      errorMessage:
        'This link is no longer valid. Start again from Connections',
    };
  if (!code) return { errorMessage: 'Access was not allowed' };
  try {
    const accounts = await social.adapters[network].oauth.exchangeCode({
      redirectUri: buildRedirectUri(context, network),
      code,
      codeVerifier: deriveCodeVerifier(context, state),
    });
    if (accounts.length === 0)
      return { errorMessage: NO_ACCOUNT_MESSAGES[network] };
    const grant = generateToken();
    await db.execute(
      'UPDATE connection_attempts SET grant_hash = $2, encrypted_accounts = $3 WHERE id = $1',
      [
        attempt.id,
        hashToken(grant),
        encryptText(settings.SECRET, JSON.stringify(accounts)),
      ],
    );
    return { grant, orgId: attempt.orgId };
  } catch (err) {
    logger.warn({ err, network }, 'OAuth code exchange failed');
    return {
      errorMessage:
        toNetworkError(err).options.userMessage ??
        `${NETWORK_NAMES[network]} did not complete the sign-in. Start again from Connections`,
    };
  }
}

/** Connects the granted account. With several to choose from and no `pageId`, lists them and leaves the grant valid. */
export async function confirmConnection(
  { db: pool, bus, clock, settings }: AppContext,
  { orgId, userId }: OrgActor,
  network: ConnectionNetwork,
  { grant, pageId }: { grant: string; pageId?: string },
): Promise<ConfirmConnectionReply> {
  const reply = await pool.runTransaction<ConfirmConnectionReply>(async db => {
    const attempt = await db.queryOptional<{
      id: string;
      encryptedAccounts: string;
    }>(
      `SELECT id, encrypted_accounts AS "encryptedAccounts" FROM connection_attempts
       WHERE grant_hash = $1 AND org_id = $2 AND user_id = $3 AND network = $4 AND expires_at > $5 FOR UPDATE`,
      [hashToken(grant), orgId, userId, network, clock.now()],
    );
    if (!attempt)
      throw new RuleViolationError(
        'grant_invalid',
        'That sign-in is no longer valid. Connect again',
      );
    const accounts: NetworkAccount[] = JSON.parse(
      decryptText(settings.SECRET, attempt.encryptedAccounts),
    );
    if (!pageId && accounts.length > 1)
      return { pages: accounts.map(({ id, name }) => ({ id, name })) };
    const account = accounts.find(({ id }) => !pageId || id === pageId);
    if (!account)
      throw new RuleViolationError(
        'page_invalid',
        'Choose one of the listed Pages',
        'pageId',
      );

    await db.execute('DELETE FROM connection_attempts WHERE id = $1', [
      attempt.id,
    ]);
    await db.execute(
      `UPDATE social_sources SET due_at = $3, error = NULL FROM events
       WHERE events.id = event_id AND org_id = $1 AND network = $2 AND error IS NOT NULL AND due_at IS NOT NULL`,
      [orgId, network, clock.now()],
    );
    await db.execute(
      `UPDATE cross_posts SET due_at = $3
       WHERE org_id = $1 AND network = $2 AND due_at > $3 AND is_withdrawn AND failure_count > 0`,
      [orgId, network, clock.now()],
    );
    return db.queryOne<Connection>(
      `INSERT INTO connections (org_id, network, account_name, encrypted_account, consent_key) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (org_id, network) DO UPDATE SET account_name = $3, encrypted_account = $4, consent_key = $5, status = 'ok'
       RETURNING ${CONNECTION_COLUMNS}`,
      [
        orgId,
        network,
        account.name,
        encryptText(settings.SECRET, JSON.stringify(account)),
        account.consentKey,
      ],
    );
  });
  if ('id' in reply) await bus.publish(CONNECTIONS_CHANGED_TOPIC, { orgId });
  return reply;
}

/** Erases the tokens, then revokes them unless another connection depends on the same consent. */
export async function deleteConnection(
  context: AppContext,
  { orgId, network }: ConnectionKey,
): Promise<void> {
  const { db, bus, social, logger } = context;
  const row = await db.queryOptional<{
    encryptedAccount: string;
    consentKey: string | null;
  }>(
    `DELETE FROM connections WHERE org_id = $1 AND network = $2
     RETURNING encrypted_account AS "encryptedAccount", consent_key AS "consentKey"`,
    [orgId, network],
  );
  if (!row) return;
  await bus.publish(CONNECTIONS_CHANGED_TOPIC, { orgId });
  if (
    await db.queryOptional('SELECT FROM connections WHERE consent_key = $1', [
      row.consentKey,
    ])
  )
    return;
  try {
    await social.adapters[network].oauth.revokeTokens(
      decryptAccount(context, row.encryptedAccount),
    );
  } catch (err) {
    logger.warn({ err, network }, 'Token revocation failed');
  }
}
