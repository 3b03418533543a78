import { sumBy } from 'es-toolkit';
import type { Reading } from './reading';

const SHAPE = /^([A-Z]{4})(\d{6})(\d)$/;

/** A character's index is its ISO 6346 value, which skips the multiples of 11. */
const CHARACTER_VALUES = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

/** Drops the spaces, dashes and invisible marks that door plates and pasted mail add. */
export function tidyContainerNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s./\u00ad\u200b-\u2015\u202a-\u202e\u2212-]/g, '')
    .toUpperCase();
}

export function readContainerNumber(text: string): Reading<string> {
  const number = tidyContainerNumber(text);
  if (!SHAPE.test(number)) return { flaw: { key: 'format.containerNumber.shape' } };
  // The right digit isn't offered: the slip is more often in the other ten characters.
  if (Number(number[10]) !== checkDigitOf(number.slice(0, 10))) {
    return { flaw: { key: 'format.containerNumber.checkDigit' } };
  }
  return { value: number };
}

/** As painted on the door: "CSQU 305438 3". */
export function formatContainerNumber(number: string): string {
  return tidyContainerNumber(number).replace(SHAPE, '$1 $2 $3');
}

function checkDigitOf(ownerAndSerial: string): number {
  const sum = sumBy(
    [...ownerAndSerial],
    (character, place) => CHARACTER_VALUES.indexOf(character) * 2 ** place,
  );
  return (sum % 11) % 10;
}
