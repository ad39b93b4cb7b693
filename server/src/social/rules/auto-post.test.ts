import { HOUR, MINUTE, SECOND } from '@pressrow/contract/time';
import { expect } from 'vitest';
import {
  connectNetwork,
  type StandInNetworks,
} from '../../../../test/helpers/social';
import {
  createSocialClient,
  type SocialClient,
} from '../../../../test/helpers/social-client';
import { test } from '../../../../test/helpers/social-fixtures';

function addStories(networks: StandInNetworks, texts: string[], fields = {}) {
  for (const text of texts)
    networks.addPost({ network: 'news', handle: 'wire', text, ...fields });
}

async function listPostedTexts(social: SocialClient) {
  return (await social.listPosts())
    .flatMap(post => post.socialItem?.text ?? [])
    .reverse();
}

/** Auto-posts the first of `texts`, which leaves the others queued. */
async function queueStories(
  social: SocialClient,
  networks: StandInNetworks,
  texts: string[],
) {
  await social.createRule({
    sources: [networks.getFeedUrl('wire')],
    autoPost: true,
  });
  addStories(networks, texts);
  await social.pollSources();
}

test('the backlog stays unposted, and new items post once each, 30 s apart, across processes', async ({
  social,
  networks,
  server,
}) => {
  addStories(
    networks,
    Array.from({ length: 40 }, (_, index) => `Old ${index}`),
  );
  await queueStories(social, networks, ['X']);
  expect(await listPostedTexts(social)).toEqual(['X']);

  server.clock.advanceTime(5 * SECOND);
  addStories(networks, ['Y']);
  await social.pollSources();
  await server.startReplica();
  await server.db.execute(`UPDATE social_sources SET cursor = '{}'`);
  await social.pollSources();
  expect(await listPostedTexts(social)).toEqual(['X']);

  server.clock.advanceTime(25 * SECOND);
  await Promise.all([server.runDueJobs(), server.runDueJobs()]);
  server.clock.advanceTime(MINUTE);
  await server.runDueJobs();
  expect(await listPostedTexts(social)).toEqual(['X', 'Y']);
  const [second, first] = await social.listPosts();
  expect(
    Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
  ).toBeGreaterThanOrEqual(30 * SECOND);
  expect(second).toMatchObject({ origin: 'auto-post', authorId: null });
});

test('an article that was pasted before its feed listed it is not auto-posted', async ({
  social,
  networks,
}) => {
  await social.createRule({
    sources: [networks.getFeedUrl('wire')],
    autoPost: true,
  });
  const { id } = networks.addPost({
    network: 'news',
    handle: 'wire',
    text: 'Pasted',
  });
  await social.pasteLink(networks.getArticleUrl(id));
  addStories(networks, ['Not pasted']);
  await social.pollSources();
  expect(await listPostedTexts(social)).toEqual(['Not pasted']);
});

test('all of an event’s rules share one slot', async ({ social, networks }) => {
  for (const handle of ['one', 'two'])
    await social.createRule({
      sources: [networks.getFeedUrl(handle)],
      autoPost: true,
    });
  for (const handle of ['one', 'two'])
    addStories(networks, [handle], { handle });
  await social.pollSources();
  expect(await social.listPosts()).toHaveLength(1);
});

test('a keyword matches whole words in any case, from any followed source', async ({
  social,
  networks,
}) => {
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  await social.createRule({ keywords: ['goal'], autoPost: true });
  addStories(networks, ['Goalkeeper injured', 'GOAL!']);
  await social.pollSources();
  expect(await listPostedTexts(social)).toEqual(['GOAL!']);
  expect((await social.getStatus()).nextAutoPost).toBeNull();
});

test('a rule narrowed to its sources needs both the source and a keyword', async ({
  social,
  networks,
}) => {
  await social.createRule({ sources: [networks.getFeedUrl('other')] });
  await social.createRule({
    keywords: ['goal'],
    sources: [networks.getFeedUrl('wire')],
    sourcesOnly: true,
    autoPost: true,
  });
  addStories(networks, ['Goal elsewhere'], { handle: 'other' });
  addStories(networks, ['Weather', 'Goal here']);
  await social.pollSources();
  expect(await listPostedTexts(social)).toEqual(['Goal here']);
  expect((await social.getStatus()).nextAutoPost).toBeNull();
});

test('an item dated before auto-post was switched on is not posted', async ({
  social,
  networks,
}) => {
  await queueStories(social, networks, []);
  addStories(networks, ['Late arrival'], {
    postedAt: new Date(Date.now() - HOUR).toISOString(),
  });
  await social.pollSources();
  expect(await social.listItems()).toMatchObject([
    { state: 'new', isQueued: false },
  ]);
});

test('an item seen before the event went live is not posted', async ({
  newsroom,
  networks,
  server,
}) => {
  const social = createSocialClient(
    server,
    newsroom,
    await newsroom.createEvent(),
  );
  await queueStories(social, networks, ['Early']);
  await newsroom.owner.post(`${social.path}/go-live`);
  addStories(networks, ['On time']);
  await social.pollSources();
  expect(await listPostedTexts(social)).toEqual(['On time']);
});

test('replies, sensitive posts, abuse, blocked words and own cross-posts are held', async ({
  social,
  newsroom,
  networks,
}) => {
  await connectNetwork(newsroom, 'twitter');
  await newsroom.owner.put(`/orgs/${newsroom.orgId}/word-lists`, {
    blocked: ['spoiler'],
    allowed: [],
  });
  await social.createRule({ keywords: ['goal'], autoPost: true });
  await newsroom.createPost(social.event, {
    body: 'Goal for Town',
    crossPost: { twitter: true },
  });
  await expect.poll(() => networks.listCrossPosts('twitter')).toHaveLength(1);
  for (const fields of [
    { isReply: true },
    { isSensitive: true },
    { text: 'Goal, you fucking idiot' },
    { text: 'Goal spoiler' },
    { name: 'Spoiler Fan' },
  ])
    networks.addPost({
      network: 'twitter',
      handle: fields.name ? 'named' : 'fan',
      text: 'Goal',
      ...fields,
    });
  await social.pollSources();
  expect(
    (await social.listItems()).map(item => item.holdReason).reverse(),
  ).toEqual(['own-post', 'reply', 'sensitive', 'abuse', 'abuse', 'abuse']);
  expect(await listPostedTexts(social)).toEqual([]);
});

test('a word blocked while an item is queued stops it', async ({
  social,
  newsroom,
  networks,
  server,
}) => {
  await queueStories(social, networks, ['First', 'Suspect named']);
  await newsroom.owner.put(`/orgs/${newsroom.orgId}/word-lists`, {
    blocked: ['suspect'],
    allowed: [],
  });
  server.clock.advanceTime(30 * SECOND);
  await server.runDueJobs();
  expect(await listPostedTexts(social)).toEqual(['First']);
});

test('Skip moves on to the next item and leaves the skipped one new', async ({
  social,
  newsroom,
  networks,
}) => {
  await queueStories(social, networks, ['First', 'Second', 'Third']);
  const { nextAutoPost } = await social.getStatus();
  expect(nextAutoPost).toMatchObject({
    item: { text: 'Second' },
    queuedCount: 2,
  });
  const { body } = await newsroom.owner.post(
    `/social-items/${nextAutoPost.item.id}/skip`,
  );
  expect(body).toMatchObject({ state: 'new', isQueued: false });
  expect((await social.getStatus()).nextAutoPost.item.text).toBe('Third');
});

test('Stop switches every rule off and empties the queue', async ({
  social,
  newsroom,
  networks,
  server,
}) => {
  await queueStories(social, networks, ['First', 'Second']);
  const { body } = await newsroom.owner.post(
    `${social.path}/social/stop-auto-post`,
  );
  expect(body).toMatchObject({
    rules: [{ autoPost: false }],
    nextAutoPost: null,
  });
  server.clock.advanceTime(30 * SECOND);
  await server.runDueJobs();
  expect(await listPostedTexts(social)).toEqual(['First']);
});

test('an item leaves the queue after five minutes', async ({
  social,
  networks,
  server,
}) => {
  await queueStories(social, networks, ['First', 'Second']);
  server.clock.advanceTime(5 * MINUTE);
  await server.runDueJobs();
  expect(await social.listItems('state=new')).toMatchObject([
    { text: 'Second', isQueued: false },
  ]);
});

test('an undone auto-post is not posted again', async ({
  social,
  newsroom,
  networks,
  server,
}) => {
  await queueStories(social, networks, ['First']);
  const [item] = await social.listItems();
  await newsroom.owner.post(`/social-items/${item.id}/restore`);
  addStories(networks, ['Second']);
  await social.pollSources();
  server.clock.advanceTime(30 * SECOND);
  await server.runDueJobs();
  expect(await listPostedTexts(social)).toEqual(['Second']);
});
