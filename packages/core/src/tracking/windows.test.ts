import { expect, test } from 'vitest';
import { at, stopAt } from '../../../../test/straight-road';
import { minutesLate, unreachableWindows } from './windows';

const pickup = stopAt(0, '08:00', '10:00');

test.each([
  ['no stops', [], []],
  ['a window met to the minute', [pickup, stopAt(360, '12:00', '15:30')], []],
  ['a window lost to the break', [pickup, stopAt(360, '12:00', '15:00')], [[1, '15:30']]],
  ["a window lost to the night's rest", [pickup, stopAt(720, '20:00', '23:00')], [[1, '32:30']]],
  [
    'a window lost to waiting for another',
    [pickup, stopAt(60, '14:00'), stopAt(120, '12:00', '15:00')],
    [[2, '15:45']],
  ],
  [
    'a window saved by making a wait the rest',
    [pickup, stopAt(480, '26:00'), stopAt(720, '30:00', '32:00')],
    [],
  ],
])('%s', (_, stops, missed) => {
  expect(unreachableWindows(stops)).toEqual(
    missed.map(([index, clock]) => ({ index, earliestArrival: at(clock) })),
  );
});

test.each([
  ['14:00', 0],
  ['15:00', 0],
  ['15:40', 40],
])('%s is %d minutes late for 15:00', (eta, minutes) => {
  expect(minutesLate(at(eta), at('15:00'))).toBe(minutes);
});
