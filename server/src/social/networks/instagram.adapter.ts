import { MINUTE } from '@pressrow/contract/time';
import { getNextToken, type GraphList, type MetaClient } from './meta-client';
import { NetworkError } from './network-error';
import type {
  FetchedItem,
  NetworkAccount,
  NetworkAdapter,
  SourceRequest,
  SourceResult,
} from './network.type';
import { readNewPages } from './paging';

interface InstagramMedia {
  caption?: string;
  media_type?: string;
  media_url?: string;
  permalink: string;
  timestamp?: string;
}

interface BusinessDiscovery {
  business_discovery: {
    name?: string;
    profile_picture_url?: string;
    media?: GraphList<InstagramMedia>;
  };
}

const SCOPES = ['instagram_basic', 'pages_show_list', 'pages_read_engagement'];
const MEDIA_FIELDS = 'id,caption,media_type,media_url,permalink,timestamp';

function toItem(media: InstagramMedia): FetchedItem {
  return {
    network: 'instagram',
    // A pasted link contains only the shortcode, and no endpoint maps that to an id.
    externalId: media.permalink.split('/').filter(Boolean).at(-1) ?? '',
    permalink: media.permalink,
    text: media.caption,
    mediaUrl: media.media_type === 'VIDEO' ? undefined : media.media_url,
    postedAt: media.timestamp,
  };
}

export function createInstagramAdapter({
  callApi,
  createOAuth,
}: MetaClient): NetworkAdapter {
  async function listAccounts(userToken: string): Promise<NetworkAccount[]> {
    const { body } = await callApi<
      GraphList<{
        instagram_business_account?: { id: string; username: string };
      }>
    >(userToken, '/me/accounts', {
      query: { fields: 'instagram_business_account{id,username}', limit: 100 },
    });
    return body.data.flatMap(({ instagram_business_account: account }) =>
      account
        ? {
            id: account.id,
            name: `@${account.username}`,
            accessToken: userToken,
          }
        : [],
    );
  }

  async function getHashtagId(
    { id, accessToken }: NetworkAccount,
    tag: string,
  ): Promise<string> {
    const { body } = await callApi<GraphList<{ id: string }>>(
      accessToken,
      '/ig_hashtag_search',
      { query: { user_id: id, q: tag } },
    );
    if (!body.data[0]) throw new NetworkError('gone');
    return body.data[0].id;
  }

  async function readHashtag(
    account: NetworkAccount,
    { target, cursor }: SourceRequest,
  ): Promise<SourceResult> {
    const hashtagId =
      cursor?.hashtagId ?? (await getHashtagId(account, target.slice(1)));
    const result = await readNewPages(cursor, async after => {
      const { body, retryAfterMs } = await callApi<GraphList<InstagramMedia>>(
        account.accessToken,
        `/${hashtagId}/recent_media`,
        {
          query: {
            user_id: account.id,
            fields: MEDIA_FIELDS,
            limit: 50,
            after,
          },
        },
      );
      return {
        items: body.data.map(toItem),
        nextToken: getNextToken(body),
        retryAfterMs,
      };
    });
    return { ...result, cursor: { ...result.cursor, hashtagId } };
  }

  function readAccount(
    { id, accessToken }: NetworkAccount,
    { target, cursor }: SourceRequest,
  ): Promise<SourceResult> {
    const authorHandle = target.slice(1);
    return readNewPages(cursor, async after => {
      const mediaEdge = `media${after ? `.after(${after})` : ''}.limit(25){${MEDIA_FIELDS}}`;
      const { body, retryAfterMs } = await callApi<BusinessDiscovery>(
        accessToken,
        `/${id}`,
        {
          query: {
            fields: `business_discovery.username(${authorHandle}){name,profile_picture_url,${mediaEdge}}`,
          },
        },
      );
      const {
        name: author = authorHandle,
        profile_picture_url: avatarUrl,
        media,
      } = body.business_discovery;
      return {
        items: (media?.data ?? []).map(entry => ({
          ...toItem(entry),
          author,
          authorHandle,
          avatarUrl,
        })),
        nextToken: media?.paging?.cursors?.after,
        retryAfterMs,
      };
    });
  }

  return {
    oauth: createOAuth(SCOPES, listAccounts),
    pollIntervalMs: MINUTE,
    readSource: (account, request) =>
      request.target.startsWith('#')
        ? readHashtag(account, request)
        : readAccount(account, request),
  };
}
