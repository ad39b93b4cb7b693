import { MINUTE } from '@pressrow/contract/time';
import { insertPosts } from '../helpers/bulk-rows';
import { EXPECTED_LINKS, TEXT_WITH_LINKS } from '../helpers/sample-texts';
import { clickButton, expect, getButton, getPost, test } from './fixtures';

test('Load more appends older posts', async ({
  server,
  newsroom,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertPosts(server.db, event.id, 25);
  const reader = await openReader(event);
  await clickButton(reader, 'Load more');
  await expect(reader.getByRole('article')).toHaveCount(25);
});

test('new posts wait behind a pill while the reader is scrolled down', async ({
  server,
  newsroom,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertPosts(server.db, event.id, 20);
  const reader = await openReader(event);
  const currentPost = getPost(reader, 'Update 8');
  await currentPost.scrollIntoViewIfNeeded();
  const expectedBox = await currentPost.boundingBox();
  await newsroom.createPost(event, { body: 'Breaking' });
  await expect(getButton(reader, '1 new post')).toBeInViewport();
  expect(await currentPost.boundingBox()).toEqual(expectedBox);
  await clickButton(reader, '1 new post');
  await expect(getPost(reader, 'Breaking')).toBeInViewport();
});

test('an old pinned post follows its edit and its deletion', async ({
  server,
  newsroom,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  const post = await newsroom.createPost(event, {
    body: 'Five hurt',
    pinned: true,
  });
  await insertPosts(server.db, event.id, 50);
  const reader = await openReader(event);
  await expect(getPost(reader, 'Five hurt')).toContainText('Pinned');
  await newsroom.owner.patch(`/posts/${post.id}`, {
    version: 1,
    body: 'Two hurt',
  });
  await expect(getPost(reader, 'Two hurt')).toContainText('Pinned');
  await newsroom.owner.delete(`/posts/${post.id}`);
  await expect(getPost(reader, 'hurt')).toHaveCount(0);
});

test('a link opens a post far below the first page', async ({
  server,
  newsroom,
  openBrowser,
}) => {
  const event = await newsroom.createLiveEvent();
  const post = await newsroom.createPost(event, { body: 'Long ago' });
  await insertPosts(server.db, event.id, 200);
  const reader = await openBrowser();
  await reader.goto(`${event.hostedUrl}?pressrow-post=${post.id}`);
  await expect(getPost(reader, 'Long ago')).toBeInViewport();
});

test('the hosted page can be paged without JavaScript', async ({
  server,
  newsroom,
  openBrowser,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertPosts(server.db, event.id, 22);
  const reader = await openBrowser({ javaScriptEnabled: false });
  await reader.goto(event.hostedUrl);
  await reader.getByRole('link', { name: 'Load more' }).click();
  await expect(reader.getByRole('article')).toHaveText([
    /Update 2/,
    /Update 1/,
  ]);
});

test('the hosted page updates live', async ({ newsroom, openBrowser }) => {
  const event = await newsroom.createLiveEvent();
  const reader = await openBrowser();
  await reader.goto(event.hostedUrl);
  await newsroom.createPost(event, { body: 'Just in' });
  await expect(getPost(reader, 'Just in')).toBeVisible();
});

test('web addresses become links', async ({ newsroom, openReader }) => {
  const event = await newsroom.createLiveEvent();
  await newsroom.createPost(event, { body: TEXT_WITH_LINKS });
  await expect(
    (await openReader(event)).getByRole('link', { name: /^https/ }),
  ).toHaveText(EXPECTED_LINKS);
});

test("wording follows the event's language", async ({
  newsroom,
  openReader,
}) => {
  const reader = await openReader(
    await newsroom.createLiveEvent({ language: 'pt-BR' }),
  );
  await expect(reader.getByText('Ao vivo', { exact: true })).toBeVisible();
});

test("a recent post's age advances without a reload", async ({
  newsroom,
  openBrowser,
}) => {
  const event = await newsroom.createLiveEvent();
  const post = await newsroom.createPost(event);
  const publishedTime = Date.parse(post.publishedAt!);
  const reader = await openBrowser();
  await reader.clock.setFixedTime(publishedTime + 2 * MINUTE);
  await reader.goto(event.hostedUrl);
  await expect(reader.getByRole('article')).toContainText('2 min ago');
  await reader.clock.setFixedTime(publishedTime + 5 * MINUTE);
  await reader.clock.runFor(MINUTE);
  await expect(reader.getByRole('article')).toContainText('5 min ago');
});

test('posts around the end of summer time keep their order and name their zone', async ({
  server,
  newsroom,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  for (const publishedAt of ['2026-10-25T00:50Z', '2026-10-25T01:10Z']) {
    const post = await newsroom.createPost(event);
    await server.db.execute(
      'UPDATE posts SET published_at = $2 WHERE id = $1',
      [post.id, publishedAt],
    );
  }
  await expect((await openReader(event)).getByRole('article')).toHaveText([
    /01:10 GMT/,
    /01:50 BST/,
  ]);
});

test("server-rendered, live and paged posts all use the reader's zone", async ({
  server,
  newsroom,
  openBrowser,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertPosts(server.db, event.id, 21);
  const reader = await openBrowser({ timezoneId: 'Asia/Kathmandu' });
  await reader.goto(event.hostedUrl);
  await newsroom.createPost(event, { body: 'Just in' });
  await expect(getPost(reader, 'Just in')).toBeVisible();
  await clickButton(reader, 'Load more');
  await expect(getPost(reader, 'GMT+5:45')).toHaveCount(22);
});
