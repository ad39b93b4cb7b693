import { test as base } from 'vitest';
import { createNewsroom, type Newsroom } from './newsroom';
import { startTestServer, type TestServer } from './server';
import { startStandInNetworks, type StandInNetworks } from './social';
import { createSocialClient, type SocialClient } from './social-client';

interface SocialFixtures {
  networks: StandInNetworks;
  server: TestServer;
  newsroom: Newsroom;
  /** The client for a new live event. */
  social: SocialClient;
}

/** Like `test` in api-fixtures.ts, with a server that uses the stand-in networks. */
export const test = base.extend<SocialFixtures>({
  networks: [
    async ({}, use) => {
      const networks = await startStandInNetworks();
      await use(networks);
      await networks.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ networks }, use) => {
      const server = await startTestServer(networks.serverOptions);
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  async newsroom({ server, networks }, use) {
    await use(await createNewsroom(server));
    // Stops this test's background jobs from reaching the stand-ins during the next test.
    await server.db.execute('DELETE FROM social_sources');
    await server.db.execute('DELETE FROM cross_posts');
    await server.db.execute('DELETE FROM connections');
    await server.db.execute(
      'UPDATE social_items SET verify_at = NULL WHERE verify_at IS NOT NULL',
    );
    server.clock.resetTime();
    networks.resetState();
  },
  social: async ({ server, newsroom }, use) =>
    use(createSocialClient(server, newsroom, await newsroom.createLiveEvent())),
});
