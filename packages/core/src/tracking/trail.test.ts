import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { thinTrail } from './trail';

const north = range(500).map((step) => ({ lat: 50 + step / 500, lng: 8 }));
const east = range(501).map((step) => ({ lat: 51, lng: 8 + step / 500 }));

test('a corner survives', () => {
  expect(thinTrail([...north, ...east], 3)).toEqual([north[0], east[0], east[500]]);
});

test('so does the far end of a run out and back', () => {
  expect(thinTrail([...north, ...north.toReversed()], 3)).toEqual([north[0], north[499], north[0]]);
});

test('any trail keeps its order, its first and its newest point, within the limit', () => {
  const places = fc.array(fc.record({ lat: fc.nat(60), lng: fc.nat(30) }), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(places, fc.integer({ min: 2, max: 30 }), (unnumbered, max) => {
      const points = unnumbered.map((place, order) => ({ ...place, order }));
      const thinned = thinTrail(points, max);
      expect(thinned.length).toBeLessThanOrEqual(max);
      expect([thinned[0], thinned.at(-1)]).toEqual([points[0], points.at(-1)]);
      expect(thinned).toEqual(points.filter((point) => thinned.includes(point)));
    }),
    { seed: 1973 },
  );
});
