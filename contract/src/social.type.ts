import type { RowChange } from './change.type';
import type { CrossPostNetwork } from './post.type';

export const SOCIAL_NETWORKS = [
  'twitter',
  'facebook',
  'instagram',
  'youtube',
  'reddit',
  'news',
] as const;
export const SOCIAL_ITEM_STATES = ['new', 'added', 'dismissed'] as const;

export type SocialNetwork = (typeof SOCIAL_NETWORKS)[number];
export type SocialItemState = (typeof SOCIAL_ITEM_STATES)[number];

/** Brand names, which are the same in every language. */
export const NETWORK_NAMES = {
  twitter: 'X',
  facebook: 'Facebook',
  instagram: 'Instagram',
  youtube: 'YouTube',
  reddit: 'Reddit',
};

export const SOCIAL_LIMITS = {
  rulesPerEvent: 20,
  keywordsPerRule: 50,
  sourcesPerRule: 30,
  termLength: 50,
  mutedTerms: 200,
  bulkItems: 500,
  maxReadBudget: 1_000_000,
} as const;

export const MAX_CROSS_POST_PHOTOS: Record<CrossPostNetwork, number> = {
  twitter: 4,
  facebook: 10,
};

/** Why auto-post never takes an item. */
export type HoldReason =
  'repost' | 'reply' | 'sensitive' | 'abuse' | 'own-post';

export interface CardTextRun {
  text: string;
  /** Set if the run is a link. */
  url?: string;
}

/** The public part of an item. With an empty `text` and no `mediaUrl`, it is shown as a plain link. */
export interface SocialCard {
  network: SocialNetwork;
  externalId: string;
  /** Empty when the network does not name the author. */
  author: string;
  /** Without the leading @. */
  authorHandle: string | null;
  /** The author's profile. */
  authorUrl: string | null;
  avatarUrl: string | null;
  text: string;
  /** What the card shows: `text` with its links or, if `text` is empty, `permalink`. */
  textRuns: CardTextRun[];
  /** A still image, served by this server. */
  mediaUrl: string | null;
  mediaAlt: string;
  /** Empty for a feed entry that has no link. */
  permalink: string;
  /** The network's own frame, built from the parsed id. */
  embedUrl: string | null;
  postedAt: string;
  /** False when the source gave no date, in which case `postedAt` is when the item was first seen. */
  isDateKnown: boolean;
  /** True for a post on X that had been edited when it was read. */
  isEdited: boolean;
}

export interface SocialItem extends SocialCard {
  id: string;
  eventId: string;
  state: SocialItemState;
  postId: string | null;
  holdReason: HoldReason | null;
  /** True while it waits for an auto-post slot. */
  isQueued: boolean;
  stamp: number;
  position: number;
}

export interface SocialItemFilter {
  state?: SocialItemState;
  network?: SocialNetwork;
}

export interface SocialRuleInput {
  keywords: string[];
  sources: string[];
  autoPost: boolean;
  /** An item must come from one of `sources` and, if there are `keywords`, contain one. */
  sourcesOnly: boolean;
}

export interface SourceStatus {
  /** An entry of the rule's `sources`, or the search on X for its keywords. */
  key: string;
  network: SocialNetwork;
  /** The account, hashtag, search terms or feed URL. */
  target: string;
  lastSuccessAt: string | null;
  /** Fit to show. Null after a successful read. */
  error: string | null;
}

export interface SocialRule extends SocialRuleInput {
  id: string;
  eventId: string;
  sourceStatuses: SourceStatus[];
}

export interface RulePreview {
  /** The newest matches. */
  items: SocialItem[];
  matchCount: number;
  scannedCount: number;
  /** True when a keyword or hashtag lets any author match. */
  isOpenToAnyone: boolean;
}

export interface SocialSettings {
  mutedAuthors: string[];
  mutedWords: string[];
  /** How many items the event may read from X, which charges for each. */
  readBudget: number;
}

export interface SocialStatus extends SocialSettings {
  readCount: number;
  rules: SocialRule[];
  nextAutoPost: {
    item: SocialItem;
    dueInMs: number;
    queuedCount: number;
  } | null;
}

export interface CrossPostResult {
  network: CrossPostNetwork;
  status: 'pending' | 'sent' | 'failed';
  externalId: string | null;
  url: string | null;
  /** Fit to show. */
  error: string | null;
}

/** What X would receive for a post. */
export interface CrossPostPreview {
  /** Without the link back, which follows it. */
  text: string;
  isTruncated: boolean;
  /** Includes the link back. */
  weightedLength: number;
  maxWeightedLength: number;
}

export type SocialChange = RowChange<'social.item', SocialItem>;

export interface PublicSocialPostFields {
  socialItem?: SocialCard | null;
}

export interface SocialPostFields extends PublicSocialPostFields {
  /** Set while `socialItem` is null when the item was deleted at its source. */
  socialItemId?: string | null;
  crossPostResults?: CrossPostResult[];
}
