import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, say, translatorFor } from '../i18n/translations';
import { isAmbiguousNumber, readNumber, writeNumber } from './typed-number';

const SEEDED = { seed: 24000, numRuns: 1000 };
const thousandths = fc.integer({ min: 0, max: 2_000_000 }).map((grams) => grams / 1000);

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([
    [300.5, ['300,5', '300.5', ' 300.50 ', '300,5 L', '300.5l', '+300.5']],
    [
      24000,
      ['24000', '24 000', '24\u00a0000', '24\u202f000', '24\u2009000', "24'000", '24’000 KG'],
    ],
    [1234.5, ['1.234,5', '1,234.5', '1 234,500', "1'234.5", '1234.500']],
    [1234567, ['1.234.567', '1,234,567', '1 234 567 km']],
    [0.5, ['0.500', '0,500', ',5', '.500']],
    [24, ['24.', '24,', '024', '24 szt.', '24 Stück', '24 Colli', '24 EP', '24 EPAL']],
    [-5, ['-5', '\u22125']],
  ])('%d may be typed as %j', (value, spellings) => {
    for (const typed of spellings) expect(readNumber(typed, language), typed).toEqual({ value });
  });

  test.each([
    '',
    '.',
    '-',
    'kg',
    '24 00',
    '1,2,3',
    '1.23,4',
    '1 234.567,8',
    '1e3',
    '0x10',
    '2x12',
    '10-12',
    '10²',
    '1½',
    'Infinity',
  ])('%j is no number', (typed) => {
    expect(readNumber(typed, language).flaw.key).toBe('format.number.unreadable');
  });

  test.each(['24 t', '24k', '500 lbs', '80 gal'])('%j is never taken at face value', (typed) => {
    expect(readNumber(typed, language).flaw.key).toBe('format.number.wrongUnit.any');
  });

  test('every number that is written reads back the same', () => {
    const anyNumber = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
    fc.assert(
      fc.property(fc.oneof(thousandths, anyNumber), (value) => {
        expect(readNumber(writeNumber(value, language), language)).toEqual({ value });
      }),
      SEEDED,
    );
  });

  test("the language's own notation is read right or asked about", () => {
    const notation = new Intl.NumberFormat(language);
    fc.assert(
      fc.property(fc.oneof(thousandths, fc.nat(2_000_000)), (value) => {
        const reading = readNumber(notation.format(value), language);
        expect([value, 'format.number.ambiguous']).toContain(reading.value ?? reading.flaw.key);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['24,000', 'en'],
  ['24.000', 'de'],
])('%s is thousands in %s', (typed, language) => {
  expect(readNumber(typed, language)).toEqual({ value: 24000 });
});

test.each([
  ['24.000', 'en', 'Do you mean 24000 or 24? Type one of the two'],
  ['24.125 kg', 'en', 'Do you mean 24125 or 24.1250? Type one of the two'],
  ['24,000 kg.', 'de', 'Meinen Sie 24000 oder 24? Geben Sie eines von beiden ein'],
  ['24.500 kg', 'pl', 'Chodzi o 24500 czy 24,5? Wpisz jedną z tych liczb'],
  ['24,500', 'pl', 'Chodzi o 24500 czy 24,5? Wpisz jedną z tych liczb'],
])('%s in %s asks which is meant', (typed, language, question) => {
  expect(say(translatorFor(language), readNumber(typed, language).flaw)).toBe(question);
});

test("a field that states its unit refuses another field's", () => {
  expect(readNumber('300 kg', 'en', { unit: 'kg' })).toEqual({ value: 300 });
  expect(readNumber('300 L', 'en', { unit: 'kg' }).flaw.key).toBe('format.number.wrongUnit.kg');
});

test.each([
  ['24.000', true, 24, 24000],
  ['24,000 kg', true, 24000, 24],
  ['300,5', false, 300.5, 300.5],
  ['0.500', false, 0.5, 0.5],
  ['24 000', false, 24000, 24000],
])('a stated decimal mark changes %s only if it is ambiguous', (cell, ambiguous, point, comma) => {
  expect(isAmbiguousNumber(cell)).toBe(ambiguous);
  expect(readNumber(cell, 'de', { decimalMark: '.' })).toEqual({ value: point });
  expect(readNumber(cell, 'en', { decimalMark: ',' })).toEqual({ value: comma });
});
