import type { FlagReason, WordLists } from '@pressrow/contract/flag.type';
import { createWordMatcher } from '../../platform/word-matcher';

export interface FlagInput {
  text: string;
  /** The event's language tag. */
  language: string;
  authorName?: string;
  /** The same reader's latest messages in this event. */
  recentTexts?: readonly string[];
  reportCount?: number;
}

export type Flagger = (input: FlagInput) => FlagReason[];

/** Compiles `wordLists` once. Reuse the result until they change. */
export function createFlagger(wordLists: WordLists): Flagger {
  const findBlockedWords = createWordMatcher(wordLists.blocked);
  return ({ text, reportCount }) => [
    ...findBlockedWords(text).map(match => ({
      rule: 'blocked-word' as const,
      match,
    })),
    ...(/https?:/.test(text) ? [{ rule: 'link' as const }] : []),
    ...(reportCount ? [{ rule: 'reported' as const }] : []),
  ];
}
