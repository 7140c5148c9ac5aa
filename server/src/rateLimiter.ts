import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';

import { computeHmac } from './crypto';
import type { Database } from './db/database';
import { rateLimitCounters } from './db/tables';
import { ProblemError } from './http/problem';

const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const defaultRateLimits = {
  codesPerAddressMinute: { maxCount: 1, windowSeconds: 60 },
  codesPerAddressHour: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  codesPerIp: { maxCount: 60, windowSeconds: HOUR_SECONDS },
  wrongCodesPerAddress: { maxCount: 10, windowSeconds: DAY_SECONDS },
  unknownInvitesPerUser: { maxCount: 10, windowSeconds: DAY_SECONDS },
  unknownInvitesPerIp: { maxCount: 50, windowSeconds: DAY_SECONDS },
};

export type RateLimits = typeof defaultRateLimits;

/** A limit, and the address, user id or IP address that it counts for. */
type Counter = [name: keyof RateLimits, subject: string];

export interface RateLimiter {
  /**
   * Adds one to each of `counters`, or to none if one is exceeded, which throws `rateLimited`.
   * Callers count first and refund later, so that concurrent requests cannot pass a limit together.
   */
  consume(...counters: Counter[]): Promise<{ refund: () => Promise<void> }>;
}

/** Keeps the counters in PostgreSQL, where all instances share them, keyed by HMAC. */
export function createRateLimiter(
  database: Database,
  rateLimits: RateLimits,
  authSecret: string,
): RateLimiter {
  const createLimiter = (name: keyof RateLimits) =>
    new RateLimiterDrizzle({
      storeClient: database,
      schema: rateLimitCounters,
      keyPrefix: name,
      points: rateLimits[name].maxCount,
      duration: rateLimits[name].windowSeconds,
      clearExpiredByTimeout: false,
    });

  return {
    async consume(...counters) {
      const consumed: { limiter: RateLimiterDrizzle; key: string }[] = [];
      const refund = async () => {
        await Promise.all(consumed.map(({ limiter, key }) => limiter.reward(key)));
      };
      try {
        for (const [name, subject] of counters) {
          const limiter = createLimiter(name);
          const key = computeHmac(authSecret, subject);
          consumed.push({ limiter, key });
          await limiter.consume(key);
        }
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        await refund();
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ProblemError('rateLimited', { retryAfterSeconds });
      }
      return { refund };
    },
  };
}
