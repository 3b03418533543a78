import { expect, test } from 'vitest';
import { foldText } from './fold-text';

test.each([
  ['Łódź', 'lodz'],
  ['Łódź'.normalize('NFD'), 'lodz'],
  ['Hafenstraße, GROẞ', 'hafenstrasse, gross'],
  ['København', 'kobenhavn'],
  ['Timișoara', 'timisoara'],
  ['İzmir, Aydın', 'izmir, aydin'],
  ['  Frankfurt\u00a0 am\nMain ', 'frankfurt am main'],
  ['ЛЬВІВ', 'львів'],
])('%j is searched as %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});
