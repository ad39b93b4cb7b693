import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { createHttpClient } from '../../../test/helpers/http-client';
import { insertPosts } from '../../../test/helpers/bulk-rows';
import {
  openConsoleSocket,
  openReaderStream,
} from '../../../test/helpers/realtime-clients';

describe('a reader stream', () => {
  test('receives concurrent posts from two instances once each, in stamp order', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const replicaUrl = await server.startReplica();
    const clients = [
      newsroom.owner,
      createHttpClient(replicaUrl, newsroom.owner.accessToken),
    ];
    const requests = Array.from({ length: 60 }, (_, index) =>
      clients[index % 2].post(`/events/${event.id}/posts`, {
        clientId: String(index),
        body: 'Text',
      }),
    );
    await requests[10];
    const stream = await openReaderStream(
      replicaUrl,
      event.embedKey,
      event.stamp,
    );
    const expectedStamps = (await Promise.all(requests))
      .map(response => response.body.stamp)
      .sort();
    await expect
      .poll(() => stream.changes.map(change => change.stamp))
      .toEqual(expectedStamps);
  });

  test('prefers Last-Event-ID to the since parameter', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const first = await newsroom.createPost(event);
    const second = await newsroom.createPost(event);
    const stream = await openReaderStream(server.url, event.embedKey, 0, {
      'Last-Event-ID': first.stamp,
    });
    await expect
      .poll(() => stream.changes)
      .toMatchObject([{ data: { id: second.id } }]);
  });

  test('receives nothing about a draft', async ({ server, newsroom }) => {
    const event = await newsroom.createLiveEvent();
    const stream = await openReaderStream(
      server.url,
      event.embedKey,
      event.stamp,
    );
    const draft = await newsroom.createPost(event, { state: 'draft' });
    await newsroom.owner.delete(`/posts/${draft.id}`);
    const post = await newsroom.createPost(event);
    await expect
      .poll(() => stream.changes)
      .toMatchObject([{ data: { id: post.id } }]);
  });

  test('receives a write whose NOTIFY was lost', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const stream = await openReaderStream(server.url, event.embedKey, 0);
    await stream.waitForChange(change => change.type === 'event.updated');
    await insertPosts(server.db, event.id, 1);
    await expect.poll(() => stream.listChanges('post.updated')).toHaveLength(1);
  });

  test('is reset when it is over 2,000 rows behind', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    await insertPosts(server.db, event.id, 2001);
    const stream = await openReaderStream(
      server.url,
      event.embedKey,
      event.stamp,
    );
    await expect.poll(() => stream.changes).toEqual([{ type: 'reset' }]);
  });

  test('receives the removal of its event, then closes', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const stream = await openReaderStream(server.url, event.embedKey, 0);
    await stream.waitForChange(change => change.type === 'event.updated');
    await newsroom.owner.delete(`/events/${event.id}`);
    await stream.waitForClose();
    expect(stream.changes.at(-1).data).toEqual({ id: event.id, removed: true });
  });
});

test('changes are paged by 500, and the last page has the event stamp', async ({
  server,
  newsroom,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertPosts(server.db, event.id, 599);
  const lastPost = await newsroom.createPost(event);
  const { body: first } = await newsroom.owner.get(
    `/events/${event.id}/changes?since=${event.stamp}`,
  );
  const { body: second } = await newsroom.owner.get(
    `/events/${event.id}/changes?since=${first.stamp}`,
  );
  expect([
    first.items.length,
    first.more,
    second.items.length,
    second.more,
  ]).toEqual([500, true, 100, false]);
  expect(second.stamp).toBe(lastPost.stamp);
});

describe('a console socket', () => {
  test('receives drafts only for roles that may write', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const moderator = await newsroom.addMember('moderator');
    const ownerSocket = await openConsoleSocket(
      server.url,
      newsroom.owner.accessToken,
      `eventId=${event.id}`,
    );
    const moderatorSocket = await openConsoleSocket(
      server.url,
      moderator.accessToken,
      `eventId=${event.id}`,
    );
    await newsroom.createPost(event, { state: 'draft' });
    await newsroom.createPost(event);
    await expect
      .poll(() => ownerSocket.listChanges('post.updated'))
      .toHaveLength(2);
    await expect
      .poll(() => moderatorSocket.listChanges('post.updated'))
      .toMatchObject([{ data: { state: 'published' } }]);
  });

  test('with an invalid token gets a 401 at the handshake', async ({
    server,
    newsroom,
  }) => {
    const socket = await openConsoleSocket(
      server.url,
      'invalid',
      `orgId=${newsroom.orgId}`,
    );
    expect(socket.handshakeStatus).toBe(401);
  });

  test('receives the viewer count summed over instances', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    for (const url of [server.url, server.url, await server.startReplica()])
      await openReaderStream(url, event.embedKey, 0);
    const socket = await openConsoleSocket(
      server.url,
      newsroom.owner.accessToken,
      `eventId=${event.id}`,
    );
    await expect
      .poll(() => socket.listChanges('presence').at(-1)?.data.liveViewers)
      .toBe(3);
  });

  test('learns which post a colleague is editing', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event);
    const editor = await newsroom.addMember('editor');
    const ownerSocket = await openConsoleSocket(
      server.url,
      newsroom.owner.accessToken,
      `eventId=${event.id}`,
    );
    const editorSocket = await openConsoleSocket(
      server.url,
      editor.accessToken,
      `eventId=${event.id}`,
    );
    await editorSocket.sendRequest('presence', { editingPostId: post.id });
    await expect
      .poll(() => ownerSocket.listChanges('presence').at(-1)?.data.members)
      .toContainEqual({
        userId: editor.userId,
        name: editor.name,
        editingPostId: post.id,
      });
  });
});
