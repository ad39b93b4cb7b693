import { SECOND } from '@pressrow/contract/time';
import { isNetworkError, NetworkError, toNetworkError } from './network-error';
import type { Tokens } from './network.type';

export type QueryParameters = Record<string, string | number | undefined>;

export interface NetworkRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  query?: QueryParameters;
  authorization?: string;
  json?: object;
  form?: URLSearchParams | FormData;
}

export interface NetworkResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

const READ_TIMEOUT_MS = 10 * SECOND;
const WRITE_TIMEOUT_MS = 15 * SECOND;

export function buildUrl(baseUrl: string, query: QueryParameters = {}): string {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(query))
    if (value !== undefined) url.searchParams.set(name, String(value));
  return url.href;
}

function parseJsonOrNull<Body>(text: string): Body | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** For the operator's `NetworkEndpoints` only, since it has no address guard. `body` is null unless it is JSON. */
export async function sendRequest<Body>(
  url: string,
  { method = 'GET', query, authorization, json, form }: NetworkRequest = {},
): Promise<NetworkResponse<Body | null>> {
  try {
    const response = await fetch(buildUrl(url, query), {
      method,
      headers: {
        'User-Agent': 'Pressrow',
        ...(authorization && { Authorization: authorization }),
        ...(json && { 'Content-Type': 'application/json' }),
      },
      body: json ? JSON.stringify(json) : form,
      redirect: 'manual',
      signal: AbortSignal.timeout(
        method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
      ),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: parseJsonOrNull(await response.text()),
    };
  } catch (error) {
    throw toNetworkError(error);
  }
}

/** Returns a 2xx JSON response. `classifyError` receives each 4xx; any other response is a transient error. */
export async function requestJson<Body, ErrorBody>(
  url: string,
  request: NetworkRequest,
  classifyError: (response: NetworkResponse<ErrorBody | null>) => NetworkError,
): Promise<NetworkResponse<Body>> {
  const response = await sendRequest<Body & ErrorBody>(url, request);
  const { status, body } = response;
  if (status >= 400 && status < 500) throw classifyError(response);
  if (status >= 300 || !body) throw new NetworkError('transient');
  return { ...response, body };
}

export function requireString(value: unknown): string {
  if (typeof value !== 'string' || !value) throw new NetworkError('transient');
  return value;
}

/** Calls a standard OAuth 2.0 token endpoint. */
export async function requestTokens(
  url: string,
  fields: Record<string, string>,
  authorization?: string,
): Promise<Tokens & { scopes: string[] }> {
  const { body } = await requestJson<
    { access_token: string; refresh_token?: string; scope?: string },
    { error?: string }
  >(
    url,
    { method: 'POST', form: new URLSearchParams(fields), authorization },
    response =>
      new NetworkError(
        response.status !== 429 && response.body?.error ? 'auth' : 'transient',
      ),
  );
  return {
    accessToken: requireString(body.access_token),
    refreshToken: body.refresh_token,
    scopes: body.scope?.split(' ') ?? [],
  };
}

export function assertScopesGranted(
  requiredScopes: string[],
  grantedScopes: string[],
): void {
  if (requiredScopes.some(scope => !grantedScopes.includes(scope)))
    throw new NetworkError('permission', {
      userMessage:
        'Pressrow needs every permission that it asks for. Connect again and leave them all on',
    });
}

interface OembedBody {
  title?: string;
  author_name?: string;
  author_url?: string;
  thumbnail_url?: string;
  html?: string;
}

/** Reads an oEmbed endpoint, which needs no token. A 403 without a JSON error is a firewall's, not a private post. */
export async function requestOembed(
  baseUrl: string,
  permalink: string,
): Promise<OembedBody> {
  const response = await requestJson<OembedBody, { error?: unknown }>(
    `${baseUrl}/oembed`,
    { query: { url: permalink, format: 'json' } },
    ({ status, body }) =>
      new NetworkError(
        status === 404 || (status === 403 && typeof body?.error === 'string')
          ? 'gone'
          : 'rejected',
      ),
  );
  return response.body;
}

/** A retired endpoint also answers 404, so `gone` counts only while the long-lived post at `controlUrl` can be read. */
export function requestVerifiedOembed(
  baseUrl: string,
  permalink: string,
  controlUrl: string,
): Promise<OembedBody> {
  return requestOembed(baseUrl, permalink).catch(async (error: unknown) => {
    if (!isNetworkError(error, 'gone')) throw error;
    const controlBody = await requestOembed(baseUrl, controlUrl).catch(
      () => null,
    );
    throw controlBody ? error : new NetworkError('transient');
  });
}

/** Returns those `links` for which `lookUp` rejects with the kind `gone`. */
export async function filterGone<Link>(
  links: Link[],
  lookUp: (link: Link) => Promise<unknown>,
): Promise<Link[]> {
  const results = await Promise.allSettled(links.map(lookUp));
  return links.filter((_link, index) => {
    const result = results[index];
    return (
      result?.status === 'rejected' && isNetworkError(result.reason, 'gone')
    );
  });
}
