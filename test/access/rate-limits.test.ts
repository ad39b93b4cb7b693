import { expect } from 'vitest';
import { test as base } from '../helpers/api-fixtures';
import { createHttpClient, type HttpClient } from '../helpers/http-client';

const test = base.extend<{ clients: HttpClient[] }>({
  clients: [
    async ({ server }, use) =>
      use(
        [server.url, await server.startReplica()].map(url =>
          createHttpClient(url),
        ),
      ),
    { scope: 'file' },
  ],
});

/** Sends `count` requests, alternating between the server instances, and returns the statuses. */
async function postToEachInstance(
  clients: HttpClient[],
  count: number,
  path: string,
  body: object,
) {
  const statuses = [];
  for (let index = 0; index < count; index++)
    statuses.push(
      (await clients[index % clients.length].post(path, body)).status,
    );
  return statuses;
}

test('the sign-in limit is shared by all instances', async ({
  clients,
  newsroom,
}) => {
  const statuses = await postToEachInstance(clients, 12, '/auth/login', {
    email: newsroom.owner.email,
    password: 'wrong',
  });
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test('the magic link limit is shared by all instances', async ({
  clients,
  newsroom,
}) => {
  const statuses = await postToEachInstance(clients, 7, '/auth/magic', {
    email: newsroom.owner.email,
  });
  expect(statuses).toEqual([...Array(5).fill(202), 429, 429]);
});

test('400 readers behind one address can all join', async ({
  clients,
  newsroom,
}) => {
  const event = await newsroom.createLiveEvent();
  expect(
    await postToEachInstance(
      clients,
      400,
      `/public/${event.embedKey}/readers`,
      { name: 'Fan' },
    ),
  ).toEqual(Array(400).fill(201));
});
