import { once, range } from 'es-toolkit';
import { LANGUAGES } from '../i18n/translations';
import { foldText } from '../values/fold-text';
import type { DateOrder } from './preview';

export interface TypedDay {
  /** The ISO day under each order that the text allows. Most spellings mean the same under both. */
  meanings: Partial<Record<DateOrder, string>>;
  /** What follows the day, such as a time. */
  rest: string;
}

const MIN_TEXT_LENGTH = '1/2/27'.length;
const MAX_TEXT_LENGTH = 80;
const WEEKDAY = /^[a-z]+\.?,? /;
const SPELLINGS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)(?!\d)/,
  // Nobody who writes dots puts the month first.
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)(?![\d:])/,
  /^(?<day>\d\d?)(?<eitherOrder>[-/])(?<month>\d\d?)[-/](?<year>\d{4}|\d\d)(?![\d:])/,
  /^(?<day>\d\d?)(?:st|nd|rd|th|\.)?[ -]?(?<month>[a-z]{3,})[.,]?[ -](?<year>\d{4}|\d\d)(?![\d:])/,
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})/,
];

/** Parses the date at the start of `cell`, without checking that it exists in the calendar. */
export function parseTypedDay(cell: string): TypedDay | undefined {
  if (cell.length < MIN_TEXT_LENGTH || cell.length > MAX_TEXT_LENGTH) return undefined;
  const text = foldText(cell);
  return dayAtStartOf(text) ?? dayAtStartOf(text.replace(WEEKDAY, ''));
}

export function isAmbiguousDay({ meanings: { dayFirst, monthFirst } }: TypedDay): boolean {
  return !!dayFirst && !!monthFirst && dayFirst !== monthFirst;
}

function dayAtStartOf(text: string): TypedDay | undefined {
  const match = SPELLINGS.find((spelling) => spelling.test(text))?.exec(text);
  const { year = '', month = '', day = '', eitherOrder } = match?.groups ?? {};
  const monthNumber = monthsByName().get(month.slice(0, 3)) ?? Number(month);

  const dayFirst = isoDayOf(year, monthNumber, Number(day));
  const monthFirst = eitherOrder ? isoDayOf(year, Number(day), monthNumber) : dayFirst;
  return match && (dayFirst || monthFirst)
    ? { meanings: { dayFirst, monthFirst }, rest: text.slice(match[0].length) }
    : undefined;
}

function isoDayOf(year: string, month: number, day: number): string | undefined {
  const parts = [year.padStart(4, '20'), month, day].map((part) => String(part).padStart(2, '0'));
  return month >= 1 && month <= 12 ? parts.join('-') : undefined;
}

/** Three letters tell the months apart, across all our languages. */
const monthsByName = once(() => {
  const names = LANGUAGES.flatMap((language) => {
    const { format } = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
    return range(12).map((month) => foldText(format(Date.UTC(2000, month))));
  });
  return new Map(names.map((name, index) => [name.slice(0, 3), (index % 12) + 1]));
});
