import type { TokenizedText } from '../../../platform/text-tokens';
import { OFFENSIVE_WORDS } from './vocabulary';

/** Stems that form new words freely. The boundaries exclude names such as Yamashita and Shittu. */
const OFFENSIVE_STEM =
  /fuck|bitch|\bshit(?:e|s|t?y|ting|h[eo]|bag|f|l|p)|(?<!mi)shits?\b|(?:lib|left|trump|conserva|repub|dem[ao]?)t[au]rd|\bd[eu]m[a-z]{1,2}(?:crap|nrat)/;
const STRETCHED_LETTERS = /([a-z])\1\1+/g;

function hasStretchedLetters(text: string): boolean {
  return text.search(STRETCHED_LETTERS) !== -1;
}

/** Tests one folded token, including compounds and stretched spellings such as `idiooot`. */
export function isOffensiveWord(word: string): boolean {
  if (OFFENSIVE_WORDS.has(word) || OFFENSIVE_STEM.test(word)) return true;
  return (
    hasStretchedLetters(word) &&
    ['$1', '$1$1'].some(replacement =>
      OFFENSIVE_WORDS.has(word.replace(STRETCHED_LETTERS, replacement)),
    )
  );
}

/** Returns the first offensive token. Most texts have no stem or stretched letter, and need only set lookups. */
export function findOffensiveWord({
  foldedText,
  tokens,
}: TokenizedText): string | undefined {
  return OFFENSIVE_STEM.test(foldedText) || hasStretchedLetters(foldedText)
    ? tokens.find(isOffensiveWord)
    : tokens.find(token => OFFENSIVE_WORDS.has(token));
}
