import { createPhraseFinder } from './phrase-finder';
import { foldText, tokenizeText, type TokenizedText } from './text-tokens';

/** Returns the phrases that occur in `text` as whole words, ignoring case: each once, as listed and in list order. */
type WordMatcher = (text: string) => string[];
export type TokenMatcher = (text: TokenizedText) => string[];

/** A `#hashtag`, or an `@name` that is not part of an e-mail address. A name may contain dots. */
const TAG =
  /#[\p{L}\p{M}\p{N}_]+|(?<!\w)@(?:\w+(?:\.\w+)*(?![\w\p{sc=Latin}])|[\p{L}\p{M}\p{N}_]+)/gu;

function extractTags(foldedText: string): string[] {
  return foldedText.match(TAG) ?? [];
}

function isTag(phrase: string): boolean {
  const foldedPhrase = foldText(phrase).trim();
  return extractTags(foldedPhrase)[0] === foldedPhrase;
}

/** `createWordMatcher` for a caller that has already tokenized its text. */
export function createTokenMatcher(phrases: readonly string[]): TokenMatcher {
  const listIndexes = new Map(phrases.map((phrase, index) => [phrase, index]));
  const getListIndex = (phrase: string): number => listIndexes.get(phrase) ?? 0;
  const findTags = createPhraseFinder(phrases.filter(isTag), extractTags);
  const findWords = createPhraseFinder(
    phrases.filter(phrase => !isTag(phrase)),
  );

  return ({ foldedText, tokens }) => {
    const occurrences = [
      ...findWords(tokens),
      ...findTags(extractTags(foldedText)),
    ];
    if (occurrences.length === 0) return [];
    return [...new Set(occurrences.map(({ phrase }) => phrase))].sort(
      (first, second) => getListIndex(first) - getListIndex(second),
    );
  };
}

/**
 * Compiles `phrases` once. `#rovers` and `@rovers` match only that whole tag, whereas `rovers`
 * matches the word and both tags. In scripts without spaces, a phrase matches as a substring.
 */
export function createWordMatcher(phrases: readonly string[]): WordMatcher {
  const matchTokens = createTokenMatcher(phrases);
  return text => matchTokens(tokenizeText(text));
}
