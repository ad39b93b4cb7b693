import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { importMedia } from '../../src/service/attachment.service';
import { createHttpClient } from '../helpers/http-client';
import { createPhoto, createVideo, uploadFile } from '../helpers/media';
import { toCapturedMedia } from '../helpers/memory-device';
import { waitUntil } from '../helpers/wait-until';
import { startCluster } from './cluster';

vi.setConfig({ testTimeout: 180_000 });

const WITHIN_A_MINUTE = { timeout: 60_000, interval: 200 };

function isListenerConnection(startupPacket: string) {
  return startupPacket.includes('pressrow listener');
}

test.for([0, 1])(
  'killing process %i during publishing loses and doubles nothing',
  async processIndex => {
    const cluster = await startCluster();
    await cluster.publishWithFault(() =>
      cluster.processes[processIndex].stopProcess(),
    );
    await cluster.expectConsistentState();
  },
);

test('an upload continues on the other process after a kill', async () => {
  const cluster = await startCluster();
  const { db } = cluster.deployment;
  const video = await createVideo({
    durationSec: 30,
    frameBytes: MEDIA_LIMITS.pieceBytes,
  });
  await cluster.publishPost(0, [
    await importMedia(
      cluster.clients[0].session,
      toCapturedMedia('video', video, 30),
    ),
  ]);
  await waitUntil(() =>
    db.execute('SELECT FROM media WHERE received_bytes > 0'),
  );
  await cluster.processes[0].stopProcess();
  await cluster.expectConsistentState();
  expect(
    await db.queryRows('SELECT upload_state, duration_sec FROM media'),
  ).toEqual([{ upload_state: 'done', duration_sec: 30 }]);
});

test('a database outage gives 503, and both processes recover', async () => {
  const cluster = await startCluster();
  await cluster.publishWithFault(() =>
    cluster.databaseProxy.blockConnections(() => true),
  );
  for (const { url } of cluster.processes) {
    for (const path of [
      '/healthz',
      `/public/${cluster.event.embedKey}`,
      `/events/${cluster.event.id}`,
    ]) {
      await expect
        .poll(() =>
          createHttpClient(url, cluster.newsroom.owner.accessToken).get(path),
        )
        .toMatchObject({
          status: 503,
          body: { error: { code: 'database_unavailable' } },
        });
    }
  }
  cluster.databaseProxy.unblockConnections();
  await cluster.expectConsistentState();
  expect(
    cluster.processes.map(serverProcess => serverProcess.isRunning()),
  ).toEqual([true, true]);
});

test('timed work that fell due during a database outage runs afterwards', async () => {
  const { newsroom, databaseProxy, deployment } = await startCluster();
  const event = await newsroom.createEvent();
  databaseProxy.blockConnections(() => true);
  await deployment.db.execute(
    'UPDATE events SET starts_at = now() WHERE id = $1',
    [event.id],
  );
  await deployment.db.execute('SELECT pg_sleep(3)');
  databaseProxy.unblockConnections();
  await expect
    .poll(() => newsroom.owner.get(`/events/${event.id}`), WITHIN_A_MINUTE)
    .toMatchObject({ body: { status: 'live' } });
});

test('delivery continues without the LISTEN connections, which then reconnect', async () => {
  const cluster = await startCluster();
  await cluster.publishWithFault(() =>
    cluster.databaseProxy.blockConnections(isListenerConnection),
  );
  await cluster.expectConsistentState();
  cluster.databaseProxy.unblockConnections();
  await expect
    .poll(() => cluster.databaseProxy.countConnections(isListenerConnection))
    .toBe(2);
});

test('a mail queued while the mail server is down is sent once afterwards', async () => {
  const { deployment, newsroom } = await startCluster();
  const countQueuedMails = (condition = 'true') =>
    deployment.db.execute(`SELECT FROM mails WHERE ${condition}`);
  await deployment.stopMailServer();
  expect(
    (
      await createHttpClient(deployment.url).post('/auth/magic', {
        email: newsroom.owner.email,
      })
    ).status,
  ).toBe(202);
  await waitUntil(() =>
    countQueuedMails(`due_at BETWEEN now() AND now() + interval '20 seconds'`),
  );
  await deployment.startMailServer();
  await expect.poll(countQueuedMails, WITHIN_A_MINUTE).toBe(0);
  expect(deployment.mails).toMatchObject([{ to: newsroom.owner.email }]);
});

test('an unwritable media directory gives 503, and uploads resume afterwards', async () => {
  const cluster = await startCluster();
  const { MEDIA_DIR } = cluster.deployment.env;
  const photo = await createPhoto();
  // A file in place of the directory also stops root, which ignores permissions.
  await rm(MEDIA_DIR, { recursive: true });
  await writeFile(MEDIA_DIR, '');
  await cluster.publishPost(0, [
    await importMedia(
      cluster.clients[0].session,
      toCapturedMedia('photo', photo),
    ),
  ]);
  expect(await uploadFile(cluster.newsroom, 'photo', photo)).toMatchObject({
    status: 503,
    body: { error: { code: 'storage_unavailable' } },
  });
  await rm(MEDIA_DIR);
  await mkdir(MEDIA_DIR, { recursive: true });
  await cluster.expectConsistentState();
});

test('readers that never read are dropped without affecting the others', async () => {
  const cluster = await startCluster();
  const { newsroom } = cluster;
  const busyEvent = await newsroom.createLiveEvent();
  const getViewerCount = async () =>
    (await newsroom.owner.get(`/events/${busyEvent.id}`)).body.liveViewers;
  for (const { port } of cluster.processes) {
    const socket = connect(Number(port), '127.0.0.1').on('error', () => {});
    onTestFinished(() => void socket.destroy());
    await once(socket, 'connect');
    socket
      .pause()
      .write(
        `GET /public/${busyEvent.embedKey}/stream HTTP/1.1\r\nHost: test\r\n\r\n`,
      );
  }
  await expect.poll(getViewerCount).toBe(2);
  await cluster.publishWithFault(async () => {
    // About 19 MB, which is more than the kernel's socket buffers hold.
    for (let index = 0; index < 150; index++)
      await newsroom.createPost(busyEvent, { body: '👨‍👩‍👧‍👦'.repeat(5000) });
  });
  await expect.poll(getViewerCount).toBe(0);
  await cluster.expectConsistentState();
});
