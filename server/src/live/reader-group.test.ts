import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createReaderGroup, encodeServerSentEvent } from './reader-group';

function createChanges(...stamps: number[]) {
  return stamps.map(stamp => ({
    type: 'post.updated',
    stamp,
    data: { id: String(stamp) },
  }));
}

function addTestReader(group) {
  const socket = new PassThrough();
  let receivedText = '';
  socket.on('data', chunk => (receivedText += chunk));
  const writeReplay = group.addReader(socket);
  return {
    replayStamps: (...stamps: number[]) =>
      writeReplay({
        body: encodeServerSentEvent(createChanges(...stamps)),
        stamp: stamps.at(-1),
      }),
    listStamps: () =>
      [...receivedText.matchAll(/"stamp":(\d+)/g)].map(match =>
        Number(match[1]),
      ),
  };
}

test('changes that arrive before the replay follow it, without those that it contains', async () => {
  const group = createReaderGroup();
  const reader = addTestReader(group);
  group.enqueueChanges(createChanges(2, 3));
  await setImmediate();
  reader.replayStamps(1, 2);
  await expect.poll(reader.listStamps).toEqual([1, 2, 3]);
});

test('a change that arrives during a broadcast reaches every reader once', async () => {
  const group = createReaderGroup();
  const readers = Array.from({ length: 500 }, () => addTestReader(group));
  for (const reader of readers) reader.replayStamps(1);
  group.enqueueChanges(createChanges(2));
  await setImmediate();
  group.enqueueChanges(createChanges(3));
  await expect
    .poll(() => readers.map(reader => reader.listStamps()))
    .toEqual(readers.map(() => [1, 2, 3]));
});
