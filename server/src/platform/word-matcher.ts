import { escapeRegExp } from '@pressrow/contract/text-runs';

/** Returns the listed phrases that occur in `text` as whole words, ignoring case. */
export type WordMatcher = (text: string) => string[];

export function createWordMatcher(phrases: readonly string[]): WordMatcher {
  return text =>
    phrases.filter(phrase =>
      new RegExp(
        `(?<![\\p{L}\\p{N}])${escapeRegExp(phrase.normalize())}(?![\\p{L}\\p{N}])`,
        'iu',
      ).test(text.normalize()),
    );
}
