import { expect, test } from 'vitest';
import { splitSources, splitTerms } from './social-terms';

test('keywords split at commas and between tags, and phrases stay whole', () => {
  expect(splitTerms(' cup final,,#derby #TownFC\nred card; ')).toEqual([
    'cup final',
    '#derby',
    '#TownFC',
    'red card',
  ]);
});

test('sources split at spaces and commas, and prefixes and URLs stay whole', () => {
  expect(
    splitSources(
      '@a,@b instagram: #derby\nYouTube @town, https://news.example/rss?ids=1,2,\n',
    ),
  ).toEqual([
    '@a',
    '@b',
    'instagram:#derby',
    'YouTube:@town',
    'https://news.example/rss?ids=1,2',
  ]);
});
