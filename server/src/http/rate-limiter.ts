import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { SECONDS_PER_HOUR } from '../clock.js';
import type { Config } from '../config.js';
import { ApiError } from '../errors.js';

const REQUESTS_PER_MINUTE = 600;

export function createRateLimiter(config: Config, pool: Pool) {
  const createHourlyLimiter = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points: points * config.RATE_LIMIT_MULTIPLIER,
      duration: SECONDS_PER_HOUR,
    });
  const limiters = {
    request: new RateLimiterMemory({
      points: REQUESTS_PER_MINUTE * config.RATE_LIMIT_MULTIPLIER,
      duration: 60,
    }),
    signIn: createHourlyLimiter('signIn', 120),
    matchRequest: createHourlyLimiter('matchRequest', 240),
    thread: createHourlyLimiter('thread', 30),
    post: createHourlyLimiter('post', 30),
    report: createHourlyLimiter('report', 30),
    upload: createHourlyLimiter('upload', 120),
  };

  return {
    /**
     * Counts one `action` for `key`, a user id or an IP hash, and throws `rate_limited` past the
     * limit. It takes a pooled connection, so call it outside transactions.
     */
    async consume(action: keyof typeof limiters, key: string): Promise<void> {
      try {
        await limiters[action].consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const seconds = Math.ceil(error.msBeforeNext / 1000);
        throw new ApiError('rate_limited', `The ${action} limit resets in ${seconds} s.`);
      }
    },
  };
}

export type RateLimiter = ReturnType<typeof createRateLimiter>;
