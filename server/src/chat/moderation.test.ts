import { expect } from 'vitest';
import { insertMessages } from '../../../test/helpers/chat';
import { test } from '../../../test/helpers/chat-fixtures';
import { createNewsroom } from '../../../test/helpers/newsroom';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';

test('a stale approve is refused with the name of the member who hid the message', async ({
  newsroom,
  premoderatedChat: chat,
}) => {
  const sefa = await newsroom.addMember('moderator', 'Sefa');
  const { id } = await chat.reader.sendMessage('Hello');
  await sefa.post(`/messages/${id}/hide`);
  expect(await chat.owner.post(`/messages/${id}/approve`)).toMatchObject({
    status: 409,
    body: { error: { message: 'Already hidden by Sefa' } },
  });
  expect(await chat.listPublicTexts()).toEqual([]);
});

test.for([
  { actions: ['approve', 'hide'], state: 'hidden' },
  { actions: ['approve', 'approve'], state: 'live' },
  { actions: ['approve', 'unapprove'], state: 'pending' },
  { actions: ['hide', 'hide', 'restore'], state: 'pending' },
  { actions: ['approve', 'hide', 'restore'], state: 'live' },
])(
  '$actions leaves a message $state',
  async ({ actions, state }, { premoderatedChat: chat }) => {
    const { id } = await chat.reader.sendMessage('Hello');
    for (const action of actions)
      await chat.owner.post(`/messages/${id}/${action}`);
    const { body } = await chat.owner.get(`${chat.eventPath}/messages`);
    expect(body.items).toMatchObject([
      { state, decidedBy: chat.owner.userId, decidedAt: expect.any(String) },
    ]);
    expect(body.counts).toMatchObject({
      pending: 0,
      live: 0,
      hidden: 0,
      [state]: 1,
    });
    expect(await chat.listPublicTexts()).toEqual(
      state === 'live' ? ['Hello'] : [],
    );
  },
);

test('live messages are in order of approval', async ({
  premoderatedChat: chat,
}) => {
  const first = await chat.reader.sendMessage('First');
  const second = await chat.reader.sendMessage('Second');
  await chat.owner.post(`/messages/${second.id}/approve`);
  await chat.owner.post(`/messages/${first.id}/approve`);
  expect(await chat.listPublicTexts()).toEqual(['First', 'Second']);
});

test('a bulk action applies where it can and lists the rest', async ({
  chat: otherChat,
  premoderatedChat: chat,
}) => {
  const pending = await chat.reader.sendMessage('Pending');
  const hidden = await chat.reader.sendMessage('Hidden');
  const foreign = await otherChat.reader.sendMessage('Foreign');
  await chat.owner.post(`/messages/${hidden.id}/hide`);
  const { body } = await chat.owner.post(`${chat.eventPath}/messages/bulk`, {
    action: 'approve',
    ids: [pending.id, hidden.id, foreign.id],
  });
  expect(body.refused).toMatchObject([
    { id: hidden.id, code: 'already_hidden' },
    { id: foreign.id, code: 'not_found' },
  ]);
  expect(await chat.listPublicTexts()).toEqual(['Pending']);
});

test('unflag takes a live message out of the flagged list', async ({
  chat,
}) => {
  const { id } = await chat.reader.sendMessage('https://a.example');
  await chat.owner.post(`/messages/${id}/unflag`);
  expect(await chat.listConsoleTexts('flagged=true')).toEqual([]);
  expect(await chat.listPublicTexts()).toHaveLength(1);
});

test.for([
  { query: 'kind=comment', expected: ['Café 100%'] },
  { query: 'kind=chat&order=oldest', expected: ['Hello', 'https://a.example'] },
  { query: 'state=live&flagged=true', expected: ['https://a.example'] },
  { query: 'q=CAFE', expected: ['Café 100%'] },
  { query: 'q=%25', expected: ['Café 100%'] },
  { query: 'state=pending', expected: [] },
])(
  'the list filters by $query',
  async ({ query, expected }, { newsroom, chat }) => {
    const post = await newsroom.createPost(chat.event);
    await chat.reader.sendMessage('Hello');
    await chat.reader.sendMessage('https://a.example');
    await chat.reader.sendMessage('Café 100%', { postId: post.id });
    expect(await chat.listConsoleTexts(query)).toEqual(expected);
  },
);

test('the oldest-first list pages forwards', async ({ server, chat }) => {
  await insertMessages(server.db, chat.event.id, 22, 'pending');
  const query = 'state=pending&order=oldest';
  const { body } = await chat.owner.get(`${chat.eventPath}/messages?${query}`);
  expect(body.counts).toMatchObject({ pending: 22, flaggedPending: 1 });
  expect(await chat.listConsoleTexts(`${query}&cursor=${body.next}`)).toEqual([
    'Message 21',
    'Message 22',
  ]);
});

test('each member has their own unread count', async ({ newsroom, chat }) => {
  const moderator = await newsroom.addMember('moderator');
  await chat.reader.sendMessage('First');
  await moderator.post(`${chat.eventPath}/messages/read`);
  await chat.reader.sendMessage('Second');
  expect((await moderator.get(chat.eventPath)).body.unreadChat).toBe(1);
  expect((await chat.owner.get(chat.eventPath)).body.unreadChat).toBe(2);
});

test('chat.action replies, bans and refuses as the REST routes do', async ({
  server,
  premoderatedChat: chat,
}) => {
  const { id: messageId } = await chat.reader.sendMessage('Who scored?');
  const { sendRequest } = await openConsoleSocket(
    server.url,
    chat.owner.accessToken,
    `eventId=${chat.event.id}`,
  );
  await sendRequest('chat.action', {
    action: 'reply',
    messageId,
    clientId: 'a',
    text: 'Lund',
  });
  expect(await chat.listPublicTexts()).toEqual(['Lund', 'Who scored?']);
  await sendRequest('chat.action', { action: 'ban', readerId: chat.reader.id });
  expect(
    await sendRequest('chat.action', { action: 'approve', messageId }),
  ).toMatchObject({ ok: false, error: { status: 409 } });
});

test('another organisation gets 404 for messages, readers and bans', async ({
  server,
  chat,
}) => {
  const { id } = await chat.reader.sendMessage('Hello');
  const ban = await chat.banReader();
  const { owner, createLiveEvent } = await createNewsroom(server);
  const ownEvent = await createLiveEvent();
  const responses = await Promise.all([
    owner.get(`${chat.eventPath}/messages`),
    owner.delete(`/messages/${id}`),
    owner.delete(`/bans/${ban.id}`),
    owner.get(`/events/${ownEvent.id}/readers/${chat.reader.id}`),
    owner.post(`/events/${ownEvent.id}/bans`, { readerId: chat.reader.id }),
  ]);
  expect(responses.map(response => response.status)).toEqual([
    404, 404, 404, 404, 404,
  ]);
});

test('malformed ids and cursors get a 4xx', async ({
  chat: { owner, reader, eventPath },
}) => {
  const responses = await Promise.all([
    owner.post('/messages/x/hide'),
    owner.get(`${eventPath}/readers/x`),
    reader.post('/messages/x/report'),
    owner.get(`${eventPath}/messages?cursor=x`),
    reader.get('/messages?postId=x'),
  ]);
  expect(responses.map(response => response.status)).toEqual([
    404, 404, 404, 422, 422,
  ]);
});
