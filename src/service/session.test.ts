import { HOUR } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { test } from '../../test/helpers/api-fixtures';
import { startTestPhone } from '../../test/helpers/test-phone';

test('tokens are stored in the keychain only', async ({ server, newsroom }) => {
  const { session, device } = await startTestPhone(server, newsroom);
  expect([...device.disk.keychain.values()].join()).toContain(
    session.api.accessToken(),
  );
  expect([...device.disk.storage.values()].join()).not.toContain(
    session.api.accessToken(),
  );
});

test('concurrent 401 responses cause one refresh', async ({
  server,
  newsroom,
}) => {
  const { session, proxy } = await startTestPhone(server, newsroom);
  server.clock.advanceTime(HOUR);
  await Promise.all([
    session.api.get('/me'),
    session.api.get('/me'),
    session.api.get('/me'),
  ]);
  expect(
    proxy.requests.filter(({ path }) => path === '/auth/refresh'),
  ).toHaveLength(1);
});

test.for(['drop-response', 'captive-portal', 'unavailable'] as const)(
  'the fault %s during a refresh keeps the user signed in',
  async (fault, { server, newsroom }) => {
    const { session, proxy } = await startTestPhone(server, newsroom);
    server.clock.advanceTime(HOUR);
    proxy.selectFault = ({ path }) =>
      path === '/auth/refresh' ? fault : 'none';
    await expect(session.api.get('/me')).rejects.toThrow();
    proxy.selectFault = () => 'none';
    expect(await session.api.get('/me')).toMatchObject({
      id: newsroom.owner.userId,
    });
  },
);

test('a rejected refresh signs the user out and keeps their queued post', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  await server.db.execute('DELETE FROM sessions WHERE user_id = $1', [
    newsroom.owner.userId,
  ]);
  await newsroom.owner.renewToken();
  await phone.publishPost('Kept');
  await expect
    .poll(phone.auth.current)
    .toMatchObject({ session: null, wasLost: true });
  await phone.switchUser(newsroom.owner);
  await expect.poll(phone.listServerBodies).toEqual(['Kept']);
});
