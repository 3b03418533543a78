import { sortBy } from 'es-toolkit';
import { say, type Translate } from '../i18n/translations';
import { headingOf, type StopPart } from './import-fields';
import type { CellNote } from './load-rows';
import type { CellRemark, ImportColumn } from './preview';

/** Where a file keeps a part of a stop that has no column of its own. */
const KEPT_UNDER: Partial<Record<string, StopPart>> = {
  siteName: 'address',
  position: 'lat',
  day: 'windowFrom',
  windowFrom: 'day',
  windowTo: 'windowFrom',
};

/** Words notes for a reader, naming each column as their own file does. */
export function remarksOn(
  notes: readonly CellNote[],
  columns: readonly ImportColumn[],
  t: Translate,
): CellRemark[] {
  const columnOf = (name: string): ImportColumn | undefined =>
    columns.find(({ field }) => field === name);

  return sortBy(notes, ['row']).map(({ row, field, phrase }) => {
    const column =
      columnOf(field) ?? columnOf(field.replace(/\w+$/, (part) => KEPT_UNDER[part] ?? part));
    return {
      row,
      column: column?.letter ?? null,
      heading: column?.heading || headingOf(field, t),
      message: say(t, phrase),
    };
  });
}
