import { hash } from 'node:crypto';
import { MINUTE_MS, Refusal } from '@wayload/core';
import type { Request } from 'express';
import { networkOf } from './network-of';

export const DEFAULT_REQUESTS_PER_MINUTE = 12_000;

export interface RateLimiter {
  /** Throws `rate_limited` once the caller has exceeded the limit. */
  countRequest(request: Request, userId?: string): void;
}

/**
 * Counters are kept in memory, per process, so counting a request needs no query. All callers share
 * one fixed window, because an expiry timer for each of 100,000 drivers would take 50 MB.
 */
export function createRateLimiter(requestsPerMinute: number): RateLimiter {
  const requestCounts = new Map<string, number>();
  let windowEndMs = 0;

  return {
    countRequest(request, userId) {
      const nowMs = performance.now();
      if (nowMs >= windowEndMs) {
        requestCounts.clear();
        windowEndMs = nowMs + MINUTE_MS;
      }

      const key = getCallerKey(request, userId);
      const requestCount = (requestCounts.get(key) ?? 0) + 1;
      requestCounts.set(key, requestCount);
      if (requestCount > requestsPerMinute) {
        throw new Refusal('rate_limited', {
          reason: { key: 'problems.tooManyRequests', values: { limit: requestsPerMinute } },
          retryAfterSeconds: Math.ceil((windowEndMs - nowMs) / 1000),
        });
      }
    },
  };
}

/** An office or a mobile network shares one IP address, so it is only the fallback key. */
function getCallerKey(request: Request, userId: string | undefined): string {
  if (userId) return userId;
  const trackerSecret = request.params.secret;
  if (trackerSecret) return `tracker:${hash('sha256', String(trackerSecret), 'base64url')}`;
  return `network:${networkOf(request.ip ?? '')}`;
}
