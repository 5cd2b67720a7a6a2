import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './httpError.ts';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimit {
  requestCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one request for key. Throws a 429 HttpError if that exceeds the limit. */
  countRequest: (key: string) => Promise<void>;
}

/** Counters are in PostgreSQL, so limiters with the same name share them across replicas. */
export function createRateLimiter(pool: pg.Pool, name: string, limit: RateLimit): RateLimiter {
  const { requestCount, windowSeconds } = limit;
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: requestCount,
    duration: windowSeconds,
    // A key that is over its limit costs no further query until its window ends.
    inMemoryBlockOnConsumed: requestCount + 1,
  });
  return {
    async countRequest(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `The limit of ${requestCount} requests in ${windowSeconds} s is exceeded`;
        throw new HttpError(429, 'rate_limited', message, Math.ceil(rejection.msBeforeNext / 1000));
      }
    },
  };
}
