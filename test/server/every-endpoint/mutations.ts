import { DEVICE_TIME_HEADER, IDEMPOTENCY_HEADER } from '@wayload/core';
import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import * as z from 'zod';

/** `FUZZ_SAMPLE_SIZE=100` tries every value in every field. */
const SAMPLE_SIZE = Number(process.env.FUZZ_SAMPLE_SIZE ?? 1);

const NUL_STRING = 'a\0b';
const STRINGS = [
  ...['', ' ', '\ud83d', '\u202e🚚\u0301', 'ﷺ'.repeat(300), 'x'.repeat(4000), '__proto__'],
  ...["'; --", '%_\\', '{"a",}', '{{count}} $t(common.save)', 'a\r\nBcc: b@example.com', '<b>'],
  ...['-1', '1e999', 'NaN', '9'.repeat(18), '9'.repeat(40), '00000000-0000-0000-0000-000000000000'],
];
const TIMESTAMPS = [
  ...['2027-02-30T08:00:00Z', '2027-01-11T24:00:00Z', '2027-01-11T08:00:00+23:59', '2027-01-11'],
  ...['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-14:00', '200000-01-01', '20 Jan 275000'],
  ...['2000-01-01T00:00:00Z', '2099-12-31T23:59:59.999999Z', '20 Jan 0100'],
];
const DATES = ['2027-02-30', '0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31'];
const NUMBERS = [0, -1, 0.1 + 0.2, 5e-324, 1e-7, 90, -180, 2 ** 31, 2 ** 53 - 1, -1e308];
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], ['a', 'b'], {}, { toString: 1 }];
const BODIES = ['', '{', 'null', '[]', '7', '\0', '{"__proto__":{"a":1}}', '{"version":1e999}'];
const FILES = ['', '\0', 'PK\x03\x04', undefined];

// A lone surrogate cannot be percent-encoded.
const URL_VALUES = [
  NUL_STRING,
  ...STRINGS.filter((text) => text.isWellFormed()),
  ...TIMESTAMPS,
  ...NUMBERS,
];

const HEADER_VALUES = {
  [DEVICE_TIME_HEADER]: [...TIMESTAMPS, 'soon', '20', ''],
  [IDEMPOTENCY_HEADER]: ['', 'k'.repeat(255), 'k'.repeat(5000), 'ÿ\t"\\'],
  Authorization: ['Bearer', 'Bearer ÿ', 'Basic YTpi'],
  'Accept-Language': ['*;q=x', ';;,', 'constructor'],
  'Content-Encoding': ['gzip', 'br', 'unknown'],
  'Content-Type': ['/', 'application/json; charset=unknown', 'multipart/form-data; boundary=x'],
};

function getValuesForSchema({ type, format }) {
  if (type === 'number' || type === 'integer') return [1e308, ...NUMBERS];
  if (format === 'date-time') return ['0000-01-01T00:00:00Z', ...TIMESTAMPS];
  if (format === 'date') return DATES;
  if (type === 'string') return [NUL_STRING, ...STRINGS];
  return [[[]]];
}

/** One target for the JSON schema at `path`, and one for each field below it, optional or not. */
function listSchemaTargets(schema, path) {
  if (schema.anyOf) return listSchemaTargets(schema.anyOf[0], path);
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    { path, values: [...getValuesForSchema(schema), ...WRONG_TYPES] },
    ...Object.entries(children).flatMap(([key, child]) => listSchemaTargets(child, [...path, key])),
  ];
}

/** A target is a property path into the request, with the values to try there. */
function listTargets(endpoint, request) {
  const targets = [];
  if (endpoint.input)
    targets.push(...listSchemaTargets(z.toJSONSchema(endpoint.input, { io: 'input' }), ['input']));
  for (const part of ['params', 'query']) {
    for (const key of Object.keys(request[part] ?? {}))
      targets.push({ path: [part, key], values: URL_VALUES });
  }
  for (const [header, values] of Object.entries(HEADER_VALUES))
    targets.push({ path: ['headers', header], values });
  if (endpoint.method !== 'GET') targets.push({ path: ['body'], values: BODIES });
  if (request.file) {
    const truncatedFile = request.file.subarray(0, -40);
    targets.push({ path: ['file'], values: [truncatedFile, ...FILES] });
  }
  return targets;
}

/** Always includes the first value, which is the likeliest to cause a failure. */
function sampleValues([firstValue, ...otherValues], seed) {
  const length = Math.min(SAMPLE_SIZE, otherValues.length);
  const arbitrary = fc.shuffledSubarray(otherValues, { minLength: length, maxLength: length });
  const [sample] = fc.sample(arbitrary, { seed, numRuns: 1 });
  return [firstValue, ...sample];
}

/** Each mutation replaces a single value, so that the rest of `request` still passes validation. */
export function listMutations(endpoint, request) {
  const baseSeed = endpoint.summary.length * 1000;
  return listTargets(endpoint, request).flatMap(({ path, values }, index) =>
    sampleValues(values, baseSeed + index).map((value) => ({ path, value })),
  );
}

export function applyMutation(request, { path, value }) {
  return set(cloneDeep(request), path, value);
}
