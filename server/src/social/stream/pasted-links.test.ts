import { expect } from 'vitest';
import { test } from '../../../../test/helpers/social-fixtures';

const TWEET = {
  network: 'twitter',
  id: '1900000000000000123',
  handle: 'odabrenn',
  name: 'Oda Brenn',
  text: 'Q&A <b>now</b>',
} as const;
const TWEET_URL = `https://x.com/odabrenn/status/${TWEET.id}`;

test('two forms of one link make one card with all 19 digits, without a connection', async ({
  social,
  networks,
}) => {
  networks.addPost(TWEET);
  const first = await social.pasteLink(`${TWEET_URL}?s=20`);
  const second = await social.pasteLink(
    TWEET_URL.replace('x.com', 'mobile.twitter.com'),
  );
  expect([first.status, second.status]).toEqual([201, 200]);
  expect(await social.listItems()).toMatchObject([
    {
      externalId: TWEET.id,
      permalink: TWEET_URL,
      author: TWEET.name,
      text: TWEET.text,
    },
  ]);
});

test('a link pasted while the network is down becomes a plain link card', async ({
  social,
  networks,
}) => {
  networks.overrideResponses(/oembed/, 503);
  expect((await social.pasteLink(TWEET_URL)).body).toMatchObject({
    permalink: TWEET_URL,
    text: '',
    isDateKnown: false,
  });
});

test('a link to a deleted post is refused', async ({ social }) => {
  expect((await social.pasteLink(TWEET_URL)).body.error.message).toBe(
    'That post has been deleted or is private',
  );
});

test.for([
  ['reddit', 'https://redd.it/'],
  ['youtube', 'https://youtu.be/'],
] as const)(
  'a %s link gets its title without a connection',
  async ([network, baseUrl], { social, networks }) => {
    const { id } = networks.addPost({
      network,
      handle: 'fan',
      text: 'Match thread',
    });
    expect((await social.pasteLink(baseUrl + id)).body).toMatchObject({
      network,
      text: 'Match thread',
    });
  },
);

test('pasting a plain link again fills it in once the network is back', async ({
  social,
  networks,
}) => {
  networks.addPost(TWEET);
  const restoreResponses = networks.overrideResponses(/oembed/, 503);
  await social.pasteLink(TWEET_URL);
  restoreResponses();
  await social.pasteLink(TWEET_URL);
  expect(await social.listItems()).toMatchObject([{ text: TWEET.text }]);
});

test('an oEmbed endpoint that answers 404 for every post is not taken for a deletion', async ({
  social,
  networks,
}) => {
  networks.overrideResponses(/oembed/, 404);
  expect((await social.pasteLink(TWEET_URL)).status).toBe(201);
});

test('a t.co link is expanded to its post', async ({ social, networks }) => {
  networks.addPost(TWEET);
  const { body } = await social.pasteLink(`https://t.co/${TWEET.id}`);
  expect(body).toMatchObject({ network: 'twitter', externalId: TWEET.id });
});
