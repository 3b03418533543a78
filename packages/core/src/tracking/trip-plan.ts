import { minBy } from 'es-toolkit';
import type { Coordinates } from '../values/geo';
import {
  drive,
  OVERRUN_MS,
  restedAt,
  waitUntil,
  waysToWait,
  workOnSite,
  type DriverClock,
  type Pause,
} from './driving-hours';
import type { Ping } from './ping';
import { drivingMsBetween } from './road';
import type { RouteStop } from './route-stop';
import { tripSoFar, type Departure } from './trip-so-far';

/** Plain JSON. Times are epoch milliseconds, so that weighing a position parses none. */
export interface TripPlan {
  departure: Departure;
  /** The departure or the latest stop event. An older position says nothing new. */
  madeAt: number;
  /** Whether the truck had already reached the first leg's stop, at `madeAt`. */
  isOnSite: boolean;
  legs: PlannedLeg[];
}

/** The drive to one open stop. */
export interface PlannedLeg extends Call {
  drivingMs: number;
  pauses: PlannedPause[];
  eta: number;
  /** When the window opens, or later if the driver stays on to complete a pause. */
  readyAt: number;
}

interface Call extends Coordinates {
  stopId: string;
  opensAt: number;
  closesAt: number;
}

interface PlannedPause {
  lengthMs: number;
  /** With no more than this much driving to go, the truck has left the pause behind. */
  behindAtMs: number;
}

/** Plans the open stops in their booked order, from the latest stop event or the departure. */
export function planTrip(stops: readonly RouteStop[], departure: Departure): TripPlan {
  const { driver, place, onSite } = tripSoFar(stops, departure);
  const pending = stops.filter(({ status }) => status === 'pending');
  const calls = (onSite ? [onSite, ...pending] : pending).map(callAt);
  return {
    departure,
    madeAt: driver.at,
    isOnSite: onSite !== undefined,
    legs: planLegs(calls, driver, place),
  };
}

/** The same trip, setting out from this position. For use before any stop event. */
export function planFromPosition({ legs }: TripPlan, { lat, lng, at }: Ping): TripPlan {
  const from = { lat, lng };
  const madeAt = Date.parse(at);
  return {
    departure: { at, from },
    madeAt,
    isOnSite: false,
    legs: planLegs(legs, restedAt(madeAt), from),
  };
}

function callAt({ id, lat, lng, windowFrom, windowTo }: RouteStop): Call {
  return { stopId: id, lat, lng, opensAt: Date.parse(windowFrom), closesAt: Date.parse(windowTo) };
}

function planLegs(calls: Call[], setsOut: DriverClock, from?: Coordinates): PlannedLeg[] {
  let driver = setsOut;

  return calls.map((call, index) => {
    const drivingMs = drivingMsBetween(calls[index - 1] ?? from ?? call, call);
    const { arrival, pauses } = drive(driver, drivingMs);
    const ready = bestWait(arrival, call, drivingMsBetween(call, calls[index + 1] ?? call));
    driver = workOnSite(ready);

    const eta = Math.max(arrival.at, call.opensAt);
    const readyAt = ready.at > eta ? ready.at : call.opensAt;
    return { ...call, drivingMs, pauses: pauses.map(withLeeway), eta, readyAt };
  });
}

/** Stretches a wait that is already half a pause, if the window allows and the next stop gains. */
function bestWait(arrival: DriverClock, call: Call, onwardMs: number): DriverClock {
  const latest = Math.min(call.closesAt, call.opensAt + (call.opensAt - arrival.at));
  const choices = waysToWait(arrival, call.opensAt).filter(({ at }) => at <= latest);
  return (
    minBy(choices, (ready) => drive(workOnSite(ready), onwardMs).arrival.at) ??
    waitUntil(arrival, call.opensAt)
  );
}

/** No driver parks on the planned spot. One who is a little past it has the pause still to take. */
function withLeeway({ lengthMs, toGoMs }: Pause): PlannedPause {
  return { lengthMs, behindAtMs: toGoMs - Math.min(OVERRUN_MS, lengthMs, toGoMs / 2) };
}
