import { expect } from 'vitest';
import { createReader, insertMessages } from '../../../test/helpers/chat';
import { test } from '../../../test/helpers/chat-fixtures';
import { requireSuccess } from '../../../test/helpers/http-client';

const getFirstPage = (chat, query = '') =>
  requireSuccess(chat.owner.get(`${chat.eventPath}/messages?${query}`));

async function approveBacklog(chat, upToStamp?: number) {
  return requireSuccess(
    chat.owner.post(`${chat.eventPath}/messages/approve-backlog`, {
      upToStamp: upToStamp ?? (await getFirstPage(chat)).stamp,
    }),
  );
}

test('the backlog is published in order of arrival', async ({
  premoderatedChat: chat,
}) => {
  await chat.reader.sendMessage('First');
  await chat.reader.sendMessage('Second');
  expect(await approveBacklog(chat)).toEqual({ approvedCount: 2, more: false });
  expect(await chat.listPublicTexts()).toEqual(['Second', 'First']);
});

test('each approved message records the member and the time', async ({
  premoderatedChat: chat,
}) => {
  await chat.reader.sendMessage('Hello');
  await approveBacklog(chat);
  expect((await getFirstPage(chat)).items).toMatchObject([
    {
      decision: 'approve',
      decidedBy: chat.owner.userId,
      decidedAt: expect.any(String),
    },
  ]);
});

test('the backlog includes comments', async ({
  newsroom,
  premoderatedChat: chat,
}) => {
  const post = await newsroom.createPost(chat.event);
  await chat.reader.sendMessage('Hello', { postId: post.id });
  await approveBacklog(chat);
  expect(await chat.listPublicTexts(`postId=${post.id}`)).toEqual(['Hello']);
});

test('a message that arrived after upToStamp stays pending', async ({
  premoderatedChat: chat,
}) => {
  await chat.reader.sendMessage('Counted');
  const { stamp } = await getFirstPage(chat);
  await chat.reader.sendMessage('Later');
  await approveBacklog(chat, stamp);
  expect(await chat.listPublicTexts()).toEqual(['Counted']);
});

test('a flagged message is not in the backlog', async ({
  premoderatedChat: chat,
}) => {
  await chat.reader.sendMessage('https://a.example');
  await chat.reader.sendMessage('Hello');
  expect((await getFirstPage(chat)).counts.backlog).toBe(1);
  await approveBacklog(chat);
  expect(await chat.listPublicTexts()).toEqual(['Hello']);
});

test.for([
  { actions: ['hide'] },
  { actions: ['hide', 'restore'] },
  { actions: ['approve', 'unapprove'] },
])(
  'a message is not in the backlog after $actions',
  async ({ actions }, { premoderatedChat: chat }) => {
    const { id } = await chat.reader.sendMessage('Hello');
    for (const action of actions)
      await chat.owner.post(`/messages/${id}/${action}`);
    expect((await getFirstPage(chat)).counts.backlog).toBe(0);
    await approveBacklog(chat);
    expect(await chat.listPublicTexts()).toEqual([]);
  },
);

test('a reader who was banned after upToStamp is not published', async ({
  server,
  premoderatedChat: chat,
}) => {
  const ana = await createReader(server.url, chat.event, 'Ana');
  await ana.sendMessage('From Ana');
  await chat.reader.sendMessage('From Grum');
  const { stamp } = await getFirstPage(chat);
  await chat.banReader();
  await approveBacklog(chat, stamp);
  expect(await chat.listPublicTexts()).toEqual(['From Ana']);
});

test('a word that was blocked after the message arrived flags it', async ({
  newsroom,
  premoderatedChat: chat,
}) => {
  await chat.reader.sendMessage('What a turnip');
  await chat.owner.put(`/orgs/${newsroom.orgId}/word-lists`, {
    blocked: ['turnip'],
  });
  await approveBacklog(chat);
  expect((await getFirstPage(chat)).items).toMatchObject([
    {
      state: 'pending',
      flagged: true,
      flagReasons: [{ rule: 'blocked-word', match: 'turnip' }],
    },
  ]);
});

test('one request approves at most 250 messages, and a repeat continues', async ({
  server,
  premoderatedChat: chat,
}) => {
  await insertMessages(server.db, chat.event.id, 300, 'pending');
  expect([await approveBacklog(chat), await approveBacklog(chat)]).toEqual([
    { approvedCount: 250, more: true },
    { approvedCount: 35, more: false },
  ]);
});
