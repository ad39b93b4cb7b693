import { expect, test } from 'vitest';
import { parseFeedDate } from './feed-date';
import { parseFeedDocument } from './feed-parser';

const FEED_URL = 'https://wire.example/feeds/all.xml';

function buildRss(itemXml: string, declaration = '') {
  return `${declaration}<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>Wire</title><item>${itemXml}</item></channel></rss>`;
}

test.each([
  ['Thu, 01 Aug 2019 16:15 EDT', '2019-08-01T20:15:00.000Z'],
  ['Mon, 3 Jun 24 09:00:00 CEST', '2024-06-03T07:00:00.000Z'],
  ['mar, 15 nov 2022 00:38:15 +0100', '2022-11-14T23:38:15.000Z'],
  ['Ter, 02 Out 2018 19:42:40 -0300', '2018-10-02T22:42:40.000Z'],
  ['Dec 16, 2023 12:02:33 AM', '2023-12-16T00:02:33.000Z'],
  ['2020/1/10 14:33:00', '2020-01-10T14:33:00.000Z'],
  ['2024-05-01T10:00:00.123+05:30', '2024-05-01T04:30:00.000Z'],
  ['2022-12-17', '2022-12-17T00:00:00.000Z'],
  ['30 Feb 2024 10:00 GMT', undefined],
  ['1 May 2024 10:00 IST', undefined],
  ['03/04/2024', undefined],
  ['yesterday 5', undefined],
])('the date %s is %s', (rawDate, expectedDate) => {
  expect(parseFeedDate(rawDate)).toBe(expectedDate);
});

test.each([
  [
    'a declared windows-1252',
    Buffer.from(
      buildRss(
        '<title>\x93\x805\x94</title>',
        '<?xml version="1.0" encoding="windows-1252"?>',
      ),
      'latin1',
    ),
    undefined,
  ],
  [
    'the charset of the response',
    Buffer.from(buildRss('<title>\x93\x805\x94</title>'), 'latin1'),
    'ISO-8859-1',
  ],
  [
    'UTF-16 with a byte order mark',
    Buffer.from(`\ufeff${buildRss('<title>“€5”</title>')}`, 'utf16le'),
    undefined,
  ],
])('decodes %s', (_name, bytes, charset) => {
  expect(parseFeedDocument(bytes, FEED_URL, charset).entries[0].title).toBe(
    '“€5”',
  );
});

test('a summary becomes plain text, and relative URLs become absolute', () => {
  const xml = buildRss(
    '<title>A</title><link>/a</link><media:thumbnail url="a.jpg"/><description><![CDATA[<script>alert(1)</script><h2>Fish &amp; <a href="/x">chips</a></h2>]]></description>',
  );
  expect(parseFeedDocument(Buffer.from(xml), FEED_URL).entries).toMatchObject([
    {
      summary: 'Fish & chips',
      link: 'https://wire.example/a',
      imageUrl: 'https://wire.example/feeds/a.jpg',
    },
  ]);
});

test('deeply nested markup in one summary does not fail the feed', () => {
  const xml = buildRss(
    `<title>A</title><description><![CDATA[${'<b>'.repeat(5000)}]]></description>`,
  );
  expect(parseFeedDocument(Buffer.from(xml), FEED_URL).entries).toMatchObject([
    { title: 'A' },
  ]);
});
