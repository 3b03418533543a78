import { expect, test } from 'vitest';
import { readStopTime } from './drive';
import { minutesWaitedAt } from './stop';

const at = (time) => time && `2027-01-11T${time}:00.000Z`;

test.each([
  ['an early truck waits from the window’s start', '07:00', '09:30', '12:00', 90],
  ['a later truck waits from its arrival', '08:40', '09:30', '12:00', 50],
  ['the wait runs while the truck stands', '08:40', null, '12:00', 200],
  ['nothing counts before the window opens', '07:00', null, '07:45', 0],
  ['a stop done before its window had no wait', '07:00', '07:30', '12:00', 0],
  ['a truck on its way isn’t waiting', null, null, '12:00', null],
  ['a stop done without an arrival has no known wait', '09:30', '09:30', '12:00', null],
])('%s', (_, arrived, done, now, minutes) => {
  const stop = { windowFrom: at('08:00'), arrivedAt: at(arrived), doneAt: at(done) };
  expect(minutesWaitedAt(stop, at(now))).toBe(minutes);
});

test.each([
  ['10:30', null, { value: at('09:30') }],
  ['13:01', null, { flaw: { key: 'shipment.record.inFuture' } }],
  ['06:59', null, { flaw: { key: 'shipment.record.beforeStart' } }],
  ['09:59', at('09:00'), { flaw: { key: 'shipment.record.beforeArrival' } }],
  ['10:00', '2027-01-11T09:00:40.000Z', { value: '2027-01-11T09:00:40.000Z' }],
])('a dispatcher types %s for a stop in Warsaw, arrival %s', (time, arrivedAt, reading) => {
  const trip = { timeline: [{ type: 'started', at: at('06:00') }] };
  const stop = { arrivedAt, timeZone: 'Europe/Warsaw' };
  expect(readStopTime(`2027-01-11T${time}`, stop, trip, at('12:00'))).toEqual(reading);
});
