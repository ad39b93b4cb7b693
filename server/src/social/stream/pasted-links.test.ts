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

test.for([
  [
    'https://www.facebook.com/share/p/4711/',
    'https://www.facebook.com/page/posts/4711',
  ],
  ['https://fb.watch/4711/', 'https://www.facebook.com/watch/?v=4711'],
  [
    'https://www.instagram.com/share/p/4711',
    'https://www.instagram.com/p/4711/',
  ],
  [
    'https://www.reddit.com/r/town/s/4711',
    'https://www.reddit.com/comments/4711/',
  ],
])(
  'the share link %s is expanded to its post',
  async ([shareUrl, permalink], { social }) => {
    expect((await social.pasteLink(shareUrl)).body).toMatchObject({
      externalId: '4711',
      permalink,
    });
  },
);

test('a share link that redirects to a login page is expanded to the post in `next`', async ({
  social,
  networks,
}) => {
  const permalink = 'https://www.facebook.com/townfc/posts/4711';
  networks.overrideResponses(/share/, 302, '', {
    Location: `/login/?next=${encodeURIComponent(permalink)}`,
  });
  const { body } = await social.pasteLink(
    'https://www.facebook.com/share/p/aB3/',
  );
  expect(body.permalink).toBe(permalink);
});

test.for(['/login/', '/login/?next=/share/p/aB3/', 'https://consent.example/'])(
  'a share link that redirects to %s stays a link card',
  async (location, { social, networks }) => {
    const shareUrl = 'https://www.facebook.com/share/p/aB3/';
    networks.overrideResponses(/share/, 302, '', { Location: location });
    expect((await social.pasteLink(shareUrl)).body).toMatchObject({
      permalink: shareUrl,
      embedUrl: null,
    });
  },
);

test('a web page gets its Open Graph site name, title, summary and image', async ({
  social,
  networks,
}) => {
  networks.overrideResponses(
    /articles/,
    200,
    `<title>Recount | Wire</title>
     <meta property="og:site_name" content="Wire"><meta property="og:title" content="Q&amp;A: the recount">
     <meta property="og:description" content="What happens next"><meta property="og:image" content="/images/1.jpg">`,
  );
  const { body: item } = await social.pasteLink(networks.getArticleUrl('1'));
  expect(item).toMatchObject({
    author: 'Wire',
    text: 'Q&A: the recount\n\nWhat happens next',
  });
  expect((await fetch(item.mediaUrl)).status).toBe(200);
});

test('a web page without Open Graph tags gets its title, in its own encoding', async ({
  social,
  networks,
}) => {
  networks.overrideResponses(
    /articles/,
    200,
    Buffer.from(
      '<meta charset="iso-8859-1"><title>\n  Café closes\n</title>',
      'latin1',
    ),
    { 'Content-Type': 'application/xhtml+xml' },
  );
  const { body: item } = await social.pasteLink(networks.getArticleUrl('1'));
  expect(item.text).toBe('Café closes');
});

test('the title of an error page is not used', async ({ social, networks }) => {
  networks.overrideResponses(/articles/, 403, '<title>Access denied</title>');
  const { body: item } = await social.pasteLink(networks.getArticleUrl('1'));
  expect(item).toMatchObject({
    text: '',
    permalink: networks.getArticleUrl('1'),
  });
});

test('pasting the link of a feed entry returns that entry', async ({
  social,
  networks,
}) => {
  const { id } = networks.addPost({
    network: 'news',
    handle: 'wire',
    text: 'Recount',
  });
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  const { body: item } = await social.pasteLink(
    `${networks.getArticleUrl(id)}?utm_source=app`,
  );
  expect(await social.listItems()).toMatchObject([{ id: item.id }]);
});
