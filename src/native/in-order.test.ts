import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createInOrder } from './in-order';

test('a slow write never lands after a newer one', async () => {
  const inOrder = createInOrder();
  const landed: string[] = [];
  await Promise.all([
    inOrder(async () => landed.push(await nextTurn('older'))),
    inOrder(async () => landed.push('newer')),
  ]);
  expect(landed).toEqual(['older', 'newer']);
});

test('a failed call fails only its own caller', async () => {
  const inOrder = createInOrder();
  const failed = inOrder(() => Promise.reject(new Error('Disk full')));
  const next = inOrder(async () => 'saved');
  await expect(failed).rejects.toThrow('Disk full');
  expect(await next).toBe('saved');
});
