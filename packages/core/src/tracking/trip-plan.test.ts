import { expect, test } from 'vitest';
import { at, clockOf, placeAt, stopAt } from '../../../../test/straight-road';
import { estimateArrivals } from './arrivals';
import { planTrip } from './trip-plan';

const arrived = (stop, clock) => ({ ...stop, status: 'arrived', arrivedAt: at(clock) });
const done = (stop, from, to) => ({ ...arrived(stop, from), status: 'done', doneAt: at(to) });
const etasOf = (stops) =>
  estimateArrivals(planTrip(stops, { at: at('06:00'), from: placeAt(0) })).map(({ eta }) =>
    clockOf(eta),
  );

test.each([
  ['a short hop', [stopAt(0), stopAt(60)], ['06:00', '07:45']],
  ['exactly four and a half hours need no break', [stopAt(270)], ['10:30']],
  ['a run that needs a break', [stopAt(0), stopAt(360)], ['06:00', '13:30']],
  ["a run that needs a night's rest", [stopAt(0), stopAt(720)], ['06:00', '30:30']],
  ['loading is no break', [stopAt(180), stopAt(360)], ['09:00', '13:30']],
  [
    'an early truck waits, and that is its break',
    [stopAt(180, '10:00'), stopAt(360)],
    ['10:00', '13:45'],
  ],
  [
    'a night before the gate is the daily rest',
    [stopAt(480, '30:00'), stopAt(720)],
    ['30:00', '34:45'],
  ],
  [
    'a wait just short of a rest is stretched',
    [stopAt(480, '23:00'), stopAt(720)],
    ['23:00', '28:30'],
  ],
  ['but not past the window', [stopAt(480, '23:00', '23:30'), stopAt(720)], ['23:00', '38:45']],
])('from 06:00, %s', (_, stops, etas) => {
  expect(etasOf(stops)).toEqual(etas);
});

test('Rotterdam to Frankfurt: 463 km of road take 6 h 37 min, loading and a break', () => {
  const stops = [
    { ...stopAt(0), lat: 51.92, lng: 4.48 },
    { ...stopAt(1), lat: 50.11, lng: 8.68 },
  ];
  expect(clockOf(estimateArrivals(planTrip(stops, { at: at('07:00') }))[1].eta)).toBe('15:07');
});

test('a round of short hops ends for the night after 13 hours on duty', () => {
  const stops = Array.from({ length: 14 }, (_, index) => stopAt(15 * (index + 1)));
  expect(etasOf(stops).slice(-2)).toEqual(['18:15', '30:15']);
});

test.each([
  [
    'the hours already driven still count',
    [done(stopAt(480), '14:45', '15:30'), stopAt(720)],
    ['30:30'],
  ],
  [
    'a reached stop shows its arrival',
    [arrived(stopAt(180, '10:00'), '08:50'), stopAt(360)],
    ['08:50', '13:45'],
  ],
  ['a long time on site is a break', [done(stopAt(180), '09:00', '11:00'), stopAt(360)], ['14:00']],
  [
    'a rest taken early is not planned twice',
    [done(stopAt(480), '25:45', '26:30'), stopAt(720)],
    ['30:30'],
  ],
  [
    'a rest put off by a tenth hour is still due',
    [done(stopAt(590), '17:20', '18:05'), stopAt(710)],
    ['31:05'],
  ],
  [
    'tapping Arrived in the night keeps the rest whole',
    [arrived(stopAt(480, '26:00'), '22:00'), stopAt(720)],
    ['22:00', '30:45'],
  ],
  [
    'a skipped stop is driven back to',
    [stopAt(60), done(stopAt(90), '07:30', '08:00'), stopAt(120)],
    ['08:30', '10:15'],
  ],
  [
    'a stop left unfinished is not',
    [arrived(stopAt(60), '07:00'), done(stopAt(90), '08:00', '08:30'), stopAt(120)],
    ['09:00'],
  ],
  ['nothing is left of a finished trip', [done(stopAt(60), '07:00', '07:45')], []],
])('after a stop event, %s', (_, stops, etas) => {
  expect(etasOf(stops)).toEqual(etas);
});
