import { test as base } from 'vitest';
import { createHttpClient, type HttpClient } from './http-client';
import { createNewsroom, type Newsroom } from './newsroom';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './server';

interface ApiFixtures {
  /** Shared by the tests of one file. */
  server: TestServer;
  /** A new organisation for each test. The server's clock is reset afterwards. */
  newsroom: Newsroom;
  /** A client without a token. */
  anonymous: HttpClient;
}

/** Returns a `test` function whose server is started with the result of `getOptions`. */
export function createApiTest(
  getOptions: () => TestServerOptions | Promise<TestServerOptions>,
) {
  return base.extend<ApiFixtures>({
    server: [
      async ({}, use) => {
        const server = await startTestServer(await getOptions());
        await use(server);
        await server.close();
      },
      { scope: 'file' },
    ],
    newsroom: async ({ server }, use) => {
      await use(await createNewsroom(server));
      server.clock.resetTime();
    },
    anonymous: ({ server }, use) => use(createHttpClient(server.url)),
  });
}

export const test = createApiTest(() => ({}));
