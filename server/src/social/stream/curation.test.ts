import { MINUTE } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { createNewsroom } from '../../../../test/helpers/newsroom';
import { connectNetwork } from '../../../../test/helpers/social';
import { test as base } from '../../../../test/helpers/social-fixtures';

const TWEET = {
  network: 'twitter',
  id: '1900000000000000123',
  handle: 'odabrenn',
  name: 'Oda Brenn',
  text: 'Q&A <b>now</b>',
  photoCount: 1,
} as const;
const TWEET_URL = `https://x.com/odabrenn/status/${TWEET.id}`;

const test = base.extend({
  /** The route of a new item for `TWEET`. */
  async itemPath({ social, newsroom, networks }, use) {
    await connectNetwork(newsroom, 'twitter');
    networks.addPost(TWEET);
    await use(`/social-items/${(await social.pasteLink(TWEET_URL)).body.id}`);
  },
});

test('readers see an added item as a card with the editor’s words', async ({
  social,
  newsroom,
  itemPath,
}) => {
  await newsroom.owner.post(`${itemPath}/add`, { body: 'From the count' });
  const [post] = await social.listPublicPosts();
  expect(post).toMatchObject({
    body: 'From the count',
    origin: 'curated',
    socialItem: {
      text: TWEET.text,
      authorHandle: 'odabrenn',
      permalink: TWEET_URL,
    },
  });
  expect(post.socialItem).not.toHaveProperty('holdReason');
});

test('two editors adding one item make one post', async ({
  social,
  newsroom,
  itemPath,
}) => {
  const editor = await newsroom.addMember('editor');
  const replies = await Promise.all(
    [newsroom.owner, editor].map(member => member.post(`${itemPath}/add`)),
  );
  expect(replies[0].body.id).toBe(replies[1].body.id);
  expect(await social.listPosts()).toHaveLength(1);
});

test('adding an added item with other words is refused, so that they are not lost', async ({
  newsroom,
  itemPath,
}) => {
  await newsroom.owner.post(`${itemPath}/add`);
  expect(
    (await newsroom.owner.post(`${itemPath}/add`, { body: 'Mine' })).status,
  ).toBe(409);
});

test('undoing an add deletes the post, and the item can be added again', async ({
  social,
  newsroom,
  itemPath,
}) => {
  await newsroom.owner.post(`${itemPath}/add`);
  expect((await newsroom.owner.post(`${itemPath}/restore`)).body.state).toBe(
    'new',
  );
  expect(await social.listPublicPosts()).toEqual([]);
  expect((await newsroom.owner.post(`${itemPath}/add`)).status).toBe(201);
});

test('deleting the post dismisses its item', async ({
  social,
  newsroom,
  itemPath,
}) => {
  const { body: post } = await newsroom.owner.post(`${itemPath}/add`);
  await newsroom.owner.delete(`/posts/${post.id}`);
  expect(await social.listItems()).toMatchObject([
    { state: 'dismissed', postId: null },
  ]);
});

test('a dismissed item stays dismissed when a source returns it', async ({
  social,
  newsroom,
  itemPath,
}) => {
  await newsroom.owner.post(`${itemPath}/dismiss`);
  await social.createRule({ sources: ['@odabrenn'] });
  expect(await social.listItems()).toMatchObject([{ state: 'dismissed' }]);
});

test('dismissing many leaves an added item on the blog', async ({
  networks,
  social,
  newsroom,
  itemPath,
}) => {
  await newsroom.owner.post(`${itemPath}/add`);
  await social.pasteLink(networks.getArticleUrl('1'));
  const ids = (await social.listItems()).map(item => item.id);
  await newsroom.owner.post(`${social.path}/social-items/bulk`, {
    action: 'dismiss',
    ids,
  });
  expect((await social.listItems()).map(item => item.state)).toEqual([
    'dismissed',
    'added',
  ]);
});

test('the stream pages newest first across states and networks, and filters by both', async ({
  networks,
  social,
  newsroom,
  itemPath,
}) => {
  await newsroom.owner.post(`${itemPath}/dismiss`);
  await social.pasteLink(networks.getArticleUrl('1'));
  const { body: firstPage } = await newsroom.owner.get(
    `${social.path}/social-items?limit=1`,
  );
  expect(firstPage.items).toMatchObject([{ network: 'news' }]);
  expect(await social.listItems(`cursor=${firstPage.next}`)).toMatchObject([
    { network: 'twitter' },
  ]);
  expect(await social.listItems('state=new&network=twitter')).toEqual([]);
});

test('the stream’s changes reach editors, but not moderators or readers', async ({
  networks,
  social,
  newsroom,
  server,
}) => {
  await social.pasteLink(networks.getArticleUrl('secret'));
  const moderator = await newsroom.addMember('moderator');
  const changesPath = `${social.path}/changes?since=0`;
  const publicChanges = await fetch(
    `${server.url}/public/${social.event.embedKey}/changes?since=0`,
  );
  expect(
    JSON.stringify((await newsroom.owner.get(changesPath)).body),
  ).toContain('secret');
  expect(JSON.stringify((await moderator.get(changesPath)).body)).not.toContain(
    'secret',
  );
  expect(await publicChanges.text()).not.toContain('secret');
});

test('moderators and other newsrooms cannot curate', async ({
  newsroom,
  server,
  itemPath,
}) => {
  const moderator = await newsroom.addMember('moderator');
  const { owner: outsider } = await createNewsroom(server);
  expect((await moderator.post(`${itemPath}/add`)).status).toBe(403);
  expect((await outsider.post(`${itemPath}/add`)).status).toBe(404);
});

test('a card’s image comes from this server', async ({
  newsroom,
  server,
  itemPath,
}) => {
  const { mediaUrl } = (await newsroom.owner.post(`${itemPath}/add`)).body
    .socialItem;
  expect(new URL(mediaUrl).origin).toBe(server.url);
  expect((await fetch(mediaUrl)).headers.get('Content-Type')).toBe(
    'image/jpeg',
  );
});

test('an image URL that returns SVG is not served', async ({
  social,
  networks,
}) => {
  const { id } = networks.addPost({
    network: 'youtube',
    handle: 'fan',
    text: 'Clip',
  });
  networks.overrideResponses(
    /images/,
    200,
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  const { body: item } = await social.pasteLink(`https://youtu.be/${id}`);
  expect((await fetch(item.mediaUrl)).status).toBe(404);
});

test.for(['twitter', 'facebook', 'youtube'] as const)(
  'a post deleted on %s comes down from the blog',
  async (network, { social, newsroom, networks, server }) => {
    await connectNetwork(newsroom, network);
    const [deletedPost] = ['Deleted', 'Kept'].map(text =>
      networks.addPost({ network, handle: 'townfc', text }),
    );
    await social.createRule({ sources: [`${network}:townfc`] });
    for (const { id } of await social.listItems())
      await newsroom.owner.post(`/social-items/${id}/add`);
    networks.deletePost(deletedPost.id);
    server.clock.advanceTime(MINUTE);
    await server.runDueJobs();
    await expect
      .poll(social.listPublicPosts)
      .toMatchObject([{ socialItem: { text: 'Kept' } }]);
    expect(await social.listItems()).toMatchObject([{ text: 'Kept' }]);
  },
);

test('a deletion at the source removes the card and its image, and keeps the editor’s words', async ({
  social,
  newsroom,
  networks,
  server,
  itemPath,
}) => {
  const { body: post } = await newsroom.owner.post(`${itemPath}/add`, {
    body: 'Our analysis',
  });
  await fetch(post.socialItem.mediaUrl);
  await newsroom.owner.post(`${social.path}/end`);
  networks.deletePost(TWEET.id);
  server.clock.advanceTime(MINUTE);
  await server.runDueJobs();
  await expect
    .poll(social.listPublicPosts)
    .toMatchObject([{ body: 'Our analysis', socialItem: null }]);
  expect((await fetch(post.socialItem.mediaUrl)).status).toBe(404);
});

test('losing access to a Facebook Page is not taken for a deletion', async ({
  social,
  newsroom,
  networks,
  server,
}) => {
  await connectNetwork(newsroom, 'facebook');
  networks.addPost({ network: 'facebook', handle: 'townfc', text: 'Kept' });
  const rule = await social.createRule({ sources: ['facebook:townfc'] });
  await newsroom.owner.delete(`/social-rules/${rule.id}`);
  await newsroom.owner.post(
    `/social-items/${(await social.listItems())[0].id}/add`,
  );
  networks.resetState();
  server.clock.advanceTime(MINUTE);
  await server.runDueJobs();
  await expect.poll(() => networks.countRequests(/graph/)).toBe(2);
  expect(await social.listPosts()).toHaveLength(1);
});
