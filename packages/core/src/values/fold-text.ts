import { deburr } from 'es-toolkit';

/** Text as a search compares it: without case, accents or extra spaces, so "lodz" finds Łódź. */
export function foldText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase()).replace(/\s+/g, ' ').trim();
}
