import { MINUTE_MS } from '../values/instant';
import type { Ping } from './ping';

const SILENT_AFTER_MS = 30 * MINUTE_MS;

export function isSilent(position: Pick<Ping, 'at'> | null, now: string): boolean {
  return !position || Date.parse(now) - Date.parse(position.at) > SILENT_AFTER_MS;
}
