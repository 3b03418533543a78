import { deburr } from 'es-toolkit';

const NON_ASCII = /[\u0080-\uffff]/;
const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;
/** Any whitespace but a single space, so that most texts have nothing to replace. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Text as a search compares it: without case, accents or extra spaces, so "lodz" finds Łódź. */
export function foldText(text: string): string {
  const unaccented = NON_ASCII.test(text)
    ? text.normalize('NFKD').toLowerCase().replace(NON_ASCII_RUNS, deburr)
    : text.toLowerCase();
  return unaccented.replace(IRREGULAR_WHITESPACE, ' ').trim();
}
