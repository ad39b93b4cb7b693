import { readFile } from 'node:fs/promises';
import { startServer } from './app';
import { EMBED_SCRIPT_PATH, FEED_WORKER_PATH } from './paths';
import { createProductionOptions } from './platform/platform';
import { loadSettings } from './platform/settings';
import { createWorkerFeedParser } from './social/feeds/worker-feed-parser';
import { PRODUCTION_NETWORK_ENDPOINTS } from './social/networks/network-endpoints';

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}

try {
  const options = createProductionOptions(loadSettings());
  const server = await startServer({
    ...options,
    embedScript: await readFile(EMBED_SCRIPT_PATH, 'utf8'),
    networkEndpoints: PRODUCTION_NETWORK_ENDPOINTS,
    parseFeed: createWorkerFeedParser(FEED_WORKER_PATH),
  });
  options.logger.info({ port: server.port }, 'Listening');
  options.logger.info(
    { signal: await waitForShutdownSignal() },
    'Shutting down',
  );
  await server.close();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
