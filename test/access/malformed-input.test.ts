import fc from 'fast-check';
import { expect } from 'vitest';
import { openConsoleSocket } from '../helpers/realtime-clients';
import { fetchStatus, test, type AccessSetup } from './access-fixtures';
import { buildPath, createResources } from './resources';
import { ROUTE_TABLE, SOCKET_REQUEST_TABLE } from './route-table';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 60, endOnFailure: true };
const ROUTES = Object.keys(ROUTE_TABLE);
const JSON_ROUTES = ROUTES.filter(
  route => /^(POST|PUT|PATCH) /.test(route) && ROUTE_TABLE[route][1],
);
const INVALID_PATH_SEGMENTS = [
  'not-an-id',
  '%00',
  '%ED%A0%BD',
  '%',
  "'%20OR%201=1--",
  '9'.repeat(3000),
];

const invalidValue = fc.oneof(
  fc.constantFrom(
    null,
    true,
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    [],
    [[]],
    [null],
    {},
    { length: 1 },
  ),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    '%_\\',
    '(',
    '__proto__',
    '0000-00-00',
    '2027-02-30T00:00:00Z',
    '8999-12-31T23:59:59-23:59',
    'x'.repeat(6000),
  ),
  // A dot or a colon could make the string an address, which the server would try to fetch.
  fc.string({ unit: 'binary' }).filter(text => !/[.:]/.test(text)),
);

/** Generates copies of `value` in which one field, at any depth, is replaced by an invalid value. */
function corruptOneField(value: object): fc.Arbitrary<object> {
  return fc.constantFrom(...Object.keys(value)).chain(key => {
    const isContainer =
      value[key] instanceof Object && Object.keys(value[key]).length > 0;
    const replacement = isContainer
      ? fc.oneof(invalidValue, corruptOneField(value[key]))
      : invalidValue;
    return replacement.map(field =>
      Object.assign(structuredClone(value), { [key]: field }),
    );
  });
}

/** Returns new resources, and a function that calls `route` as a caller who is allowed to. */
async function prepareRoute(
  { server, newsroom, tokens }: AccessSetup,
  route: string,
) {
  const resources = await createResources(server, newsroom);
  const [method, pattern] = route.split(' ');
  const [level, createInput] = ROUTE_TABLE[route];
  const token =
    { staff: tokens.staff, feed: tokens.feed, reader: resources.readerToken }[
      level
    ] ?? tokens.owner;
  return {
    pattern,
    validInput: createInput?.(resources),
    sendInput: (input: unknown, path = pattern) =>
      fetchStatus(
        server.url + buildPath(path, resources),
        method,
        token,
        input,
      ),
  };
}

test.for(ROUTES)(
  '%s gives no 5xx for an invalid field or path parameter',
  async (route, { setup }) => {
    const { pattern, validInput, sendInput } = await prepareRoute(setup, route);
    if (validInput) {
      const property = fc.asyncProperty(
        corruptOneField(validInput),
        async input => {
          expect(await sendInput(input)).toBeLessThan(500);
        },
      );
      await fc.assert(property, PROPERTY_OPTIONS);
    }
    const invalidPaths = (pattern.match(/:\w+/g) ?? []).flatMap(parameter =>
      INVALID_PATH_SEGMENTS.map(segment => pattern.replace(parameter, segment)),
    );
    for (const path of [pattern, ...invalidPaths])
      expect(await sendInput(validInput, path), path).toBeLessThan(500);
  },
);

test.for(JSON_ROUTES)(
  '%s rejects a malformed or oversized body',
  async (route, { setup }) => {
    const { sendInput } = await prepareRoute(setup, route);
    expect(await sendInput('{"unterminated')).toBe(400);
    expect(await sendInput('['.repeat(20_000) + ']'.repeat(20_000))).toBeOneOf([
      400, 422,
    ]);
    expect(await sendInput({ text: 'x'.repeat(1_100_000) })).toBe(413);
  },
);

test.for(Object.entries(SOCKET_REQUEST_TABLE))(
  '%s gives no 5xx for invalid data',
  async ([type, createData], { setup }) => {
    const resources = await createResources(setup.server, setup.newsroom);
    const socket = await openConsoleSocket(
      setup.server.url,
      setup.tokens.owner,
      `eventId=${resources.eventId}`,
    );
    const property = fc.asyncProperty(
      corruptOneField({ type, data: createData(resources) }),
      async request => {
        const answer = await socket.sendRequest(request.type, request.data);
        expect(answer.error?.status ?? 200).toBeLessThan(500);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test.for(['', '{', 'null', '[]', '"text"'])(
  'the socket message %j is answered with 400',
  async (text, { setup }) => {
    const socket = await openConsoleSocket(
      setup.server.url,
      setup.tokens.owner,
      `orgId=${setup.newsroom.orgId}`,
    );
    socket.socket.send(text);
    expect(
      (await socket.waitForChange(change => change.type === 'answer')).error
        .status,
    ).toBe(400);
  },
);

test('an oversized socket message closes the socket with 1009', async ({
  setup,
}) => {
  const socket = await openConsoleSocket(
    setup.server.url,
    setup.tokens.owner,
    `orgId=${setup.newsroom.orgId}`,
  );
  socket.socket.send('x'.repeat(300_000));
  expect(await socket.waitForClose()).toBe(1009);
});
