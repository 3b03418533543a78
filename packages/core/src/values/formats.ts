import { memoize } from 'es-toolkit';
import { translatorFor, type Language } from '../i18n/translations';
import { calendarFormats, type CalendarFormats } from './calendar-formats';
import { durationFormats, type DurationFormats } from './duration-formats';
import { quantityFormats, type QuantityFormats } from './quantity-formats';

export type Formats = QuantityFormats & DurationFormats & CalendarFormats;

const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE', pl: 'pl-PL' };

const formatsByZone = memoize((language: Language) => {
  const t = translatorFor(language);
  return memoize((readerTimeZone: string): Formats => ({
    ...quantityFormats(LOCALES[language], t),
    ...durationFormats(t),
    ...calendarFormats(LOCALES[language], t, readerTimeZone),
  }));
});

/** How figures and times are worded for one reader. The same reader gets the same object. */
export function formatsFor(language: Language, readerTimeZone: string): Formats {
  return formatsByZone(language)(readerTimeZone);
}
