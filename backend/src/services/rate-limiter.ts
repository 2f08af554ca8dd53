import { createHash } from 'node:crypto';

import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../errors';

/** Each limit allows `points` events per `duration` seconds. */
export const RATE_LIMITS = {
  requestsPerAccount: { points: 30_000, duration: secondsInMinute },
  // High because mobile carriers put many users behind one IP address.
  signInsPerIpAddress: { points: 600, duration: secondsInMinute },
  passwordAttemptsPerEmail: { points: 10, duration: 15 * secondsInMinute },
  codesPerEmailHourly: { points: 6, duration: secondsInHour },
  codesPerEmailDaily: { points: 15, duration: secondsInDay },
  uploadsPerAccount: { points: 1000, duration: secondsInDay },
  extractionsPerAccount: { points: 1000, duration: secondsInHour },
};

type LimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Throws a 429 ApiError when `subject` has exceeded the limit. */
  consume: (name: LimitName, subject: string, points?: number) => Promise<void>;
  refund: (name: LimitName, subject: string) => Promise<void>;
  reset: (name: LimitName, subject: string) => Promise<void>;
}

/** Counters are keyed by hash, so the table holds no email or IP address. */
export function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('hex');
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const storage = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  };
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({ ...storage, ...limit, keyPrefix: name }),
    ]),
  ) as Record<LimitName, RateLimiterPostgres>;

  return {
    consume: async (name, subject, points) => {
      try {
        await limiters[name].consume(hashSubject(subject), points);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
        throw new ApiError(
          429,
          'rate_limited',
          `Rate limit ${name} exceeded. Retry in ${retryAfterSeconds} seconds.`,
          retryAfterSeconds,
        );
      }
    },
    refund: async (name, subject) => {
      await limiters[name].reward(hashSubject(subject));
    },
    reset: async (name, subject) => {
      await limiters[name].delete(hashSubject(subject));
    },
  };
}
