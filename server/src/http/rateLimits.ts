import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import type { AppContext } from '../context';
import { hashToken } from '../ids';
import { ApiError } from './errors';

export interface RateLimit {
  /** Unique among the limiters. */
  name: string;
  /** Requests per key and window, before RATE_LIMIT_MULTIPLIER. */
  points: number;
  durationSeconds: number;
}

export interface RateLimiter {
  /** Counts one request, or refuses it with 429. Call it before the work, so that parallel requests count. */
  consume(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

export function createTooManyRequestsError(code: string, retryAfterSeconds: number): ApiError {
  return new ApiError(429, code, `Too many requests. Retry in ${retryAfterSeconds} s.`, {
    'retry-after': String(retryAfterSeconds),
  });
}

/** Returns a fixed-window limiter. Its counters are in PostgreSQL, so all API processes share them. */
export function createRateLimiter({ config, dataSource }: AppContext, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: Math.ceil(limit.points * config.RATE_LIMIT_MULTIPLIER),
    duration: limit.durationSeconds,
  });

  // Keys are hashed to bound their length and to keep addresses out of the table.
  return {
    async consume(key) {
      try {
        await limiter.consume(hashToken(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw createTooManyRequestsError('rate_limited', Math.ceil(rejection.msBeforeNext / 1000));
      }
    },
    async reset(key) {
      await limiter.delete(hashToken(key));
    },
  };
}

/** Returns the client's IPv4 address, or its /64 prefix, since one IPv6 subscriber has a whole /64. */
export function getAddressKey({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

export async function pruneRateLimits(dataSource: DataSource): Promise<void> {
  await dataSource.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
