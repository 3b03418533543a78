import { memoize } from 'es-toolkit';
import { DAY_MS, epochMsOf, HOUR_MS, isoOf, type Instant } from './instant';
import type { Reading } from './reading';

const WALL_CLOCK = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d$/;
const DAY_LENGTH = 'YYYY-MM-DD'.length;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:MM'.length;
const MAX_CACHED_DAYS_PER_ZONE = 1000;

/** The zone of a position at sea. Hermes on iOS may reject these names. */
const NAUTICAL_ZONE = /^Etc\/GMT([+-]\d+)?$/;

/** Hermes uses the system's zone list, which may have only the former name. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'Asia/Kolkata': 'Asia/Calcutta',
};

function createClockFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

const getClockFormat = memoize((timeZone: string) => {
  try {
    return createClockFormat(timeZone);
  } catch (error) {
    const formerName = FORMER_ZONE_NAMES[timeZone];
    if (!formerName) throw error;
    return createClockFormat(formerName);
  }
});

const getMidnightOffsets = memoize((_timeZone: string) => new Map<number, number>());

/** Returns `instant` as a local time in `timeZone`, such as "2027-01-11T08:00". */
export function toWallClock(instant: Instant, timeZone: string): string {
  const epochMs = epochMsOf(instant);
  const offsetMs = findConstantOffsetMs(epochMs, timeZone);
  return offsetMs === undefined
    ? formatWithIntl(epochMs, timeZone)
    : isoOf(epochMs + offsetMs).slice(0, WALL_CLOCK_LENGTH);
}

function formatWithIntl(epochMs: number, timeZone: string): string {
  const [nauticalZone, hoursWest = 0] = NAUTICAL_ZONE.exec(timeZone) ?? [];
  if (nauticalZone) return formatWithIntl(epochMs - Number(hoursWest) * HOUR_MS, 'UTC');

  // Engines agree on the order of these digits, but not on the separators or on midnight's hour.
  return getClockFormat(timeZone)
    .format(epochMs)
    .replace(/^(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)$/, '$3-$1-$2T$4:$5')
    .replace('T24', 'T00');
}

/** The calendar day in that zone: "2027-01-11". */
export function localDayOf(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(0, DAY_LENGTH);
}

/** Converts `wallClock` in `timeZone` to an instant: the earlier one if DST makes it ambiguous. */
export function parseLocalTime(wallClock: string, timeZone: string): Reading<string> {
  if (!isOnCalendar(wallClock)) return { flaw: { key: 'format.time.impossible' } };

  // The offsets a day before and a day after lie either side of any clock change.
  const asUtc = readAsUtc(wallClock);
  const offsetBefore = getOffsetMs(asUtc - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(asUtc + DAY_MS, timeZone);
  if (offsetBefore === offsetAfter) return { value: isoOf(asUtc - offsetBefore) };

  const instant = [asUtc - offsetBefore, asUtc - offsetAfter].find(
    (candidate) => toWallClock(candidate, timeZone) === wallClock,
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
  // Date.parse rolls 30 February and 24:00 over into a later day.
  const dayOfMonth = Number(wallClock.slice('YYYY-MM-'.length, DAY_LENGTH));
  return WALL_CLOCK.test(wallClock) && new Date(readAsUtc(wallClock)).getUTCDate() === dayOfMonth;
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return findConstantOffsetMs(epochMs, timeZone) ?? computeOffsetMs(epochMs, timeZone);
}

/** Returns the zone's offset on the UTC day of `epochMs`, or undefined if it changes that day. */
function findConstantOffsetMs(epochMs: number, timeZone: string): number | undefined {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay, timeZone);
  return offsetMs === getMidnightOffsetMs(epochDay + 1, timeZone) ? offsetMs : undefined;
}

/** Cached, because `Intl` is slow, and on Hermes each call crosses into the platform's library. */
function getMidnightOffsetMs(epochDay: number, timeZone: string): number {
  const offsetsByDay = getMidnightOffsets(timeZone);
  const cachedOffsetMs = offsetsByDay.get(epochDay);
  if (cachedOffsetMs !== undefined) return cachedOffsetMs;

  const offsetMs = computeOffsetMs(epochDay * DAY_MS, timeZone);
  if (offsetsByDay.size >= MAX_CACHED_DAYS_PER_ZONE) offsetsByDay.clear();
  offsetsByDay.set(epochDay, offsetMs);
  return offsetMs;
}

/** `epochMs` must be a whole minute. */
function computeOffsetMs(epochMs: number, timeZone: string): number {
  return readAsUtc(formatWithIntl(epochMs, timeZone)) - epochMs;
}

function readAsUtc(wallClock: string): number {
  return Date.parse(`${wallClock}:00Z`);
}
