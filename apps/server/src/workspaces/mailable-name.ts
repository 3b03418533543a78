import { digitsIn } from '@wayload/core';

const PLAIN_NAME = /^[\p{L}\p{M}\d &'’,.()+-]{1,60}$/u;
/** Mail programs make a link of `offer.example`, but not of `B.V.` or `Sp. z o.o.`. */
const DOMAIN = /\.[\p{L}\p{M}\d]{2}/u;
const MOST_DIGITS = 4;

/**
 * Anyone can sign up and have a stranger invited. So a name goes into that mail only if it is
 * short and holds nothing to follow: no link, no address and no phone number.
 */
export function mailableName(name: string): string | undefined {
  const isHarmless =
    PLAIN_NAME.test(name) && !DOMAIN.test(name) && digitsIn(name).length <= MOST_DIGITS;
  return isHarmless ? name : undefined;
}
