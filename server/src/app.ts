import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND } from '@pressrow/contract/time';
import { Router, type RequestHandler } from 'express';
import { createUserRateLimiter } from './accounts/access';
import { registerAccounts } from './accounts/account.routes';
import { registerAnalytics } from './analytics/analytics.routes';
import { registerAudience } from './audience/audience.routes';
import { registerHostedPages } from './audience/hosted-page.routes';
import { createChatPostExtension } from './chat/chat-post-extension';
import { registerChat } from './chat/chat.routes';
import type { AppContext } from './context.type';
import { registerEarnings } from './earnings/earnings.routes';
import { registerEvents } from './events/event.routes';
import { registerLive } from './live/live.routes';
import { createLiveService } from './live/live.service';
import { startSocketServer } from './live/socket-server';
import { registerMedia } from './media/media.routes';
import { MIGRATIONS_DIRECTORY } from './paths';
import {
  createExpressApp,
  createSecurityHeaders,
} from './platform/express-app';
import type { StopTask } from './platform/interval';
import { migrateDatabase } from './platform/migrations';
import { createPlatform } from './platform/platform';
import type { PlatformOptions } from './platform/platform.type';
import { createRequestListener } from './platform/reader-router';
import { registerPosts } from './posts/post.routes';
import { listEmbedOrigins } from './social/networks/embed-url';
import type { FeedParser } from './social/feeds/feed-parser';
import type { NetworkEndpoints } from './social/networks/network-endpoints';
import { createSocialClients } from './social/networks/social-clients';
import { createSocialPostExtension } from './social/social-post-extension';
import { registerSocial } from './social/social.routes';
import { createSportsPostExtension } from './sports/sports-post-extension';
import { registerSports } from './sports/sports.routes';
import { registerSupport } from './support/support.routes';
import { registerTeam } from './team/team.routes';

export interface ServerOptions extends PlatformOptions {
  /** The JavaScript served at /embed.js. */
  embedScript: string;
  networkEndpoints: NetworkEndpoints;
  /** By default, feeds are parsed on the main thread. */
  parseFeed?: FeedParser;
}

export interface RunningServer {
  port: number;
  context: AppContext;
  /** Finishes requests in progress, then releases every resource. */
  close(): Promise<void>;
}

/** With Node's default of 511, a reconnecting audience overflows the accept queue. */
const LISTEN_BACKLOG = 4096;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND;
/** Longer than the 60 s idle timeout of common proxies, so that they never reuse a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND;

function createContext(
  {
    embedScript,
    networkEndpoints,
    parseFeed,
    ...platformOptions
  }: ServerOptions,
  setSecurityHeaders: RequestHandler,
): AppContext {
  const platform = createPlatform(platformOptions);
  const context: AppContext = {
    ...platform,
    api: Router(),
    rawApi: Router(),
    readerApi: Router(),
    live: createLiveService(platform),
    social: createSocialClients(platform, networkEndpoints, parseFeed),
    postExtensions: [],
    userRateLimiter: createUserRateLimiter(),
  };

  context.postExtensions.push(
    createChatPostExtension(context),
    createSocialPostExtension(context),
    createSportsPostExtension(context),
  );

  context.api.get('/healthz', async (_request, response) => {
    await context.db.execute('SELECT');
    response.json({ status: 'ok' });
  });
  registerAudience(context, embedScript);
  registerHostedPages(context, setSecurityHeaders);
  registerChat(context);
  registerAnalytics(context);
  registerLive(context);
  registerAccounts(context);
  registerTeam(context);
  registerEvents(context);
  registerPosts(context);
  registerMedia(context);
  registerSocial(context);
  registerSports(context);
  registerEarnings(context);
  registerSupport(context);
  return context;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // `close` drops only the connections that are idle when it is called.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const forceTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(forceTimer);
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { settings, logger } = options;
  await migrateDatabase(settings.DATABASE_URL, MIGRATIONS_DIRECTORY, logger);
  const setSecurityHeaders = createSecurityHeaders(
    settings.PUBLIC_URL,
    listEmbedOrigins(options.networkEndpoints),
  );
  const context = createContext(options, setSecurityHeaders);
  const expressApp = createExpressApp(context, context, setSecurityHeaders);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createRequestListener(context.readerApi, expressApp, logger),
  );
  const stopTasks: StopTask[] = [startSocketServer(context, httpServer)];
  for (const startTask of context.backgroundTasks)
    stopTasks.push(await startTask());
  await once(
    httpServer.listen({
      port: settings.PORT,
      host: settings.HOST,
      backlog: LISTEN_BACKLOG,
    }),
    'listening',
  );

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async close() {
      await Promise.allSettled([
        closeHttpServer(httpServer),
        ...stopTasks.map(stopTask => stopTask()),
      ]);
      await context.db.pool.end();
    },
  };
}
