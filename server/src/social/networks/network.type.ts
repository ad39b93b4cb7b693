import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import type { CrossPostNetwork } from '@pressrow/contract/post.type';
import type { HoldReason, SocialCard } from '@pressrow/contract/social.type';
import type { KeyedMutex } from '../../platform/concurrency';
import type { GuardedFetch } from '../../platform/guarded-fetch';
import type { FeedParser } from '../feeds/feed-parser';
import type { NetworkEndpoints } from './network-endpoints';

export type ItemLink = Pick<
  SocialCard,
  'network' | 'externalId' | 'permalink'
> & {
  /** The id that the network's API takes, where it differs from `externalId`. */
  lookupId?: string | null;
};

/** A t.co link, which X requires to be shown as `displayUrl` and to point at `shortUrl`. */
export interface ShortLink {
  /** As it appears in the item's text. */
  expandedUrl: string;
  displayUrl: string;
  shortUrl: string;
}

/** An item as its source returned it. Its fields are validated when it is stored. */
export interface FetchedItem extends ItemLink {
  author?: string;
  authorHandle?: string;
  avatarUrl?: string;
  text?: string;
  shortLinks?: ShortLink[];
  mediaUrl?: string;
  mediaAlt?: string;
  postedAt?: string;
  holdReason?: HoldReason;
}

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
}

/** Stored encrypted, and never sent to a client. */
export interface NetworkAccount extends Tokens {
  id: string;
  name: string;
  /** Meta's user token, where `accessToken` may be a Page token. */
  userToken?: string;
  /** Equal for accounts that one revocation would invalidate together. */
  consentKey?: string;
}

export interface ClientCredentials {
  clientId: string;
  clientSecret: string;
}

export interface OAuthClient {
  buildAuthorizeUrl(request: {
    redirectUri: string;
    state: string;
    codeChallenge: string;
  }): string;
  /** Returns each account that the user could connect. */
  exchangeCode(request: {
    redirectUri: string;
    code: string;
    codeVerifier: string;
  }): Promise<NetworkAccount[]>;
  refreshTokens?(refreshToken: string): Promise<Tokens>;
  revokeTokens(account: NetworkAccount): Promise<unknown>;
}

/** State that an adapter keeps between reads of one source. */
export type SourceCursor = Partial<Record<string, string>>;

export interface SourceRequest {
  /** The part of a source key after the network, or a feed URL. */
  target: string;
  /** Null for the first read, which takes one page. */
  cursor: SourceCursor | null;
  /** The read budget. Only X applies it. */
  maxItems: number;
}

export interface SourceResult {
  /** Newest first. They may include items that an earlier read returned. */
  items: FetchedItem[];
  cursor: SourceCursor;
  /** Set when response headers show that the rate limit is exhausted. */
  retryAfterMs?: number;
}

/** Every method rejects with a `NetworkError`, or with a `TypeError` for a response of the wrong shape. */
export interface NetworkAdapter {
  oauth: OAuthClient;
  pollIntervalMs: number;
  readSource(
    account: NetworkAccount,
    request: SourceRequest,
  ): Promise<SourceResult>;
  /** `account` is null without a working connection. */
  lookUpLink?(
    account: NetworkAccount | null,
    link: ItemLink,
  ): Promise<FetchedItem>;
}

/** The adapter of a network whose API can look up anyone's post by id. */
export interface VerifyingAdapter extends NetworkAdapter {
  /** How often an item on a live blog is checked for deletion. */
  verifyIntervalMs: number;
  /** Returns those of `links` (at most 50) that the network reports as deleted or private. */
  findDeleted<Link extends ItemLink>(
    account: NetworkAccount | null,
    links: Link[],
  ): Promise<Link[]>;
}

export interface PublishedPost {
  externalId: string;
  url: string;
}

export interface Publisher {
  /** Returns the media id. The photo stays invisible until a post uses it. */
  uploadPhoto(account: NetworkAccount, jpeg: Blob): Promise<string>;
  /** `text` already ends with `link`. */
  createPost(
    account: NetworkAccount,
    post: { text: string; link: string; mediaIds: string[] },
  ): Promise<PublishedPost>;
  /** Finds the account's own post that was made after `since` and contains `marker`. */
  findPost(
    account: NetworkAccount,
    marker: string,
    since: Date,
  ): Promise<PublishedPost | undefined>;
  deletePost(account: NetworkAccount, externalId: string): Promise<unknown>;
}

/** `unknown` covers every failure that says nothing about the link, such as a timeout or a 5xx. */
export type LinkStatus = 'found' | 'missing' | 'unknown';

/** The outbound clients of one server process. */
export interface SocialClients {
  endpoints: NetworkEndpoints;
  configuredNetworks: ConnectionNetwork[];
  adapters: {
    twitter: VerifyingAdapter;
    facebook: VerifyingAdapter;
    instagram: NetworkAdapter;
    youtube: VerifyingAdapter;
  };
  linkCheckers: Record<
    'news' | 'facebook' | 'instagram',
    (permalink: string) => Promise<LinkStatus>
  >;
  publishers: Record<CrossPostNetwork, Publisher>;
  fetchGuarded: GuardedFetch;
  parseFeed: FeedParser;
  refreshMutex: KeyedMutex;
}
