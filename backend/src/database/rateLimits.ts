import type pg from 'pg';
import { type RateLimiterAbstract, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../core/errors';
import { computeSha256 } from '../core/secrets';

export interface RateLimit {
  name: string;
  points: number;
  seconds: number;
}

/** Counters shared by all API instances. They use their own connection: call them outside a transaction. */
export interface RateLimits {
  consume(limit: RateLimit, key: string): Promise<void>;
  refund(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
}

export async function consumeOrThrow(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new AppError('rate_limited', `Rate limit exceeded; retry after ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}

export function createRateLimits(pool: pg.Pool): RateLimits {
  const limiters = new Map<string, RateLimiterPostgres>();

  function getLimiter({ name, points, seconds }: RateLimit): RateLimiterPostgres {
    const limiter =
      limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points,
        duration: seconds,
      });
    limiters.set(name, limiter);
    return limiter;
  }

  return {
    consume: (limit, key) => consumeOrThrow(getLimiter(limit), computeSha256(key)),
    refund: async (limit, key) => void (await getLimiter(limit).reward(computeSha256(key))),
    reset: async (limit, key) => void (await getLimiter(limit).delete(computeSha256(key))),
  };
}
