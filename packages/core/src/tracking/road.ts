import { sumBy } from 'es-toolkit';
import { distanceKm, type Coordinates } from '../values/geo';
import { MINUTE_MS } from '../values/instant';
import type { RouteStop } from './route-stop';

/** Roads are about this much longer than the great circle. */
const ROAD_FACTOR = 1.3;
const AVERAGE_SPEED_KMH = 70;

export function roadKm(from: Coordinates, to: Coordinates): number {
  return distanceKm(from, to) * ROAD_FACTOR;
}

export function routeKm(places: readonly Coordinates[]): number {
  return sumBy(places, (place, index) => roadKm(places[index - 1] ?? place, place));
}

/** From the truck through every stop that it hasn't reached. */
export function roadKmToGo(
  stops: readonly Pick<RouteStop, 'lat' | 'lng' | 'status'>[],
  position: Coordinates,
): number {
  return routeKm([position, ...stops.filter(({ status }) => status === 'pending')]);
}

/** Time at the wheel, to the minute. */
export function drivingMsBetween(from: Coordinates, to: Coordinates): number {
  return Math.round((roadKm(from, to) / AVERAGE_SPEED_KMH) * 60) * MINUTE_MS;
}
