export const FLAG_RULES = [
  'blocked-word',
  'abuse',
  'link',
  'self-promotion',
  'repeat',
  'reported',
] as const;
type FlagRule = (typeof FLAG_RULES)[number];

export interface FlagReason {
  rule: FlagRule;
  /** The word, phrase or address that matched, when the rule has one. */
  match?: string;
}

export interface WordLists {
  blocked: string[];
  allowed: string[];
}
