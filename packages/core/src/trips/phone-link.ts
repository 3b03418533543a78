/** The first number in what someone typed, ready to dial. Null if there is none. */
export function phoneLinkOf(typed: string | null | undefined): string | null {
  const number = /\+?[\d(][\d\s()./\u2010-\u2015-]{3,}/.exec(typed ?? '')?.[0];
  if (!number) return null;

  // The zero in "+49 (0)69" is dialled only from inside the country.
  const dialled = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialled.replace(/[^+\d]/g, '')}`;
}
