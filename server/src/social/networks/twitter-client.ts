import { SECOND } from '@pressrow/contract/time';
import type { Clock } from '../../platform/clock';
import type { NetworkEndpoints } from './network-endpoints';
import { NetworkError } from './network-error';
import {
  buildUrl,
  requestJson,
  requestTokens,
  requireString,
  sendRequest,
  type NetworkRequest,
  type NetworkResponse,
} from './network-request';
import type { ClientCredentials, OAuthClient, Tokens } from './network.type';

export type TwitterClient = <Body>(
  tokens: Tokens,
  path: string,
  request?: NetworkRequest,
) => Promise<{ body: Body; retryAfterMs?: number }>;

interface TwitterProblem {
  type?: string;
  detail?: string;
}

const SCOPES = 'tweet.read users.read tweet.write media.write offline.access';

function classifyError(
  { status, body }: NetworkResponse<TwitterProblem | null>,
  retryAfterMs?: number,
): NetworkError {
  if (status === 401) return new NetworkError('auth');
  if (status === 402 || body?.type?.endsWith('/usage-capped'))
    return new NetworkError('billing');
  if (status === 429) return new NetworkError('rate', { retryAfterMs });
  if (status === 404) return new NetworkError('gone');
  // An earlier attempt succeeded, and the lookup that follows a transient error finds it.
  if (body?.detail?.includes('duplicate content'))
    return new NetworkError('transient');
  return new NetworkError(status === 403 ? 'permission' : 'rejected');
}

export function createTwitterClient(
  { twitterApi }: NetworkEndpoints,
  clock: Clock,
): TwitterClient {
  function getResetDelayMs(headers: Headers): number | undefined {
    const resetSec = Number(headers.get('x-rate-limit-reset'));
    return resetSec
      ? Math.max(0, resetSec * SECOND - clock.now().getTime())
      : undefined;
  }

  return async <Body>(
    { accessToken }: Tokens,
    path: string,
    request?: NetworkRequest,
  ) => {
    const { body, headers } = await requestJson<Body, TwitterProblem>(
      `${twitterApi}/2${path}`,
      { ...request, authorization: `Bearer ${accessToken}` },
      response => classifyError(response, getResetDelayMs(response.headers)),
    );
    return {
      body,
      retryAfterMs:
        headers.get('x-rate-limit-remaining') === '0'
          ? getResetDelayMs(headers)
          : undefined,
    };
  };
}

export function createTwitterOAuth(
  { twitterWeb, twitterApi }: NetworkEndpoints,
  { clientId, clientSecret }: ClientCredentials,
  callApi: TwitterClient,
): OAuthClient {
  const authorization = `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
  const tokenUrl = `${twitterApi}/2/oauth2/token`;
  return {
    buildAuthorizeUrl: ({ redirectUri, state, codeChallenge }) =>
      buildUrl(`${twitterWeb}/i/oauth2/authorize`, {
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        scope: SCOPES,
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      }),
    async exchangeCode({ redirectUri, code, codeVerifier }) {
      const tokens = await requestTokens(
        tokenUrl,
        {
          grant_type: 'authorization_code',
          code,
          redirect_uri: redirectUri,
          code_verifier: codeVerifier,
        },
        authorization,
      );
      const { body } = await callApi<{
        data: { id: string; username: string };
      }>(tokens, '/users/me');
      return [
        {
          ...tokens,
          id: requireString(body.data.id),
          name: `@${body.data.username}`,
        },
      ];
    },
    refreshTokens: refreshToken =>
      requestTokens(
        tokenUrl,
        { grant_type: 'refresh_token', refresh_token: refreshToken },
        authorization,
      ),
    revokeTokens: ({ accessToken, refreshToken }) =>
      Promise.all(
        [accessToken, refreshToken].map(
          token =>
            token &&
            sendRequest(`${twitterApi}/2/oauth2/revoke`, {
              method: 'POST',
              authorization,
              form: new URLSearchParams({ token }),
            }),
        ),
      ),
  };
}
