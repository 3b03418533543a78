import { expect, test } from 'vitest';
import { at } from '../../../../test/straight-road';
import { isStandingAt } from './standing';

const STOP = { lat: 52, lng: 16 };

/** The answer after each of these pings, a minute apart: [metres north, metres east, speed]. */
function answersFor(fixes) {
  const pings = fixes.map(([north, east, speedKmh], minute) => ({
    lat: STOP.lat + north / 111_195,
    lng: STOP.lng + east / 68_458,
    speedKmh,
    at: at('10:00', minute),
  }));
  return pings.map((_, index) => isStandingAt(STOP, pings.slice(0, index + 1)));
}

test.each([80, 0, null, undefined])(
  'passing 150 m away at 80 km/h, reported as %s, is no arrival',
  (speed) => {
    expect(answersFor([-1333, 0, 1333].map((north) => [north, 150, speed]))).not.toContain(true);
  },
);

test('nor is passing in town traffic at an unknown speed', () => {
  expect(answersFor([-400, 0, 400].map((north) => [north, 150]))).not.toContain(true);
});

test('parking there with 100 m of jitter is one arrival, until the truck leaves', () => {
  const parked = [
    [100, 150],
    [-100, 150, 0],
    [0, 250, 14],
    [0, 50, 3],
  ];
  expect(answersFor([[-1333, 150, 80], ...parked, [900, 150, 50]])).toEqual([
    false,
    false,
    true,
    true,
    true,
    false,
  ]);
});
