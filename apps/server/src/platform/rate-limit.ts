import { hash } from 'node:crypto';
import { Refusal } from '@wayload/core';
import type { Request } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { networkOf } from './network-of';

export const DEFAULT_REQUESTS_PER_MINUTE = 12_000;

export interface RateLimiter {
  /** Rejects with `rate_limited` once the caller has exceeded the limit. */
  countRequest(request: Request, userId?: string): Promise<unknown>;
}

/** Counters are kept in memory, per process, so counting a request needs no query. */
export function createRateLimiter(requestsPerMinute: number): RateLimiter {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  function refuseRequest({ msBeforeNext }: RateLimiterRes): never {
    throw new Refusal('rate_limited', {
      reason: { key: 'problems.tooManyRequests', values: { limit: requestsPerMinute } },
      retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
    });
  }

  return {
    countRequest: (request, userId) =>
      limiter.consume(getCallerKey(request, userId)).catch(refuseRequest),
  };
}

/** An office or a mobile network shares one IP address, so that is the key of last resort. */
function getCallerKey(request: Request, userId: string | undefined): string {
  if (userId) return `user:${userId}`;
  const trackerSecret = request.params.secret;
  if (trackerSecret) return `tracker:${hash('sha256', String(trackerSecret), 'base64url')}`;
  return `network:${networkOf(request.ip ?? '')}`;
}
