import { Router, type Response } from 'express';
import { getBearerToken } from '../../server/src/platform/request';
import { OWN_ACCOUNT, slicePage, type StandInPost } from './post-store';
import { CLIENT_SECRET } from './stand-in-endpoints';
import type { StandInState } from './stand-in.type';

function sendGoogleError(
  response: Response,
  code: number,
  reason: string,
): void {
  response
    .status(code)
    .json({ error: { code, message: reason, errors: [{ reason }] } });
}

/** Serves oauth2.googleapis.com. */
export function createGoogleTokenApi(state: StandInState): Router {
  return Router()
    .post('/token', ({ body }, response) => {
      const authorization = state.redeemCode(body);
      if (body.client_secret !== CLIENT_SECRET)
        return response.status(401).json({ error: 'invalid_client' });
      if (!authorization && !state.isValidToken(body.refresh_token, 'refresh'))
        return response.status(400).json({ error: 'invalid_grant' });
      return response.json({
        token_type: 'Bearer',
        expires_in: 3599,
        scope: authorization?.scope,
        access_token: state.issueToken('youtube', 'access'),
        refresh_token:
          authorization?.access_type === 'offline'
            ? state.issueToken('youtube', 'refresh')
            : undefined,
      });
    })
    .post('/revoke', (_request, response) => {
      state.expireTokens('youtube');
      response.json({});
    });
}

/** Serves youtube.googleapis.com/youtube/v3. */
export function createYouTubeApi(state: StandInState): Router {
  function toVideo({ id, text, name, postedAt }: StandInPost): object {
    return {
      id,
      snippet: {
        title: text,
        channelTitle: name,
        publishedAt: postedAt,
        thumbnails: { high: { url: state.getImageUrl(id) } },
      },
      status: { privacyStatus: 'public' },
    };
  }

  return Router()
    .use((request, response, next) => {
      if (!state.isValidToken(getBearerToken(request), 'access'))
        return sendGoogleError(response, 401, 'authError');
      if (state.rateLimitedNetworks.has('youtube'))
        return sendGoogleError(response, 403, 'quotaExceeded');
      return request.query.part
        ? next()
        : sendGoogleError(response, 400, 'missingRequiredParameter');
    })
    .get('/channels', ({ query }, response) => {
      const channel = query.mine
        ? OWN_ACCOUNT
        : state.listPosts('youtube', String(query.forHandle).slice(1))[0];
      response.json({
        kind: 'youtube#channelListResponse',
        items: channel && [
          {
            id: `UC${channel.handle}`,
            snippet: { title: channel.name },
            contentDetails: {
              relatedPlaylists: { uploads: `UU${channel.handle}` },
            },
          },
        ],
      });
    })
    .get('/playlistItems', ({ query }, response) => {
      const posts = state.listPosts(
        'youtube',
        String(query.playlistId).slice(2),
      );
      if (posts.length === 0)
        return sendGoogleError(response, 404, 'playlistNotFound');
      const { page, nextToken } = slicePage(
        posts,
        query.pageToken,
        query.maxResults ?? 5,
      );
      return response.json({
        kind: 'youtube#playlistItemListResponse',
        nextPageToken: nextToken,
        items: page.map(post => ({
          ...toVideo(post),
          id: `row-${post.id}`,
          contentDetails: { videoId: post.id, videoPublishedAt: post.postedAt },
        })),
      });
    })
    .get('/videos', ({ query }, response) =>
      response.json({
        kind: 'youtube#videoListResponse',
        items: String(query.id)
          .split(',')
          .flatMap(id => state.findPost(id) ?? [])
          .map(toVideo),
      }),
    );
}
