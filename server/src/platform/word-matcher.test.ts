import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWordMatcher } from './word-matcher';

const ENGLAND_FLAG = '🏴\u{e0067}\u{e0062}\u{e0065}\u{e006e}\u{e0067}\u{e007f}';
const WALES_FLAG = '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}';

test.each([
  ['capitals and punctuation', 'con', 'CON!'],
  ['a combining accent in the text', 'débile', 'de\u0301bile'],
  ['a combining accent in the list', 'de\u0301bile', 'DÉBILE'],
  ['German capitals', 'Straße', 'STRASSE'],
  ['Greek capitals', 'αγώνας', 'ΑΓΩΝΑΣ!'],
  ['Turkish capitals', 'Diyarbakır', 'DİYARBAKIR'],
  ['Cyrillic capitals', 'гол', 'Какой ГОЛ!'],
  ['full-width letters', 'goal', 'ＧＯＡＬ'],
  ['mathematical letters', 'goal', '𝐆𝐨𝐚𝐥'],
  ['half-width kana', 'ゴール', 'ｺﾞｰﾙ'],
  ['invisible characters', 'goal', 'g\u200bo\u00ada\u200dl\u202e'],
  ['strike-through', 'goal', 'g\u0336o\u0336a\u0336l\u0336'],
  ['a trade mark sign', 'Rovers', 'Rovers™'],
  ['Arabic vowel marks and elongation', 'هدف', 'هَـدَف رائع'],
  ['Hebrew vowel marks', 'שלום', 'שָׁלוֹם'],
  ['Chinese', '进球', '他又进球了'],
  ['Japanese', 'ゴール', 'すごいゴールだ'],
  ['Thai', 'ประตู', 'ยิงประตูสวยมาก'],
  ['a Korean particle', '축구', '축구를 봐요'],
  ['a Latin word inside Chinese', 'VAR', '这个VAR判罚'],
  ['an emoji beside a word', '⚽', 'goal⚽️⚽️'],
  ['a word beside an emoji', 'goal', '⚽️goal⚽️'],
  ['a skin tone', '👍', '👍🏽'],
  ['a subdivision flag', ENGLAND_FLAG, `come on ${ENGLAND_FLAG}`],
  ['a curly apostrophe in the text', "O'Brenn", 'O’Brenn scores'],
  ['a curly apostrophe in the list', 'can’t', "I can't"],
  ['a possessive', 'Oda', 'Oda’s speech'],
  ['an elision', 'idiot', "l'idiot"],
  ['a phrase across a line break', 'own goal', 'an own \n goal'],
  ['a hyphenated phrase', 'own goal', 'an own-goal'],
  ['spaces around the listed phrase', ' #Derby ', '#derby'],
  ['regular expression syntax', 'c++', 'I write C++.'],
  ['emphasis underscores', 'con', '_con_'],
  ['a hashtag', '#Derby', 'What a #DERBY!'],
  ['adjacent hashtags', '#derby', '#rovers#derby'],
  ['a full-width hashtag', '#東京', '今日は＃東京 です'],
  ['a word used as a hashtag', 'derby', '#derby'],
  ['a name ending a sentence', '@oda', 'Thanks @Oda.'],
  ['a name with dots', '@oda.brenn', 'by @oda.brenn'],
  ['a name before Japanese', '@oda', '@odaさん'],
  ['a phrase containing a hashtag', 'go #rovers', 'Go #Rovers!'],
])('matches with %s', (_description, phrase, text) => {
  expect(createWordMatcher([phrase])(text)).toEqual([phrase]);
});

test.each([
  ['con', 'bien conçu'],
  ['con', 'bien conc\u0327u'],
  ['con', 'con\u00adtest'],
  ['ano', 'feliz año'],
  ['ano', 'feliz an\u0303o'],
  ['año', 'ano'],
  ['cafe', 'cafe\u0301'],
  ['sik', 'sık'],
  ['гол', 'голос'],
  ['कम', 'कमी'],
  ['ハ', 'バ'],
  ['won', 'they won’t'],
  ['own goal', 'on his own. Goal!'],
  ['c++', 'plan c'],
  ['a.b', 'axb'],
  ['#derby', 'derby'],
  ['#derby', '# derby'],
  ['#derby', '#derby_day #derbyday'],
  ['#東京', '#東京タワー'],
  ['@oda', 'desk@oda'],
  ['@oda', '@oda_ @oda.brenn @odaé'],
  ['🇸🇪', '🇪🇸🇪🇸'],
  ['🌈', '🏳️‍🌈'],
  [ENGLAND_FLAG, WALES_FLAG],
])('does not match %s in %s', (phrase, text) => {
  expect(createWordMatcher([phrase])(text)).toEqual([]);
});

test('returns overlapping phrases once each, in list order', () => {
  const findPhrases = createWordMatcher(['Card', 'red card', 'RED', 'blue']);
  expect(findPhrases('red card, red card')).toEqual([
    'Card',
    'red card',
    'RED',
  ]);
});

test('ignores blank phrases', () => {
  expect(createWordMatcher(['', ' ', '\u200b'])('a \u200b b')).toEqual([]);
});

test('finds one phrase among 5,000 with the same first word', () => {
  const phrases = Array.from({ length: 5000 }, (_, index) => `gate ${index}`);
  expect(createWordMatcher(phrases)('at gate 4321')).toEqual(['gate 4321']);
});

test('matches any text containing a word against itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), suffix => {
      const phrase = `word${suffix}`;
      expect(createWordMatcher([phrase])(`a ${phrase} b`)).toEqual([phrase]);
    }),
    { seed: 1 },
  );
});
