import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import type { OAuthServer } from './oauth-server';
import type { PostStore } from './post-store';

export interface StandInState extends PostStore, OAuthServer {
  /** Networks whose API answers with its rate-limit error. */
  rateLimitedNetworks: Set<ConnectionNetwork>;
  getImageUrl(seed: string): string;
  getArticleUrl(postId: string): string;
  getFeedUrl(handle: string): string;
}
