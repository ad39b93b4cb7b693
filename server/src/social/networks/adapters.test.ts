import { DAY, HOUR } from '@pressrow/contract/time';
import { describe, expect } from 'vitest';
import { connectNetwork } from '../../../../test/helpers/social';
import { test } from '../../../../test/helpers/social-fixtures';
import { runWithAccount } from '../connections/account-access';
import { toNetworkError } from './network-error';
import { toTwitterItems } from './twitter-posts';

const SOURCES = [
  {
    network: 'twitter',
    target: '#derby',
    listRequest: /search\/recent$/,
    emptyBody: { meta: { result_count: 0 } },
  },
  {
    network: 'twitter',
    target: '@townfc',
    listRequest: /\d\/tweets$/,
    emptyBody: { meta: { result_count: 0 } },
  },
  {
    network: 'facebook',
    target: 'townfc',
    listRequest: /\/posts$/,
    emptyBody: { data: [] },
  },
  {
    network: 'instagram',
    target: '#derby',
    listRequest: /recent_media$/,
    emptyBody: { data: [] },
  },
  {
    network: 'instagram',
    target: '@townfc',
    listRequest: /\/178$/,
    emptyBody: { business_discovery: { id: '2' } },
  },
  {
    network: 'youtube',
    target: '@townfc',
    listRequest: /playlistItems$/,
    emptyBody: { kind: 'youtube#playlistItemListResponse', items: [] },
  },
] as const;

describe.each(SOURCES)(
  '$network $target',
  ({ network, target, listRequest, emptyBody }) => {
    const post = {
      network,
      handle: 'townfc',
      name: 'Town FC',
      text: 'Q&A at <3pm #derby',
    };
    const adapterTest = test.extend({
      async readSource({ server: { context }, newsroom, networks }, use) {
        await connectNetwork(newsroom, network);
        networks.addPost({
          ...post,
          postedAt: new Date(Date.now() - HOUR).toISOString(),
        });
        await use((cursor = null) =>
          runWithAccount(context, { orgId: newsroom.orgId, network }, account =>
            context.social.adapters[network].readSource(account, {
              target,
              cursor,
              maxItems: 1000,
            }),
          ).catch(toNetworkError),
        );
      },
    });

    adapterTest(
      'reads a post’s text as it was written',
      async ({ readSource, networks }) => {
        expect((await readSource()).items).toMatchObject([
          { network, text: post.text, externalId: networks.listPosts()[0].id },
        ]);
      },
    );

    adapterTest(
      'an empty response keeps the cursor',
      async ({ readSource, networks }) => {
        const { cursor } = await readSource();
        networks.overrideResponses(listRequest, 200, emptyBody);
        expect(await readSource(cursor)).toEqual({ items: [], cursor });
      },
    );

    adapterTest(
      'pages through a burst of posts',
      async ({ readSource, networks }) => {
        const { cursor } = await readSource();
        const burstSize = network === 'twitter' ? 130 : 60;
        const expectedIds = Array.from(
          { length: burstSize },
          () => networks.addPost(post).id,
        );
        const { items } = await readSource(cursor);
        expect(items.map(item => item.externalId)).toEqual(
          expect.arrayContaining(expectedIds),
        );
      },
    );

    adapterTest(
      'a rate limit gives the time to wait',
      async ({ readSource, networks }) => {
        networks.rateLimitedNetworks.add(network);
        const { kind, options } = await readSource();
        expect(kind).toBe('rate');
        expect(options.retryAfterMs).toBeGreaterThan(0);
        expect(options.retryAfterMs).toBeLessThanOrEqual(DAY);
      },
    );

    adapterTest(
      'expired tokens are an auth error',
      async ({ readSource, networks }) => {
        networks.expireTokens(network);
        expect((await readSource()).kind).toBe('auth');
      },
    );

    adapterTest(
      'a malformed response is a transient error',
      async ({ readSource, networks }) => {
        for (const [status, body] of [
          [200, '<html>Sign in'],
          [200, '{"data":[{"id"'],
          [200, { data: 7 }],
          [502, ''],
        ] as const) {
          networks.overrideResponses(listRequest, status, body);
          expect((await readSource()).kind).toBe('transient');
        }
      },
    );
  },
);

test('X’s older vocabulary is parsed, with long text, expanded links and the first id of an edited post', () => {
  const urls = [
    { url: 'https://t.co/a', expanded_url: 'https://town.example/report' },
    { url: 'https://t.co/ab', media_key: '3_5' },
  ];
  const data = [
    {
      id: '2',
      text: 'Cut…',
      note_tweet: {
        text: 'Full &amp;lt; https://t.co/a https://t.co/ab',
        entities: { urls },
      },
      edit_history_tweet_ids: ['1', '2'],
      referenced_tweets: [{ type: 'retweeted', id: '0' }],
    },
  ];
  expect(toTwitterItems({ data })).toMatchObject([
    {
      externalId: '1',
      lookupId: '2',
      text: 'Full &lt; https://town.example/report',
      holdReason: 'repost',
    },
  ]);
});
