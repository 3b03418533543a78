import { isoOf, MINUTE_MS } from '../values/instant';

/**
 * How far a device's clock is behind the server's. Whole minutes only, so that a slow network
 * never moves the times from a clock that is right.
 */
export function clockLagMs(deviceTime: string | undefined, now: string): number {
  const lag = Date.parse(now) - Date.parse(deviceTime?.startsWith('20') ? deviceTime : now);
  return Math.round(lag / MINUTE_MS) * MINUTE_MS || 0;
}

export function onServerClock(deviceInstant: string, lagMs: number): string {
  return lagMs === 0 ? deviceInstant : isoOf(Date.parse(deviceInstant) + lagMs);
}

/** When a reported action happened. One still dated in the future counts as now. */
export function happenedAt(
  reported: string | null | undefined,
  { now, clockLagMs: lagMs = 0 }: { now: string; clockLagMs?: number },
): string {
  const corrected = reported ? onServerClock(reported, lagMs) : now;
  return corrected < now ? corrected : now;
}
