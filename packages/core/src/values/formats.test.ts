import { expect, test } from 'vitest';
import { formatsFor } from './formats';

const NOW = '2027-01-05T11:00:00Z';
const en = formatsFor('en', 'Europe/Warsaw');
const de = formatsFor('de', 'Europe/Berlin');
const pl = formatsFor('pl', 'Europe/Warsaw');
const windowOf = (from, to, timeZone = 'Europe/Amsterdam') => ({
  windowFrom: `2027-${from}:00Z`,
  windowTo: `2027-${to}:00Z`,
  timeZone,
});

test.each([
  ['number', 1234.5, '1,234.5', '1.234,5', '1234,5'],
  ['kg', 18400, '18,400 kg', '18.400 kg', '18\u00a0400 kg'],
  ['tonnes', 18440, '18.4 t', '18,4 t', '18,4 t'],
  ['tonnes', 40, '0.04 t', '0,04 t', '0,04 t'],
  ['litres', 300.5, '300.5 L', '300,5 l', '300,5 l'],
  ['km', 170.4, '170 km', '170 km', '170 km'],
  ['km', 0.42, '0.4 km', '0,4 km', '0,4 km'],
  ['percent', 0.936, '94%', '94\u00a0%', '94%'],
  ['duration', 0, '0 min', '0 Min.', '0 min'],
  ['duration', 80, '1 h 20 min', '1 Std. 20 Min.', '1 godz. 20 min'],
  ['duration', 119.7, '2 h', '2 Std.', '2 godz.'],
  ['duration', 3070, '2 days 3 h', '2 Tage 3 Std.', '2 dni 3 godz.'],
])('%s of %d', (format, value, ...texts) => {
  expect([en, de, pl].map((formats) => formats[format](value))).toEqual(texts);
});

test.each([
  ['age', '2027-01-05T11:03:00Z', 'just now'],
  ['age', '2027-01-05T10:59:01Z', 'just now'],
  ['age', '2027-01-05T10:28:00Z', '32 min ago'],
  ['age', '2027-01-04T05:00:00Z', '30 h ago'],
  ['age', '2027-01-02T05:00:00Z', '3 days ago'],
  ['day', '2027-01-04T22:59:00Z', 'yesterday'],
  ['day', '2027-01-05T23:00:00Z', 'tomorrow'],
  ['day', '2027-01-08T07:00:00Z', 'Fri 8 Jan'],
  ['day', '2026-12-30T07:00:00Z', 'Wed 30 Dec 2026'],
  ['moment', '2027-01-05T14:40:00Z', 'today 15:40'],
  ['moment', '2027-01-07T23:05:00Z', 'Fri 8 Jan, 00:05'],
])('the %s of %s is %j', (format, instant, text) => {
  expect(en[format](instant, NOW)).toBe(text);
});

test.each([
  [en, windowOf('01-08T07:00', '01-08T09:00'), 'Fri 8 Jan, 08:00–10:00'],
  [de, windowOf('01-08T07:00', '01-08T09:00'), 'Fr. 8. Jan., 08:00–10:00'],
  [pl, windowOf('01-08T07:00', '01-08T09:00'), 'pt. 8 sty, 08:00–10:00'],
  [en, windowOf('01-05T12:00', '01-05T14:00'), 'today 13:00–15:00'],
  [en, windowOf('01-08T21:00', '01-09T05:00'), 'Fri 8 Jan, 22:00 – Sat 9 Jan, 06:00'],
  [en, windowOf('10-30T23:30', '10-31T02:30'), 'Sun 31 Oct, 01:30–03:30'],
])('window %#', (formats, stop, text) => {
  expect(formats.window(stop, NOW)).toBe(text);
});

test('a Lisbon window read in Helsinki keeps its hours and is marked as local', () => {
  const lisbon = windowOf('01-08T08:00', '01-08T10:00', 'Europe/Lisbon');
  expect(formatsFor('en', 'Europe/Helsinki').window(lisbon, NOW)).toBe(
    'Fri 8 Jan, 08:00–10:00 local time',
  );
});

test('without the present, a date is complete', () => {
  expect(en.moment(NOW)).toBe('Tue 5 Jan 2027, 12:00');
});

test('a plain day is the same day west of Greenwich', () => {
  expect(formatsFor('en', 'America/Chicago').day('2027-01-08', NOW)).toBe('Fri 8 Jan');
});

test('the same reader gets the same formats', () => {
  expect(formatsFor('en', 'Europe/Warsaw')).toBe(en);
});
