/** An ISO string as records hold it, a date, or milliseconds since the epoch. */
export type Instant = string | Date | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function epochMsOf(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

export function isoOf(instant: Instant): string {
  return new Date(instant).toISOString();
}
