import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from './instant';
import { addDays, parseLocalTime, localDayOf, toWallClock } from './local-time';

test.each([
  ['2027-01-11T08:00', 'Europe/Lisbon', '2027-01-11T08:00'],
  ['2027-01-11T00:00', 'Europe/Warsaw', '2027-01-10T23:00'],
  ['2027-07-11T08:00', 'Europe/Warsaw', '2027-07-11T06:00'],
  ['2027-03-28T03:00', 'Europe/Warsaw', '2027-03-28T01:00'],
  ['2027-10-31T01:30', 'Europe/Warsaw', '2027-10-30T23:30'],
  ['2027-10-31T02:30', 'Europe/Warsaw', '2027-10-31T00:30'], // the first of two
  ['2027-10-31T03:30', 'Europe/Warsaw', '2027-10-31T02:30'], // three hours after 01:30
  ['2027-11-07T01:30', 'America/Chicago', '2027-11-07T06:30'],
  ['2028-02-29T12:00', 'Asia/Kathmandu', '2028-02-29T06:15'],
])('%s in %s is %s UTC, and back', (wallClock, timeZone, utc) => {
  expect(parseLocalTime(wallClock, timeZone)).toEqual({ value: `${utc}:00.000Z` });
  expect(toWallClock(`${utc}:00.000Z`, timeZone)).toBe(wallClock);
});

test.each([
  ['Europe/Warsaw', '2027-03-28'],
  ['Europe/Chisinau', '2021-10-31'], // changes at midnight UTC
  ['Australia/Lord_Howe', '2027-04-04'], // changes by 30 minutes
  ['Pacific/Apia', '2011-12-30'], // skips a whole day
])('cached offsets agree with Intl around the clock change in %s on %s', (timeZone, day) => {
  const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const instants = range(
    Date.parse(day) - 2 * DAY_MS,
    Date.parse(day) + 2 * DAY_MS,
    30 * MINUTE_MS,
  );

  expect(instants.map((instant) => toWallClock(instant, timeZone))).toEqual(
    instants.map((instant) => intl.format(instant).replace(' ', 'T')),
  );
});

test('the hour that spring skips is a flaw', () => {
  expect(parseLocalTime('2027-03-28T02:30', 'Europe/Warsaw')).toEqual({
    flaw: { key: 'format.time.skipped', values: { time: '02:30' } },
  });
});

test.each([
  '',
  '2027-01-11',
  '2027-02-29T08:00',
  '2027-13-01T08:00',
  '2027-01-11T24:00',
  '2027-01-11T25:00',
  '0027-01-11T08:00',
])('%j is on no calendar', (wallClock) => {
  expect(parseLocalTime(wallClock, 'Europe/Warsaw').flaw.key).toBe('format.time.impossible');
});

test('the day depends on the zone', () => {
  expect(localDayOf('2027-01-10T23:30:00Z', 'Europe/Lisbon')).toBe('2027-01-10');
  expect(localDayOf('2027-01-10T23:30:00Z', 'Europe/Warsaw')).toBe('2027-01-11');
});

test.each([
  ['2027-03-27T08:00', 1, '2027-03-28T08:00'],
  ['2027-12-28', 7, '2028-01-04'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s and %d days is %s', (from, days, to) => {
  expect(addDays(from, days)).toBe(to);
});
