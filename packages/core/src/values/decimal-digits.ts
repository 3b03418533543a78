interface DecimalDigits {
  /** With the sign, if negative. */
  whole: string;
  fraction: string;
}

/** The fewest digits that read back as exactly this number, never with an exponent. */
export function decimalDigitsOf(value: number): DecimalDigits {
  const [mantissa = '', exponent] = Math.abs(value).toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const point = Number(exponent) + 1;
  const sign = value < 0 ? '-' : '';
  return point > 0
    ? { whole: sign + digits.slice(0, point).padEnd(point, '0'), fraction: digits.slice(point) }
    : { whole: `${sign}0`, fraction: '0'.repeat(-point) + digits };
}
