import { MINUTE } from '@pressrow/contract/time';
import type { Request } from 'express';
import { createKeyedMutex } from '../platform/concurrency';
import type { Database } from '../platform/database';
import {
  createSharedRateLimiter,
  type RateLimiter,
} from '../platform/rate-limiter';
import { getClientAddress } from '../platform/request';

/** Runs `attempt` and counts it against the limits only if it throws. `account` is omitted for a mailed code. */
type LimitFailedAttempts = <Result>(
  request: Request,
  attempt: () => Promise<Result>,
  account?: string,
) => Promise<Result>;

export function createAttemptLimiter(db: Database): LimitFailedAttempts {
  function createLimiter(name: string, maxCount: number): RateLimiter {
    return createSharedRateLimiter(db, {
      name,
      maxCount,
      windowMs: 15 * MINUTE,
      message: 'Too many attempts. Try again in a few minutes',
    });
  }
  const byAddress = createLimiter('attempt-address', 300);
  const byAccountAndAddress = createLimiter('attempt-account-address', 10);
  // Higher than the limit above, so that one address cannot lock an account for its owner.
  const byAccount = createLimiter('attempt-account', 100);
  // An attempt is counted before it runs, so parallel correct ones would otherwise reach the limit.
  const mutex = createKeyedMutex();

  return (request, attempt, account) => {
    const address = getClientAddress(request);
    const accountAndAddress = `${account} ${address}`;
    const counters = [{ limiter: byAddress, key: address }];
    if (account) {
      counters.unshift({
        limiter: byAccountAndAddress,
        key: accountAndAddress,
      });
      counters.push({ limiter: byAccount, key: account });
    }
    return mutex.runExclusive(accountAndAddress, async () => {
      for (const { limiter, key } of counters) await limiter.consume(key);
      const result = await attempt();
      for (const { limiter, key } of counters) await limiter.refund(key);
      return result;
    });
  };
}
