import { isoOf, MINUTE_MS } from '../values/instant';
import { earliestArrivals } from './earliest-arrivals';
import { drivingMsBetween } from './road';
import type { StopWindow } from './route-stop';

export interface UnreachableWindow {
  /** The stop's place in the list. */
  index: number;
  earliestArrival: string;
}

/** Whole minutes past the window's end, or 0 when on time. */
export function minutesLate(eta: string, windowTo: string): number {
  return Math.max(0, Math.floor((Date.parse(eta) - Date.parse(windowTo)) / MINUTE_MS));
}

/** The windows that one driver misses even if rested and at the first stop as it opens. */
export function unreachableWindows(stops: readonly StopWindow[]): UnreachableWindow[] {
  const legs = stops.map((stop, index) => ({
    drivingMs: drivingMsBetween(stops[index - 1] ?? stop, stop),
    opensAt: Date.parse(stop.windowFrom),
  }));
  const arrivals = earliestArrivals(legs, legs[0]?.opensAt ?? 0);

  return stops.flatMap(({ windowTo }, index) => {
    const arrival = arrivals[index] ?? 0;
    return arrival > Date.parse(windowTo) ? { index, earliestArrival: isoOf(arrival) } : [];
  });
}
