import { expect, test } from 'vitest';
import { mailableName } from './mailable-name';

test.each(['Maasdal Foods B.V.', 'Żuraw Sp. z o.o.', 'Müller GmbH & Co. KG', "O'Neill 24 (Cork)"])(
  '%s goes into a mail as it is',
  (name) => expect(mailableName(name)).toBe(name),
);

test.each([
  '',
  'prize.example',
  'prize。example',
  'prize.\u200bexample',
  'https://prize',
  'win@prize',
  '192.0.2.1',
  'Call 020 7946 0123',
  'Warta\nBcc: everyone',
  'Dear winner, '.repeat(5),
])('%j stays out of a mail', (name) => expect(mailableName(name)).toBeUndefined());
