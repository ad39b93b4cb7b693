import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import express, { Router } from 'express';
import { createGraphApi } from './meta';
import { createOAuthServer } from './oauth-server';
import { createPostStore, encodeAccountId, OWN_ACCOUNT } from './post-store';
import { createPublicSites } from './public-sites';
import type { StandInState } from './stand-in.type';
import { createTwitterApi } from './twitter';
import { createGoogleTokenApi, createYouTubeApi } from './youtube';

export function createStandInState(getBaseUrl: () => string): StandInState {
  return {
    ...createPostStore(),
    ...createOAuthServer(),
    rateLimitedNetworks: new Set(),
    getImageUrl: seed => `${getBaseUrl()}/images/${seed}.jpg`,
    getArticleUrl: postId => `${getBaseUrl()}/articles/${postId}`,
    getFeedUrl: handle => `${getBaseUrl()}/feeds/${handle}.xml`,
  };
}

/** Serves each network's wire format at the paths of `buildStandInEndpoints`. */
export function createStandInRoutes(state: StandInState): Router {
  return Router()
    .use(
      express.json(),
      express.urlencoded(),
      express.raw({ type: 'multipart/form-data', limit: '5mb' }),
    )
    .use('/api.x.com/2', createTwitterApi(state))
    .use('/graph.facebook.com/:version', createGraphApi(state))
    .use('/oauth2.googleapis.com', createGoogleTokenApi(state))
    .use('/youtube.googleapis.com/youtube/v3', createYouTubeApi(state))
    .use(createPublicSites(state));
}

/** Returns the target of the consent page's Allow link, which is the server's callback. */
export async function getAllowUrl(authorizeUrl: string): Promise<string> {
  const consentHtml = await (await fetch(authorizeUrl)).text();
  return /href="([^"]+)">Allow/.exec(consentHtml)?.[1] ?? '';
}

/** Does the browser's part of the OAuth flow, and returns the body of the request that confirms it. */
export async function authorizeOwnAccount(
  network: ConnectionNetwork,
  authorizeUrl: string,
): Promise<{ grant?: string; pageId?: string }> {
  const callbackHtml = await (
    await fetch(await getAllowUrl(authorizeUrl))
  ).text();
  return {
    grant: /grant=([\w-]+)/.exec(callbackHtml)?.[1],
    pageId:
      network === 'facebook' ? encodeAccountId(OWN_ACCOUNT.handle) : undefined,
  };
}
