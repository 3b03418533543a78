import type { BookedStop, Formats, PreviewLoad, Translate } from '@wayload/core';
import { timeZoneAt } from '@wayload/core/booking';

/** "17", "3–5" or "3, 8". */
export function rowNumbersOf({ rows }: PreviewLoad): string {
  const [first, last] = [Math.min(...rows), Math.max(...rows)];
  return first < last && last - first < rows.length ? `${first}–${last}` : rows.join(', ');
}

export function rowsInWords(load: PreviewLoad, t: Translate): string {
  return t(load.rows.length > 1 ? 'importing.rows' : 'importing.row', { rows: rowNumbersOf(load) });
}

export function routeInWords(load: PreviewLoad, t: Translate): string {
  return load.route.join(' → ') || rowsInWords(load, t);
}

export function windowInWords(
  stop: BookedStop | undefined,
  formats: Formats,
  now?: string,
): string | undefined {
  return stop && formats.window({ ...stop, timeZone: timeZoneAt(stop) }, now);
}
