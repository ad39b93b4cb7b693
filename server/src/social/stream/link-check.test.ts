import { MINUTE } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { test as base } from '../../../../test/helpers/social-fixtures';
import { createGuardedFetch } from '../../platform/guarded-fetch';
import { createLinkCheckers } from '../networks/link-checkers';
import { createMetaClient } from '../networks/meta-client';

const CHECK_INTERVAL_MS = 10 * MINUTE;
const ARTICLE = { network: 'news', handle: 'wire', text: 'Recount' } as const;

const test = base.extend({
  async blog({ server, social, newsroom }, use) {
    async function waitForMissCount(missCount: number) {
      await server.runDueJobs();
      await expect
        .poll(() =>
          server.db.queryOne(
            'SELECT miss_count AS "missCount" FROM social_items WHERE event_id = $1',
            [social.event.id],
          ),
        )
        .toEqual({ missCount });
    }
    await use({
      waitForMissCount,
      async addFirstItem() {
        const [{ id }] = await social.listItems();
        await newsroom.owner.post(`/social-items/${id}/add`);
        await server.runDueJobs();
      },
      async runNextCheck() {
        server.clock.advanceTime(CHECK_INTERVAL_MS);
        await server.runDueJobs();
      },
    });
  },
  linkCheckers: ({ networks }, use) =>
    use(
      createLinkCheckers(
        createGuardedFetch(['127.0.0.1']),
        createMetaClient(
          networks.serverOptions.networkEndpoints,
          { clientId: '', clientSecret: '' },
          'v25.0',
        ),
      ),
    ).finally(networks.resetState),
});

test('a feed entry is removed after its permalink answers 404 twice', async ({
  social,
  networks,
  blog,
}) => {
  const { id } = networks.addPost(ARTICLE);
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  networks.deletePost(id);
  await blog.addFirstItem();
  await blog.waitForMissCount(1);
  expect(await social.listPublicPosts()).toHaveLength(1);

  await blog.runNextCheck();
  await expect.poll(social.listPublicPosts).toEqual([]);
});

test('a feed entry that has left its feed stays once its permalink loads again', async ({
  social,
  networks,
  blog,
}) => {
  networks.addPost(ARTICLE);
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  networks.overrideResponses(
    /feeds/,
    200,
    '<rss version="2.0"><channel><title>Wire</title></channel></rss>',
  );
  await social.pollSources();
  const restoreArticle = networks.overrideResponses(/articles/, 404);
  await blog.addFirstItem();
  await blog.waitForMissCount(1);

  restoreArticle();
  await blog.runNextCheck();
  await blog.waitForMissCount(0);
  expect(await social.listPublicPosts()).toHaveLength(1);
});

test.for([
  ['facebook', 'https://www.facebook.com/townfc/posts/'],
  ['facebook', 'https://fb.watch/'],
  ['instagram', 'https://www.instagram.com/share/p/'],
] as const)(
  'a post on %s that was pasted as %s is removed after its deletion',
  async ([network, urlPrefix], { social, networks, blog }) => {
    const { id } = networks.addPost({
      network,
      handle: 'townfc',
      text: 'Goal',
    });
    await social.pasteLink(urlPrefix + id);
    await blog.addFirstItem();
    await blog.waitForMissCount(0);

    networks.deletePost(id);
    await blog.runNextCheck();
    await blog.waitForMissCount(1);
    await blog.runNextCheck();
    await expect.poll(social.listPublicPosts).toEqual([]);
  },
);

test('a pasted link that the server could never read stays', async ({
  social,
  networks,
  blog,
}) => {
  await social.pasteLink('https://www.facebook.com/groups/fans/posts/4711');
  await blog.addFirstItem();
  for (const requestCount of [1, 2, 3]) {
    await expect
      .poll(() => networks.countRequests(/oembed_post/))
      .toBe(requestCount);
    await blog.runNextCheck();
  }
  expect(await social.listPublicPosts()).toHaveLength(1);
});

test.for([
  [200, 'found'],
  [404, 'missing'],
  [410, 'missing'],
  [403, 'unknown'],
  [429, 'unknown'],
  [503, 'unknown'],
] as const)(
  'a web page that answers %i is %s',
  async ([status, expectedStatus], { networks, linkCheckers }) => {
    networks.overrideResponses(/articles/, status);
    expect(await linkCheckers.news(networks.getArticleUrl('1'))).toBe(
      expectedStatus,
    );
  },
);

test('a web page is unknown while its whole site answers 404', async ({
  networks,
  linkCheckers,
}) => {
  networks.overrideResponses(/^GET/, 404);
  expect(await linkCheckers.news(networks.getArticleUrl('1'))).toBe('unknown');
});

test('a web page is unknown when the connection drops', async ({
  networks,
  linkCheckers,
}) => {
  const heldResponse = networks.holdNextResponse(/articles/);
  const linkStatus = linkCheckers.news(networks.getArticleUrl('1'));
  (await heldResponse).dropConnection();
  expect(await linkStatus).toBe('unknown');
});

test('a Facebook post is unknown while oEmbed is rate-limited', async ({
  networks,
  linkCheckers,
}) => {
  networks.overrideResponses(/oembed/, 400, { error: { code: 4 } });
  expect(
    await linkCheckers.facebook('https://www.facebook.com/townfc/posts/1'),
  ).toBe('unknown');
});
