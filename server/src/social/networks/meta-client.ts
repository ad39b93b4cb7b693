import { createHmac } from 'node:crypto';
import { MINUTE } from '@pressrow/contract/time';
import type { NetworkEndpoints } from './network-endpoints';
import { NetworkError, type NetworkErrorKind } from './network-error';
import {
  assertScopesGranted,
  buildUrl,
  requestJson,
  requireString,
  type NetworkRequest,
} from './network-request';
import type {
  ClientCredentials,
  NetworkAccount,
  OAuthClient,
} from './network.type';

/** The Graph API, which serves both Facebook and Instagram. */
export interface MetaClient {
  /** `accessToken` is null for the endpoints that take none. */
  callApi<Body>(
    accessToken: string | null,
    path: string,
    request?: NetworkRequest,
  ): Promise<{ body: Body; retryAfterMs?: number }>;
  createOAuth(
    scopes: string[],
    listAccounts: (userToken: string) => Promise<NetworkAccount[]>,
  ): OAuthClient;
}

export interface GraphList<Entry> {
  data: Entry[];
  /** `next` contains the access token, so it is only tested for presence. */
  paging?: { cursors?: { after?: string }; next?: string };
}

interface GraphError {
  code?: number;
  error_subcode?: number;
}

const DEFAULT_THROTTLE_MS = 5 * MINUTE;

export function getNextToken({
  paging,
}: GraphList<unknown>): string | undefined {
  return paging?.next ? paging.cursors?.after : undefined;
}

function getErrorKind({
  code = 1,
  error_subcode: subcode,
}: GraphError = {}): NetworkErrorKind {
  if ([102, 190].includes(code)) return 'auth';
  if (
    [4, 17, 18, 32, 341, 613].includes(code) ||
    (code >= 80000 && code <= 80014)
  )
    return 'rate';
  if ([3, 10].includes(code) || (code >= 200 && code <= 299))
    return 'permission';
  if ([24, 110, 803].includes(code) || (code === 100 && subcode === 33))
    return 'gone';
  // 506 is a duplicate of an earlier attempt, which the lookup after a transient error finds.
  return [1, 2, 506].includes(code) ? 'transient' : 'rejected';
}

/** Returns a delay when a usage header reports 100% or more. The headers give the wait in minutes. */
function getThrottleDelayMs(headers: Headers): number | undefined {
  const usage = `${headers.get('X-App-Usage')} ${headers.get('X-Business-Use-Case-Usage')}`;
  const waitMinutes = /"estimated_time_to_regain_access":\s*([1-9]\d*)/.exec(
    usage,
  )?.[1];
  if (waitMinutes) return Number(waitMinutes) * MINUTE;
  return /"(call_count|total_time|total_cputime)":\s*\d{3}/.test(usage)
    ? DEFAULT_THROTTLE_MS
    : undefined;
}

export function createMetaClient(
  { metaGraph, facebookWeb }: NetworkEndpoints,
  { clientId, clientSecret }: ClientCredentials,
  version: string,
): MetaClient {
  async function callApi<Body>(
    accessToken: string | null,
    path: string,
    request: NetworkRequest = {},
  ): Promise<{ body: Body; retryAfterMs?: number }> {
    const authentication = accessToken && {
      authorization: `Bearer ${accessToken}`,
      query: {
        ...request.query,
        appsecret_proof: createHmac('sha256', clientSecret)
          .update(accessToken)
          .digest('hex'),
      },
    };
    const response = await requestJson<Body, { error?: GraphError }>(
      `${metaGraph}/${version}${path}`,
      { ...request, ...authentication },
      ({ body, headers }) =>
        new NetworkError(getErrorKind(body?.error), {
          retryAfterMs: getThrottleDelayMs(headers),
          userMessage:
            body?.error?.code === 18
              ? 'Instagram allows 30 different hashtags in 7 days, and this account has used them'
              : undefined,
        }),
    );
    return {
      body: response.body,
      retryAfterMs: getThrottleDelayMs(response.headers),
    };
  }

  async function requestUserToken(
    query: Record<string, string>,
  ): Promise<string> {
    const { body } = await callApi<{ access_token: string }>(
      null,
      '/oauth/access_token',
      { query: { ...query, client_id: clientId, client_secret: clientSecret } },
    );
    return requireString(body.access_token);
  }

  return {
    callApi,
    createOAuth: (scopes, listAccounts) => ({
      buildAuthorizeUrl: ({ redirectUri, state }) =>
        buildUrl(`${facebookWeb}/${version}/dialog/oauth`, {
          client_id: clientId,
          redirect_uri: redirectUri,
          state,
          scope: scopes.join(','),
          auth_type: 'rerequest',
        }),
      async exchangeCode({ redirectUri, code }) {
        const shortLivedToken = await requestUserToken({
          redirect_uri: redirectUri,
          code,
        });
        const userToken = await requestUserToken({
          grant_type: 'fb_exchange_token',
          fb_exchange_token: shortLivedToken,
        });
        const [user, permissions] = await Promise.all([
          callApi<{ id: string }>(userToken, '/me'),
          callApi<GraphList<{ permission: string; status: string }>>(
            userToken,
            '/me/permissions',
          ),
        ]);
        assertScopesGranted(
          scopes,
          permissions.body.data
            .filter(({ status }) => status === 'granted')
            .map(({ permission }) => permission),
        );
        const accounts = await listAccounts(userToken);
        return accounts.map(account => ({
          ...account,
          userToken,
          consentKey: `${clientId}:${user.body.id}`,
        }));
      },
      revokeTokens: ({ userToken = '' }) =>
        callApi(userToken, '/me/permissions', { method: 'DELETE' }),
    }),
  };
}
