import { expect, test } from 'vitest';
import { timeZoneAt } from './time-zone';

test.each([
  [38.72, -9.14, 'Europe/Lisbon'],
  [52.4064, 16.9252, 'Europe/Warsaw'],
  [60.17, 24.94, 'Europe/Helsinki'],
])('%d, %d keeps the time of %s', (lat, lng, timeZone) => {
  expect(timeZoneAt({ lat, lng })).toBe(timeZone);
});
