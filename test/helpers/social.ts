import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import type { CrossPostNetwork } from '@pressrow/contract/post.type';
import express, { type RequestHandler } from 'express';
import { listen } from '../../dev/listen';
import { OWN_ACCOUNT } from '../../dev/networks/post-store';
import {
  buildStandInEndpoints,
  STAND_IN_CREDENTIALS,
} from '../../dev/networks/stand-in-endpoints';
import {
  authorizeOwnAccount,
  createStandInRoutes,
  createStandInState,
} from '../../dev/networks/stand-in-networks';
import { requireSuccess } from './http-client';
import type { Newsroom } from './newsroom';

export type StandInNetworks = Awaited<ReturnType<typeof startStandInNetworks>>;

/** Patterns for the request that creates a post. */
export const CREATE_POST_REQUESTS = {
  twitter: /^POST .*\/2\/tweets$/,
  facebook: /^POST .*\/feed$/,
};

/**
 * Starts the stand-in networks on a loopback port. Pass `serverOptions` to `startTestServer`.
 * Each `pattern` is tested against a request line such as "POST /api.x.com/2/tweets".
 */
export async function startStandInNetworks() {
  const app = express();
  const { port, close } = await listen(app);
  const url = `http://127.0.0.1:${port}`;
  const state = createStandInState(() => url);
  const requestLines: string[] = [];
  const interceptors = new Map<RegExp, RequestHandler>();

  app.use((request, response, next) => {
    const requestLine = `${request.method} ${request.path}`;
    requestLines.push(requestLine);
    const interceptor = [...interceptors].find(([pattern]) =>
      pattern.test(requestLine),
    )?.[1];
    return interceptor ? interceptor(request, response, next) : next();
  }, createStandInRoutes(state));

  return {
    ...state,
    url,
    close,
    serverOptions: {
      networkEndpoints: buildStandInEndpoints(url),
      env: { ...STAND_IN_CREDENTIALS, FEED_ALLOW_HOSTS: '127.0.0.1' },
    },
    /** Lists what was cross-posted to `network`, newest first. */
    listCrossPosts: (network: CrossPostNetwork) =>
      state.listPosts(network, OWN_ACCOUNT.handle),
    countRequests: (pattern: RegExp) =>
      requestLines.filter(line => pattern.test(line)).length,
    /** Answers matching requests without processing them, until the returned function is called. */
    overrideResponses(
      pattern: RegExp,
      status: number,
      body: unknown = '',
      headers = {},
    ) {
      interceptors.set(pattern, (_request, response) =>
        response.status(status).set(headers).send(body),
      );
      return () => interceptors.delete(pattern);
    },
    /** Processes the next matching request but holds its response open. Resolves once it has been processed. */
    holdNextResponse(pattern: RegExp) {
      return new Promise<{ sendResponse(): void; dropConnection(): void }>(
        resolve => {
          interceptors.set(pattern, (_request, response, next) => {
            interceptors.delete(pattern);
            const endResponse = response.end.bind(response);
            response.end = (body?: unknown) => {
              resolve({
                sendResponse: () => endResponse(body),
                dropConnection: () => response.destroy(),
              });
              return response;
            };
            next();
          });
        },
      );
    },
    resetState() {
      for (const { id } of state.listPosts()) state.deletePost(id);
      state.rateLimitedNetworks.clear();
      interceptors.clear();
      requestLines.length = 0;
    },
  };
}

/** Runs the whole OAuth flow as the newsroom's owner, and returns the Connection. */
export async function connectNetwork(
  { owner, orgId }: Pick<Newsroom, 'owner' | 'orgId'>,
  network: ConnectionNetwork,
) {
  const path = `/orgs/${orgId}/connections/${network}`;
  const { authorizeUrl } = await requireSuccess(owner.post(path));
  return requireSuccess(
    owner.post(
      `${path}/confirm`,
      await authorizeOwnAccount(network, authorizeUrl),
    ),
  );
}
