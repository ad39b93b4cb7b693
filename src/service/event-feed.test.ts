import { once } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { WebSocket } from 'ws';
import { createMemoryDevice } from '../../test/helpers/memory-device';
import {
  startScriptedSocketServer,
  type ConnectionScript,
} from '../../test/helpers/scripted-socket-server';
import { createEventFeed } from './event-feed.service';
import { TIMELINE_SOURCE } from './post.service';
import { createCache } from './storage.service';

const READY = [{ type: 'ready' }];
const FIRST_PAGE = { items: [], next: null, stamp: 10 };

function createPostChange(stamp: number) {
  return {
    type: 'post.updated',
    stamp,
    data: { id: `post ${stamp}`, stamp, position: stamp },
  };
}

/** Opens a feed on a scripted server. Its catch-up requests are answered from `storedChanges`. */
async function openFeed(scripts: ConnectionScript[]) {
  const server = await startScriptedSocketServer(scripts);
  const device = createMemoryDevice(server.url);
  const connections: { socket: WebSocket; openedAt: number }[] = [];
  const storedChanges = [];
  const requestedStamps = [];

  async function answerGet(path: string, query) {
    if (path.endsWith('/posts')) return FIRST_PAGE;
    if (!path.endsWith('/changes')) return { id: 'event', stamp: 1 };
    requestedStamps.push(query.since);
    const items = storedChanges.filter(change => change.stamp > query.since);
    return { items, stamp: items.at(-1)?.stamp ?? query.since, more: false };
  }

  function connectSocket(url: string, protocols: string[]) {
    connections.push({
      socket: new WebSocket(url, protocols),
      openedAt: Date.now(),
    });
    return connections.at(-1).socket;
  }

  const api = { accessToken: () => 'token', get: answerGet };
  const cache = createCache(device.storage, () => true);
  const feed = createEventFeed(
    { serverUrl: server.url, device, api, cache, connect: connectSocket },
    'event',
  );
  onTestFinished(feed.open());
  onTestFinished(server.close);

  async function waitForSocketEvent(name: string) {
    await once(connections.at(-1).socket, name);
    await flushPromises();
  }
  return {
    feed,
    device,
    connections,
    storedChanges,
    requestedStamps,
    waitForSocketEvent,
  };
}

beforeEach(
  () =>
    void vi.useFakeTimers({
      toFake: [
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'Date',
      ],
    }),
);
afterEach(() => void vi.useRealTimers());

test('reconnects after 1, 2, 4, 8, 16 and then 30 seconds', async () => {
  const { connections, waitForSocketEvent } = await openFeed([
    { closeCode: 1011 },
  ]);
  for (const [index, expectedDelayMs] of [
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ].entries()) {
    await waitForSocketEvent('close');
    vi.advanceTimersByTime(expectedDelayMs - 1);
    expect(connections).toHaveLength(index + 1);
    vi.advanceTimersByTime(1);
    expect(connections).toHaveLength(index + 2);
  }
});

test('reconnects without delay when the device comes online', async () => {
  const { connections, device, waitForSocketEvent } = await openFeed([
    { closeCode: 1011 },
  ]);
  await waitForSocketEvent('close');
  device.online.set(false);
  device.online.set(true);
  expect(connections).toHaveLength(2);
});

test('drops a connection whose heartbeat is not answered', async () => {
  const { feed, waitForSocketEvent } = await openFeed([{ frames: [READY] }]);
  await waitForSocketEvent('message');
  expect(feed.connection.current()).toBe('ready');
  vi.advanceTimersByTime(30_000);
  expect(feed.connection.current()).toBe('reconnecting');
});

test('catches up from the last received stamp after a reconnect', async () => {
  const {
    feed,
    connections,
    storedChanges,
    requestedStamps,
    waitForSocketEvent,
  } = await openFeed([
    { frames: [[...READY, createPostChange(11)]] },
    { frames: [READY] },
  ]);
  const timeline = feed.list(TIMELINE_SOURCE);
  timeline.subscribe(() => {});
  await waitForSocketEvent('message');
  connections[0].socket.terminate();
  await waitForSocketEvent('close');
  storedChanges.push(createPostChange(11), createPostChange(12));
  vi.advanceTimersByTime(1000);
  await waitForSocketEvent('message');
  expect(requestedStamps).toEqual([10, 11]);
  expect(timeline.current().items.map(post => post.id)).toEqual([
    'post 12',
    'post 11',
  ]);
});
