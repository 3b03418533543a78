import { afterEach, expect, test, vi } from 'vitest';
import { toWallClock } from './local-time';

const { DateTimeFormat } = Intl;
const INSTANT = '2027-01-11T22:30:00.000Z';

function mockDateTimeFormat(mapOptions) {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, mapOptions(options));
  });
}

afterEach(() => vi.restoreAllMocks());

test.each([
  ['Europe/Kyiv', '2027-01-12T00:30'],
  ['Asia/Kolkata', '2027-01-12T04:00'],
  ['Etc/GMT-1', '2027-01-11T23:30'],
  ['Etc/GMT+2', '2027-01-11T20:30'],
  ['Etc/GMT', '2027-01-11T22:30'],
])('an engine that rejects the zone %s still yields %s', (timeZone, expected) => {
  mockDateTimeFormat((options) => {
    if (options.timeZone === timeZone) throw new RangeError('Invalid timezone name');
    return options;
  });
  expect(toWallClock(INSTANT, timeZone)).toBe(expected);
});

test('an engine that formats midnight as hour 24 still yields hour 00', () => {
  mockDateTimeFormat((options) => ({ ...options, hourCycle: 'h24' }));
  expect(toWallClock(INSTANT, 'Europe/Riga')).toBe('2027-01-12T00:30');
});
