import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { openConsoleSocket } from '../helpers/realtime-clients';
import { fetchStatus, listRegisteredRoutes, test } from './access-fixtures';
import { buildPath, createResources } from './resources';
import { ROUTE_TABLE, SOCKET_REQUEST_TABLE } from './route-table';

const CALLERS = [
  'owner',
  'editor',
  'moderator',
  'removedMember',
  'otherOwner',
  'staff',
  'reader',
  'feed',
  'anonymous',
];

/** The request passed authorisation. A business rule may still reject it. */
const OK = expect.toBeOneOf([200, 201, 202, 204, 409, 422]);
/** Public routes also answer for images that do not exist, and for an invalid OAuth state. */
const OPEN = expect.toBeOneOf([200, 201, 202, 204, 302, 303, 400, 404]);
const WRONG = expect.toBeOneOf([401, 422]);

/** The expected status for each of `CALLERS`, in order. */
const EXPECTED_STATUSES = {
  owner: [OK, 403, 403, 404, 404, 404, 401, 401, 401],
  editor: [OK, OK, 403, 404, 404, 404, 401, 401, 401],
  moderator: [OK, OK, OK, 404, 404, 404, 401, 401, 401],
  user: [OK, OK, OK, OK, OK, OK, 401, 401, 401],
  staff: [403, 403, 403, 403, 403, OK, 401, 401, 401],
  reader: [401, 401, 401, 401, 401, 401, OK, 401, 401],
  feed: [401, 401, 401, 401, 401, 401, 401, OK, 401],
  link: CALLERS.map(() => 403),
  credentials: CALLERS.map(() => WRONG),
  public: CALLERS.map(() => OPEN),
};

test('the table has every route', ({ setup }) => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(
    listRegisteredRoutes(setup.server),
  );
});

test('the table has every socket request', ({ setup }) => {
  expect(Object.keys(SOCKET_REQUEST_TABLE).sort()).toEqual(
    [...setup.server.context.live.requestHandlers.keys()].sort(),
  );
});

test('docs/api.md lists every route with its access level', async () => {
  const page = await readFile(
    new URL('../../docs/api.md', import.meta.url),
    'utf8',
  );
  const documentedRoutes = [
    ...page.matchAll(/^\| `([A-Z]+ \/\S*)` \| (\w+) \|/gm),
  ].map(([, route, level]) => `${route} ${level}`);
  const expectedRoutes = Object.entries(ROUTE_TABLE).map(
    ([route, [level]]) => `${route} ${level}`,
  );
  expect(documentedRoutes.sort()).toEqual(expectedRoutes.sort());
});

test.for(Object.entries(ROUTE_TABLE))(
  '%s answers each caller as its access level says',
  async ([route, [level, createInput]], { setup }) => {
    const { server, newsroom, tokens } = setup;
    const [method, pattern] = route.split(' ');
    let resources = await createResources(server, newsroom);
    const statuses = [];
    for (const caller of CALLERS) {
      const token = tokens[caller] ?? resources.readerToken;
      statuses.push(
        await fetchStatus(
          server.url + buildPath(pattern, resources),
          method,
          token,
          createInput?.(resources),
        ),
      );
      if (method === 'DELETE' && statuses.at(-1) < 300)
        resources = await createResources(server, newsroom);
    }
    expect(statuses).toEqual(EXPECTED_STATUSES[level]);
  },
);

test.for(['eventId', 'orgId'])(
  'a socket by %s accepts only members',
  async (parameter, { setup: { server, newsroom, tokens } }) => {
    const resources = await createResources(server, newsroom);
    const results = [];
    for (const caller of CALLERS) {
      const socket = await openConsoleSocket(
        server.url,
        (tokens[caller] ?? resources.readerToken) || 'none',
        `${parameter}=${resources[parameter]}`,
      );
      results.push(socket.handshakeStatus);
    }
    expect(results).toEqual([101, 101, 101, 404, 404, 404, 401, 401, 401]);
  },
);

test.for(Object.entries(SOCKET_REQUEST_TABLE))(
  'every role may send %s',
  async ([type, createData], { setup: { server, newsroom, tokens } }) => {
    const resources = await createResources(server, newsroom);
    for (const role of ['owner', 'editor', 'moderator']) {
      const socket = await openConsoleSocket(
        server.url,
        tokens[role],
        `eventId=${resources.eventId}`,
      );
      expect(
        await socket.sendRequest(type, createData(resources)),
      ).toMatchObject({ ok: true });
    }
  },
);

test.for(Object.entries(SOCKET_REQUEST_TABLE))(
  'a member who was removed after connecting cannot send %s',
  async ([type, createData], { setup: { server, newsroom } }) => {
    const resources = await createResources(server, newsroom);
    const member = await newsroom.addMember('editor');
    const socket = await openConsoleSocket(
      server.url,
      member.accessToken,
      `eventId=${resources.eventId}`,
    );
    // A direct update sends no NOTIFY, so only the request's own check can refuse it.
    await server.db.execute(
      `UPDATE members SET status = 'removed' WHERE id = $1`,
      [member.memberId],
    );
    socket.socket.send(
      JSON.stringify({ type, requestId: 1, data: createData(resources) }),
    );
    expect(await socket.waitForClose()).toBe(4403);
    expect(socket.listChanges('answer')).toEqual([]);
  },
);
