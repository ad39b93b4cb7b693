import type { FlagReason, WordLists } from '@pressrow/contract/flag.type';
import { tokenizeText } from '../../platform/text-tokens';
import { createTokenMatcher } from '../../platform/word-matcher';
import type { RuleInput } from './flag-rule.type';
import { flagAbuse } from './rules/abuse';
import { flagBlockedWords } from './rules/blocked-word';
import { flagLink } from './rules/link';
import { flagRepeat } from './rules/repeat';
import { flagReported } from './rules/reported';
import { flagSelfPromotion } from './rules/self-promotion';
import { createTextParser } from './text-parser';

export interface FlagInput {
  text: string;
  /** The event's language tag. */
  language: string;
  authorName?: string;
  /** The same reader's latest messages in this event, excluding this one. */
  recentTexts?: readonly string[];
  reportCount?: number;
}

export type Flagger = (input: FlagInput) => FlagReason[];

type Rule = (input: RuleInput) => FlagReason[];

/** In the order of `FLAG_RULES`, which is the order of the returned reasons. */
const RULES: readonly Rule[] = [
  flagBlockedWords,
  flagAbuse,
  flagLink,
  flagSelfPromotion,
  flagRepeat,
  flagReported,
];

const ENGLISH_LANGUAGE_TAG = /^en(?:-|$)/i;
const MAX_MATCH_CODE_POINTS = 100;

function truncateMatch(reason: FlagReason): FlagReason {
  const { rule, match = '' } = reason;
  if (match.length <= MAX_MATCH_CODE_POINTS) return reason;
  return { rule, match: [...match].slice(0, MAX_MATCH_CODE_POINTS).join('') };
}

/** Compiles `wordLists` once. Reuse the result until they change. */
export function createFlagger(wordLists: WordLists): Flagger {
  const findBlockedWords = createTokenMatcher(wordLists.blocked);
  const parseText = createTextParser(wordLists.allowed);

  return ({
    text,
    language,
    authorName,
    recentTexts = [],
    reportCount = 0,
  }) => {
    const fields = (authorName ? [text, authorName] : [text]).map(tokenizeText);
    const input: RuleInput = {
      text,
      fields,
      parsedFields: fields.map(parseText),
      isEnglish: ENGLISH_LANGUAGE_TAG.test(language),
      recentTexts,
      reportCount,
      findBlockedWords,
    };
    const reasons: FlagReason[] = [];
    for (const applyRule of RULES) reasons.push(...applyRule(input));
    return reasons.map(truncateMatch);
  };
}
