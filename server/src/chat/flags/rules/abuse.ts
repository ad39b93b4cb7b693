import type { FlagReason } from '@pressrow/contract/flag.type';
import {
  tokenizeText,
  type TokenizedText,
} from '../../../platform/text-tokens';
import { ABUSIVE_PHRASE } from '../english/abusive-phrases';
import { findContextualInsult } from '../english/contextual-insults';
import { findDisguisedWord } from '../english/disguised-words';
import { HARMLESS_IDIOMS } from '../english/harmless-idioms';
import { findOffensiveWord } from '../english/offensive-words';
import type { RuleInput } from '../flag-rule.type';
import { PLACEHOLDER } from '../text-parser';

function findAbuse(field: TokenizedText): string | undefined {
  return (
    findOffensiveWord(field) ??
    ABUSIVE_PHRASE.exec(field.foldedText)?.[0] ??
    findDisguisedWord(field.foldedText) ??
    findContextualInsult(field.tokens)
  );
}

function findAbuseOutsideIdioms(field: TokenizedText): string | undefined {
  const match = findAbuse(field);
  if (!match) return undefined;
  const maskedText = field.foldedText.replace(HARMLESS_IDIOMS, PLACEHOLDER);
  return maskedText === field.foldedText
    ? match
    : findAbuse(tokenizeText(maskedText));
}

/** Flags profanity, slurs, insults and threats, in English events only. */
export function flagAbuse({
  isEnglish,
  parsedFields,
}: RuleInput): FlagReason[] {
  if (!isEnglish) return [];
  const match = parsedFields.map(findAbuseOutsideIdioms).find(Boolean);
  return match ? [{ rule: 'abuse', match }] : [];
}
