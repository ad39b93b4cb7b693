import { CONNECTION_NETWORKS } from '@pressrow/contract/connection.type';
import { MINUTE } from '@pressrow/contract/time';
import { expect } from 'vitest';
import {
  authorizeOwnAccount,
  getAllowUrl,
} from '../../../../dev/networks/stand-in-networks';
import {
  createNewsroom,
  type Newsroom,
} from '../../../../test/helpers/newsroom';
import { openConsoleSocket } from '../../../../test/helpers/realtime-clients';
import { startTestServer } from '../../../../test/helpers/server';
import { connectNetwork } from '../../../../test/helpers/social';
import { test } from '../../../../test/helpers/social-fixtures';
import { createKeyedMutex } from '../../platform/concurrency';
import { runWithAccount } from './account-access';

async function startFlow({ owner, orgId }: Newsroom, network = 'twitter') {
  const path = `/orgs/${orgId}/connections/${network}`;
  const { authorizeUrl } = (await owner.post(path)).body;
  return { confirmPath: `${path}/confirm`, authorizeUrl };
}

async function listConnections({ owner, orgId }: Newsroom) {
  return (await owner.get(`/orgs/${orgId}/connections`)).body.items;
}

test.for(CONNECTION_NETWORKS)(
  '%s connects, and its tokens appear in no reply, row or log',
  async (network, { newsroom, server }) => {
    await connectNetwork(newsroom, network);
    const connections = await listConnections(newsroom);
    expect(connections).toMatchObject([
      { network, status: 'ok', lastErrorAt: null },
    ]);
    const rows = await server.db.queryRows('SELECT * FROM connections');
    expect(JSON.stringify([connections, rows, server.logLines])).not.toMatch(
      /\.(access|refresh|page)\.\d/,
    );
  },
);

test('connections are paged, newest first', async ({ newsroom }) => {
  await connectNetwork(newsroom, 'twitter');
  await connectNetwork(newsroom, 'youtube');
  const path = `/orgs/${newsroom.orgId}/connections?limit=1`;
  const { body: firstPage } = await newsroom.owner.get(path);
  const { body: lastPage } = await newsroom.owner.get(
    `${path}&cursor=${firstPage.next}`,
  );
  expect(firstPage.items).toMatchObject([{ network: 'youtube' }]);
  expect(lastPage).toMatchObject({
    items: [{ network: 'twitter' }],
    next: null,
  });
});

test.for(CONNECTION_NETWORKS)(
  'disconnecting %s revokes its tokens',
  async (network, { newsroom, networks }) => {
    await connectNetwork(newsroom, network);
    await newsroom.owner.delete(
      `/orgs/${newsroom.orgId}/connections/${network}`,
    );
    expect(await listConnections(newsroom)).toEqual([]);
    expect(
      networks.countRequests(/revoke$|^DELETE .*permissions$/),
    ).toBeGreaterThan(0);
  },
);

test('disconnecting keeps a consent that another newsroom still uses', async ({
  newsroom,
  server,
  networks,
}) => {
  await connectNetwork(newsroom, 'facebook');
  await connectNetwork(await createNewsroom(server), 'facebook');
  await newsroom.owner.delete(`/orgs/${newsroom.orgId}/connections/facebook`);
  expect(networks.countRequests(/^DELETE/)).toBe(0);
});

test('a state works once', async ({ newsroom }) => {
  const { authorizeUrl } = await startFlow(newsroom);
  expect((await fetch(await getAllowUrl(authorizeUrl))).status).toBe(200);
  expect((await fetch(await getAllowUrl(authorizeUrl))).status).toBe(400);
});

test('declining on the consent page says so', async ({ newsroom }) => {
  const allowUrl = await getAllowUrl((await startFlow(newsroom)).authorizeUrl);
  const response = await fetch(
    allowUrl.replace(/code=.*/, 'error=access_denied'),
  );
  expect(await response.text()).toContain('Access was not allowed');
});

test('a grant works once, and only for the user who started the flow', async ({
  newsroom,
}) => {
  const otherOwner = await newsroom.addMember('owner');
  const { authorizeUrl, confirmPath } = await startFlow(newsroom);
  const body = await authorizeOwnAccount('twitter', authorizeUrl);
  expect((await otherOwner.post(confirmPath, body)).status).toBe(422);
  expect((await newsroom.owner.post(confirmPath, body)).status).toBe(200);
  expect((await newsroom.owner.post(confirmPath, body)).status).toBe(422);
});

test('a grant expires after 10 minutes', async ({ newsroom, server }) => {
  const { authorizeUrl, confirmPath } = await startFlow(newsroom);
  const body = await authorizeOwnAccount('twitter', authorizeUrl);
  server.clock.advanceTime(10 * MINUTE);
  expect((await newsroom.owner.post(confirmPath, body)).body.error.code).toBe(
    'grant_invalid',
  );
});

test('with several Pages, the owner picks one', async ({ newsroom }) => {
  const { authorizeUrl, confirmPath } = await startFlow(newsroom, 'facebook');
  const { grant } = await authorizeOwnAccount('facebook', authorizeUrl);
  const { pages } = (await newsroom.owner.post(confirmPath, { grant })).body;
  expect(pages[1]).toEqual({ id: expect.any(String), name: 'Courier Sport' });
  const { body } = await newsroom.owner.post(confirmPath, {
    grant,
    pageId: pages[1].id,
  });
  expect(body.accountName).toBe('Courier Sport');
});

test('editors can only read connections, and moderators cannot', async ({
  newsroom,
}) => {
  const path = `/orgs/${newsroom.orgId}/connections`;
  const editor = await newsroom.addMember('editor');
  const moderator = await newsroom.addMember('moderator');
  const replies = await Promise.all([
    editor.get(path),
    editor.post(`${path}/twitter`),
    editor.delete(`${path}/twitter`),
    moderator.get(path),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([200, 403, 403, 403]);
});

test('a network without the operator’s keys says so', async ({
  onTestFinished,
}) => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { owner, orgId } = await createNewsroom(server);
  const { body } = await owner.post(`/orgs/${orgId}/connections/twitter`);
  expect(body.error.message).toContain('X is not set up on this server');
});

test('concurrent processes spend a rotating refresh token once', async ({
  newsroom,
  server,
  networks,
}) => {
  await connectNetwork(newsroom, 'twitter');
  networks.expireTokens('twitter', ['access']);
  networks.resetState();
  const { social } = server.context;
  const readInOwnProcess = () =>
    runWithAccount(
      {
        ...server.context,
        social: { ...social, refreshMutex: createKeyedMutex() },
      },
      { orgId: newsroom.orgId, network: 'twitter' },
      account =>
        social.adapters.twitter.readSource(account, {
          target: '#derby',
          cursor: null,
          maxItems: 10,
        }),
    );
  await Promise.all(Array.from({ length: 5 }, readInOwnProcess));
  expect(networks.countRequests(/oauth2\/token/)).toBe(1);
});

test('a refused refresh expires the connection and notifies the app', async ({
  newsroom,
  server,
  networks,
  social,
}) => {
  await connectNetwork(newsroom, 'twitter');
  const socket = await openConsoleSocket(
    server.url,
    newsroom.owner.accessToken,
    `orgId=${newsroom.orgId}`,
  );
  networks.expireTokens('twitter');
  await social.createRule({ keywords: ['goal'] });
  await socket.waitForChange(change => change.type === 'connections.changed');
  expect(await listConnections(newsroom)).toMatchObject([
    { status: 'expired', lastErrorAt: expect.any(String) },
  ]);
});

test('an outage of the token endpoint does not expire the connection', async ({
  newsroom,
  networks,
  social,
}) => {
  await connectNetwork(newsroom, 'twitter');
  networks.expireTokens('twitter', ['access']);
  networks.overrideResponses(/oauth2\/token/, 503);
  await social.createRule({ keywords: ['goal'] });
  expect(await listConnections(newsroom)).toMatchObject([{ status: 'ok' }]);
});

test('connecting resumes the sources that were waiting for it', async ({
  newsroom,
  networks,
  social,
}) => {
  networks.addPost({ network: 'twitter', handle: 'fan', text: 'What a goal' });
  await social.createRule({ keywords: ['goal'] });
  expect((await social.listSources())[0].error).toContain('X is not connected');
  await connectNetwork(newsroom, 'twitter');
  await expect.poll(social.listItems).toHaveLength(1);
});
