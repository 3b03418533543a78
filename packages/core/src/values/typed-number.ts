import type { Language } from '../i18n/translations';
import { decimalDigitsOf } from './decimal-digits';
import type { Reading } from './reading';

export type DecimalMark = '.' | ',';
export type NumberUnit = keyof typeof UNIT_WORDS;

export interface NumberHints {
  /** What the field counts. Without it, any unit that needs no conversion may follow the number. */
  unit?: NumberUnit;
  /** Settles `24.000` in place of the language, once someone has said which is meant. */
  decimalMark?: DecimalMark;
}

const MARKS = {
  en: { decimal: '.', thousands: ',' },
  de: { decimal: ',', thousands: '.' },
  pl: { decimal: ',', thousands: ' ' },
} satisfies Record<Language, { decimal: DecimalMark; thousands: string }>;

const UNIT_WORDS = {
  kg: /^(kgs?|kilos?|kilogram(s|m|y|ów)?)\.?$/i,
  litres: /^(l|ltrs?|litres?|liters?|litr(y|ów)?)\.?$/i,
  km: /^km\.?$/i,
  pieces: /^(pcs?|pieces?|[ck]olli|stk?|stück|szt|sztuki?)\.?$/i,
  pallets: /^(e?pal|ep|plts?|pallets?|paletten?|palet[ay]?)\.?$/i,
};

const SIGN_FIGURES_SUFFIX = /^([+\u2212-]?)([\d\s.,'’]*)(.*)$/s;
const WORD = /^[a-zà-ž]{1,12}\.?$/i;

/** Plain digits or evenly marked groups of three, then the fraction. */
const NOTATIONS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:(?: \d{3})+|(?:,\d{3})+))(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:(?: \d{3})+|(?:\.\d{3})+))(?:,(\d*))?$/,
};

/**
 * Takes either decimal mark in any language. `24.000` is thousands where the language writes them
 * so; elsewhere the flaw asks, since 24 kg for 24 tonnes would pass every other check.
 */
export function readNumber(
  text: string,
  language: Language,
  { unit, decimalMark }: NumberHints = {},
): Reading<number> {
  const { meanings, figures, suffix } = dissect(text);
  const value = meanings[decimalMark ?? MARKS[language].decimal] ?? meanings['.'] ?? meanings[','];

  if (value === undefined || (suffix && !WORD.test(suffix))) {
    return { flaw: { key: 'format.number.unreadable' } };
  }
  if (suffix && !namesUnit(suffix, unit)) {
    return { flaw: { key: `format.number.wrongUnit.${unit ?? 'any'}`, values: { typed: suffix } } };
  }
  if (!decimalMark && isAmbiguousNumber(text) && !figures.includes(MARKS[language].thousands)) {
    const values = {
      thousands: figures.replace(/[.,]/, ''),
      decimal: writeNumber(Number(figures.replace(',', '.')), language),
    };
    return { flaw: { key: 'format.number.ambiguous', values } };
  }
  return { value };
}

/** Whether the value depends on which mark is the decimal one, as with `24.000`. */
export function isAmbiguousNumber(text: string): boolean {
  const { '.': withPoint, ',': withComma } = dissect(text).meanings;
  return withPoint !== undefined && withComma !== undefined && withPoint !== withComma;
}

/** Text for a field, which `readNumber` reads back as exactly this value. */
export function writeNumber(value: number, language: Language): string {
  const { whole, fraction } = decimalDigitsOf(value);
  const text = fraction ? whole + MARKS[language].decimal + fraction : whole;
  // A fourth decimal keeps 24.125 from looking like thousands.
  return isAmbiguousNumber(text) ? `${text}0` : text;
}

function dissect(text: string) {
  const [, sign, typedFigures = '', suffix = ''] = SIGN_FIGURES_SUFFIX.exec(text.trim()) ?? [];
  const figures = typedFigures.trim().replace(/\s+|['’]/g, ' ');

  function meaningWith(mark: DecimalMark): number | undefined {
    const [, whole = '', fraction = ''] = NOTATIONS[mark].exec(figures) ?? [];
    const size = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
    if (!Number.isFinite(size)) return undefined;
    return sign && sign !== '+' ? 0 - size : size;
  }

  return { meanings: { '.': meaningWith('.'), ',': meaningWith(',') }, figures, suffix };
}

function namesUnit(word: string, unit: NumberUnit | undefined): boolean {
  const accepted = unit ? [UNIT_WORDS[unit]] : Object.values(UNIT_WORDS);
  return accepted.some((words) => words.test(word));
}
