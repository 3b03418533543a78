import { MINUTE_MS } from '../values/instant';
import type { Ping } from './ping';
import { minutesLate } from './windows';

export const SILENT_AFTER_MS = 30 * MINUTE_MS;

/** A truck at the gate has the time of its last ping as its ETA, which is always just past. */
const OVERDUE_AFTER_MINUTES = 5;

export function isSilent(position: Pick<Ping, 'at'> | null, now: string): boolean {
  return !position || Date.parse(now) - Date.parse(position.at) > SILENT_AFTER_MS;
}

/** Silence never moves an ETA, so one can pass without the truck arriving. */
export function isOverdue(eta: string, now: string): boolean {
  return minutesLate(now, eta) >= OVERDUE_AFTER_MINUTES;
}
