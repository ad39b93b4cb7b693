import { DAY, MINUTE, SECOND } from '@pressrow/contract/time';
import type { Clock } from '../../platform/clock';
import type { NetworkEndpoints } from './network-endpoints';
import { NetworkError } from './network-error';
import { filterGone, requestVerifiedOembed } from './network-request';
import type {
  ClientCredentials,
  FetchedItem,
  ItemLink,
  NetworkAccount,
  VerifyingAdapter,
  SourceRequest,
  SourceResult,
} from './network.type';
import { readPages } from './paging';
import { convertHtmlToText } from './plain-text';
import { createTwitterClient, createTwitterOAuth } from './twitter-client';
import {
  POST_FIELDS,
  toTwitterItems,
  toTwitterPage,
  type TwitterPostList,
} from './twitter-posts';

/** The smallest `max_results` that search accepts. */
export const TWITTER_MIN_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 100;
const FIRST_PAGE_SIZE = 20;
const OEMBED_CONTROL_URL = 'https://x.com/jack/status/20';
const ID_EPOCH_MS = 1288834974657;
/** Search rejects a `since_id` that is over 7 days old. */
const MAX_SINCE_ID_AGE_MS = 6 * DAY;
const UNAVAILABLE_PROBLEM =
  /\/(resource-not-found|not-authorized-for-resource|resource-unavailable)$/;

function getIdTime(id: string): number {
  return Number(BigInt(id) >> 22n) + ID_EPOCH_MS;
}

function isUnavailable(
  { errors = [] }: TwitterPostList,
  { lookupId, externalId }: ItemLink,
): boolean {
  return errors.some(
    error =>
      error.resource_id === (lookupId ?? externalId) &&
      UNAVAILABLE_PROBLEM.test(error.type ?? ''),
  );
}

export function createTwitterAdapter(
  endpoints: NetworkEndpoints,
  credentials: ClientCredentials,
  clock: Clock,
): VerifyingAdapter {
  const callApi = createTwitterClient(endpoints, clock);

  async function getUserId(
    account: NetworkAccount,
    handle: string,
  ): Promise<string> {
    const { body } = await callApi<{ data?: { id: string }; errors?: unknown }>(
      account,
      `/users/by/username/${handle}`,
    );
    if (!body.data) throw new NetworkError(body.errors ? 'gone' : 'transient');
    return body.data.id;
  }

  async function readSource(
    account: NetworkAccount,
    { target, cursor, maxItems }: SourceRequest,
  ): Promise<SourceResult> {
    const handle = /^@(\w+)$/.exec(target)?.[1];
    const userId =
      handle && (cursor?.userId ?? (await getUserId(account, handle)));
    const isSinceIdValid =
      cursor?.sinceId &&
      (userId ||
        clock.now().getTime() - getIdTime(cursor.sinceId) <
          MAX_SINCE_ID_AGE_MS);
    const sinceId = isSinceIdValid ? cursor.sinceId : undefined;
    const itemLimit = cursor ? maxItems : Math.min(maxItems, FIRST_PAGE_SIZE);

    const { items, retryAfterMs } = await readPages(
      async (pageToken, itemCount) => {
        const query = {
          ...POST_FIELDS,
          since_id: sinceId,
          max_results: Math.min(MAX_PAGE_SIZE, itemLimit - itemCount),
        };
        const page = toTwitterPage(
          await (userId
            ? callApi<TwitterPostList>(account, `/users/${userId}/tweets`, {
                query: {
                  ...query,
                  exclude: 'replies,retweets',
                  pagination_token: pageToken,
                },
              })
            : callApi<TwitterPostList>(account, '/tweets/search/recent', {
                query: {
                  ...query,
                  query: `(${target}) -is:retweet`,
                  sort_order: 'recency',
                  next_token: pageToken,
                },
              })),
        );
        const remainingCount = itemLimit - itemCount - page.items.length;
        return cursor && remainingCount >= TWITTER_MIN_PAGE_SIZE
          ? page
          : { ...page, nextToken: undefined };
      },
    );
    return {
      items,
      retryAfterMs,
      cursor: { userId, sinceId: items[0]?.lookupId ?? sinceId },
    };
  }

  async function lookUpPosts(
    account: NetworkAccount,
    links: ItemLink[],
    fields = {},
  ): Promise<TwitterPostList> {
    const ids = links.map(link => link.lookupId ?? link.externalId).join(',');
    return (
      await callApi<TwitterPostList>(account, '/tweets', {
        query: { ...fields, ids },
      })
    ).body;
  }

  async function lookUpWithoutToken(link: ItemLink): Promise<FetchedItem> {
    const {
      author_name,
      author_url,
      html = '',
    } = await requestVerifiedOembed(
      endpoints.twitterOembed,
      link.permalink,
      OEMBED_CONTROL_URL,
    );
    return {
      ...link,
      author: author_name,
      authorHandle: author_url?.split('/').at(-1),
      text: convertHtmlToText(/<p\b.*<\/p>/s.exec(html)?.[0] ?? ''),
      // Ids from before November 2010 are sequential, and contain no time.
      postedAt:
        link.externalId.length > 15
          ? new Date(getIdTime(link.externalId)).toISOString()
          : undefined,
    };
  }

  return {
    oauth: createTwitterOAuth(endpoints, credentials, callApi),
    pollIntervalMs: 20 * SECOND,
    verifyIntervalMs: MINUTE,
    readSource,
    async lookUpLink(account, link) {
      if (!account) return lookUpWithoutToken(link);
      const postList = await lookUpPosts(account, [link], POST_FIELDS);
      const [item] = toTwitterItems(postList);
      if (!item)
        throw new NetworkError(
          postList.data || isUnavailable(postList, link) ? 'gone' : 'transient',
        );
      return item;
    },
    async findDeleted(account, links) {
      if (!account) return filterGone(links, lookUpWithoutToken);
      const postList = await lookUpPosts(account, links);
      return links.filter(link => isUnavailable(postList, link));
    },
  };
}
