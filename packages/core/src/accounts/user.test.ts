import { expect, test } from 'vitest';
import { translatorFor } from '../i18n/translations';
import { formatMemberName } from './user';

test.each([
  ['Ewa Lis', 'Ewa Lis'],
  ['', 'Unnamed member'],
  [null, 'Former member'],
  [undefined, 'Former member'],
])('formatMemberName formats %j as %s', (name, expected) => {
  expect(formatMemberName(name, translatorFor('en'))).toBe(expected);
});
