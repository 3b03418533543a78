import { HOUR_MS, isoOf } from '../values/instant';
import type { TypedStop } from './typed-booking';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

/**
 * The end of a typed window after its start changed from `previousStart`. A start on an earlier
 * date or past the end moves the window and keeps its duration. Any other start resizes it.
 */
export function adjustWindowEnd(
  { windowFrom, windowTo }: Pick<TypedStop, 'windowFrom' | 'windowTo'>,
  previousStart: string,
): string {
  if (!windowFrom) return windowTo;
  if (!windowTo) return addDuration(windowFrom, DEFAULT_DURATION_MS);
  if (!previousStart || previousStart >= windowTo) return windowTo;

  const isResize = getDate(windowFrom) >= getDate(previousStart) && windowFrom < windowTo;
  const durationMs = parseWallClock(windowTo) - parseWallClock(previousStart);
  return isResize ? windowTo : addDuration(windowFrom, durationMs);
}

function getDate(wallClock: string): string {
  return wallClock.slice(0, 'YYYY-MM-DD'.length);
}

function parseWallClock(wallClock: string): number {
  return Date.parse(`${wallClock}:00Z`);
}

function addDuration(wallClock: string, durationMs: number): string {
  return isoOf(parseWallClock(wallClock) + durationMs).slice(0, wallClock.length);
}
