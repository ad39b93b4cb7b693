import { DAY, HOUR } from '@pressrow/contract/time';
import type { Clock } from '../../platform/clock';
import type { NetworkEndpoints } from './network-endpoints';
import { NetworkError } from './network-error';
import {
  assertScopesGranted,
  buildUrl,
  requestJson,
  requestTokens,
  sendRequest,
  type NetworkResponse,
  type QueryParameters,
} from './network-request';
import type { ClientCredentials, OAuthClient, Tokens } from './network.type';

interface YouTubeList<Entry> {
  /** Absent for an unknown channel. */
  items?: Entry[];
  nextPageToken?: string;
}

type YouTubeClient = <Entry>(
  tokens: Tokens,
  resource: string,
  query: QueryParameters,
) => Promise<YouTubeList<Entry>>;

interface GoogleError {
  error?: { message?: string; errors?: { reason?: string }[] };
}

const SCOPE = 'https://www.googleapis.com/auth/youtube.readonly';
const PACIFIC_HOUR_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'America/Los_Angeles',
  hour: 'numeric',
});

function classifyError(
  { status, body }: NetworkResponse<GoogleError | null>,
  now: Date,
): NetworkError {
  const reason = body?.error?.errors?.[0]?.reason;
  if (status === 401) return new NetworkError('auth');
  if (reason === 'quotaExceeded') {
    const pacificTimeMs =
      Number(PACIFIC_HOUR_FORMAT.format(now)) * HOUR + (now.getTime() % HOUR);
    return new NetworkError('rate', {
      retryAfterMs: DAY - pacificTimeMs,
      userMessage:
        'Today’s YouTube quota is used up. It returns at midnight Pacific time',
    });
  }
  if (status === 429 || reason === 'rateLimitExceeded')
    return new NetworkError('rate');
  if (status === 404) return new NetworkError('gone');
  return new NetworkError(status === 403 ? 'permission' : 'rejected');
}

export function createYouTubeClient(
  { youtubeApi }: NetworkEndpoints,
  clock: Clock,
): YouTubeClient {
  return async <Entry>(
    { accessToken }: Tokens,
    resource: string,
    query: QueryParameters,
  ) => {
    const { body } = await requestJson<
      YouTubeList<Entry> & { kind?: string },
      GoogleError
    >(
      `${youtubeApi}/youtube/v3/${resource}`,
      { query, authorization: `Bearer ${accessToken}` },
      response => classifyError(response, clock.now()),
    );
    // A video missing from a list counts as deleted, so any other JSON must not pass as an empty list.
    if (!body.kind?.endsWith('ListResponse'))
      throw new NetworkError('transient');
    return body;
  };
}

export function createGoogleOAuth(
  { googleAccounts, googleOAuth }: NetworkEndpoints,
  { clientId, clientSecret }: ClientCredentials,
  listResources: YouTubeClient,
): OAuthClient {
  const tokenUrl = `${googleOAuth}/token`;
  const clientFields = { client_id: clientId, client_secret: clientSecret };
  return {
    buildAuthorizeUrl: ({ redirectUri, state, codeChallenge }) =>
      buildUrl(`${googleAccounts}/o/oauth2/v2/auth`, {
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        scope: SCOPE,
        // Without both of these, a reconnect returns no refresh token.
        access_type: 'offline',
        prompt: 'consent',
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      }),
    async exchangeCode({ redirectUri, code, codeVerifier }) {
      const { scopes, ...tokens } = await requestTokens(tokenUrl, {
        ...clientFields,
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      });
      assertScopesGranted([SCOPE], scopes);
      const { items = [] } = await listResources<{
        id: string;
        snippet: { title: string };
      }>(tokens, 'channels', { part: 'snippet', mine: 'true' });
      return items.map(({ id, snippet }) => ({
        ...tokens,
        id,
        name: snippet.title,
        consentKey: `${clientId}:${id}`,
      }));
    },
    refreshTokens: refreshToken =>
      requestTokens(tokenUrl, {
        ...clientFields,
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      }),
    revokeTokens: ({ accessToken, refreshToken }) =>
      sendRequest(`${googleOAuth}/revoke`, {
        method: 'POST',
        form: new URLSearchParams({ token: refreshToken ?? accessToken }),
      }),
  };
}
