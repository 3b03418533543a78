import type { Translate } from '../i18n/translations';
import { DAY_MS, type Instant } from './instant';
import { localDayOf, toWallClock } from './local-time';

export interface ZonedWindow {
  windowFrom: Instant;
  windowTo: Instant;
  timeZone: string;
}

/**
 * With `now`, a near day is "today", "tomorrow" or "yesterday", and this year goes unsaid.
 * Without it the date is complete, as papers and mail need. The zone defaults to the reader's.
 */
export interface CalendarFormats {
  /** "15:40" */
  time: (instant: Instant, timeZone?: string) => string;
  /** "today", "Fri 8 Jan", "Fri 8 Jan 2027". Also takes a plain day, "2027-01-08". */
  day: (instant: Instant, now?: Instant, timeZone?: string) => string;
  /** "today 15:40", "Fri 8 Jan, 15:40", with "local time" where the reader's clock differs. */
  moment: (instant: Instant, now?: Instant, timeZone?: string) => string;
  /** "Fri 8 Jan, 08:00–10:00" in the stop's zone, with "local time" likewise. */
  window: (stop: ZonedWindow, now?: Instant) => string;
}

const PLAIN_DAY = /^\d{4}-\d\d-\d\d$/;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const DATE_PARTS = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;

export function calendarFormats(locale: string, t: Translate, readerZone: string): CalendarFormats {
  const withoutYear = new Intl.DateTimeFormat(locale, DATE_PARTS);
  const withYear = new Intl.DateTimeFormat(locale, { ...DATE_PARTS, year: 'numeric' });

  function time(instant: Instant, timeZone = readerZone): string {
    return toWallClock(instant, timeZone).slice(-'HH:MM'.length);
  }

  function nameDay(instant: Instant, now: Instant | undefined, timeZone: string) {
    const isPlain = typeof instant === 'string' && PLAIN_DAY.test(instant);
    const day = new Date(isPlain ? instant : localDayOf(instant, timeZone));
    const today = now === undefined ? undefined : new Date(localDayOf(now, timeZone));

    const nearDay = today && NEAR_DAYS[(day.getTime() - today.getTime()) / DAY_MS + 1];
    if (nearDay) return { name: t(`format.day.${nearDay}`), isDate: false };

    const dates = day.getUTCFullYear() === today?.getUTCFullYear() ? withoutYear : withYear;
    // Engines differ on a comma after the weekday.
    return { name: dates.format(day).replace(',', ''), isDate: true };
  }

  function dayAndTime(instant: Instant, now: Instant | undefined, timeZone: string): string {
    const { name, isDate } = nameDay(instant, now, timeZone);
    return `${name}${isDate ? ',' : ''} ${time(instant, timeZone)}`;
  }

  function labelled(text: string, instants: Instant[], timeZone: string): string {
    const isReadersClock =
      timeZone === readerZone ||
      instants.every((at) => toWallClock(at, timeZone) === toWallClock(at, readerZone));
    return isReadersClock ? text : t('format.time.local', { time: text });
  }

  return {
    time,
    day: (instant, now, timeZone = readerZone) => nameDay(instant, now, timeZone).name,
    moment: (instant, now, timeZone = readerZone) =>
      labelled(dayAndTime(instant, now, timeZone), [instant], timeZone),
    window({ windowFrom, windowTo, timeZone }, now) {
      const from = dayAndTime(windowFrom, now, timeZone);
      const span =
        localDayOf(windowFrom, timeZone) === localDayOf(windowTo, timeZone)
          ? `${from}–${time(windowTo, timeZone)}`
          : `${from} – ${dayAndTime(windowTo, now, timeZone)}`;
      return labelled(span, [windowFrom, windowTo], timeZone);
    },
  };
}
