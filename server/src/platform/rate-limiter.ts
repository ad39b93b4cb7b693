import { SECOND } from '@pressrow/contract/time';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { hashToken } from './crypto';
import { rethrowDatabaseError, type Database } from './database';
import { RateLimitError } from './http-error';

interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Shown to the user with the 429. */
  message: string;
}

export interface RateLimiter {
  /** Counts one use of `key`, or throws a 429. */
  consume(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}

export const RATE_LIMIT_CLEANUP_SQL =
  'DELETE FROM rate_limits WHERE to_timestamp(expire / 1000) < $1';

function toLimiterOptions({
  name,
  maxCount,
  windowMs,
}: RateLimit): IRateLimiterOptions {
  return { keyPrefix: name, points: maxCount, duration: windowMs / SECOND };
}

/** Keys are hashed, so that no e-mail or IP address is stored. */
function wrapLimiter(
  limiter: RateLimiterAbstract,
  message: string,
): RateLimiter {
  const hashKey = (key: string): string => hashToken(key).toString('base64');
  return {
    async consume(key) {
      await limiter.consume(hashKey(key)).catch((rejection: unknown) => {
        if (rejection instanceof RateLimiterRes)
          throw new RateLimitError(message, rejection.msBeforeNext);
        rethrowDatabaseError(rejection);
      });
    },
    async refund(key) {
      await limiter.reward(hashKey(key)).catch(rethrowDatabaseError);
    },
  };
}

/** Counts across all server processes, at the cost of one query for each use. */
export function createSharedRateLimiter(
  { pool }: Database,
  limit: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    ...toLimiterOptions(limit),
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  return wrapLimiter(limiter, limit.message);
}

/** Counts in this process's memory only. */
export function createLocalRateLimiter(limit: RateLimit): RateLimiter {
  return wrapLimiter(
    new RateLimiterMemory(toLimiterOptions(limit)),
    limit.message,
  );
}
