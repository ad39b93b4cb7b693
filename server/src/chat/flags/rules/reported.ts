import type { FlagReason } from '@pressrow/contract/flag.type';
import type { RuleInput } from '../flag-rule.type';

export function flagReported({ reportCount }: RuleInput): FlagReason[] {
  return reportCount > 0 ? [{ rule: 'reported' }] : [];
}
