import { distanceKm, filterPings, HOUR_MS, MINUTE_MS } from '@wayload/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Truck } from './truck';

const NOW = Date.parse('2027-01-11T10:00:00Z');
const ORIGIN = { lat: 40, lng: -4 };
const DESTINATION = { lat: 43, lng: -4 };

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: NOW }));
afterEach(() => void vi.useRealTimers());

/** Returns the pings that a truck with a time scale of 20 sends from `startTime` to `endTime`. */
async function collectPings(startTime, endTime) {
  const sentPings = [];
  async function callApi(_name, { pings }) {
    sentPings.push(...pings);
    return { dropped: [] };
  }

  const truck = new Truck(callApi, 'shipment-id', ORIGIN, startTime, 20);
  for await (const time of truck.driveTo(DESTINATION)) if (time > endTime) break;
  return sentPings;
}

test.each([
  ['60 km in the past hour', NOW - HOUR_MS, NOW, 60],
  ['20 km in the next minute', NOW, NOW + MINUTE_MS, 20],
])('a truck drives %s', async (_, startTime, endTime, expectedKm) => {
  const pings = await collectPings(startTime, endTime);
  expect(distanceKm(ORIGIN, pings.at(-1))).toBeCloseTo(expectedKm, 1);
});

test('the ping filter keeps every ping of a live truck', async () => {
  const pings = await collectPings(NOW, NOW + MINUTE_MS);
  const trip = { startedAt: NOW, latest: null, doubted: null };
  expect(filterPings(pings, trip, NOW + MINUTE_MS).kept).toHaveLength(30);
});
