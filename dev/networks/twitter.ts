import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@pressrow/contract/time';
import { Router, type Response } from 'express';
import twitterText from 'twitter-text';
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

const BASIC_AUTHORIZATION = `Basic ${btoa(`twitter:${CLIENT_SECRET}`)}`;
const NOT_FOUND = {
  title: 'Not Found Error',
  type: 'https://api.x.com/2/problems/resource-not-found',
};

function sendProblem(response: Response, status: number, detail: string): void {
  response
    .status(status)
    .json({ title: detail, detail, status, type: 'about:blank' });
}

function toWirePost(post: StandInPost): object {
  const urls: object[] = [];
  const text = post.text.replace(/https?:\/\/\S+/g, expandedUrl => {
    const url = `https://t.co/link${urls.length}`;
    const displayUrl = expandedUrl
      .replace(/^https?:\/\/(www\.)?/, '')
      .replace(/(?<=^.{26}).+/, '…');
    urls.push({ url, expanded_url: expandedUrl, display_url: displayUrl });
    return url;
  });
  return {
    id: post.id,
    author_id: encodeAccountId(post.handle),
    created_at: post.postedAt,
    text: text
      .replaceAll('&', '&amp;')
      .replaceAll('<', '&lt;')
      .replaceAll('>', '&gt;'),
    entities: { urls },
    edit_history_post_ids: [post.id],
    possibly_sensitive: Boolean(post.isSensitive),
    attachments: post.photoCount ? { media_keys: [`3_${post.id}`] } : undefined,
    referenced_posts: post.isReply
      ? [{ type: 'replied_to', id: '20' }]
      : undefined,
  };
}

function createTokenRoutes(state: StandInState): Router {
  return Router()
    .use((request, response, next) =>
      request.headers.authorization === BASIC_AUTHORIZATION
        ? next()
        : response.status(401).json({ error: 'unauthorized_client' }),
    )
    .post('/token', ({ body }, response) => {
      const isValid =
        body.grant_type === 'refresh_token'
          ? state.isValidToken(body.refresh_token, 'refresh')
          : state.redeemCode(body);
      if (!isValid)
        return response.status(400).json({ error: 'invalid_request' });
      state.revokeToken(body.refresh_token);
      return response.json({
        token_type: 'bearer',
        expires_in: 7200,
        access_token: state.issueToken('twitter', 'access'),
        refresh_token: state.issueToken('twitter', 'refresh'),
      });
    })
    .post('/revoke', ({ body }, response) => {
      state.revokeToken(body.token);
      response.json({ revoked: true });
    });
}

/** Serves api.x.com/2. */
export function createTwitterApi(state: StandInState): Router {
  const routes = Router().use('/oauth2', createTokenRoutes(state));
  const uploadedMediaIds = new Set<string>();

  function toWireList(posts: StandInPost[]): object {
    if (posts.length === 0) return {};
    return {
      data: posts.map(toWirePost),
      includes: {
        users: posts.map(({ handle, name, isProtected }) => ({
          id: encodeAccountId(handle),
          name,
          username: handle,
          protected: isProtected,
          profile_image_url: state.getImageUrl(handle),
        })),
        media: posts
          .filter(post => post.photoCount)
          .map(({ id }) => ({
            media_key: `3_${id}`,
            type: 'photo',
            url: state.getImageUrl(id),
          })),
      },
    };
  }

  function sendPostPage(
    response: Response,
    posts: StandInPost[],
    minPageSize: number,
  ): void {
    const query = parseQueryString(response.req);
    const pageSize = Number(query.max_results ?? 10);
    if (!(pageSize >= minPageSize && pageSize <= 100))
      return sendProblem(response, 400, 'Invalid max_results');
    const newerPosts = posts.filter(
      post =>
        BigInt(post.id) > BigInt(query.since_id ?? 0) &&
        post.postedAt >= (query.start_time ?? ''),
    );
    const { page, nextToken } = slicePage(
      newerPosts,
      query.next_token ?? query.pagination_token,
      pageSize,
    );
    response.json({
      ...toWireList(page),
      meta: {
        result_count: page.length,
        newest_id: page[0]?.id,
        next_token: nextToken,
      },
    });
  }

  routes.use((request, response, next) => {
    if (!state.isValidToken(getBearerToken(request), 'access'))
      return sendProblem(response, 401, 'Unauthorized');
    if (!state.rateLimitedNetworks.has('twitter')) return next();
    response.set({
      'x-rate-limit-remaining': '0',
      'x-rate-limit-reset': String(
        Math.ceil((Date.now() + 2 * MINUTE) / SECOND),
      ),
    });
    return sendProblem(response, 429, 'Too Many Requests');
  });

  routes.get('/users/me', (_request, response) =>
    response.json({
      data: {
        id: encodeAccountId(OWN_ACCOUNT.handle),
        name: OWN_ACCOUNT.name,
        username: OWN_ACCOUNT.handle,
      },
    }),
  );

  routes.get('/users/by/username/:handle', ({ params: { handle } }, response) =>
    response.json(
      state.listPosts('twitter', handle).length > 0
        ? { data: { id: encodeAccountId(handle), username: handle } }
        : { errors: [{ ...NOT_FOUND, resource_id: handle }] },
    ),
  );

  routes.get('/users/:id/tweets', ({ params }, response) =>
    sendPostPage(
      response,
      state
        .listPosts('twitter', decodeAccountId(params.id))
        .filter(post => !post.isReply),
      5,
    ),
  );

  routes.get('/tweets/search/recent', (request, response) => {
    const { query = '' } = parseQueryString(request);
    if (query.length > 512) return sendProblem(response, 400, 'Invalid query');
    const terms = (query.toLowerCase().match(/"[^"]+"|#[^\s)]+/g) ?? []).map(
      term => term.replaceAll('"', ''),
    );
    return sendPostPage(
      response,
      state
        .listPosts('twitter')
        .filter(({ text }) =>
          terms.some(term => text.toLowerCase().includes(term)),
        ),
      10,
    );
  });

  routes.get('/tweets', ({ query }, response) => {
    const ids = String(query.ids).split(',');
    const errors = ids
      .filter(id => !state.findPost(id))
      .map(id => ({ ...NOT_FOUND, resource_id: id }));
    response.json({
      ...toWireList(ids.flatMap(id => state.findPost(id) ?? [])),
      ...(errors.length > 0 && { errors }),
    });
  });

  routes.post('/media/upload', ({ body }, response) => {
    if (!body?.includes('name="media"') || !body.includes('tweet_image'))
      return sendProblem(response, 400, 'Invalid media');
    const id = randomUUID();
    uploadedMediaIds.add(id);
    return response.json({ data: { id, expires_after_secs: 86400 } });
  });

  routes.post('/tweets', ({ body: { text, media } }, response) => {
    const mediaIds: string[] = media?.media_ids ?? [];
    if (mediaIds.length > 4 || mediaIds.some(id => !uploadedMediaIds.has(id)))
      return sendProblem(response, 400, 'Your media IDs are invalid');
    if (!twitterText.parseTweet(text).valid)
      return sendProblem(
        response,
        403,
        'You are not permitted to perform this action',
      );
    if (
      state
        .listPosts('twitter', OWN_ACCOUNT.handle)
        .some(post => post.text === text)
    )
      return sendProblem(
        response,
        403,
        'You are not allowed to create a Tweet with duplicate content',
      );
    const { id } = state.addPost({
      ...OWN_ACCOUNT,
      network: 'twitter',
      text,
      photoCount: mediaIds.length,
    });
    return response.status(201).json({ data: { id, text } });
  });

  return routes.delete('/tweets/:id', ({ params }, response) =>
    response.json({ data: { deleted: state.deletePost(params.id) } }),
  );
}
