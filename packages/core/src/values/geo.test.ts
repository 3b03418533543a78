import { expect, test } from 'vitest';
import { distanceKm } from './geo';

test.each([
  ['no way at all', [52, 16], [52, 16], 0],
  ['London to Paris', [51.5074, -0.1278], [48.8566, 2.3522], 343.6],
  ['one degree over the date line', [0, 179.5], [0, -179.5], 111.2],
  ['half way round the world', [40, -3], [-40, 177], 20015.1],
])('%s', (_, [lat, lng], [toLat, toLng], km) => {
  expect(distanceKm({ lat, lng }, { lat: toLat, lng: toLng })).toBeCloseTo(km, 1);
});
