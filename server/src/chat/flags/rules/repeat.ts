import type { FlagReason } from '@pressrow/contract/flag.type';
import { foldText } from '../../../platform/text-tokens';
import type { RuleInput } from '../flag-rule.type';

const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;
const REPEATED_NON_DIGIT = /(\D)\1+/gu;
/** A text with a shorter key, such as "Goal!", is normal to send twice in one event. */
const MIN_DISTINCTIVE_KEY_LENGTH = 5;
const PREFIX_LENGTH = 8;

/** Ignores case, spacing, punctuation, emoji and stretched letters. */
function getComparisonKey(text: string): string {
  return foldText(text)
    .replace(NON_WORD_CHARACTERS, '')
    .replace(REPEATED_NON_DIGIT, '$1');
}

/** Returns the start of the comparison key, without the last character, which may have lost an accent. */
function getKeyPrefix(text: string): string {
  return getComparisonKey(text.slice(0, PREFIX_LENGTH)).slice(0, -1);
}

/** Flags the second copy of a text from one reader, or the third copy of a short text. */
export function flagRepeat({ text, recentTexts }: RuleInput): FlagReason[] {
  if (recentTexts.length === 0) return [];

  // Comparing prefixes excludes most texts without computing their whole keys.
  const prefix = getKeyPrefix(text);
  const candidates = recentTexts.filter(recentText => {
    const recentPrefix = getKeyPrefix(recentText);
    return recentPrefix.startsWith(prefix) || prefix.startsWith(recentPrefix);
  });
  if (candidates.length === 0) return [];

  const key = getComparisonKey(text);
  const copies = candidates.filter(candidate =>
    key === '' ? candidate === text : getComparisonKey(candidate) === key,
  );
  const minCopyCount = key.length < MIN_DISTINCTIVE_KEY_LENGTH ? 2 : 1;
  return copies.length >= minCopyCount ? [{ rule: 'repeat' }] : [];
}
