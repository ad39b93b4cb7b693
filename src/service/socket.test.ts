import { HOUR } from '@pressrow/contract/time';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { test } from '../../test/helpers/api-fixtures';
import { createMemoryDevice } from '../../test/helpers/memory-device';
import { createAuth } from './auth.service';
import { createSocket } from './socket.service';

function createTestAuth(serverUrl: string) {
  return createAuth(
    createMemoryDevice(serverUrl),
    (url, protocols) => new WebSocket(url, protocols),
  );
}

test('a socket refreshes an expired access token and connects', async ({
  server,
  newsroom,
}) => {
  const auth = createTestAuth(server.url);
  const session = await auth.signIn(newsroom.owner);
  server.clock.advanceTime(HOUR);
  const socket = createSocket(session, 'orgId', newsroom.orgId);
  onTestFinished(socket.open());
  await expect.poll(socket.connection.current).toBe('ready');
});

test('a socket for a deleted event stops reconnecting', async ({
  server,
  newsroom,
}) => {
  const auth = createTestAuth(server.url);
  const session = await auth.signIn(newsroom.owner);
  const event = await newsroom.createEvent();
  await newsroom.owner.delete(`/events/${event.id}`);
  const socket = createSocket(session, 'eventId', event.id);
  onTestFinished(socket.open());
  await expect.poll(socket.connection.current).toBe('refused');
});

test('a socket whose session was revoked signs the user out', async ({
  server,
  newsroom,
}) => {
  const auth = createTestAuth(server.url);
  const session = await auth.signIn(newsroom.owner);
  await server.db.execute('DELETE FROM sessions WHERE user_id = $1', [
    newsroom.owner.userId,
  ]);
  onTestFinished(createSocket(session, 'orgId', newsroom.orgId).open());
  await expect.poll(auth.current).toMatchObject({ session: null });
});
