import { createHash } from 'node:crypto';
import { SECOND } from '@pressrow/contract/time';
import type {
  FetchFailure,
  GuardedFetchError,
} from '../../platform/guarded-fetch';
import { NetworkError } from '../networks/network-error';
import type {
  FetchedItem,
  SocialClients,
  SourceRequest,
  SourceResult,
} from '../networks/network.type';
import { truncateText } from '../text-truncation';
import type { FeedDocument, FeedEntry, FeedParser } from './feed-parser';

export const FEED_POLL_INTERVAL_MS = 30 * SECOND;
const MAX_SUMMARY_LENGTH = 300;

const FETCH_MESSAGES: Record<FetchFailure, string> = {
  blocked:
    'This address is not on the public web. Whoever runs your Pressrow server can allow it',
  'too-large': 'This feed is larger than 5 MB',
  'too-many-redirects': 'This address redirects too many times',
  timeout: 'The site took too long to answer',
  unreachable: 'The site could not be reached. Check the address',
};

function hashContent(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('base64url');
}

function classifyStatus(
  status: number,
  retryAfter: string,
  now: Date,
): NetworkError {
  const retryAfterMs =
    Number(retryAfter) * SECOND ||
    Date.parse(retryAfter) - now.getTime() ||
    undefined;
  if (status === 429) return new NetworkError('rate', { retryAfterMs });
  if (status === 410)
    return new NetworkError('unsupported', {
      userMessage: 'The site has closed this feed',
    });
  if (status === 404)
    return new NetworkError('gone', {
      userMessage: 'There is no feed at this address',
    });
  if (status === 401 || status === 403)
    return new NetworkError('permission', {
      userMessage: 'The site does not let Pressrow read this feed',
    });
  return new NetworkError('transient', { retryAfterMs });
}

async function parseOrReject(
  parseFeed: FeedParser,
  ...input: Parameters<FeedParser>
): Promise<FeedDocument> {
  try {
    return await parseFeed(...input);
  } catch (cause) {
    throw new NetworkError('rejected', {
      cause,
      userMessage: 'This address is not an RSS, Atom or JSON feed',
    });
  }
}

export function getCharset(contentType: string): string | undefined {
  return /charset="?([\w-]+)/i.exec(contentType)?.[1];
}

/** Joins `title` and the start of `summary`, unless they are the same. */
export function buildArticleText(title?: string, summary?: string): string {
  const shortSummary = truncateText(
    (summary ?? '').replace(/\s+/g, ' ').trim(),
    MAX_SUMMARY_LENGTH,
  );
  return [...new Set([title?.trim(), shortSummary])]
    .filter(Boolean)
    .join('\n\n');
}

function toItem(
  feedUrl: string,
  document: FeedDocument,
  entry: FeedEntry,
): FetchedItem {
  const text = buildArticleText(entry.title, entry.summary);
  return {
    network: 'news',
    externalId: hashContent(`${feedUrl} ${entry.id ?? entry.link ?? text}`),
    // `feedUrl` is no fallback, because it can contain an access key.
    permalink: entry.link ?? document.link ?? '',
    author: document.title,
    text,
    mediaUrl: entry.imageUrl,
    postedAt: entry.date,
  };
}

export async function readFeed(
  { fetchGuarded, parseFeed }: SocialClients,
  { target, cursor }: Omit<SourceRequest, 'maxItems'>,
  now: Date,
): Promise<SourceResult> {
  const { url, status, headers, body } = await fetchGuarded(target, {
    ...(cursor?.etag && { 'If-None-Match': cursor.etag }),
    ...(cursor?.lastModified && { 'If-Modified-Since': cursor.lastModified }),
  }).catch((cause: GuardedFetchError) => {
    throw new NetworkError('transient', {
      cause,
      userMessage: FETCH_MESSAGES[cause.failure],
    });
  });
  if (status === 304 && cursor) return { items: [], cursor };
  if (status !== 200)
    throw classifyStatus(status, headers.get('Retry-After') ?? '', now);

  const nextCursor = {
    etag: headers.get('ETag') ?? undefined,
    lastModified: headers.get('Last-Modified') ?? undefined,
    bodyHash: hashContent(body),
  };
  if (nextCursor.bodyHash === cursor?.bodyHash)
    return { items: [], cursor: nextCursor };
  const charset = getCharset(headers.get('Content-Type') ?? '');
  const document = await parseOrReject(parseFeed, body, url, charset);
  return {
    items: document.entries
      .map(entry => toItem(target, document, entry))
      .filter(item => item.text || item.permalink),
    cursor: nextCursor,
  };
}
