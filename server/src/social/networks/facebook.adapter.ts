import { MINUTE, SECOND } from '@pressrow/contract/time';
import { isNetworkError, NetworkError } from './network-error';
import { getNextToken, type GraphList, type MetaClient } from './meta-client';
import {
  filterGone,
  requireString,
  type QueryParameters,
} from './network-request';
import type {
  FetchedItem,
  NetworkAccount,
  VerifyingAdapter,
  PublishedPost,
  Publisher,
} from './network.type';
import { findItemContaining, readNewPages, type ItemPage } from './paging';

interface FacebookPost {
  /** `{page id}_{post id}`. */
  id: string;
  message?: string;
  story?: string;
  created_time?: string;
  permalink_url: string;
  full_picture?: string;
  parent_id?: string;
  from?: { name?: string };
}

const SCOPES = [
  'pages_show_list',
  'pages_read_engagement',
  'pages_manage_posts',
];
const POST_FIELDS =
  'id,message,story,created_time,permalink_url,full_picture,parent_id,from';

function toItem(post: FacebookPost): FetchedItem {
  return {
    network: 'facebook',
    // A pasted link contains only the post id.
    externalId: post.id.replace(/^\d+_/, ''),
    lookupId: post.id,
    permalink: post.permalink_url,
    author: post.from?.name,
    text: post.message ?? post.story,
    mediaUrl: post.full_picture,
    postedAt: post.created_time,
    holdReason: post.parent_id ? 'repost' : undefined,
  };
}

async function readPagePosts(
  { callApi }: MetaClient,
  { accessToken }: NetworkAccount,
  page: string,
  query: QueryParameters,
): Promise<ItemPage> {
  const { body, retryAfterMs } = await callApi<GraphList<FacebookPost>>(
    accessToken,
    `/${encodeURIComponent(page)}/posts`,
    { query: { fields: POST_FIELDS, limit: 25, ...query } },
  );
  return {
    items: body.data.map(toItem),
    nextToken: getNextToken(body),
    retryAfterMs,
  };
}

function rethrowReadError(error: unknown): never {
  if (!isNetworkError(error, 'permission')) throw error;
  throw new NetworkError('permission', {
    userMessage:
      'Facebook shows only your own Page until Meta approves this server to read others',
  });
}

export function createFacebookAdapter(client: MetaClient): VerifyingAdapter {
  const { callApi } = client;

  async function listPages(userToken: string): Promise<NetworkAccount[]> {
    const { body } = await callApi<
      GraphList<{
        id: string;
        name: string;
        access_token: string;
        tasks?: string[];
      }>
    >(userToken, '/me/accounts', {
      query: { fields: 'id,name,access_token,tasks', limit: 100 },
    });
    return body.data
      .filter(page => page.tasks?.includes('CREATE_CONTENT'))
      .map(({ id, name, access_token }) => ({
        id,
        name,
        accessToken: requireString(access_token),
      }));
  }

  return {
    oauth: client.createOAuth(SCOPES, listPages),
    pollIntervalMs: 30 * SECOND,
    verifyIntervalMs: 5 * MINUTE,
    readSource: (account, { target, cursor }) =>
      readNewPages(cursor, after =>
        readPagePosts(client, account, target, { after }),
      ).catch(rethrowReadError),
    async findDeleted(account, links) {
      if (!account) return [];
      const readObject = (id: string): Promise<unknown> =>
        callApi(account.accessToken, `/${id}`, { query: { fields: 'id' } });
      return filterGone(links, async ({ lookupId }) => {
        if (!lookupId) return;
        await readObject(lookupId).catch(async (error: unknown) => {
          // Lost access gives the same error as a deletion, so it counts only while the Page's posts can be read.
          const [pageResult] = await Promise.allSettled([
            readPagePosts(client, account, lookupId.replace(/_.*/, ''), {
              limit: 1,
            }),
          ]);
          if (pageResult.status === 'fulfilled') throw error;
        });
      });
    },
  };
}

function toPublishedPost(externalId: string): PublishedPost {
  return {
    externalId,
    url: `https://www.facebook.com/${externalId.replace('_', '/posts/')}`,
  };
}

export function createFacebookPublisher(client: MetaClient): Publisher {
  const { callApi } = client;
  return {
    async uploadPhoto({ id, accessToken }, jpeg) {
      const form = new FormData();
      form.set('published', 'false');
      form.set('source', jpeg, 'photo.jpg');
      const { body } = await callApi<{ id: string }>(
        accessToken,
        `/${id}/photos`,
        { method: 'POST', form },
      );
      return requireString(body.id);
    },
    async createPost({ id, accessToken }, { text, link, mediaIds }) {
      // A post has either photos or a link preview.
      const attachment =
        mediaIds.length > 0
          ? {
              attached_media: mediaIds.map(mediaId => ({
                media_fbid: mediaId,
              })),
            }
          : { link };
      const { body } = await callApi<{ id: string }>(
        accessToken,
        `/${id}/feed`,
        { method: 'POST', json: { message: text, ...attachment } },
      );
      return toPublishedPost(requireString(body.id));
    },
    async findPost(account, marker, since) {
      const item = await findItemContaining(marker, after =>
        readPagePosts(client, account, account.id, {
          after,
          since: Math.floor(since.getTime() / SECOND),
        }),
      );
      return item && toPublishedPost(requireString(item.lookupId));
    },
    deletePost: ({ accessToken }, externalId) =>
      callApi(accessToken, `/${externalId}`, { method: 'DELETE' }),
  };
}
