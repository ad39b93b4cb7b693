import { MINUTE } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { connectReader } from '../../../test/helpers/chat';
import { test } from '../../../test/helpers/chat-fixtures';
import { waitUntil } from '../../../test/helpers/wait-until';

test('a banned reader gets the usual receipt, and nothing is stored', async ({
  chat,
}) => {
  await chat.banReader();
  expect(await chat.reader.postMessage('Hello')).toMatchObject({
    status: 202,
    body: { state: 'live' },
  });
  expect(await chat.listConsoleTexts()).toEqual([]);
});

test('unban restores only what the ban hid, each message to its earlier state', async ({
  chat,
}) => {
  await chat.reader.sendMessage('Live');
  const hiddenBefore = await chat.reader.sendMessage('Hidden before');
  const hiddenAfter = await chat.reader.sendMessage('Hidden after');
  await chat.setControls({ holdFlagged: true });
  await chat.reader.sendMessage('https://a.example');
  await chat.owner.post(`/messages/${hiddenBefore.id}/hide`);
  const ban = await chat.banReader();
  expect(await chat.listConsoleTexts('state=hidden')).toHaveLength(4);
  await chat.owner.post(`/messages/${hiddenAfter.id}/hide`);
  await chat.owner.delete(`/bans/${ban.id}`);
  expect(await chat.listPublicTexts()).toEqual(['Live']);
  expect(await chat.listConsoleTexts('state=pending')).toEqual([
    'https://a.example',
  ]);
});

test('messages stay hidden until the last of two bans is lifted', async ({
  chat,
}) => {
  await chat.reader.sendMessage('Hello');
  const timeout = await chat.banReader({ minutes: 5 });
  const ban = await chat.banReader({ allEvents: true });
  await chat.owner.delete(`/bans/${timeout.id}`);
  expect(await chat.listPublicTexts()).toEqual([]);
  await chat.owner.delete(`/bans/${ban.id}`);
  expect(await chat.listPublicTexts()).toEqual(['Hello']);
});

test('a timeout ends by itself', async ({ server, chat }) => {
  await chat.banReader({ minutes: 5 });
  await chat.reader.sendMessage('During');
  server.clock.advanceTime(5 * MINUTE);
  await chat.reader.sendMessage('After');
  expect(await chat.listPublicTexts()).toEqual(['After']);
  expect((await chat.owner.get(`${chat.eventPath}/bans`)).body.items).toEqual(
    [],
  );
});

test.for([
  { allEvents: false, expected: ['After', 'Before'] },
  { allEvents: true, expected: [] },
])(
  'with allEvents $allEvents, another event keeps $expected',
  async (
    { allEvents, expected },
    { server, chat, premoderatedChat: otherChat },
  ) => {
    const reader = connectReader(server.url, otherChat.event, chat.reader);
    await reader.sendMessage('Before');
    await chat.banReader({ allEvents });
    await reader.sendMessage('After');
    expect(await otherChat.listConsoleTexts('state=pending')).toEqual(expected);
  },
);

test.for([{}, { minutes: 5 }, { allEvents: true }])(
  'repeating the ban %j stores one ban',
  async (fields, { chat }) => {
    const ban = await chat.banReader(fields);
    await chat.banReader(fields);
    expect((await chat.owner.get(`${chat.eventPath}/bans`)).body.items).toEqual(
      [ban],
    );
  },
);

test('a banned reader’s message cannot be restored', async ({ chat }) => {
  const { id } = await chat.reader.sendMessage('Hello');
  await chat.banReader();
  expect(
    (await chat.owner.post(`/messages/${id}/restore`)).body.error.code,
  ).toBe('reader_banned');
});

test('a reader’s record counts their messages and bans', async ({ chat }) => {
  await chat.reader.sendMessage('Hello');
  const ban = await chat.banReader();
  const { body } = await chat.owner.get(
    `${chat.eventPath}/readers/${chat.reader.id}`,
  );
  expect(body).toMatchObject({
    name: 'Grum',
    messageCount: 1,
    removedCount: 1,
    banCount: 1,
    bans: [ban],
  });
});

test('an all-events ban that is lifted while it is being applied leaves nothing hidden', async ({
  server,
  newsroom,
  chat,
}) => {
  const otherEvent = await newsroom.createLiveEvent({ moderationMode: 'post' });
  await connectReader(server.url, otherEvent, chat.reader).sendMessage('Hello');
  let banRequest;
  await server.db.runTransaction(async db => {
    // Holding this lock stops the ban before it reaches `otherEvent`.
    await db.execute('SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [
      otherEvent.id,
    ]);
    banRequest = chat.banReader({ allEvents: true });
    const ban = await waitUntil(() =>
      db.queryOptional('SELECT id FROM bans WHERE reader_id = $1', [
        chat.reader.id,
      ]),
    );
    await chat.owner.delete(`/bans/${ban.id}`);
  });
  await banRequest;
  expect(
    (await chat.owner.get(`/events/${otherEvent.id}/messages`)).body.items,
  ).toMatchObject([{ state: 'live' }]);
});

test('an all-events ban hides a message that another event has not committed yet', async ({
  server,
  newsroom,
  chat,
}) => {
  const otherEvent = await newsroom.createLiveEvent();
  let banRequest;
  await server.db.runTransaction(async db => {
    await db.execute('SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [
      otherEvent.id,
    ]);
    await db.execute(
      `INSERT INTO messages (id, event_id, reader_id, reader_name, text, state, created_at, stamp, created_stamp)
       VALUES (gen_random_uuid(), $1, $2, 'Grum', 'Hello', 'pending', now(), 1, 1)`,
      [otherEvent.id, chat.reader.id],
    );
    banRequest = chat.banReader({ allEvents: true });
    await waitUntil(() =>
      db.queryOptional(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      ),
    );
  });
  await banRequest;
  expect(
    (await chat.owner.get(`/events/${otherEvent.id}/messages`)).body.items,
  ).toMatchObject([{ state: 'hidden' }]);
});

test('the ban list has each ban that applies in the event, newest first', async ({
  chat,
  premoderatedChat: otherChat,
}) => {
  const eventBan = await chat.banReader();
  const timeout = await chat.banReader({ minutes: 5 });
  await otherChat.banReader();
  await otherChat.banReader({ minutes: 5 });
  const allEventsBan = await otherChat.banReader({ allEvents: true });
  expect((await chat.owner.get(`${chat.eventPath}/bans`)).body.items).toEqual([
    allEventsBan,
    timeout,
    eventBan,
  ]);
});
