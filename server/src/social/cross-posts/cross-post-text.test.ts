import fc from 'fast-check';
import twitterText from 'twitter-text';
import { expect, test } from 'vitest';
import { buildCrossPostText, fitTwitterText } from './cross-post-text';

const LINK = 'https://gazette.example.com/live/election-night?pressrow-post=1';

test('256 Latin characters fit beside the link', () => {
  expect(fitTwitterText({ body: 'a'.repeat(256) }, LINK)).toMatchObject({
    isTruncated: false,
    weightedLength: 280,
  });
});

test.each(['票', '👨‍👩‍👧‍👦'])('%s weighs 2 and is never split', character => {
  expect(fitTwitterText({ body: character.repeat(200) }, LINK).text).toBe(
    `${character.repeat(127)}…`,
  );
});

test('a URL at the cut is dropped whole', () => {
  const body = `${'a'.repeat(240)} https://results.example.com/${'b'.repeat(60)} and more`;
  expect(fitTwitterText({ body }, LINK).text).toBe(`${'a'.repeat(240)}…`);
});

test('a shortened quotation keeps its speaker', () => {
  const { text } = fitTwitterText(
    { headline: 'Result', body: 'We won. '.repeat(60), quoteBy: 'Mara Solt' },
    LINK,
  );
  expect(text).toMatch(/^Result\n\nMara Solt: “We won\./);
});

test('X accepts the text built from any post', () => {
  const fragment = fc.constantFrom(
    'word ',
    '票',
    '€',
    '\n',
    '🇳🇴',
    'e\u0301',
    'a.comx',
    'b.co ',
    ' https://c.example.com/d ',
    '\ufeff',
  );
  fc.assert(
    fc.property(
      fc.array(fragment, { maxLength: 200, size: 'max' }),
      fragments =>
        twitterText.parseTweet(
          buildCrossPostText('twitter', { body: fragments.join('') }, LINK),
        ).valid,
    ),
    { seed: 1 },
  );
});
