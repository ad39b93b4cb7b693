import { randomUUID } from 'node:crypto';
import type { Analytics } from '@pressrow/contract/analytics.type';
import { DAY, HOUR } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { test as apiTest } from '../../../test/helpers/api-fixtures';
import { createReader } from '../../../test/helpers/chat';
import {
  createHttpClient,
  requireSuccess,
} from '../../../test/helpers/http-client';
import { createNewsroom, type Newsroom } from '../../../test/helpers/newsroom';
import {
  openConsoleSocket,
  openReaderStream,
} from '../../../test/helpers/realtime-clients';
import type { TestServer } from '../../../test/helpers/server';
import { waitUntil } from '../../../test/helpers/wait-until';
import { runEventTransaction } from '../live/event-transaction';
import { incrementCounters } from './counters';
import { broadcastSnapshots } from './snapshot-broadcast';
import { BUCKET_CLEANUP_STATEMENTS } from './time-buckets';

async function createLiveblog(server: TestServer, newsroom: Newsroom) {
  const event = await newsroom.createLiveEvent();
  return {
    ...event,
    sendReport: (report: object, serverUrl = server.url) =>
      createHttpClient(serverUrl).post(`/public/${event.embedKey}/visits`, {
        visitId: randomUUID(),
        ...report,
      }),
    getAnalytics: (range = '24h'): Promise<Analytics> =>
      requireSuccess(
        newsroom.owner.get(`/events/${event.id}/analytics?range=${range}`),
      ),
  };
}

const test = apiTest.extend<{
  liveblog: Awaited<ReturnType<typeof createLiveblog>>;
}>({
  liveblog: async ({ server, newsroom }, use) =>
    use(await createLiveblog(server, newsroom)),
});

test('an event without readers has zero for every figure', async ({
  liveblog,
}) => {
  expect(await liveblog.getAnalytics()).toMatchObject({
    liveViewers: 0,
    pageViews: 0,
    avgSessionSec: 0,
    chatMessages: 0,
    newReaders: 0,
    topPosts: [],
  });
});

test('repeated and out-of-order reports count once', async ({
  newsroom,
  liveblog,
}) => {
  const post = await newsroom.createPost(liveblog);
  for (const seconds of [0, 60, 60, 30])
    await liveblog.sendReport({
      visitId: 'a',
      seconds,
      postIds: [post.id, post.id],
    });
  expect(await liveblog.getAnalytics()).toMatchObject({
    pageViews: 1,
    avgSessionSec: 60,
    topPosts: [{ views: 1 }],
  });
});

test('concurrent reports to two server processes count once', async ({
  server,
  newsroom,
  liveblog,
}) => {
  const post = await newsroom.createPost(liveblog);
  const replicaUrl = await server.startReplica();
  const visits = Array.from({ length: 50 }, () => ({
    visitId: randomUUID(),
    postIds: [post.id],
  }));
  await Promise.all(
    visits.flatMap(visit => [
      liveblog.sendReport({ ...visit, seconds: 10 }),
      liveblog.sendReport({ ...visit, seconds: 20 }, replicaUrl),
      liveblog.sendReport({ ...visit, seconds: 30 }),
    ]),
  );
  expect(await liveblog.getAnalytics()).toMatchObject({
    pageViews: 50,
    avgSessionSec: 30,
    topPosts: [{ views: 50 }],
  });
});

test('the average is weighted by sessions across buckets', async ({
  server,
  newsroom,
  liveblog,
}) => {
  await liveblog.sendReport({ seconds: 100 });
  server.clock.advanceTime(2 * HOUR);
  await newsroom.owner.renewToken();
  for (const seconds of [20, 20, 20]) await liveblog.sendReport({ seconds });
  expect((await liveblog.getAnalytics()).avgSessionSec).toBe(40);
});

test.for([
  { range: '24h', hourCount: 24, pointCount: 24 },
  { range: '7d', hourCount: 168, pointCount: 28 },
  { range: '30d', hourCount: 720, pointCount: 30 },
])(
  '$range covers exactly $hourCount hourly buckets',
  async ({ range, hourCount, pointCount }, { server, newsroom, liveblog }) => {
    const post = await newsroom.createPost(liveblog);
    // Moves to 10:30 UTC, so that the excluded and the included visit share a daily bucket.
    server.clock.advanceTime(DAY - (Date.now() % DAY) + 10.5 * HOUR);
    await liveblog.sendReport({ postIds: [post.id] });
    server.clock.advanceTime(HOUR);
    await liveblog.sendReport({ postIds: [post.id] });
    server.clock.advanceTime((hourCount - 1) * HOUR);
    await liveblog.sendReport({ postIds: [post.id] });
    await newsroom.owner.renewToken();

    const analytics = await liveblog.getAnalytics(range);

    expect(analytics).toMatchObject({ pageViews: 2, topPosts: [{ views: 2 }] });
    expect(analytics.series.map(point => point.pageViews)).toEqual([
      1,
      ...Array(pointCount - 2).fill(0),
      1,
    ]);
  },
);

test('a session is capped at 12 hours', async ({ liveblog }) => {
  await liveblog.sendReport({ seconds: 1e30 });
  expect((await liveblog.getAnalytics()).avgSessionSec).toBe(43_200);
});

test.for([
  { seconds: -1 },
  { seconds: 'long' },
  { visitId: '' },
  { postIds: ['first'] },
])('the report %j is rejected', async (report, { liveblog }) => {
  expect((await liveblog.sendReport(report)).status).toBe(422);
});

test('top posts exclude drafts, deleted posts and other events’ posts', async ({
  newsroom,
  liveblog,
}) => {
  const draft = await newsroom.createPost(liveblog, { state: 'draft' });
  const deletedPost = await newsroom.createPost(liveblog);
  const foreignPost = await newsroom.createPost(
    await newsroom.createLiveEvent(),
  );
  await liveblog.sendReport({
    postIds: [draft.id, deletedPost.id, foreignPost.id, randomUUID()],
  });
  await newsroom.owner.delete(`/posts/${deletedPost.id}`);
  expect(await liveblog.getAnalytics()).toMatchObject({
    pageViews: 1,
    topPosts: [],
  });
});

test('a visit report and an open chat transaction share no lock', async ({
  server,
  liveblog,
}) => {
  await runEventTransaction(
    server.context,
    liveblog.id,
    async ({ db, now }) => {
      await incrementCounters(db, liveblog.id, now, { chatMessages: 1 });
      expect((await liveblog.sendReport({})).status).toBe(204);
    },
  );
});

test('a moderator cannot read analytics', async ({ newsroom, liveblog }) => {
  const moderator = await newsroom.addMember('moderator');
  expect((await moderator.get(`/events/${liveblog.id}/analytics`)).status).toBe(
    403,
  );
});

test('another organisation cannot read analytics', async ({
  server,
  liveblog,
}) => {
  const { owner } = await createNewsroom(server);
  expect((await owner.get(`/events/${liveblog.id}/analytics`)).status).toBe(
    404,
  );
});

test('analytics.snapshot is sent to an owner and not to a moderator', async ({
  server,
  newsroom,
  liveblog,
}) => {
  const moderator = await newsroom.addMember('moderator');
  await liveblog.sendReport({ seconds: 12 });
  const query = `eventId=${liveblog.id}`;
  const ownerSocket = await openConsoleSocket(
    server.url,
    newsroom.owner.accessToken,
    query,
  );
  const moderatorSocket = await openConsoleSocket(
    server.url,
    moderator.accessToken,
    query,
  );

  await broadcastSnapshots(server.context);

  const { data } = await ownerSocket.waitForChange(
    change => change.type === 'analytics.snapshot',
  );
  expect(data).toMatchObject({
    eventId: liveblog.id,
    pageViews: 1,
    avgSessionSec: 12,
  });
  await moderatorSocket.sendRequest('ping');
  expect(moderatorSocket.listChanges('analytics.snapshot')).toEqual([]);
});

test('cleanup deletes only the visits that are older than 31 days', async ({
  server,
  liveblog,
}) => {
  await liveblog.sendReport({ visitId: 'expired' });
  server.clock.advanceTime(2 * DAY);
  await liveblog.sendReport({ visitId: 'retained' });
  server.clock.advanceTime(30 * DAY);

  for (const sql of BUCKET_CLEANUP_STATEMENTS)
    await server.db.execute(sql, [server.clock.now()]);

  expect(
    await server.db.queryRows(
      'SELECT visit_id FROM visits WHERE event_id = $1',
      [liveblog.id],
    ),
  ).toEqual([{ visit_id: 'retained' }]);
});

test('known reader traffic on two server processes gives exact figures', async ({
  server,
  newsroom,
  liveblog,
}) => {
  const replicaUrl = await server.startReplica();
  const result = await newsroom.createPost(liveblog, { headline: 'Result' });
  const turnout = await newsroom.createPost(liveblog, { body: 'Turnout' });
  await newsroom.createPost(liveblog, { body: 'Never viewed' });

  await liveblog.sendReport({ seconds: 10, postIds: [result.id] });
  await liveblog.sendReport({ seconds: 20, postIds: [result.id, turnout.id] });
  await liveblog.sendReport({ seconds: 32, postIds: [result.id] }, replicaUrl);
  await liveblog.sendReport({ seconds: 0 }, replicaUrl);
  const firstReader = await createReader(server.url, liveblog, 'Ama');
  const secondReader = await createReader(replicaUrl, liveblog, 'Bo');
  await firstReader.sendMessage('Good evening');
  await firstReader.sendMessage('What a result');
  await secondReader.sendMessage('Any news from the north?');
  for (const serverUrl of [server.url, server.url, replicaUrl])
    await openReaderStream(serverUrl, liveblog.embedKey, 0);
  await waitUntil(async () => (await liveblog.getAnalytics()).liveViewers >= 3);

  expect(await liveblog.getAnalytics()).toMatchObject({
    liveViewers: 3,
    pageViews: 4,
    // 62 seconds over 4 sessions is 15.5.
    avgSessionSec: 16,
    chatMessages: 3,
    newReaders: 2,
    topPosts: [
      { id: result.id, summary: 'Result', views: 3 },
      { id: turnout.id, summary: 'Turnout', views: 1 },
    ],
  });
});
