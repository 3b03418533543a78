import { MINUTE_MS } from '../values/instant';
import { estimateArrivals, type StopEta } from './arrivals';
import type { Ping } from './ping';
import type { RouteStop } from './route-stop';
import { planFromPosition, planTrip, type TripPlan } from './trip-plan';
import { minutesLate } from './windows';

/** What is stored for a running trip between one estimate and the next. Plain JSON. */
export interface Forecast {
  plan: TripPlan;
  announcedEta: string | null;
  /** True until a position or a stop event shows where the truck is. */
  awaitsFirstPosition: boolean;
}

export interface ForecastUpdate {
  /** The very object that was passed in, if there is nothing new to store. */
  forecast: Forecast;
  arrivals: StopEta[];
  /** The last open stop's. Null once every stop is done. */
  eta: string | null;
  /** Set when a slip is to be announced. */
  slipMinutes: number | null;
}

const SLIP_THRESHOLD_MINUTES = 30;

/** A first position this soon after "Start trip" belongs to the start, and is no slip. */
const FIRST_FIX_MS = 10 * MINUTE_MS;

export function forecastAtStart(stops: readonly RouteStop[], startedAt: string): ForecastUpdate {
  const plan = planTrip(stops, { at: startedAt });
  return estimate({ plan, announcedEta: null, awaitsFirstPosition: true });
}

/** Takes the stops as they are after the event. An event that synced late may predate `latest`. */
export function forecastAtStopEvent(
  { plan: { departure }, announcedEta }: Forecast,
  stops: readonly RouteStop[],
  latest?: Ping | null,
): ForecastUpdate {
  const plan = planTrip(stops, departure);
  return estimate({ plan, announcedEta, awaitsFirstPosition: false }, latest);
}

export function forecastAtPosition(forecast: Forecast, latest: Ping): ForecastUpdate {
  if (!forecast.awaitsFirstPosition) return estimate(forecast, latest);

  const plan = planFromPosition(forecast.plan, latest);
  const belongsToStart = plan.madeAt - forecast.plan.madeAt <= FIRST_FIX_MS;
  const announcedEta = belongsToStart ? null : forecast.announcedEta;
  return estimate({ plan, announcedEta, awaitsFirstPosition: false }, latest);
}

/** Removes `retracted` from a forecast that departs from it, with the ETA that it led to. */
export function retractDeparture(forecast: Forecast, retracted: Ping | null): Forecast {
  const { plan } = forecast;
  const { at, from } = plan.departure;
  if (!from || at !== retracted?.at) return forecast;

  const hasStopEvent = plan.isOnSite || plan.madeAt !== Date.parse(at);
  return {
    plan: { ...plan, departure: { at } },
    announcedEta: null,
    awaitsFirstPosition: !hasStopEvent,
  };
}

function estimate(forecast: Forecast, position?: Ping | null): ForecastUpdate {
  const { plan, announcedEta } = forecast;
  const arrivals = estimateArrivals(plan, position);
  const eta = arrivals.at(-1)?.eta ?? null;

  // An earlier ETA is shown but not announced, so losing that lead again alarms nobody.
  const laterBy = eta && announcedEta ? minutesLate(eta, announcedEta) : 0;
  const slipMinutes = laterBy > SLIP_THRESHOLD_MINUTES ? laterBy : null;
  const announces = slipMinutes !== null || announcedEta === null;
  return {
    forecast: announces ? { ...forecast, announcedEta: eta } : forecast,
    arrivals,
    eta,
    slipMinutes,
  };
}
