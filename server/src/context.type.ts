import type { LiveService } from './live/live.type';
import type { Routers } from './platform/express-app';
import type { Platform } from './platform/platform.type';
import type { RateLimiter } from './platform/rate-limiter';
import type { PostExtension } from './posts/post-extension.type';
import type { SocialClients } from './social/networks/network.type';

/** The first parameter of every feature's functions. */
export interface AppContext extends Platform, Routers {
  live: LiveService;
  social: SocialClients;
  postExtensions: PostExtension[];
  userRateLimiter: RateLimiter;
}
