import * as z from 'zod';
import { dayField } from '../api/fields';
import { because } from '../api/validation';
import { addDays } from '../values/local-time';

const MAX_PERIOD_DAYS = 366;

/** Calendar days, both included. */
export const periodSchema = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, {
    ...because({ key: 'reports.period.backwards' }),
    path: ['to'],
  })
  .refine(({ from, to }) => to < addDays(from, MAX_PERIOD_DAYS), {
    ...because({ key: 'reports.period.tooLong' }),
    path: ['to'],
  });

export type Period = z.output<typeof periodSchema>;

function mondayOf(day: string): string {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

const monthUpTo = (to: string): Period => ({ from: `${to.slice(0, 7)}-01`, to });
const yearUpTo = (to: string): Period => ({ from: `${to.slice(0, 4)}-01-01`, to });
const weeksUpTo = (to: string, weeks: number): Period => ({
  from: addDays(mondayOf(to), -7 * (weeks - 1)),
  to,
});

export const PERIOD_PRESETS = [
  { name: 'fourWeeks', on: (today) => weeksUpTo(today, 4) },
  { name: 'twelveWeeks', on: (today) => weeksUpTo(today, 12) },
  { name: 'thisMonth', on: monthUpTo },
  { name: 'lastMonth', on: (today) => monthUpTo(addDays(monthUpTo(today).from, -1)) },
  { name: 'thisYear', on: yearUpTo },
  { name: 'lastYear', on: (today) => yearUpTo(addDays(yearUpTo(today).from, -1)) },
] as const satisfies { name: string; on: (today: string) => Period }[];
