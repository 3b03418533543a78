import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, pingAt } from '../../../../test/straight-road';
import { filterPings } from './ping-filter';

const NOW = at('12:00');
const TRIP = { startedAt: at('10:00'), latest: null, doubted: null };
const good = (minute) => pingAt(minute, '10:00', minute);
const stray = (minute) => pingAt(900, '10:00', minute);

function sendBatches(...batches) {
  let trip = TRIP;
  let trail = [];
  for (const batch of batches) {
    const { kept, retracted, latest, doubted } = filterPings(batch, trip, NOW);
    trip = JSON.parse(JSON.stringify({ ...trip, latest, doubted }));
    trail = [...trail.filter((ping) => ping.at !== retracted?.at), ...kept];
  }
  return { trail, latest: trip.latest };
}

test('10:05, 10:01, 10:03, 10:03 make three ordered points and the truck at 10:05', () => {
  expect(filterPings([5, 1, 3, 3].map(good), TRIP, NOW)).toEqual({
    kept: [1, 3, 5].map(good),
    rejected: [{ ping: good(3), reason: 'duplicate' }],
    retracted: null,
    latest: good(5),
    doubted: null,
  });
});

test.each([
  ['outside_trip', good(-1)],
  ['outside_trip', good(61)],
  ['zero', { ...good(6), lat: 0, lng: 0 }],
  ['future', good(125)],
  ['duplicate', { ...good(5), at: '2027-01-11T11:05:00+01:00' }],
  ['impossible_jump', stray(6)],
  ['impossible_jump', stray(2)],
])('%s is dropped without failing its batch (%#)', (reason, ping) => {
  const trip = { ...TRIP, deliveredAt: at('11:00'), latest: good(5) };
  expect(filterPings([ping, good(7)], trip, NOW)).toMatchObject({
    kept: [good(7)],
    rejected: [{ ping, reason }],
  });
});

test('a late backlog joins the trail and leaves the truck where it is', () => {
  expect(sendBatches([good(30)], [2, 1].map(good))).toEqual({
    trail: [30, 1, 2].map(good),
    latest: good(30),
  });
});

test('a bad first fix is dropped when its own batch outvotes it', () => {
  expect(sendBatches([stray(0), good(1), good(2)]).trail).toEqual([1, 2].map(good));
});

test('a bad fix that is sent twice does not vouch for itself', () => {
  expect(sendBatches([good(0)], [stray(1)], [stray(1)]).latest).toEqual(good(0));
});

test('one bad fix, wherever it falls and however pings are batched, is the only one dropped', () => {
  fc.assert(
    fc.property(fc.nat(7), fc.integer({ min: 1, max: 10 }), (bad, batchSize) => {
      const pings = range(10).map((minute) => (minute === bad ? stray(minute) : good(minute)));
      const { trail, latest } = sendBatches(...chunk(pings, batchSize));
      const isGood = (ping) => ping.at !== stray(bad).at;
      expect(trail).toEqual(pings.filter(isGood));
      expect(latest).toEqual(good(9));
    }),
    { seed: 60, numRuns: 150 },
  );
});
