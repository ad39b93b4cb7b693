import type { FlagReason } from '@pressrow/contract/flag.type';
import type { RuleInput } from '../flag-rule.type';

/** Flags the first web address that is not allowed. */
export function flagLink({ parsedFields }: RuleInput): FlagReason[] {
  const match = parsedFields.map(field => field.addresses[0]).find(Boolean);
  return match ? [{ rule: 'link', match }] : [];
}
