import { CONTEXTUAL_INSULTS, HARSH_WORDS, SENSITIVE_WORDS } from './vocabulary';

const CONTEXT_TOKEN_COUNT = 8;
const MODIFIERS =
  '(?: (?:an?|so|such|just|all|both|really|truly|very|too|nothing but|absolute(?:ly)?|complete(?:ly)?|total(?:ly)?|utter(?:ly)?|pure|plain|simply|real|little|big|old|bloody|freaking|another|still|the (?:most|biggest))){0,4}';
const SECOND_PERSON_PREFIX = new RegExp(
  `\\b(?:(?:you|u)(?: guys| people| lot)?(?: \\w+ly)? (?:are|r|' re|look|sound)(?: like)?|are (?:you|u)|youre|ur|your (?:an?|\\w+ (?:is|are)))${MODIFIERS}$`,
);
const PERSON_PREFIX = new RegExp(
  `\\b(?:you|u|ya|(?:he|she|they|guy|man|woman|ref|referee|people|fans|lot) (?:is|are|was|were|' s|' re)|hes|shes|theyre|(?:is|was|be|being|only|what|such|like)(?: just)? an?|are|(?:bunch|pack|load|pile|piece) of|this|these|those|your|another|typical|utter|total|complete)${MODIFIERS}$`,
);

function hasPrefix(
  tokens: readonly string[],
  index: number,
  prefix: RegExp,
): boolean {
  const startIndex = Math.max(0, index - CONTEXT_TOKEN_COUNT);
  return prefix.test(tokens.slice(startIndex, index).join(' '));
}

/**
 * Returns a word that its context makes abusive: a contextual insult that describes a person or
 * accompanies a second insulting or harsh word, or a harsh or sensitive word after "you are".
 */
export function findContextualInsult(
  tokens: readonly string[],
): string | undefined {
  let firstInsult: string | undefined;
  let hasHarshWord = false;
  for (const [index, token] of tokens.entries()) {
    if (CONTEXTUAL_INSULTS.has(token)) {
      if (hasPrefix(tokens, index, PERSON_PREFIX)) return token;
      firstInsult ??= token;
      if (token !== firstInsult) return firstInsult;
    } else if (HARSH_WORDS.has(token) || SENSITIVE_WORDS.has(token)) {
      if (hasPrefix(tokens, index, SECOND_PERSON_PREFIX)) return token;
      hasHarshWord ||= HARSH_WORDS.has(token);
    }
  }
  return hasHarshWord ? firstInsult : undefined;
}
