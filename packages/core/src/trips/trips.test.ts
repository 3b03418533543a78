import { expect, test } from 'vitest';
import { agendaOf, isPickupToday, phoneLinkOf, routeLinkOf } from '.';

const NOW = '2027-01-11T22:30:00.000Z';

function trip(ref, status, from, to, timeZone = 'Europe/Berlin') {
  const stop = {
    town: ref,
    windowFrom: `2027-01-${from}:00:00.000Z`,
    windowTo: `2027-01-${to}:00:00.000Z`,
    timeZone,
  };
  return { ref, status, stops: [stop, stop], cargo: [], container: null, updatedAt: stop.windowTo };
}

test('the running trip comes first, then overdue, today’s, coming and ended ones', () => {
  const trips = [
    trip('delivered on Friday', 'delivered', '08T07', '08T09'),
    trip('cancelled on Sunday', 'cancelled', '10T07', '10T09'),
    trip('Wednesday', 'assigned', '13T07', '13T09'),
    trip('Tuesday', 'assigned', '12T07', '12T09'),
    trip('Tuesday, as it already is in Helsinki', 'assigned', '12T07', '12T09', 'Europe/Helsinki'),
    trip('this morning', 'assigned', '11T07', '11T09'),
    trip('running', 'in_transit', '10T07', '10T09'),
  ];

  expect(
    agendaOf(trips, NOW).map(({ group, trips }) => [group, ...trips.map(({ ref }) => ref)]),
  ).toEqual([
    ['running', 'running'],
    ['overdue', 'this morning'],
    ['today', 'Tuesday, as it already is in Helsinki'],
    ['coming', 'Tuesday', 'Wednesday'],
    ['ended', 'cancelled on Sunday', 'delivered on Friday'],
  ]);
});

test.each([
  ['that closed this morning', '11T07', '11T09', true],
  ['of three days', '10T07', '12T09', true],
  ['yesterday', '10T07', '10T09', false],
  ['after midnight', '11T23', '12T01', false],
])('whether a pickup with a window %s is today', (_, from, to, isToday) => {
  expect(isPickupToday(trip('', 'assigned', from, to), NOW)).toBe(isToday);
});

test('a stop on the Greenwich meridian has no exponent in its link', () => {
  expect(routeLinkOf('sygic', { lat: 51.4779, lng: -1e-7 }, 'web')).toBe(
    'com.sygic.aura://coordinate%7C0%7C51.4779%7Cdrive',
  );
});

test.each([
  ['+49 (0)69 / 1234-56', 'tel:+4969123456'],
  ['(010) 428 11 00', 'tel:0104281100'],
  ['+48 600 100 200 or +48 600 100 201', 'tel:+48600100200'],
  ['Gate 2: 069 123456, ext. 12', 'tel:069123456'],
  ['ask at the gate', null],
])('"%s" is dialled as %s', (typed, link) => {
  expect(phoneLinkOf(typed)).toBe(link);
});
