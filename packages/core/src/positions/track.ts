import { partition } from 'es-toolkit';
import type { Shipment } from '../shipments/shipment';
import {
  forecastAtPosition,
  forecastAtStart,
  forecastAtStopEvent,
  retractDeparture,
  type Forecast,
  type ForecastUpdate,
} from '../tracking/forecast';
import type { Ping } from '../tracking/ping';
import { filterPings, type FilteredPings, type PingMemory } from '../tracking/ping-filter';
import { DAY_MS } from '../values/instant';
import type { PositionEvent } from './position-event';
import { POSITIONS_KEPT_DAYS } from './position-ping';
import { driverAt, type TrackedTrip } from './tracked-trip';

/** Where a started trip's truck is and when it will arrive. */
export interface Track extends PingMemory {
  shipmentId: string;
  trip: TrackedTrip;
  /** Null once the trip has ended. */
  forecast: Forecast | null;
}

export interface Estimate extends Pick<PositionEvent, 'eta' | 'stopEtas'> {
  track: Track;
  /** Set when a slip is to be announced. */
  slipMinutes: number | null;
}

/** The track once a shipment has changed: planned at the start, and again at each stop event. */
export function estimateAtChange(
  { id: shipmentId, stops }: Shipment,
  trip: TrackedTrip,
  before?: Track,
): Estimate {
  const { latest = null, doubted = null, forecast = null } = before ?? {};
  const track = { shipmentId, trip, latest, doubted };
  if (trip.deliveredAt) return estimateOf(track, null);

  const start = forecastAtStart(stops, trip.startedAt);
  if (stops.some(({ status }) => status !== 'pending')) {
    return estimateOf(track, forecastAtStopEvent(forecast ?? start.forecast, stops, latest));
  }
  return estimateOf(track, forecast && latest ? forecastAtPosition(forecast, latest) : start);
}

/** A driver's pings count for their own shifts, and a tracker's (no driver) for the whole trip. */
export function filterForTrack(
  { trip, latest, doubted }: Track,
  pings: readonly Ping[],
  { driverId, now }: { driverId: string | null; now: string },
): FilteredPings {
  const [onDuty, offDuty] = partition(
    pings,
    ({ at }) => !driverId || driverAt(trip, at) === driverId,
  );
  const expiredUntil = Date.parse(now) - POSITIONS_KEPT_DAYS * DAY_MS;
  const startedAt = Math.max(Date.parse(trip.startedAt), expiredUntil);
  const { deliveredAt } = trip;

  const filtered = filterPings(onDuty, { startedAt, deliveredAt, latest, doubted }, now);
  for (const ping of offDuty) filtered.rejected.push({ ping, reason: 'outside_trip' });
  return filtered;
}

export function estimateAtPings(
  before: Track,
  { kept, retracted, latest, doubted }: FilteredPings,
): Estimate {
  const forecast =
    before.forecast && setOutFrom(retractDeparture(before.forecast, retracted), kept[0]);
  return estimateOf(
    { ...before, latest, doubted },
    forecast && latest && forecastAtPosition(forecast, latest),
  );
}

/** A trip's first batch may span hours. Its oldest ping makes the plan, but only its newest slips. */
function setOutFrom(forecast: Forecast, oldest: Ping | undefined): Forecast {
  if (!forecast.awaitsFirstPosition || !oldest) return forecast;
  const update = forecastAtPosition(forecast, oldest);
  return update.slipMinutes ? forecast : update.forecast;
}

function estimateOf(track: Omit<Track, 'forecast'>, update: ForecastUpdate | null): Estimate {
  const { forecast = null, eta = null, arrivals = [], slipMinutes = null } = update ?? {};
  const stopEtas = Object.fromEntries(arrivals.map((arrival) => [arrival.stopId, arrival.eta]));
  return { track: { ...track, forecast }, eta, stopEtas, slipMinutes };
}

/** The owner hears it too, so it carries no speed. */
export function positionEventOf({ track, eta, stopEtas }: Estimate): PositionEvent {
  const { shipmentId: id, latest } = track;
  const position = latest && { lat: latest.lat, lng: latest.lng, at: latest.at };
  return { topic: 'position', id, position, eta, stopEtas };
}
