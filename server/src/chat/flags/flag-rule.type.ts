import type { TokenizedText } from '../../platform/text-tokens';
import type { TokenMatcher } from '../../platform/word-matcher';

/**
 * A text as the built-in rules read it: without the organisation's allowed words and addresses,
 * and with each run of whitespace and hyphens in `foldedText` replaced by one space.
 */
export interface ParsedText extends TokenizedText {
  addresses: string[];
}

export interface RuleInput {
  text: string;
  /** The message's text, then the author's name if there is one. */
  fields: TokenizedText[];
  parsedFields: ParsedText[];
  isEnglish: boolean;
  recentTexts: readonly string[];
  reportCount: number;
  findBlockedWords: TokenMatcher;
}
