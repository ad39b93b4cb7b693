import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createNewPostTarget } from '../../src/libs/outbox-entry';
import { EMPTY_DRAFT } from '../../src/libs/post-draft';
import { createAuth } from '../../src/service/auth.service';
import { createEventFeed } from '../../src/service/event-feed.service';
import { openOutbox } from '../../src/service/outbox/outbox.service';
import { TIMELINE_SOURCE } from '../../src/service/post.service';
import { startDeployment } from '../helpers/deployment';
import { createMemoryDevice } from '../helpers/memory-device';
import { createNewsroom } from '../helpers/newsroom';
import { openReaderStream } from '../helpers/realtime-clients';
import { startTcpProxy } from '../helpers/tcp-proxy';
import { waitUntil } from '../helpers/wait-until';

const SEED = 20270108;
const OUTBOX_TIMINGS = {
  uploadBlockingMs: 10_000,
  uploadRetryDelaysMs: [200, 2000, 5000],
  getRetryDelayMs: () => 50,
};
const RECOVERY = { timeout: 60_000 };

/** Follows the event as a reader who reconnects from the last stamp. Returns a function that lists the post bodies. */
function startReader(url: string, embedKey: string, signal: AbortSignal) {
  const changeLogs = [];
  void (async () => {
    while (!signal.aborted) {
      const stream = await openReaderStream(
        url,
        embedKey,
        changeLogs.flat().at(-1)?.stamp ?? 0,
      ).catch(() => null);
      changeLogs.push(stream?.changes ?? []);
      if (stream)
        await waitUntil(
          () => stream.response.closed || signal.aborted,
          Infinity,
        );
      await setTimeout(100);
    }
  })();
  return () =>
    changeLogs
      .flat()
      .filter(change => change.type === 'post.updated')
      .map(change => change.data.body);
}

/** Runs the app's real feed and outbox services. */
async function startConsole(
  url: string,
  { email, password },
  event,
  signal: AbortSignal,
) {
  const auth = createAuth(
    createMemoryDevice(url),
    (socketUrl, protocols) => new WebSocket(socketUrl, protocols),
  );
  const session = await auth.signIn({ email, password });
  const outbox = await openOutbox(session, OUTBOX_TIMINGS);
  const feed = createEventFeed(session, event.id);
  const timeline = feed.list(TIMELINE_SOURCE);
  for (const cleanUp of [
    feed.open(),
    timeline.subscribe(() => {}),
    outbox.close,
  ])
    signal.addEventListener('abort', cleanUp);
  await waitUntil(
    () => timeline.current().items && feed.connection.current() === 'ready',
  );
  return {
    session,
    outbox,
    listBodies: () =>
      timeline
        .current()
        .items.map(post => post.body)
        .reverse(),
  };
}

/**
 * Starts two server processes behind a database proxy. Each has one reader and one console, which fail over to the
 * other process when theirs is dead.
 */
export async function startCluster() {
  const deployment = await startDeployment();
  const databaseUrl = new URL(deployment.env.DATABASE_URL);
  const databaseTarget = {
    host: databaseUrl.hostname,
    port: Number(databaseUrl.port || 5432),
  };
  const databaseProxy = await startTcpProxy(() => databaseTarget);
  databaseUrl.host = `127.0.0.1:${databaseProxy.port}`;
  await deployment.primary.stopProcess();
  const processes = await Promise.all([
    deployment.startProcess({
      DATABASE_URL: databaseUrl.href,
      PORT: deployment.primary.port,
    }),
    deployment.startProcess({ DATABASE_URL: databaseUrl.href }),
  ]);
  const controller = new AbortController();
  onTestFinished(async () => {
    controller.abort();
    databaseProxy.close();
    await deployment.close();
  });

  const newsroom = await createNewsroom(deployment);
  const event = await newsroom.createLiveEvent();
  const clients = [];
  for (const ownProcess of processes) {
    const findRunningProcess = () =>
      [ownProcess, ...processes].find(candidate => candidate.isRunning()) ??
      ownProcess;
    const loadBalancer = await startTcpProxy(() => ({
      host: '127.0.0.1',
      port: Number(findRunningProcess().port),
    }));
    controller.signal.addEventListener('abort', loadBalancer.close);
    const url = `http://127.0.0.1:${loadBalancer.port}`;
    clients.push({
      listReaderBodies: startReader(url, event.embedKey, controller.signal),
      ...(await startConsole(url, newsroom.owner, event, controller.signal)),
    });
  }
  const expectedBodies: string[] = [];

  async function publishPost(clientIndex: number, attachments = []) {
    const { outbox, session } = clients[clientIndex];
    const body = `Post ${expectedBodies.length}`;
    expectedBodies.push(body);
    await outbox.enqueueWrite(createNewPostTarget(event, session.userId), {
      draft: { ...EMPTY_DRAFT, body, attachments },
      state: 'published',
    });
  }

  async function listStoredBodies() {
    const rows = await deployment.db.queryRows(
      'SELECT body FROM posts WHERE event_id = $1 ORDER BY position',
      [event.id],
    );
    return rows.map(row => row.body);
  }

  return {
    deployment,
    databaseProxy,
    processes,
    clients,
    newsroom,
    event,
    publishPost,
    /** Publishes 40 posts from both consoles at seeded intervals, and calls `injectFault` after the 20th. */
    async publishWithFault(injectFault: () => unknown) {
      for (const [index, delayMs] of fc
        .sample(fc.nat(8), { seed: SEED, numRuns: 40 })
        .entries()) {
        await publishPost(index % clients.length);
        await setTimeout(delayMs);
        if (index === 20) await injectFault();
      }
    },
    /** Asserts that every post is stored exactly once, and that every reader and console equals the database. */
    async expectConsistentState() {
      await expect
        .poll(
          () => clients.flatMap(client => client.outbox.entries.current()),
          RECOVERY,
        )
        .toEqual([]);
      const storedBodies = await listStoredBodies();
      expect(storedBodies.toSorted()).toEqual(expectedBodies.toSorted());
      for (const client of clients) {
        await expect
          .poll(client.listReaderBodies, RECOVERY)
          .toEqual(storedBodies);
        await expect.poll(client.listBodies, RECOVERY).toEqual(storedBodies);
      }
    },
  };
}
