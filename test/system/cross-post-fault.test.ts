import { fileURLToPath } from 'node:url';
import { SECOND } from '@pressrow/contract/time';
import { expect, onTestFinished, test } from 'vitest';
import { startDeployment } from '../helpers/deployment';
import { createHttpClient } from '../helpers/http-client';
import { createNewsroom } from '../helpers/newsroom';
import { startTestServer } from '../helpers/server';
import {
  connectNetwork,
  CREATE_POST_REQUESTS,
  startStandInNetworks,
} from '../helpers/social';

const NODE_ARGUMENTS = [
  '--import',
  'tsx',
  fileURLToPath(
    new URL('../helpers/stand-in-server-process.ts', import.meta.url),
  ),
];

test.for(['twitter', 'facebook'] as const)(
  'a kill during a cross-post to %s does not post it twice',
  { timeout: 120_000 },
  async network => {
    const networks = await startStandInNetworks();
    const deployment = await startDeployment();
    onTestFinished(networks.close);
    onTestFinished(deployment.close);
    await deployment.primary.stopProcess();
    const { env } = networks.serverOptions;
    const sender = await deployment.startProcess(
      { ...env, STAND_IN_URL: networks.url, PORT: deployment.primary.port },
      NODE_ARGUMENTS,
    );
    const newsroom = await createNewsroom(deployment);
    const event = await newsroom.createLiveEvent();
    await connectNetwork(newsroom, network);

    const heldResponse = networks.holdNextResponse(
      CREATE_POST_REQUESTS[network],
    );
    await newsroom.createPost(event, { crossPost: { [network]: true } });
    await heldResponse;
    await sender.stopProcess();

    const survivor = await startTestServer({
      ...networks.serverOptions,
      env: { ...env, DATABASE_URL: deployment.env.DATABASE_URL },
    });
    onTestFinished(survivor.close);
    survivor.clock.advanceTime(50 * SECOND);
    const listPosts = async () =>
      (
        await createHttpClient(survivor.url, newsroom.owner.accessToken).get(
          `/events/${event.id}/posts`,
        )
      ).body.items;
    await expect
      .poll(listPosts)
      .toMatchObject([{ crossPostResults: [{ network, status: 'sent' }] }]);
    expect(networks.listCrossPosts(network)).toHaveLength(1);
  },
);
