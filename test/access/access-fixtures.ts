import { test as base } from 'vitest';
import { createNewsroom } from '../helpers/newsroom';
import { startTestServer, type TestServer } from '../helpers/server';
import { SPORTS_FEED_ENV } from '../helpers/sports';
import { createStaffClient } from '../helpers/support-staff';

export type AccessSetup = Awaited<ReturnType<typeof createAccessSetup>>;

async function createAccessSetup() {
  const server = await startTestServer({ env: SPORTS_FEED_ENV });
  const newsroom = await createNewsroom(server);
  const otherNewsroom = await createNewsroom(server);
  const removedMember = await newsroom.addMember('owner');
  await newsroom.owner.delete(`/members/${removedMember.memberId}`);
  const { email, password, post } = await createStaffClient(server);
  const tokens = {
    owner: newsroom.owner.accessToken,
    editor: (await newsroom.addMember('editor')).accessToken,
    moderator: (await newsroom.addMember('moderator')).accessToken,
    removedMember: removedMember.accessToken,
    otherOwner: otherNewsroom.owner.accessToken,
    staff: (await post('/auth/login', { email, password })).body
      .accessToken as string,
    feed: SPORTS_FEED_ENV.SPORTS_FEED_KEY,
    anonymous: '',
  };
  return { server, newsroom, otherNewsroom, tokens };
}

export const test = base.extend<{ setup: AccessSetup }>({
  setup: [
    async ({}, use) => {
      const setup = await createAccessSetup();
      await use(setup);
      await setup.server.close();
    },
    { scope: 'file' },
  ],
});

/** Lists the server's routes as "METHOD /pattern". */
export function listRegisteredRoutes({ context }: TestServer) {
  return [context.readerApi, context.rawApi, context.api]
    .flatMap(router => router.stack)
    .flatMap(({ route }) =>
      route ? `${route.stack[0]!.method.toUpperCase()} ${route.path}` : [],
    )
    .sort();
}

/** Sends `input` as the query for GET and DELETE, and otherwise as the body. A string body is sent unchanged. */
export async function fetchStatus(
  url: string,
  method: string,
  token: string,
  input: unknown,
) {
  const hasBody = method !== 'GET' && method !== 'DELETE';
  const query = hasBody
    ? ''
    : `?${new URLSearchParams(input as Record<string, string>)}`;
  const body = typeof input === 'string' ? input : JSON.stringify(input);
  const response = await fetch(url + query, {
    method,
    headers: { Authorization: `Bearer ${token}` },
    body: hasBody ? body : undefined,
    redirect: 'manual',
  });
  // An event stream never ends.
  await response.body?.cancel();
  return response.status;
}
