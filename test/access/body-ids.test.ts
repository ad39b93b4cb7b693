import { expect } from 'vitest';
import { createHttpClient, requireSuccess } from '../helpers/http-client';
import { uploadFile } from '../helpers/media';
import { openConsoleSocket } from '../helpers/realtime-clients';
import { test as base } from './access-fixtures';
import { createResources, type Resources } from './resources';

const test = base.extend<{ own: Resources; foreign: Resources }>({
  own: async ({ setup }, use) =>
    use(await createResources(setup.server, setup.newsroom)),
  foreign: async ({ setup }, use) =>
    use(await createResources(setup.server, setup.otherNewsroom)),
});

test("an edit cannot attach another organisation's media", async ({
  setup,
  own,
  foreign,
}) => {
  const response = await setup.newsroom.owner.patch(`/posts/${own.postId}`, {
    version: 1,
    media: [{ id: foreign.mediaId }],
  });
  expect(response.status).toBe(404);
});

test("a ban cannot name another organisation's reader", async ({
  setup,
  own,
  foreign,
}) => {
  expect(
    (
      await setup.newsroom.owner.post(`/events/${own.eventId}/bans`, {
        readerId: foreign.readerId,
      })
    ).status,
  ).toBe(404);
});

test("a bulk action cannot change or read another organisation's message", async ({
  setup,
  own,
  foreign,
}) => {
  const { body } = await setup.newsroom.owner.post(
    `/events/${own.eventId}/messages/bulk`,
    { action: 'hide', ids: [foreign.messageId] },
  );
  expect(JSON.stringify(body)).not.toContain('Hello');
  expect(
    (await setup.otherNewsroom.owner.get(`/events/${foreign.eventId}/messages`))
      .body.items,
  ).toMatchObject([{ state: 'live' }]);
});

test("a bulk action cannot change another organisation's social item", async ({
  setup,
  own,
  foreign,
}) => {
  const response = await setup.newsroom.owner.post(
    `/events/${own.eventId}/social-items/bulk`,
    { action: 'dismiss', ids: [foreign.socialItemId] },
  );
  expect(response.status).toBe(404);
});

test.for(['hide', 'reply', 'ban'])(
  "chat.action %s cannot name another organisation's rows",
  async (action, { setup, own, foreign }) => {
    const socket = await openConsoleSocket(
      setup.server.url,
      setup.tokens.owner,
      `eventId=${own.eventId}`,
    );
    const data = {
      action,
      messageId: foreign.messageId,
      readerId: foreign.readerId,
      clientId: 'reply',
      text: 'Thanks',
    };
    expect((await socket.sendRequest('chat.action', data)).error.status).toBe(
      404,
    );
  },
);

test("a comment cannot be put on another event's post", async ({
  setup,
  own,
  foreign,
}) => {
  const reader = createHttpClient(setup.server.url, own.readerToken);
  expect(
    (
      await reader.post(`/public/${own.embedKey}/messages`, {
        clientId: 'a',
        text: 'Hi',
        postId: foreign.postId,
      })
    ).status,
  ).toBe(404);
});

test("a reader's token is not valid for another organisation", async ({
  setup,
  own,
  foreign,
}) => {
  const reader = createHttpClient(setup.server.url, foreign.readerToken);
  expect(
    (
      await reader.post(`/public/${own.embedKey}/messages`, {
        clientId: 'a',
        text: 'Hi',
      })
    ).status,
  ).toBe(401);
});

test("a visit cannot add another event's post to the top posts", async ({
  setup,
  own,
  foreign,
}) => {
  await createHttpClient(setup.server.url).post(
    `/public/${own.embedKey}/visits`,
    { visitId: 'a', seconds: 1, postIds: [own.postId, foreign.postId] },
  );
  expect(
    (await setup.newsroom.owner.get(`/events/${own.eventId}/analytics`)).body
      .topPosts,
  ).toMatchObject([{ id: own.postId }]);
});

test("a support message cannot attach another organisation's file", async ({
  setup: { newsroom, otherNewsroom },
}) => {
  const { objectKey } = await requireSuccess(
    uploadFile(otherNewsroom, 'attachment', Buffer.from('private')),
  );
  const response = await newsroom.owner.post(
    `/orgs/${newsroom.orgId}/support-messages`,
    { text: 'Help', attachmentKey: objectKey },
  );
  expect(response.status).toBe(404);
});
