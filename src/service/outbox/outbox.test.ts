import { HOUR } from '@pressrow/contract/time';
import { describe, expect, vi } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { startTestPhone } from '../../../test/helpers/test-phone';
import { createNewPostTarget, toPostTarget } from '../../libs/outbox-entry';
import { EMPTY_DRAFT } from '../../libs/post-draft';

const dropPostResponses = ({ path }) =>
  path.includes('/posts') ? 'drop-response' : 'none';
const forwardAll = () => 'none' as const;

describe('offline', () => {
  test('posts are sent in order even when the clock is set back', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    phone.device.online.set(false);
    await phone.publishPost('A');
    await phone.publishPost('B');
    const dateSpy = vi.spyOn(Date, 'now').mockReturnValue(Date.now() - HOUR);
    await phone.publishPost('C');
    dateSpy.mockRestore();
    await phone.restartApp();
    phone.device.online.set(true);
    await phone.waitUntilSent();
    expect(await phone.listServerBodies()).toEqual(['A', 'B', 'C']);
  });

  test('withdrawn and replaced text never leaves the phone', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    phone.device.online.set(false);
    await phone.outbox.enqueueDelete(
      await phone.publishPost('Solt concedes', {
        crossPost: { twitter: true },
      }),
    );
    await phone.editPost(await phone.publishPost('Lead is 40'), 'Lead is 400');
    phone.device.online.set(true);
    await phone.waitUntilSent();
    const postRequests = phone.proxy.requests.filter(({ path }) =>
      path.includes('/posts'),
    );
    expect(postRequests.map(request => JSON.parse(request.body).body)).toEqual([
      'Lead is 400',
    ]);
  });

  test('an edit, a pin and a delete are queued too', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    const editedTarget = toPostTarget(
      phone.event,
      await newsroom.createPost(phone.event),
    );
    const deletedTarget = toPostTarget(
      phone.event,
      await newsroom.createPost(phone.event),
    );
    phone.device.online.set(false);
    await phone.outbox.enqueueFlag(editedTarget, 'pinned', true);
    await phone.editPost(editedTarget, 'Edited');
    await phone.outbox.enqueueDelete(deletedTarget);
    phone.device.online.set(true);
    await phone.waitUntilSent();
    expect(await phone.listServerPosts()).toMatchObject([
      { body: 'Edited', pinned: true },
    ]);
  });
});

describe('after a lost response', () => {
  test('a changed post ends as one post with the new text', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    phone.proxy.selectFault = dropPostResponses;
    const target = await phone.publishPost('Lead is 40');
    await expect.poll(phone.listServerBodies).toEqual(['Lead is 40']);
    await phone.editPost(target, 'Lead is 400');
    phone.proxy.selectFault = forwardAll;
    await phone.waitUntilSent();
    expect(await phone.listServerBodies()).toEqual(['Lead is 400']);
  });

  test('a withdrawn post is deleted on the server', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    phone.proxy.selectFault = dropPostResponses;
    const target = await phone.publishPost('Solt concedes');
    await expect.poll(phone.listServerBodies).toHaveLength(1);
    await phone.outbox.enqueueDelete(target);
    phone.proxy.selectFault = forwardAll;
    await phone.waitUntilSent();
    expect(await phone.listServerBodies()).toEqual([]);
  });

  test('the retry does not revive a post that an editor deleted', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    phone.proxy.selectFault = dropPostResponses;
    await phone.publishPost('Libel');
    await expect.poll(phone.listServerBodies).toHaveLength(1);
    await newsroom.owner.delete(
      `/posts/${(await phone.listServerPosts())[0].id}`,
    );
    phone.proxy.selectFault = forwardAll;
    await phone.waitUntilSent();
    expect(await phone.listServerBodies()).toEqual([]);
  });
});

test('an edit that was opened before its post was sent updates that post', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  const target = await phone.publishPost('First');
  await phone.waitUntilSent();
  await phone.editPost(target, 'Second');
  await phone.waitUntilSent();
  expect(await phone.listServerBodies()).toEqual(['Second']);
});

test('queued posts are visible to and sent by their author only', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  phone.device.online.set(false);
  await phone.publishPost('By the owner');
  await phone.switchUser(await newsroom.addMember('editor'));
  phone.device.online.set(true);
  expect(phone.outbox.entries.current()).toEqual([]);
  await phone.switchUser(newsroom.owner);
  await phone.waitUntilSent();
  expect(await phone.listServerPosts()).toMatchObject([
    { body: 'By the owner', authorId: newsroom.owner.userId },
  ]);
});

test.for(['unavailable', 'captive-portal', 'drop-request'] as const)(
  'the fault %s leaves the post queued',
  async (fault, { server, newsroom }) => {
    const phone = await startTestPhone(server, newsroom);
    phone.proxy.selectFault = () => fault;
    await phone.publishPost('Text');
    await expect.poll(() => phone.proxy.requests.length).toBeGreaterThan(4);
    expect(phone.outbox.entries.current()).toMatchObject([{ failure: null }]);
  },
);

describe('a refusal', () => {
  test('keeps the text with the server message until it is retried', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    await newsroom.owner.post(`/events/${phone.event.id}/end`);
    await phone.publishPost('Late');
    const entry = await phone.waitForFailedEntry();
    expect(entry.failure.message).toBe(
      'This event has ended, so it takes no new posts',
    );
    await newsroom.owner.post(`/events/${phone.event.id}/reopen`);
    await phone.outbox.retryEntry(entry.id);
    await expect.poll(phone.listServerBodies).toEqual(['Late']);
  });

  test('of several posts by an ended event is retried at once, in order', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    await newsroom.owner.post(`/events/${phone.event.id}/end`);
    for (const body of ['A', 'B', 'C']) await phone.publishPost(body);
    await expect
      .poll(() => phone.outbox.entries.current().filter(entry => entry.failure))
      .toHaveLength(3);
    await newsroom.owner.post(`/events/${phone.event.id}/reopen`);
    await phone.outbox.retryEventEntries(phone.event.id, 'event_ended');
    await phone.waitUntilSent();
    expect(await phone.listServerBodies()).toEqual(['A', 'B', 'C']);
  });

  test('of a stale edit keeps both texts', async ({ server, newsroom }) => {
    const phone = await startTestPhone(server, newsroom);
    const post = await newsroom.createPost(phone.event);
    await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'Theirs',
    });
    await phone.editPost(toPostTarget(phone.event, post), 'Mine');
    expect(await phone.waitForFailedEntry()).toMatchObject({
      write: { draft: { body: 'Mine' } },
      failure: { currentPost: { body: 'Theirs' } },
    });
  });

  test('does not block later posts', async ({ server, newsroom }) => {
    const phone = await startTestPhone(server, newsroom);
    await phone.publishPost('x'.repeat(5001));
    await phone.publishPost('Short');
    await expect.poll(phone.listServerBodies).toEqual(['Short']);
  });
});

describe('the composer draft', () => {
  const draft = { ...EMPTY_DRAFT, body: 'Half written' };

  test('is kept when its entry cannot be stored', async ({
    server,
    newsroom,
  }) => {
    const { outbox, event, device, session } = await startTestPhone(
      server,
      newsroom,
    );
    await outbox.drafts.saveDraft(event.id, draft);
    vi.spyOn(device.storage, 'set').mockRejectedValue(new Error('Disk full'));
    const target = createNewPostTarget(event, session.userId);
    await expect(
      outbox.enqueueWrite(target, { draft, state: 'published' }, event.id),
    ).rejects.toThrow('Disk full');
    expect(outbox.entries.current()).toEqual([]);
    expect(outbox.drafts.current()[event.id]).toEqual(draft);
  });

  test('is dropped at startup when the app was killed after enqueueing it', async ({
    server,
    newsroom,
  }) => {
    const phone = await startTestPhone(server, newsroom);
    phone.device.online.set(false);
    await phone.outbox.drafts.saveDraft(phone.event.id, draft);
    await phone.publishPost(draft.body);
    await phone.restartApp();
    expect(phone.outbox.drafts.current()).toEqual({});
  });
});
