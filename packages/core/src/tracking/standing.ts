import { takeRightWhile } from 'es-toolkit';
import { distanceKm, type Coordinates } from '../values/geo';
import type { Ping } from './ping';

const NEAR_STOP_KM = 0.5;
/** Two fixes of a parked truck, each 100 m out, can lie this far apart. */
const JITTER_KM = 0.25;
export const MANOEUVRING_KMH = 10;
/** A little under the minute between two pings. */
const STANDSTILL_MS = 50_000;

/**
 * Whether the truck has come to a halt since it last came near the stop (pings oldest first).
 * Once true it stays so until the truck leaves, so jitter and shunting prompt only once.
 */
export function isStandingAt(stop: Coordinates, recentPings: readonly Ping[]): boolean {
  const nearby = takeRightWhile(recentPings, (ping) => distanceKm(ping, stop) <= NEAR_STOP_KM);
  // Speed can only rule a halt out: Android reports an unknown speed as 0.
  const slow = nearby.filter(({ speedKmh }) => (speedKmh ?? 0) <= MANOEUVRING_KMH);
  return slow.some((earlier) => slow.some((later) => stoodBetween(earlier, later)));
}

function stoodBetween(earlier: Ping, later: Ping): boolean {
  const elapsedMs = Date.parse(later.at) - Date.parse(earlier.at);
  return elapsedMs >= STANDSTILL_MS && distanceKm(earlier, later) <= JITTER_KM;
}
