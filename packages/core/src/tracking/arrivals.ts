import { sumBy } from 'es-toolkit';
import { distanceKm } from '../values/geo';
import { isoOf } from '../values/instant';
import { TIME_ON_SITE_MS } from './driving-hours';
import { earliestArrivals } from './earliest-arrivals';
import type { Ping } from './ping';
import { drivingMsBetween } from './road';
import type { PlannedLeg, TripPlan } from './trip-plan';

export interface StopEta {
  stopId: string;
  /** Never before the window opens, unless the truck is already there. */
  eta: string;
}

/** Beyond this the truck has left, whatever was tapped. Ports are large, and pins approximate. */
const SITE_RADIUS_KM = 5;

/** The ETA of each open stop in driving order: the plan's, bounded by the latest position. */
export function estimateArrivals(plan: TripPlan, position?: Ping | null): StopEta[] {
  const isNews = position && Date.parse(position.at) >= plan.madeAt;
  const etas = isNews ? boundedEtas(plan, position) : [];

  return plan.legs.map(({ stopId, eta }, index) => ({
    stopId,
    eta: isoOf(plan.isOnSite && index === 0 ? plan.madeAt : (etas[index] ?? eta)),
  }));
}

function boundedEtas({ legs, isOnSite, madeAt }: TripPlan, position: Ping): number[] {
  const now = Date.parse(position.at);
  const site = isOnSite ? legs[0] : undefined;
  if (!site) return bound(startingFrom(position, legs), now);

  return distanceKm(position, site) <= SITE_RADIUS_KM
    ? bound(legs, Math.max(madeAt, now - TIME_ON_SITE_MS)) // Work that overruns may end any moment.
    : [madeAt, ...bound(startingFrom(position, legs.slice(1)), now)];
}

function startingFrom(position: Ping, legs: PlannedLeg[]): PlannedLeg[] {
  return legs.map((leg, index) =>
    index === 0 ? { ...leg, drivingMs: drivingMsBetween(position, leg) } : leg,
  );
}

/**
 * Positions don't tell which pauses were taken, so the plan stands until it can't be true: it is
 * later than taking every pause still ahead, or sooner than a fully rested driver could manage.
 */
function bound(legs: PlannedLeg[], departsAt: number): number[] {
  const earliest = earliestArrivals(legs, departsAt);
  let leavesAt = departsAt;

  return legs.map((leg, index) => {
    const latest = leavesAt + leg.drivingMs + pausesAheadMs(leg);
    leavesAt = Math.max(latest, leg.readyAt) + TIME_ON_SITE_MS;
    return Math.max(Math.min(leg.eta, latest), earliest[index] ?? leg.opensAt);
  });
}

function pausesAheadMs({ pauses, drivingMs }: PlannedLeg): number {
  return sumBy(pauses, ({ lengthMs, behindAtMs }) => (drivingMs > behindAtMs ? lengthMs : 0));
}
