import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import { SECOND } from '@pressrow/contract/time';
import { Agent, fetch, type Headers, type Response } from 'undici';
import { isAllowedUrl, isPublicAddress } from './address-guard';

export type FetchFailure =
  'blocked' | 'too-large' | 'too-many-redirects' | 'timeout' | 'unreachable';

export class GuardedFetchError extends Error {
  constructor(
    readonly failure: FetchFailure,
    options?: ErrorOptions,
  ) {
    super(`Guarded fetch failed: ${failure}`, options);
  }
}

interface GuardedResponse {
  /** The URL after redirects. */
  url: string;
  status: number;
  headers: Headers;
  body: Buffer;
}

/** Sends a GET to a user-supplied URL. Resolves for every status, and rejects only with a `GuardedFetchError`. */
export type GuardedFetch = (
  url: string,
  headers?: Record<string, string>,
) => Promise<GuardedResponse>;

const MAX_REDIRECTS = 5;
const MAX_BODY_BYTES = 5 * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 10 * SECOND;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** The socket connects to the addresses that were checked, which rules out DNS rebinding. */
export function createGuardedLookup(
  allowedHosts: readonly string[],
): LookupFunction {
  return (hostname, options, callback) =>
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) return callback(error, []);
      const isAllowed =
        allowedHosts.includes(hostname) ||
        addresses.every(({ address }) => isPublicAddress(address));
      if (isAllowed) callback(null, addresses);
      else callback(new GuardedFetchError('blocked'), []);
    });
}

/** Counts bytes after decompression. */
async function readLimitedBody({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new GuardedFetchError('too-large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function rethrowFetchError(error: Error): never {
  if (error instanceof GuardedFetchError) throw error;
  if (error.cause instanceof GuardedFetchError) throw error.cause;
  throw new GuardedFetchError(
    error.name === 'TimeoutError' ? 'timeout' : 'unreachable',
    { cause: error },
  );
}

/** `timeoutMs` covers all redirects and the body. */
export function createGuardedFetch(
  allowedHosts: readonly string[],
  timeoutMs = DEFAULT_TIMEOUT_MS,
): GuardedFetch {
  const dispatcher = new Agent({
    autoSelectFamily: true,
    connect: { lookup: createGuardedLookup(allowedHosts) },
  });

  const followRedirects: GuardedFetch = async (firstUrl, headers) => {
    const signal = AbortSignal.timeout(timeoutMs);
    let url = new URL(firstUrl);
    for (
      let redirectCount = 0;
      redirectCount <= MAX_REDIRECTS;
      redirectCount++
    ) {
      if (!isAllowedUrl(url, allowedHosts))
        throw new GuardedFetchError('blocked');
      const response = await fetch(url, {
        dispatcher,
        signal,
        redirect: 'manual',
        headers: { 'User-Agent': 'Pressrow', ...headers },
      });
      const location = response.headers.get('Location');
      if (!location || !REDIRECT_STATUSES.includes(response.status))
        return {
          url: url.href,
          status: response.status,
          headers: response.headers,
          body: await readLimitedBody(response),
        };
      await response.body?.cancel();
      url = new URL(location, url);
    }
    throw new GuardedFetchError('too-many-redirects');
  };

  return (url, headers) =>
    followRedirects(url, headers).catch(rethrowFetchError);
}
