import type { Coordinates } from '../values/geo';
import {
  haveDriven,
  restedAt,
  TIME_ON_SITE_MS,
  waitUntil,
  workOnSite,
  type DriverClock,
} from './driving-hours';
import { drivingMsBetween } from './road';
import type { RouteStop } from './route-stop';

export interface Departure {
  at: string;
  /** The first position. Without one, the truck is taken to be at the first stop. */
  from?: Coordinates;
}

interface TripSoFar {
  /** As of the latest stop event, or else of the departure. */
  driver: DriverClock;
  place?: Coordinates;
  /** The stop that the truck has reached and not finished. */
  onSite?: RouteStop;
}

/**
 * Replays the stop events in the order in which they happened. A new plan starts from the hours
 * that they used up: with a rested driver it would lose the night's rest and then call it a delay.
 */
export function tripSoFar(stops: readonly RouteStop[], departure: Departure): TripSoFar {
  let trip: TripSoFar = { driver: restedAt(Date.parse(departure.at)), place: departure.from };

  for (const { stop, arrivedAt, lastEventAt } of visitsOf(stops)) {
    const arrival = haveDriven(trip.driver, drivingMsBetween(trip.place ?? stop, stop), arrivedAt);
    trip =
      stop.status === 'done'
        ? { driver: haveWorked(arrival, stop, lastEventAt), place: stop }
        : { driver: haveArrived(arrival, stop, arrivedAt), place: stop, onSite: stop };
  }
  return trip;
}

function visitsOf(stops: readonly RouteStop[]) {
  return stops
    .flatMap((stop) => {
      const lastEvent = stop.doneAt ?? stop.arrivedAt;
      if (!lastEvent) return [];
      const arrivedAt = Date.parse(stop.arrivedAt ?? lastEvent);
      return { stop, arrivedAt, lastEventAt: Date.parse(lastEvent) };
    })
    .sort((a, b) => a.lastEventAt - b.lastEventAt);
}

/** Standing outside the gate and waiting inside it for the window are one pause. */
function haveArrived(arrival: DriverClock, stop: RouteStop, arrivedAt: number): DriverClock {
  return { ...waitUntil(arrival, Math.max(arrivedAt, Date.parse(stop.windowFrom))), at: arrivedAt };
}

/** Time that neither driving nor the work accounts for was spent waiting. */
function haveWorked(arrival: DriverClock, stop: RouteStop, doneAt: number): DriverClock {
  const opensAt = Math.min(Date.parse(stop.windowFrom), doneAt);
  const waited = waitUntil(arrival, Math.max(opensAt, doneAt - TIME_ON_SITE_MS));
  return { ...workOnSite(waited), at: doneAt };
}
