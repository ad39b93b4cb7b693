import { bundleEmbed } from '@pressrow/embed/bundle';
import express from 'express';
import { startServer, type ServerOptions } from '../../server/src/app';
import { createLogger } from '../../server/src/platform/logger';
import { createSmtpMailer } from '../../server/src/platform/mailer';
import { parseSettings } from '../../server/src/platform/settings';
import { FEATURES } from '../features';
import { NETWORKS_PATH } from '../features/social';
import { seedOnce } from '../launch/database';
import { placesFrom } from '../launch/places';
import { listen } from '../listen';
import { buildStandInEndpoints } from '../networks/stand-in-endpoints';
import { DESK_PATH } from '../page/page-api';
import { APP_LINK_PATH } from '../preview/addresses';
import { takeMailedCode } from '../sample/mailed-code';
import { openSampleNewsroom } from '../sample/newsroom';
import { travellingClock } from '../sample/time-travel';
import { sampleSite } from '../site/site';
import { deskRoutes } from './controls';

// Awaited only after startup, so that a restart never interrupts seeding.
const shutdownSignal = new Promise(resolve => {
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
    process.on(event, resolve);
  }
});

const endpoints = placesFrom(process.env);
const standIns = express();
await listen(standIns, endpoints.standIns.port, endpoints.standIns.host);
const additions = await Promise.all(
  FEATURES.map(feature =>
    feature.start?.({ routes: standIns, url: endpoints.standIns.url }),
  ),
);

// No other variable is read from the environment, which may contain a real network's credentials.
const { DATABASE_URL = '', MEDIA_DIR, SMTP_URL } = process.env;
const env = {
  DATABASE_URL,
  MEDIA_DIR,
  SMTP_URL,
  HOST: endpoints.server.host,
  PORT: String(endpoints.server.port),
  PUBLIC_URL: endpoints.server.url,
  SECRET: 'for development only, and known to everyone',
  MAIL_FROM: 'Pressrow <desk@pressrow.test>',
};
const settings = parseSettings(
  Object.assign(env, ...additions.map(addition => addition?.env)),
);
const clock = travellingClock();
const options: ServerOptions = {
  settings,
  clock,
  mailer: createSmtpMailer(settings),
  logger: createLogger('warn'),
  appLinkBase: endpoints.page.url + APP_LINK_PATH,
  embedScript: await bundleEmbed(),
  networkEndpoints: buildStandInEndpoints(
    endpoints.standIns.url + NETWORKS_PATH,
  ),
};
const server = await startServer(
  Object.assign(options, ...additions.map(addition => addition?.options)),
);

const database = new URL(DATABASE_URL);
const newsroom = await openSampleNewsroom(
  {
    server,
    serverUrl: endpoints.server.url,
    clock,
    takeMailedCode: email => takeMailedCode(endpoints.page.url, email),
  },
  database,
);
for (const { name, seed } of FEATURES) {
  if (seed) await seedOnce(database, name, () => seed(newsroom));
}
await listen(sampleSite(newsroom), endpoints.site.port, endpoints.site.host);
standIns.use(DESK_PATH, deskRoutes(FEATURES, newsroom, endpoints.site.url));
if (process.connected) process.send?.('ready');

await shutdownSignal;
await server.close();
process.exit();
