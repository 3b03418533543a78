import { restedAt, waysToArrive, waysToWait, workOnSite, type DriverClock } from './driving-hours';

interface Leg {
  drivingMs: number;
  opensAt: number;
}

/** Bounds the work for each position on a trip with dozens of stops. */
const MOST_CHOICES = 8;

/**
 * How soon a fully rested driver could be served at each stop. Whether a wait is worth stretching
 * into a pause shows only later, so each choice is followed for as long as no other beats it.
 */
export function earliestArrivals(legs: readonly Leg[], departsAt: number): number[] {
  let drivers = [restedAt(departsAt)];

  return legs.map(({ drivingMs, opensAt }, index) => {
    const arrivals = drivers.flatMap((driver) => waysToArrive(driver, drivingMs));
    if (index < legs.length - 1) {
      drivers = unbeaten(arrivals.flatMap((driver) => waysToWait(driver, opensAt))).map(workOnSite);
    }
    return Math.max(opensAt, Math.min(...arrivals.map(({ at }) => at)));
  });
}

function unbeaten(drivers: DriverClock[]): DriverClock[] {
  let best: DriverClock[] = [];
  for (const driver of drivers) {
    if (best.some((rival) => isNoWorse(rival, driver))) continue;
    best = [...best.filter((rival) => !isNoWorse(driver, rival)), driver];
  }
  if (best.length <= MOST_CHOICES) return best;

  // Among the unbeaten, later means fresher, so the two ends are the ones worth keeping.
  best.sort((a, b) => a.at - b.at);
  return [...best.slice(0, MOST_CHOICES / 2), ...best.slice(-MOST_CHOICES / 2)];
}

function isNoWorse(a: DriverClock, b: DriverClock): boolean {
  return (
    a.at <= b.at &&
    a.drivenSinceBreak <= b.drivenSinceBreak &&
    a.drivenToday <= b.drivenToday &&
    a.onDutyToday <= b.onDutyToday
  );
}
