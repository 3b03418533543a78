import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatContainerNumber, readContainerNumber } from './container-number';

test.each([
  ['CSQU3054383', 'CSQU3054383'],
  ['csqu 305438-3', 'CSQU3054383'],
  [' CSQU\u00a0305438–3\u200b\n', 'CSQU3054383'],
  ['MSCU1234530', 'MSCU1234530'], // remainder 10
  ['ABCU1234560', 'ABCU1234560'], // remainder 0
])('%j is container %s', (typed, value) => {
  expect(readContainerNumber(typed)).toEqual({ value });
});

test.each([
  ['', 'shape'],
  ['CSQU305438', 'shape'],
  ['CSQU3O54383', 'shape'],
  ['ABCU1234561X', 'shape'],
  ['ABCU1234561', 'checkDigit'],
  ['CSQU3045383', 'checkDigit'],
])('%j is refused for its %s', (typed, cause) => {
  expect(readContainerNumber(typed)).toEqual({ flaw: { key: `format.containerNumber.${cause}` } });
});

test('only the check digit that the standard gives passes', () => {
  const letterValues = Array.from({ length: 29 }, (_, i) => i + 10).filter((value) => value % 11);
  const valueOf = (character) => letterValues[character.charCodeAt(0) - 65] ?? Number(character);
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{4}[0-9]{6}$/), (start) => {
      const sum = [...start].reduceRight((rest, character) => rest * 2 + valueOf(character), 0);
      const passing = [...'0123456789'].filter((digit) => readContainerNumber(start + digit).value);
      expect(passing).toEqual([String(sum % 11).at(-1)]);
    }),
    { seed: 6346, numRuns: 500 },
  );
});

test('a number is shown as on the door', () => {
  expect(formatContainerNumber('CSQU3054383')).toBe('CSQU 305438 3');
});
