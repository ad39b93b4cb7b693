import { MINUTE, SECOND } from '@pressrow/contract/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createEmitter } from '../libs/observable';
import type { Api } from './api.service';
import { startQueueNotifier } from './queue-notifier.service';
import type { Change } from './socket-transport.service';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts a notifier for one event that already has one pending message. */
function startNotifier() {
  const socketFrames = createEmitter<Change[]>();
  const items = [{ stamp: 1 }];
  const alertedCounts: number[] = [];
  const options = { isMuted: false };
  let stamp = 1;
  const get = vi.fn(async () => ({
    items,
    stamp,
    counts: { pending: items.length },
  }));
  const stopNotifier = startQueueNotifier({
    api: { get } as unknown as Api,
    socket: { listen: socketFrames.subscribe },
    isMuted: (_eventId, queueName) =>
      options.isMuted || queueName !== 'pendingChat',
    showAlert: async ({ itemCount }) => void alertedCounts.push(itemCount),
  });

  function emitChange() {
    stamp++;
    socketFrames.emit([
      {
        type: 'presence',
        data: {
          eventId: 'event',
          latestStamp: stamp,
          liveViewers: 0,
          members: [],
        },
      },
    ]);
  }

  async function addMessage() {
    items.unshift({ stamp: stamp + 1 });
    emitChange();
    await vi.advanceTimersByTimeAsync(SECOND);
  }

  emitChange();
  return { alertedCounts, options, get, emitChange, addMessage, stopNotifier };
}

test('a change that adds no pending message causes no alert', async () => {
  const { emitChange, alertedCounts } = startNotifier();
  emitChange();
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(alertedCounts).toEqual([]);
});

test('100 messages cause one alert immediately and one after 5 minutes', async () => {
  const { addMessage, alertedCounts } = startNotifier();
  for (let index = 0; index < 100; index++) await addMessage();
  expect(alertedCounts).toEqual([2]);
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  expect(alertedCounts).toEqual([2, 101]);
});

test('no request is made while an alert is not due', async () => {
  const { addMessage, get } = startNotifier();
  for (let index = 0; index < 100; index++) await addMessage();
  expect(get).toHaveBeenCalledOnce();
});

test('a message that arrived while muted causes no later alert', async () => {
  const { addMessage, emitChange, options, alertedCounts } = startNotifier();
  options.isMuted = true;
  await addMessage();
  options.isMuted = false;
  emitChange();
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(alertedCounts).toEqual([]);
});

test('stopping cancels a deferred alert', async () => {
  const { addMessage, stopNotifier, alertedCounts } = startNotifier();
  await addMessage();
  await addMessage();
  stopNotifier();
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(alertedCounts).toEqual([2]);
});
