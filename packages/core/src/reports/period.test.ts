import { expect, test } from 'vitest';
import { PERIOD_PRESETS } from './period';

test.each([
  ['fourWeeks', '2027-01-03', '2026-12-07', '2027-01-03'],
  ['twelveWeeks', '2027-01-04', '2026-10-19', '2027-01-04'],
  ['thisMonth', '2027-01-01', '2027-01-01', '2027-01-01'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-07', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-06-15'],
  ['lastYear', '2029-06-15', '2028-01-01', '2028-12-31'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(PERIOD_PRESETS.find(({ name }) => name === preset).on(today)).toEqual({ from, to });
});
