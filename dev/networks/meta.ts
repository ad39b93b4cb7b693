import { createHmac, randomInt } from 'node:crypto';
import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import { Router, type Request, type Response } from 'express';
import {
  getBearerToken,
  parseQueryString,
} from '../../server/src/platform/request';
import {
  decodeAccountId,
  encodeAccountId,
  OWN_ACCOUNT,
  slicePage,
  type StandInPost,
} from './post-store';
import { CLIENT_SECRET } from './stand-in-endpoints';
import type { StandInState } from './stand-in.type';

const MANAGED_PAGES = [
  OWN_ACCOUNT,
  { handle: 'couriersport', name: 'Courier Sport' },
];
const PERMISSIONS = [
  'pages_show_list',
  'pages_read_engagement',
  'pages_manage_posts',
  'instagram_basic',
];

function sendGraphError(
  response: Response,
  code: number,
  subcode?: number,
): void {
  response.status(400).json({
    error: {
      message: `(#${code})`,
      type: 'OAuthException',
      code,
      error_subcode: subcode,
    },
  });
}

function getTokenNetwork(request: Request): ConnectionNetwork {
  return getBearerToken(request).split('.')[0] as ConnectionNetwork;
}

function formatGraphTime({ postedAt }: StandInPost): string {
  return postedAt.replace(/\.\d+Z/, '+0000');
}

function toGraphList(
  posts: StandInPost[],
  { after, limit = 25 }: { after?: unknown; limit?: unknown },
  toEntry: (post: StandInPost) => object,
): object {
  const { page, nextToken } = slicePage(posts, after, limit);
  return {
    data: page.map(toEntry),
    paging: nextToken && {
      cursors: { after: nextToken },
      next: `?after=${nextToken}`,
    },
  };
}

function createAccountRoutes(state: StandInState): Router {
  return Router()
    .get('/oauth/access_token', (request, response) => {
      const query = parseQueryString(request);
      const isValid =
        query.grant_type === 'fb_exchange_token'
          ? state.isValidToken(query.fb_exchange_token, 'access')
          : state.redeemCode(query);
      if (!isValid || query.client_secret !== CLIENT_SECRET)
        return sendGraphError(response, 100);
      return response.json({
        access_token: state.issueToken(String(query.client_id), 'access'),
        token_type: 'bearer',
        expires_in: 5_180_000,
      });
    })
    .get(
      ['/instagram_oembed', '/oembed_post', '/oembed_video'],
      ({ url }, response) =>
        state.findPostInUrl(url)
          ? response.json({
              version: '1.0',
              type: 'rich',
              html: '<blockquote></blockquote>',
            })
          : sendGraphError(response, 24),
    )
    .use((request, response, next) => {
      const token = getBearerToken(request);
      if (!state.isValidToken(token, 'access', 'page'))
        return sendGraphError(response, 190, 463);
      if (
        request.query.appsecret_proof !==
        createHmac('sha256', CLIENT_SECRET).update(token).digest('hex')
      )
        return sendGraphError(response, 100);
      if (!state.rateLimitedNetworks.has(getTokenNetwork(request)))
        return next();
      response.set(
        'X-Business-Use-Case-Usage',
        JSON.stringify({
          1: [{ call_count: 100, estimated_time_to_regain_access: 2 }],
        }),
      );
      return sendGraphError(response, 80001);
    })
    .get('/me', (_request, response) => response.json({ id: '1' }))
    .get('/me/permissions', (_request, response) =>
      response.json({
        data: PERMISSIONS.map(permission => ({
          permission,
          status: 'granted',
        })),
      }),
    )
    .delete('/me/permissions', (request, response) => {
      state.expireTokens(getTokenNetwork(request));
      response.json({ success: true });
    })
    .get('/me/accounts', (request, response) =>
      response.json({
        data: MANAGED_PAGES.map(({ handle, name }, index) => ({
          id: encodeAccountId(handle),
          name,
          tasks: ['CREATE_CONTENT'],
          access_token: state.issueToken(getTokenNetwork(request), 'page'),
          instagram_business_account:
            index === 0 ? { id: '178', username: handle } : undefined,
        })),
      }),
    );
}

function createInstagramRoutes(state: StandInState): Router {
  function toMedia(post: StandInPost): object {
    return {
      id: encodeAccountId(post.id),
      caption: post.text,
      media_type: 'IMAGE',
      media_url: state.getImageUrl(post.id),
      permalink: `https://www.instagram.com/p/${post.id}/`,
      timestamp: formatGraphTime(post),
    };
  }

  return Router()
    .get('/ig_hashtag_search', ({ query }, response) =>
      response.json({ data: [{ id: encodeAccountId(`#${query.q}`) }] }),
    )
    .get('/:hashtagId/recent_media', ({ params, query }, response) => {
      if (!query.user_id || String(query.fields).includes('username'))
        return sendGraphError(response, 100);
      const posts = state
        .listPosts('instagram')
        .filter(({ text }) =>
          text.toLowerCase().includes(decodeAccountId(params.hashtagId)),
        );
      return response.json(toGraphList(posts, query, toMedia));
    })
    .get('/178', ({ query }, response) => {
      const fields = String(query.fields);
      const posts = state.listPosts(
        'instagram',
        /username\((.+?)\)/.exec(fields)?.[1],
      );
      if (!posts[0]) return sendGraphError(response, 110, 2207013);
      const media = toGraphList(
        posts,
        { after: /after\((.+?)\)/.exec(fields)?.[1] },
        toMedia,
      );
      return response.json({
        business_discovery: { name: posts[0].name, media },
        id: '178',
      });
    });
}

function createFacebookRoutes(state: StandInState): Router {
  function toPagePost(post: StandInPost): object {
    const pageId = encodeAccountId(post.handle);
    return {
      id: `${pageId}_${post.id}`,
      message: post.text,
      created_time: formatGraphTime(post),
      permalink_url: `https://www.facebook.com/${post.handle}/posts/${post.id}`,
      full_picture: post.photoCount ? state.getImageUrl(post.id) : undefined,
      from: { id: pageId, name: post.name },
    };
  }

  return Router()
    .get('/:pageId/posts', ({ params, query }, response) => {
      const handle = decodeAccountId(params.pageId);
      const posts = state.listPosts('facebook', handle);
      const pageExists =
        posts.length > 0 || MANAGED_PAGES.some(page => page.handle === handle);
      return pageExists
        ? response.json(toGraphList(posts, query, toPagePost))
        : sendGraphError(response, 100, 33);
    })
    .get('/:id', ({ params: { id } }, response) =>
      state.findPost(id.split('_')[1])
        ? response.json({ id })
        : sendGraphError(response, 100, 33),
    )
    .use((request, response, next) =>
      state.isValidToken(getBearerToken(request), 'page')
        ? next()
        : sendGraphError(response, 200),
    )
    .post('/:pageId/photos', ({ body }, response) =>
      body?.includes('name="source"')
        ? response.json({ id: String(randomInt(1e9)) })
        : sendGraphError(response, 324),
    )
    .post('/:pageId/feed', ({ params: { pageId }, body }, response) => {
      const page = MANAGED_PAGES.find(
        ({ handle }) => handle === decodeAccountId(pageId),
      );
      if (!page) return sendGraphError(response, 200);
      if (state.listPosts('facebook', page.handle)[0]?.text === body.message)
        return sendGraphError(response, 506);
      const { id } = state.addPost({
        ...page,
        network: 'facebook',
        text: body.message,
        photoCount: body.attached_media?.length ?? 0,
      });
      return response.json({ id: `${pageId}_${id}` });
    })
    .delete('/:id', ({ params }, response) =>
      state.deletePost(params.id.split('_')[1] ?? '')
        ? response.json({ success: true })
        : sendGraphError(response, 100, 33),
    );
}

/** Serves graph.facebook.com/{version}. */
export function createGraphApi(state: StandInState): Router {
  return Router().use(
    createAccountRoutes(state),
    createInstagramRoutes(state),
    createFacebookRoutes(state),
  );
}
