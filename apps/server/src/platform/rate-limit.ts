import { hash } from 'node:crypto';
import { MINUTE_MS, Refusal } from '@wayload/core';
import type { Request } from 'express';
import { networkOf } from './network-of';

export const DEFAULT_REQUESTS_PER_MINUTE = 12_000;

export interface RateLimiter {
  /** Throws `rate_limited` once the caller has exceeded the limit. */
  countRequest(callerKey: string): void;
}

/**
 * Counters are kept in memory, per process, so counting a request needs no query. All callers share
 * one fixed window, because an expiry timer for each of 100,000 drivers would take 50 MB.
 */
export function createRateLimiter(requestsPerMinute: number): RateLimiter {
  const requestCounts = new Map<string, number>();
  let windowEndMs = 0;

  return {
    countRequest(callerKey) {
      const nowMs = performance.now();
      if (nowMs >= windowEndMs) {
        requestCounts.clear();
        windowEndMs = nowMs + MINUTE_MS;
      }

      const requestCount = (requestCounts.get(callerKey) ?? 0) + 1;
      requestCounts.set(callerKey, requestCount);
      if (requestCount > requestsPerMinute) {
        throw new Refusal('rate_limited', {
          reason: { key: 'problems.tooManyRequests', values: { limit: requestsPerMinute } },
          retryAfterSeconds: Math.ceil((windowEndMs - nowMs) / 1000),
        });
      }
    },
  };
}

/** Returns undefined unless the request's path holds a tracker secret. */
export function getTrackerKey(request: Request): string | undefined {
  const { secret } = request.params;
  return secret ? `tracker:${hash('sha256', String(secret), 'base64url')}` : undefined;
}

/** An office or a mobile network shares one IP address, so it is only the fallback key. */
export function getNetworkKey(request: Request): string {
  return `network:${networkOf(request.ip ?? '')}`;
}
