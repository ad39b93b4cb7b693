import { parseWordList } from './list-syntax';
import { isOffensiveWord } from './offensive-words';

/** Digits, symbols, accented letters and Cyrillic letters that are typed in place of each letter. */
const SUBSTITUTES_BY_LETTER = {
  a: '4@àáäа',
  c: 'çс',
  e: '3èéëе',
  i: '1!ìíïі',
  o: '0òóöо',
  p: 'р',
  s: '5$ѕ',
  t: '7',
  u: 'ùúü',
  y: 'у',
};
const LETTERS_BY_SUBSTITUTE = new Map(
  Object.entries(SUBSTITUTES_BY_LETTER).flatMap(([letter, substitutes]) =>
    [...substitutes].map(substitute => [substitute, letter]),
  ),
);
const SUBSTITUTES = [...LETTERS_BY_SUBSTITUTE.keys()].join('');
const WILDCARDS = '*#%';

const DISGUISE_CHARACTER = `[${SUBSTITUTES}${WILDCARDS}]`;
const DISGUISE = new RegExp(
  `${DISGUISE_CHARACTER}[a-z]|[a-z][${WILDCARDS}$@]{2}`,
);
const CANDIDATE_WORD = new RegExp(
  `[a-z$@а-ѕі](?:[a-z]|${DISGUISE_CHARACTER}){2,30}`,
  'g',
);
const SPACED_LETTERS = /(?<![\w'])[a-z](?:[ ._][a-z]\b){3,20}/g;
const COMMONLY_CENSORED_WORDS = parseWordList(`
  fuck/s/ed/er/ers/ing/in shit/e/ty bullshit bitch/es cunt/s ass/hole/holes arse/hole dick/head
  pussy bastard/s wanker/s twat/s prick whore slut piss/ed idiot/s stupid moron/s retard/ed`);

function matchesCensoredWord(spelling: string): boolean {
  return COMMONLY_CENSORED_WORDS.some(
    word =>
      word.length === spelling.length &&
      word[0] === spelling[0] &&
      [...spelling].every(
        (character, index) =>
          character === word[index] || WILDCARDS.includes(character),
      ),
  );
}

function isDisguisedWord(candidate: string): boolean {
  if (!DISGUISE.test(candidate)) return false;
  const spelling = [...candidate]
    .map(character => LETTERS_BY_SUBSTITUTE.get(character) ?? character)
    .join('');
  return isOffensiveWord(spelling) || matchesCensoredWord(spelling);
}

function findSubstitutedWord(foldedText: string): string | undefined {
  if (!DISGUISE.test(foldedText)) return undefined;
  return foldedText
    .match(CANDIDATE_WORD)
    ?.map(candidate => candidate.replace(/!+$/, ''))
    .find(isDisguisedWord);
}

function findSpacedWord(foldedText: string): string | undefined {
  return foldedText
    .match(SPACED_LETTERS)
    ?.find(letters => isOffensiveWord(letters.replace(/[ ._]/g, '')));
}

/** Returns the first offensive word that is written like `sh1t`, `f**k` or `i d i o t`. */
export function findDisguisedWord(foldedText: string): string | undefined {
  return findSubstitutedWord(foldedText) ?? findSpacedWord(foldedText);
}
