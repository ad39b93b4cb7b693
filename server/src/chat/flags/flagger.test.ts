import { FLAG_RULES } from '@pressrow/contract/flag.type';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFlagger } from './flagger';

function flagText(text, { blocked = [], allowed = [], ...input } = {}) {
  return createFlagger({ blocked, allowed })({
    text,
    language: 'en',
    ...input,
  });
}

test('returns reasons in the order of FLAG_RULES', () => {
  const text = 'Subscribe at clips.example, you idiot, Grum';
  const reasons = flagText(text, {
    blocked: ['Grum'],
    recentTexts: [text],
    reportCount: 1,
  });
  expect(reasons.map(reason => reason.rule)).toEqual(FLAG_RULES);
});

test('accepts arbitrary text and word lists', () => {
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, fc.array(anyText), (text, entries) => {
      const reasons = flagText(`http://a${text}\ud83d\0`, {
        blocked: entries,
        allowed: entries,
      });
      expect(reasons.map(reason => reason.rule)).toContain('link');
    }),
    { seed: 1 },
  );
});

test('truncates a long match at a code point', () => {
  const [reason] = flagText(`https://a.example/x${'😀'.repeat(400)}`);
  expect(reason.match).toBe(`https://a.example/x${'😀'.repeat(81)}`);
});

test.each([
  ['Grum', 'blocked-word'],
  ['Ref is a moron', 'abuse'],
  ['tips.example', 'link'],
  ['DM me for tips', 'self-promotion'],
])('flags the author name %s as %s', (authorName, rule) => {
  expect(flagText('Hello', { authorName, blocked: ['grum'] })).toMatchObject([
    { rule },
  ]);
});

describe('blocked words', () => {
  const blocked = ['con', 'ano', 'débile'];

  test.each(['bien conçu', 'feliz año'])('do not match %s', text => {
    expect(flagText(text, { blocked })).toEqual([]);
  });

  test.each([
    ['CON!', 'con'],
    ['de\u0301bile', 'débile'],
  ])('match %s and name the listed word', (text, match) => {
    expect(flagText(text, { blocked })).toEqual([
      { rule: 'blocked-word', match },
    ]);
  });

  test('take precedence over allowed words', () => {
    expect(flagText('con', { blocked, allowed: ['con'] })).toEqual([
      { rule: 'blocked-word', match: 'con' },
    ]);
  });
});

describe('allowed words', () => {
  test.each([
    ['IDIOT', 'you idiot'],
    ['The Idiot', 'I am reading The Idiot'],
    ['f**k', 'oh f**k'],
    ['clown', 'you clown'],
    ['shut up', 'Oh shut-up!'],
    ['subscribe', 'Subscribe for the full report'],
  ])('%s suppresses the match in %s', (entry, text) => {
    expect(flagText(text)).toHaveLength(1);
    expect(flagText(text, { allowed: [entry] })).toEqual([]);
  });

  test('do not suppress the same word outside the allowed phrase', () => {
    expect(
      flagText('Read The Idiot, you idiot', { allowed: ['the idiot'] }),
    ).toEqual([{ rule: 'abuse', match: 'idiot' }]);
  });
});

describe('links', () => {
  test.each([
    ['See https://tips.example/a?b=1.', 'https://tips.example/a?b=1'],
    ['WWW.TIPS.TEST now', 'www.tips.test'],
    ['(best-tips.example)', 'best-tips.example'],
    ['join tips.test/rovers', 'tips.test/rovers'],
    ['example dot com', 'example.com'],
    ['example . com', 'example.com'],
    ['tips[.]example', 'tips.example'],
    ['ｔｉｐｓ．ｅｘａｍｐｌｅ', 'tips.example'],
    ['请看tips.example谢谢', 'tips.example'],
  ])('flags %s in any language', (text, match) => {
    expect(flagText(text, { language: 'zh' })).toEqual([
      { rule: 'link', match },
    ]);
  });

  test.each([
    'Great goal.It was coming.So good',
    'Rated 7.5/10, kick-off 19.45, U.S. time',
    'well...net busted',
    'It feels like the dot com bubble',
  ])('ignores %s', text => {
    expect(flagText(text)).toEqual([]);
  });

  const allowed = ['https://www.Herald.example/', 'video.example/@herald'];

  test.each([
    'herald.example',
    'Read https://live.herald.example/subscribe?a=1.',
    'https://video.example/@herald/clips',
  ])('ignores the allowed address in %s', text => {
    expect(flagText(text, { allowed })).toEqual([]);
  });

  test.each([
    'https://herald.example.tips.example',
    'https://notherald.example',
    'https://herald.example@tips.example',
    'https://tips.example/herald.example',
    'https://herald.example/out?to=https://tips.example',
    'herald.example and tips.example',
    'video.example/@heraldry',
    'video.example/@herald/../@tips',
  ])('flags %s despite a similar allowed address', text => {
    expect(flagText(text, { allowed })).toMatchObject([{ rule: 'link' }]);
  });
});

describe('repeats', () => {
  test.each([
    ['Sack the board', ['Hello', 'sack  the BOOOARD!!']],
    ['!!!!!!!!!!Sack the board', ['Sack the board']],
    ['Quel thé magnifique', ['Quel the\u0301 magnifique']],
    ['Goal!', ['GOAL', 'goooal']],
    ['👏👏', ['👏👏', '👏👏']],
  ])('flags %s after %j', (text, recentTexts) => {
    expect(flagText(text, { recentTexts })).toEqual([{ rule: 'repeat' }]);
  });

  test.each([
    ['Goal!', ['Goal!']],
    ['The lead is 400', ['The lead is 40']],
    ['👏', ['😱', '🎉']],
  ])('ignores %s after %j', (text, recentTexts) => {
    expect(flagText(text, { recentTexts })).toEqual([]);
  });
});

test('flags a message after one report', () => {
  expect(flagText('Hello', { reportCount: 1 })).toEqual([{ rule: 'reported' }]);
});
