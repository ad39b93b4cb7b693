import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { awaitReply } from './upload-reply';

const NEVER = new Promise<never>(() => {});

function upload(promise, controller = new AbortController()) {
  const stop = vi.fn();
  let send;
  const start = vi.fn(report => {
    send = report;
    return { promise, stop };
  });
  const onProgress = vi.fn();
  const reply = awaitReply(start, { signal: controller.signal, onProgress });
  return { reply, start, stop, send, onProgress, controller };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('an accepted piece gives its reply and leaves no timer running', async () => {
  const { reply } = upload(Promise.resolve({ statusCode: 200, body: '{}' }));
  expect(await reply).toEqual({ status: 200, body: '{}' });
  expect(vi.getTimerCount()).toBe(0);
});

test('a refusal is a reply', async () => {
  const result = { statusCode: 409, body: 'Out of order' };
  const { reply } = upload(
    Promise.reject(Object.assign(new Error('Conflict'), { result })),
  );
  expect(await reply).toEqual({ status: 409, body: 'Out of order' });
});

test('a lost connection fails, though iOS reports it as finished', async () => {
  await expect(upload(Promise.resolve({ body: '' })).reply).rejects.toThrow(
    'no reply',
  );
});

test('a lost connection on Android fails with its cause', async () => {
  await expect(
    upload(Promise.reject(new Error('Connection reset'))).reply,
  ).rejects.toThrow('Connection reset');
});

test('aborting fails at once and silences an upload that runs on', async () => {
  const { reply, stop, send, onProgress, controller } = upload(NEVER);
  send(10);
  controller.abort();
  send(20);
  await expect(reply).rejects.toThrow('stopped');
  expect(stop).toHaveBeenCalledOnce();
  expect(onProgress).toHaveBeenCalledExactlyOnceWith(10);
});

test('a piece aborted beforehand is never sent', async () => {
  const controller = new AbortController();
  controller.abort();
  const { reply, start } = upload(NEVER, controller);
  await expect(reply).rejects.toThrow('stopped');
  expect(start).not.toHaveBeenCalled();
});

test('a slow upload goes on while it moves, and fails after a still minute', async () => {
  const { reply, stop, send } = upload(NEVER);
  for (const bytes of [10, 20, 30]) {
    vi.advanceTimersByTime(59_000);
    send(bytes);
  }
  expect(stop).not.toHaveBeenCalled();
  vi.advanceTimersByTime(60_000);
  await expect(reply).rejects.toThrow('stopped');
});
