import { round } from 'es-toolkit';
import type { Phrase } from '../i18n/translations';
import { foldText } from '../values/fold-text';
import { writeNumber } from '../values/typed-number';
import type { LoadTable } from './headings';
import type { ImportField } from './import-fields';
import type { SheetCell } from './sheet';

/** A row's filled cells, by what they stand for. */
export interface LoadRow {
  number: number;
  cells: Partial<Record<ImportField, string>>;
}

export type LoadRows = [LoadRow, ...LoadRow[]];

export interface CellNote {
  row: number;
  field: ImportField;
  phrase: Phrase;
}

/** Reports a cell that cannot be taken: its flaw, or that it awaits the user's answer. */
export type Objection = (row: LoadRow, field: ImportField, why: Phrase | 'unanswered') => void;

export const QUANTITY_FIELDS: ImportField[] = ['weightKg', 'grossKg', 'pieces', 'pallets'];

const NOTHING = /^([-–—]?|n\/a|null)$/i;

/** Rows with the same value under "Load" are one load, and any other row is its own. */
export function loadsIn({ columns, rows }: LoadTable): LoadRows[] {
  const loads = new Map<string | number, LoadRows>();
  for (const { number, cells } of rows) {
    const row: LoadRow = { number, cells: {} };
    for (const [index, { field }] of columns.entries()) {
      const text = field ? textOf(cells[index] ?? '', field) : '';
      if (field && !NOTHING.test(text)) row.cells[field] = text;
    }
    if (Object.keys(row.cells).length === 0) continue;

    const name = foldText(row.cells.load ?? '') || number;
    const load = loads.get(name);
    if (load) load.push(row);
    else loads.set(name, [row]);
  }
  return [...loads.values()];
}

export function textsIn(rows: readonly LoadRow[], fields: readonly ImportField[]): string[] {
  return rows.flatMap(({ cells }) => fields.flatMap((field) => cells[field] ?? []));
}

function textOf(cell: SheetCell, field: ImportField): string {
  return typeof cell === 'number' && QUANTITY_FIELDS.includes(field)
    ? writeNumber(round(cell, 6), 'en')
    : String(cell);
}
