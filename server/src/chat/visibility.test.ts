import { expect } from 'vitest';
import { test } from '../../../test/helpers/chat-fixtures';
import { openReaderStream } from '../../../test/helpers/realtime-clients';

const TEXT = 'quokka sighting';
const REPLY = { clientId: 'a', text: 'Thanks' };

test('a message that was never live is on no public route or stream', async ({
  server,
  newsroom,
  premoderatedChat: chat,
}) => {
  const stream = await openReaderStream(server.url, chat.event.embedKey, 0);
  const post = await newsroom.createPost(chat.event);
  await chat.reader.sendMessage(TEXT, { postId: post.id });
  const { id } = await chat.reader.sendMessage(TEXT);
  await chat.owner.post(`/messages/${id}/hide`);
  const lastPost = await newsroom.createPost(chat.event);
  await stream.waitForChange(change => change.data.id === lastPost.id);
  stream.close();
  expect(
    stream.changes.filter(change => change.type.startsWith('chat.')),
  ).toEqual([]);
  expect(await chat.readPublicRoutes(post.id)).not.toContain(TEXT);
});

test.for(['hide', 'delete', 'unapprove', 'ban'])(
  '%s takes a message and its quotations off every public route',
  async (action, { premoderatedChat: chat }) => {
    const { id } = await chat.reader.sendMessage(TEXT);
    await chat.owner.post(`/messages/${id}/reply`, REPLY);
    await chat.owner.post(`/messages/${id}/promote`);
    const { stamp, posts } = (await chat.reader.get('')).body;
    expect(posts.items).toMatchObject([{ body: TEXT, quoteBy: 'Grum' }]);
    if (action === 'ban') await chat.banReader();
    else
      await chat.owner.post(`${chat.eventPath}/messages/bulk`, {
        action,
        ids: [id],
      });
    expect(await chat.readPublicRoutes()).not.toMatch(/quokka|Grum/);
    expect(
      (await chat.reader.get(`/changes?since=${stamp}`)).body.items,
    ).toMatchObject([
      { data: { id, removed: true } },
      { data: { text: 'Thanks', replyTo: null } },
      { type: 'post.updated', data: { removed: true } },
    ]);
  },
);

test('restoring a message brings its post back', async ({ chat }) => {
  const { id } = await chat.reader.sendMessage(TEXT);
  for (const action of ['promote', 'promote', 'hide', 'restore'])
    await chat.owner.post(`/messages/${id}/${action}`);
  expect((await chat.reader.get('/posts')).body.items).toMatchObject([
    { body: TEXT },
  ]);
});

test('editing a promoted post copies nothing from the message', async ({
  server,
  chat,
}) => {
  const { id } = await chat.reader.sendMessage(TEXT);
  const { body: post } = await chat.owner.post(`/messages/${id}/promote`);
  await chat.owner.patch(`/posts/${post.id}`, {
    version: 1,
    headline: 'Your view',
  });
  const { body } = await chat.owner.patch(`/posts/${post.id}`, {
    version: 2,
    headline: 'Your views',
    body: TEXT,
    quoteBy: 'Grum',
  });
  expect(body).toMatchObject({ headline: 'Your views', body: TEXT });
  const rows = await server.db.queryRows(
    'SELECT posts::text FROM posts UNION SELECT post_revisions::text FROM post_revisions',
  );
  expect(JSON.stringify(rows)).not.toMatch(/quokka|grum/i);
});

test('a reader’s words cannot be rewritten in a promoted post', async ({
  chat,
}) => {
  const { id } = await chat.reader.sendMessage(TEXT);
  const { body: post } = await chat.owner.post(`/messages/${id}/promote`);
  expect(
    (
      await chat.owner.patch(`/posts/${post.id}`, {
        version: 1,
        body: `${TEXT}!`,
      })
    ).status,
  ).toBe(422);
});

test('a moderator cannot promote a message', async ({ newsroom, chat }) => {
  const moderator = await newsroom.addMember('moderator');
  const { id } = await chat.reader.sendMessage(TEXT);
  expect((await moderator.post(`/messages/${id}/promote`)).status).toBe(403);
});

test('a repeated reply is published once, under the publisher’s name', async ({
  premoderatedChat: chat,
}) => {
  const { id } = await chat.reader.sendMessage(TEXT);
  await chat.owner.post(`/messages/${id}/reply`, REPLY);
  await chat.owner.post(`/messages/${id}/reply`, REPLY);
  expect((await chat.reader.get('/messages')).body.items).toMatchObject([
    {
      readerName: 'The Gazette',
      fromPublisher: true,
      replyTo: { readerName: 'Grum', text: TEXT },
    },
    { text: TEXT },
  ]);
});

test('with chat off, no message is public', async ({ newsroom, chat }) => {
  const post = await newsroom.createPost(chat.event);
  await chat.reader.sendMessage(TEXT);
  await chat.reader.sendMessage(TEXT, { postId: post.id });
  expect(await chat.readPublicRoutes(post.id)).toContain(TEXT);
  await chat.owner.patch(chat.eventPath, { chatEnabled: false });
  expect(await chat.readPublicRoutes(post.id)).not.toContain(TEXT);
});

test('a post counts only its live comments', async ({ newsroom, chat }) => {
  const { id: postId } = await newsroom.createPost(chat.event);
  await chat.reader.sendMessage('Kept', { postId });
  const { id } = await chat.reader.sendMessage('Hidden', { postId });
  await chat.owner.post(`/messages/${id}/hide`);
  expect((await chat.reader.get('/posts')).body.items).toMatchObject([
    { commentCount: 1 },
  ]);
  expect(await chat.listPublicTexts(`postId=${postId}`)).toEqual(['Kept']);
  expect(await chat.listPublicTexts()).toEqual([]);
});

test('deleting a post erases its comments', async ({
  server,
  newsroom,
  chat,
}) => {
  const { id: postId } = await newsroom.createPost(chat.event);
  const { id } = await chat.reader.sendMessage('https://quokka.example', {
    postId,
  });
  await chat.owner.delete(`/posts/${postId}`);
  const row = await server.db.queryOne('SELECT * FROM messages WHERE id = $1', [
    id,
  ]);
  expect(JSON.stringify(row)).not.toContain('quokka');
});

test('purging an event removes its messages', async ({
  server,
  newsroom,
  chat,
}) => {
  const { id: postId } = await newsroom.createPost(chat.event);
  await chat.reader.sendMessage(TEXT, { postId });
  await chat.banReader();
  await chat.owner.delete(chat.eventPath);
  expect(
    (await chat.owner.post(`${chat.eventPath}/purge`)).status,
  ).toBeLessThan(300);
  expect(
    await server.db.queryRows('SELECT FROM messages WHERE event_id = $1', [
      chat.event.id,
    ]),
  ).toEqual([]);
});

test('a hide while chat is off removes the reply that quotes the message', async ({
  chat,
}) => {
  const { id } = await chat.reader.sendMessage(TEXT);
  const { body: reply } = await chat.owner.post(`/messages/${id}/reply`, REPLY);
  await chat.owner.patch(chat.eventPath, { chatEnabled: false });
  await chat.owner.post(`/messages/${id}/hide`);
  const { body } = await chat.reader.get(`/changes?since=${reply.stamp}`);
  expect(body.items.at(-1).data).toEqual({ id: reply.id, removed: true });
});
