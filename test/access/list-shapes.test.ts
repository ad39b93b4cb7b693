import { expect } from 'vitest';
import { test } from '../helpers/api-fixtures';

test.for([
  'posts',
  'messages',
  'social-items',
  'social-rules',
  'incidents',
  'bans',
])(
  'an event’s list of %s has the event’s stamp',
  async (listName, { newsroom }) => {
    const event = await newsroom.createLiveEvent();
    const { body } = await newsroom.owner.get(
      `/events/${event.id}/${listName}`,
    );
    expect(body).toMatchObject({ items: [], next: null, stamp: event.stamp });
  },
);

test('a post’s list of revisions has the event’s stamp', async ({
  newsroom,
}) => {
  const post = await newsroom.createPost(await newsroom.createLiveEvent());
  const { body } = await newsroom.owner.get(`/posts/${post.id}/revisions`);
  expect(body).toEqual({ items: [], next: null, stamp: post.stamp });
});

test('social rules are paged, newest first', async ({ newsroom }) => {
  const { owner } = newsroom;
  const path = `/events/${(await newsroom.createLiveEvent()).id}/social-rules`;
  for (const keyword of ['older', 'newer'])
    await owner.post(path, { keywords: [keyword] });
  const { body: firstPage } = await owner.get(`${path}?limit=1`);
  const { body: lastPage } = await owner.get(
    `${path}?limit=1&cursor=${firstPage.next}`,
  );
  expect(firstPage.items).toMatchObject([{ keywords: ['newer'] }]);
  expect(lastPage).toMatchObject({
    items: [{ keywords: ['older'] }],
    next: null,
  });
});

test('a `limit` above 100 gives a page of 100', async ({ newsroom }) => {
  await Promise.all(Array.from({ length: 101 }, () => newsroom.createEvent()));
  const { body } = await newsroom.owner.get(
    `/orgs/${newsroom.orgId}/events?limit=1000`,
  );
  expect(body.items).toHaveLength(100);
});
