import { uniq, windowed } from 'es-toolkit';

/** Must equal the key length in the SQL function `extract_search_keys`. */
const KEY_LENGTH = 5;

/** A shorter term matches many keys, so it is looked up only if the query has no longer term. */
const MIN_SELECTIVE_LENGTH = 3;

/** Returns a `tsquery` that matches at least the rows that contain all `terms`. */
export function buildIndexQuery(terms: string[]): string {
  const minLength = Math.min(MIN_SELECTIVE_LENGTH, Math.max(...terms.map(({ length }) => length)));
  const indexedTerms = terms.filter(({ length }) => length >= minLength);
  return uniq(indexedTerms.flatMap(buildOperands)).join(' & ');
}

/** `searchTermsOf` has removed quotes and backslashes, so `term` needs no escaping. */
function buildOperands(term: string): string[] {
  // PostgreSQL counts code points, not UTF-16 units.
  const codePoints = Array.from(term);
  if (codePoints.length < KEY_LENGTH) return [`'${term}':*`];
  return windowed(codePoints, KEY_LENGTH).map((key) => `'${key.join('')}'`);
}
