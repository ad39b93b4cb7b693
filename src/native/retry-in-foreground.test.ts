import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createObservable } from '../libs/observable';
import { retryInForeground } from './retry-in-foreground';

test('rejects when the operation fails in the foreground', async () => {
  const operation = vi.fn().mockRejectedValue(new Error('Unsupported codec'));
  await expect(
    retryInForeground(createObservable(true), operation),
  ).rejects.toThrow('Unsupported codec');
  expect(operation).toHaveBeenCalledOnce();
});

test('waits for the foreground before it retries', async () => {
  const foreground = createObservable(false);
  const operation = vi
    .fn()
    .mockRejectedValueOnce(new Error('Interrupted'))
    .mockResolvedValue('video.mp4');
  const result = retryInForeground(foreground, operation);
  await setImmediate();
  expect(operation).toHaveBeenCalledOnce();

  foreground.set(true);
  expect(await result).toBe('video.mp4');
});

test('retries a failure that is reported after the app has returned', async () => {
  const foreground = createObservable(true);
  const operation = vi
    .fn()
    .mockImplementationOnce(async () => {
      foreground.set(false);
      foreground.set(true);
      throw new Error('Interrupted');
    })
    .mockResolvedValue('video.mp4');
  expect(await retryInForeground(foreground, operation)).toBe('video.mp4');
});
