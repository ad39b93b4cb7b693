import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions as Screen,
  type Page,
} from '@playwright/test';
import type { LiveEvent } from '@pressrow/contract/event.type';
import { createNewsroom } from '../helpers/newsroom';
import { startTestServer } from '../helpers/server';
import { openConsole } from './support/app-actions';
import {
  appLinkBase,
  DESKTOP,
  expectEventsScreen,
  launchApp,
  PHONE,
  previewIsBuilt,
  signIn,
  type Login,
} from './support/device';
import { articleAround, startPublisherSite } from './support/publisher-site';

export { expect };
export * from './support/accessibility';
export * from './support/app-actions';
export * from './support/device';
export { articleAround };

interface AppOptions extends Screen {
  /** Another server than the worker's own. */
  serverUrl?: string;
}

interface WorkerFixtures {
  /** Set it with `test.use`, or override it with `test.extend`, to hand the server settings and stand-ins. */
  serverOptions: NonNullable<Parameters<typeof startTestServer>[0]>;
  server: Awaited<ReturnType<typeof startTestServer>>;
  site: Awaited<ReturnType<typeof startPublisherSite>>;
  builtPreview: void;
}

/** Each `open…` call is another device, which shares nothing with the others. */
interface TestFixtures {
  newsroom: Awaited<ReturnType<typeof createNewsroom>>;
  /** An empty tab, for a test that must set something up before the first page loads. */
  openBrowser(screen?: Screen): Promise<Page>;
  /** The app on Sign-in. */
  openSignedOut(options?: AppOptions): Promise<Page>;
  /** The app on Events. */
  openApp(member: Login, options?: AppOptions): Promise<Page>;
  /** The owner's app, on the console of a new live event. */
  liveConsole: { app: Page; event: LiveEvent };
  /** Any HTML, on the publisher's origin. */
  openSite(html: string, screen?: Screen): Promise<Page>;
  /** The event's snippet in a plain article. */
  openReader(event: { embedSnippet: string }, screen?: Screen): Promise<Page>;
}

const SLOW_START = { scope: 'worker', timeout: 240_000 } as const;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer({
        appLinkBase: appLinkBase(),
        ...serverOptions,
      });
      await use(server);
      await server.close();
    },
    SLOW_START,
  ],

  site: [
    async ({}, use) => {
      const site = await startPublisherSite();
      await use(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  builtPreview: [async ({}, use) => use(await previewIsBuilt()), SLOW_START],

  async newsroom({ server }, use) {
    await use(await createNewsroom(server));
    server.clock.resetTime();
  },

  async openBrowser({ browser }, use) {
    const devices: BrowserContext[] = [];
    const uncaught: string[] = [];
    await use(async screen => {
      const device = await browser.newContext({ viewport: DESKTOP, ...screen });
      devices.push(device);
      device.on('weberror', thrown => {
        uncaught.push(thrown.error().stack || thrown.error().message);
      });
      return device.newPage();
    });
    await Promise.all(devices.map(device => device.close()));
    expect(uncaught, 'Uncaught errors in a page').toEqual([]);
  },

  async openSignedOut({ openBrowser, server, builtPreview: _built }, use) {
    await use(async ({ serverUrl = server.url, ...screen } = {}) => {
      const page = await openBrowser({
        viewport: PHONE,
        permissions: ['clipboard-read', 'clipboard-write'],
        ...screen,
      });
      await launchApp(page, serverUrl);
      return page;
    });
  },

  async openApp({ openSignedOut }, use) {
    await use(async (member, options) => {
      const page = await openSignedOut(options);
      await signIn(page, member);
      await expectEventsScreen(page);
      return page;
    });
  },

  async liveConsole({ newsroom, openApp }, use) {
    const event = await newsroom.createLiveEvent();
    const app = await openApp(newsroom.owner);
    await openConsole(app, event);
    await use({ app, event });
  },

  async openSite({ openBrowser, site }, use) {
    await use(async (html, screen) => {
      const page = await openBrowser(screen);
      await page.goto(site.publish(html));
      return page;
    });
  },

  async openReader({ openSite }, use) {
    await use((event, screen) =>
      openSite(articleAround(event.embedSnippet), screen),
    );
  },
});
