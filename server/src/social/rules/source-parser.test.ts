import { expect, test } from 'vitest';
import { buildKeywordSources, parseSource } from './source-parser';

test.for([
  ['@TownFC', 'twitter:@townfc'],
  ['X: TownFC', 'twitter:@townfc'],
  ['#Derby', 'twitter:#derby'],
  ['https://mobile.twitter.com/TownFC?s=20', 'twitter:@townfc'],
  ['x.com/hashtag/M%C3%A1laga', 'twitter:#málaga'],
  ['Instagram #derby', 'instagram:#derby'],
  ['https://www.instagram.com/town.fc/?igsh=1', 'instagram:@town.fc'],
  ['instagram.com/explore/tags/derby/', 'instagram:#derby'],
  ['https://de-de.facebook.com/TownFC/', 'facebook:townfc'],
  ['facebook.com/profile.php?id=100', 'facebook:100'],
  ['youtube.com/@TownFC/videos', 'youtube:@townfc'],
  [
    'youtube.com/channel/UCabcdefghijklmnopqrstuV',
    'youtube:UCabcdefghijklmnopqrstuV',
  ],
  ['feed://news.example/rss#top', 'https://news.example/rss'],
  ['news.example/rss?a=1,2', 'https://news.example/rss?a=1,2'],
])('the source %s is stored as %s', ([text, expectedKey]) => {
  expect(parseSource(text).key).toBe(expectedKey);
  expect(parseSource(expectedKey).key).toBe(expectedKey);
});

test.for([
  'town fc',
  'twitter:@a/../b',
  'instagram:@a){id}',
  'ftp://news.example/rss',
  'https://x.com/townfc/status/1',
])('the source %s is refused by name', text => {
  expect(() => parseSource(text)).toThrow(`“${text}” is not`);
});

test('many keywords are split into searches that X accepts', () => {
  const keywords = Array.from(
    { length: 50 },
    (_, index) => `a fairly long phrase ${index}`,
  );
  const queries = buildKeywordSources(keywords).map(source => source.target);
  expect(queries.join(' OR ')).toBe(
    keywords.map(keyword => `"${keyword}"`).join(' OR '),
  );
  expect(Math.max(...queries.map(query => query.length))).toBeLessThanOrEqual(
    480,
  );
});
