import type { FlagReason } from '@pressrow/contract/flag.type';
import type { RuleInput } from '../flag-rule.type';

/** Returns one reason for each blocked word, spelled as listed. Allowed words do not apply. */
export function flagBlockedWords({
  fields,
  findBlockedWords,
}: RuleInput): FlagReason[] {
  const matches = new Set(fields.flatMap(findBlockedWords));
  return [...matches].map(match => ({ rule: 'blocked-word', match }));
}
