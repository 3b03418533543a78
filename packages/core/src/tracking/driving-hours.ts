import { HOUR_MS, MINUTE_MS } from '../values/instant';

// Regulation (EC) 561/2006, Articles 6 to 8, for one driver. Weekly limits need the tachograph.
const DRIVING_BEFORE_BREAK_MS = 4.5 * HOUR_MS;
const BREAK_MS = 45 * MINUTE_MS;
const DAILY_DRIVING_MS = 9 * HOUR_MS;
const DAILY_REST_MS = 11 * HOUR_MS;
const REDUCED_DAILY_REST_MS = 9 * HOUR_MS;
const DAILY_DUTY_MS = 24 * HOUR_MS - DAILY_REST_MS;

/** How much further one driver may get in a day: the lawful tenth hour, and a clear road. */
export const OVERRUN_MS = 90 * MINUTE_MS;
export const TIME_ON_SITE_MS = 45 * MINUTE_MS;

/** A driver's hours at one moment, in milliseconds. Hot paths build it without spreads. */
export interface DriverClock {
  at: number;
  drivenSinceBreak: number;
  drivenToday: number;
  /** Leaves out waiting for a window, since a driver would start the day that much later. */
  onDutyToday: number;
}

export interface Pause {
  lengthMs: number;
  /** The driving still to do when the pause begins. */
  toGoMs: number;
}

export function restedAt(at: number): DriverClock {
  return { at, drivenSinceBreak: 0, drivenToday: 0, onDutyToday: 0 };
}

/** Drives for that long, pausing as late as the law allows. */
export function drive(
  driver: DriverClock,
  drivingMs: number,
): { arrival: DriverClock; pauses: Pause[] } {
  const pauses: Pause[] = [];
  let clock = driver;
  let toGoMs = drivingMs;

  while (toGoMs > 0) {
    const stintMs = Math.min(toGoMs, lawfulStintMs(clock));
    const next = stintMs > 0 ? afterStint(clock, stintMs) : afterDuePause(clock);
    if (stintMs > 0) toGoMs -= stintMs;
    else pauses.push({ lengthMs: next.at - clock.at, toGoMs });
    clock = next;
  }
  return { arrival: clock, pauses };
}

/** After one break, a second may buy so little driving that ending the day instead is quicker. */
export function waysToArrive(driver: DriverClock, drivingMs: number): DriverClock[] {
  const { drivenToday, drivenSinceBreak } = driver;
  const drivenBeforeBreak = drivenToday - drivenSinceBreak;
  const facesSecondBreak =
    drivenBeforeBreak > 0 &&
    drivenBeforeBreak < DRIVING_BEFORE_BREAK_MS &&
    drivingMs > lawfulStintMs(driver);

  const { arrival } = drive(driver, drivingMs);
  if (!facesSecondBreak) return [arrival];
  const onLastStint = { ...driver, drivenToday: DRIVING_BEFORE_BREAK_MS + drivenSinceBreak };
  return [arrival, drive(onLastStint, drivingMs).arrival];
}

/** A wait that is long enough counts as the break, or as the daily rest. */
export function waitUntil(driver: DriverClock, until: number): DriverClock {
  const waitMs = until - driver.at;
  if (waitMs <= 0) return driver;
  if (waitMs >= REDUCED_DAILY_REST_MS) return restedAt(until);
  return {
    at: until,
    drivenSinceBreak: waitMs >= BREAK_MS ? 0 : driver.drivenSinceBreak,
    drivenToday: driver.drivenToday,
    onDutyToday: driver.onDutyToday,
  };
}

/** A driver who has to wait anyway may stay on until the wait makes a break or a rest. */
export function waysToWait(driver: DriverClock, until: number): DriverClock[] {
  const longerWaits = [driver.at + BREAK_MS, driver.at + REDUCED_DAILY_REST_MS].filter(
    (end) => driver.at < until && until < end,
  );
  return [until, ...longerWaits].map((end) => waitUntil(driver, end));
}

/** Loading and unloading are work, and never count as a break. */
export function workOnSite(driver: DriverClock): DriverClock {
  return {
    at: driver.at + TIME_ON_SITE_MS,
    drivenSinceBreak: driver.drivenSinceBreak,
    drivenToday: driver.drivenToday,
    onDutyToday: driver.onDutyToday + TIME_ON_SITE_MS,
  };
}

/** The hours of a driver who is known to have finished this drive by `arrivedAt`. */
export function haveDriven(driver: DriverClock, drivingMs: number, arrivedAt: number): DriverClock {
  const { arrival } = drive(driver, Math.min(drivingMs, arrivedAt - driver.at));
  if (arrival.at <= arrivedAt) return arrival;

  // Too early to have rested. A little over is one driver, who now must; far over is a crew.
  const skippedRest = arrival.at - Math.max(arrivedAt, driver.at) > DAILY_REST_MS / 2;
  const owesRest = skippedRest && arrival.drivenToday <= OVERRUN_MS;
  return {
    ...arrival,
    at: arrivedAt,
    drivenToday: owesRest ? DAILY_DRIVING_MS : arrival.drivenToday,
  };
}

function lawfulStintMs(driver: DriverClock): number {
  return Math.min(
    DRIVING_BEFORE_BREAK_MS - driver.drivenSinceBreak,
    DAILY_DRIVING_MS - driver.drivenToday,
    DAILY_DUTY_MS - driver.onDutyToday,
  );
}

function afterStint(driver: DriverClock, stintMs: number): DriverClock {
  return {
    at: driver.at + stintMs,
    drivenSinceBreak: driver.drivenSinceBreak + stintMs,
    drivenToday: driver.drivenToday + stintMs,
    onDutyToday: driver.onDutyToday + stintMs,
  };
}

function afterDuePause(driver: DriverClock): DriverClock {
  const afterBreak = {
    at: driver.at + BREAK_MS,
    drivenSinceBreak: 0,
    drivenToday: driver.drivenToday,
    onDutyToday: driver.onDutyToday + BREAK_MS,
  };
  return lawfulStintMs(afterBreak) > 0 ? afterBreak : restedAt(driver.at + DAILY_REST_MS);
}
