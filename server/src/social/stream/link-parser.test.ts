import { expect, test } from 'vitest';
import { parsePastedLink } from './link-parser';

const LINKS_BY_ITEM = {
  'twitter 1900000000000000123': [
    'https://x.com/odabrenn/status/1900000000000000123?s=20',
    'mobile.twitter.com/odabrenn/statuses/1900000000000000123/photo/1',
    'Look: https://X.com/i/web/status/1900000000000000123.',
  ],
  'facebook 200': [
    'https://m.facebook.com/town/posts/200?mibextid=1',
    'https://www.facebook.com/town/posts/a-slug/200/',
    'https://www.facebook.com/permalink.php?story_fbid=200&id=10',
    'https://www.facebook.com/photo/?fbid=200',
    'https://www.facebook.com/town/photos/a.1/200/',
    'https://www.facebook.com/watch/live/?v=200',
    'https://www.facebook.com/town/videos/a-slug/200/',
    'https://www.facebook.com/reel/200',
    'https://www.facebook.com/groups/fans/posts/200/',
  ],
  'facebook share:Ab1': [
    'https://fb.watch/Ab1/',
    'https://www.facebook.com/share/p/Ab1/',
  ],
  'instagram AbC-1': [
    'https://www.instagram.com/p/AbC-1/?igsh=x',
    'instagram.com/town.fc/reel/AbC-1',
    'https://instagr.am/p/AbC-1',
  ],
  'instagram share:AbC': ['https://www.instagram.com/share/p/AbC/'],
  'youtube abcDEF12345': [
    'https://youtu.be/abcDEF12345?si=1',
    'https://m.youtube.com/watch?t=5&v=abcDEF12345',
    'youtube.com/shorts/abcDEF12345',
    'https://www.youtube-nocookie.com/embed/abcDEF12345',
    'https://l.facebook.com/l.php?u=https%3A%2F%2Fyoutu.be%2FabcDEF12345',
  ],
  'reddit 1abc': [
    'https://old.reddit.com/r/town/comments/1abc/match_thread/?utm_source=share',
    'https://redd.it/1abc',
    'reddit.com/gallery/1abc',
  ],
  'reddit 1abc:k9': ['https://www.reddit.com/r/town/comments/1abc/comment/k9/'],
};

test.each(
  Object.entries(LINKS_BY_ITEM).flatMap(([item, links]) =>
    links.map(link => [link, item]),
  ),
)('%s is %s', (link, expectedItem) => {
  const { network, externalId } = parsePastedLink(link);
  expect(`${network} ${externalId}`).toBe(expectedItem);
});

test.each([
  'https://x.com.evil.example/a/status/1',
  'https://notx.com/a/status/1',
])('the lookalike %s is only a web page', link => {
  expect(parsePastedLink(link).network).toBe('news');
});

test('a web page loses its tracking parameters only', () => {
  expect(
    parsePastedLink('https://news.example/a?id=4&utm_source=x').permalink,
  ).toBe('https://news.example/a?id=4');
});

test.each([
  ['https://x.com/odabrenn', 'not to a single post'],
  ['https://x.com/i/spaces/1abc', 'not to a single post'],
  ['https://www.instagram.com/stories/town/1/', 'not to a single post'],
  ['https://www.instagram.com/reels/audio/1/', 'not to a single post'],
  ['javascript:alert(1)', 'not a web link'],
  ['https://a.example/1 https://a.example/2', 'one link at a time'],
])('%s is refused', (link, expectedMessage) => {
  expect(() => parsePastedLink(link)).toThrow(expectedMessage);
});
