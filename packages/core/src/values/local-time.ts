import { memoize } from 'es-toolkit';
import { DAY_MS, epochMsOf, isoOf, type Instant } from './instant';
import type { Reading } from './reading';

const WALL_CLOCK = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d$/;
const DAY_LENGTH = 'YYYY-MM-DD'.length;

const clockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** What a clock in that zone shows: "2027-01-11T08:00". */
export function wallClockOf(instant: Instant, timeZone: string): string {
  // Engines agree on the order of these digits, and not on what stands between them.
  return clockIn(timeZone)
    .format(epochMsOf(instant))
    .replace(/^(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)$/, '$3-$1-$2T$4:$5');
}

/** The calendar day in that zone: "2027-01-11". */
export function localDayOf(instant: Instant, timeZone: string): string {
  return wallClockOf(instant, timeZone).slice(0, DAY_LENGTH);
}

/** When a clock in that zone shows this. In the hour that autumn repeats, the first time. */
export function instantOf(wallClock: string, timeZone: string): Reading<string> {
  if (!isOnCalendar(wallClock)) return { flaw: { key: 'format.time.impossible' } };

  // The offsets a day before and a day after lie either side of any clock change.
  const asUtc = readAsUtc(wallClock);
  const offsetBefore = offsetMs(asUtc - DAY_MS, timeZone);
  const offsetAfter = offsetMs(asUtc + DAY_MS, timeZone);
  if (offsetBefore === offsetAfter) return { value: isoOf(asUtc - offsetBefore) };

  const instant = [asUtc - offsetBefore, asUtc - offsetAfter].find(
    (candidate) => wallClockOf(candidate, timeZone) === wallClock,
  );

  return instant === undefined
    ? { flaw: { key: 'format.time.skipped', values: { time: wallClock.slice(DAY_LENGTH + 1) } } }
    : { value: isoOf(instant) };
}

/** Moves a day or a wall clock along the calendar, so 08:00 stays 08:00 over a clock change. */
export function addDays(wallClockOrDay: string, days: number): string {
  const midnight = Date.parse(wallClockOrDay.slice(0, DAY_LENGTH)) + days * DAY_MS;
  return isoOf(midnight).slice(0, DAY_LENGTH) + wallClockOrDay.slice(DAY_LENGTH);
}

export function isOnCalendar(wallClock: string): boolean {
  const asUtc = readAsUtc(wallClock);
  // Date.parse rolls 30 February over into March.
  return WALL_CLOCK.test(wallClock) && !Number.isNaN(asUtc) && isoOf(asUtc).startsWith(wallClock);
}

function offsetMs(epochMs: number, timeZone: string): number {
  return readAsUtc(wallClockOf(epochMs, timeZone)) - epochMs;
}

function readAsUtc(wallClock: string): number {
  return Date.parse(`${wallClock}:00Z`);
}
