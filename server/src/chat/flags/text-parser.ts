import { createPhraseFinder } from '../../platform/phrase-finder';
import {
  replaceTokens,
  splitTokens,
  type TokenizedText,
} from '../../platform/text-tokens';
import { createAddressMatcher, replaceAddresses } from './addresses';
import type { ParsedText } from './flag-rule.type';

/** The object replacement character. No rule matches it or matches across it. */
export const PLACEHOLDER = '\ufffc';
/** A run of whitespace and hyphens, other than a single space. */
const SEPARATORS = /[\s-]{2,}|[^\S ]|-/g;

/** Returns a parser that replaces the words and addresses in `allowedEntries` with a placeholder. */
export function createTextParser(
  allowedEntries: readonly string[],
): (field: TokenizedText) => ParsedText {
  const isAllowedAddress = createAddressMatcher(allowedEntries);
  const findAllowedPhrases = createPhraseFinder(allowedEntries);

  return field => {
    const addresses: string[] = [];
    const text = replaceAddresses(field.foldedText, address => {
      if (isAllowedAddress(address)) return PLACEHOLDER;
      addresses.push(address);
      return address;
    });
    const tokens = text === field.foldedText ? field.tokens : splitTokens(text);
    const foldedText = text.replace(SEPARATORS, ' ');

    const allowedPhrases = findAllowedPhrases(tokens);
    if (allowedPhrases.length === 0) return { foldedText, tokens, addresses };

    const allowedIndexes = new Set<number>();
    for (const { startIndex, endIndex } of allowedPhrases)
      for (let index = startIndex; index < endIndex; index++)
        allowedIndexes.add(index);
    const maskedText = replaceTokens(foldedText, allowedIndexes, PLACEHOLDER);
    return {
      foldedText: maskedText,
      tokens: splitTokens(maskedText),
      addresses,
    };
  };
}
