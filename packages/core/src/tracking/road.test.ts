import { expect, test } from 'vitest';
import { placeAt, stopAt } from '../../../../test/straight-road';
import { roadKmToGo } from './road';

test('the distance to go runs through the stops not yet reached', () => {
  const stops = [{ ...stopAt(0), status: 'done' }, stopAt(120), stopAt(90)];
  expect(roadKmToGo(stops, placeAt(30))).toBeCloseTo(140);
  expect(roadKmToGo([{ ...stopAt(0), status: 'arrived' }], placeAt(1))).toBe(0);
});
