import { compact } from 'es-toolkit';
import type { Translate } from '../i18n/translations';
import { epochMsOf, MINUTE_MS, type Instant } from './instant';

export interface DurationFormats {
  /** "40 min", "1 h 20 min", "2 days 3 h" */
  duration: (minutes: number) => string;
  /** "just now", "32 min ago", "5 h ago", "3 days ago" */
  age: (instant: Instant, now: Instant) => string;
}

/** Freight counts in hours well past one day: "36 h", not "1 day 12 h". */
const DAYS_FROM_HOURS = 48;

export function durationFormats(t: Translate): DurationFormats {
  return {
    duration(totalMinutes) {
      const { days, hours, minutes } = split(Math.round(Math.abs(totalMinutes)));
      return compact([
        days > 0 && t('format.duration.days', { days }),
        hours > 0 && t('format.duration.hours', { hours }),
        days === 0 && (minutes > 0 || hours === 0) && t('format.duration.minutes', { minutes }),
      ]).join(' ');
    },

    age(instant, now) {
      const elapsedMs = epochMsOf(now) - epochMsOf(instant);
      const { days, hours, minutes } = split(Math.floor(elapsedMs / MINUTE_MS));
      if (days > 0) return t('format.age.days', { days });
      if (hours > 0) return t('format.age.hours', { hours });
      return minutes > 0 ? t('format.age.minutes', { minutes }) : t('format.age.now');
    },
  };
}

function split(totalMinutes: number): Record<'days' | 'hours' | 'minutes', number> {
  const totalHours = Math.floor(totalMinutes / 60);
  const days = totalHours < DAYS_FROM_HOURS ? 0 : Math.floor(totalHours / 24);
  return { days, hours: totalHours - days * 24, minutes: totalMinutes % 60 };
}
