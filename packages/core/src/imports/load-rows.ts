import { round } from 'es-toolkit';
import type { Phrase } from '../i18n/translations';
import { STOP_KINDS } from '../shipments/booking';
import { foldText } from '../values/fold-text';
import { writeNumber } from '../values/typed-number';
import type { LoadTable } from './headings';
import {
  CARGO_FIELDS,
  IMPORT_FIELDS,
  STOP_FIELDS_BY_KIND,
  type ImportField,
} from './import-fields';
import type { SheetCell, SheetRow } from './sheet';

/** A row's filled cells, by what they stand for. */
export interface LoadRow {
  number: number;
  cells: Partial<Record<ImportField, string>>;
  /** The fields whose text was generated from a workbook's number cell. */
  numericFields: ImportField[];
  isHidden: boolean;
  isTotal: boolean;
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

const DESCRIPTIVE_FIELDS = IMPORT_FIELDS.filter(
  (field) => field !== 'load' && !QUANTITY_FIELDS.includes(field),
);

const NOTHING = /^([-–—]?|n\/a|null)$/i;

const TOTAL_LABEL =
  /^((grand |sub-?)?totals?|sum|(zwischen|gesamt)?summe|gesamt|ergebnis|razem|suma|ogolem|lacznie):?$/;

/** Rows with the same `load` cell are one load. A row without one is a load of its own. */
export function groupLoads(rows: readonly LoadRow[]): LoadRows[] {
  const loads = new Map<string | number, LoadRows>();
  let previousKey: string | number | undefined;

  for (const row of rows) {
    if (Object.keys(row.cells).length === 0 || row.isTotal) continue;

    // `checkCells` rejects such a row, so the load above isn't booked with a part missing.
    const fallbackKey: string | number =
      typeof previousKey === 'string' && isPartialLoad(row) ? previousKey : row.number;
    const key = foldText(row.cells.load ?? '') || fallbackKey;
    const load = loads.get(key);
    if (load) load.push(row);
    else loads.set(key, [row]);
    previousKey = key;
  }
  return [...loads.values()];
}

export function hasAnyField({ cells }: LoadRow, fields: readonly ImportField[]): boolean {
  return fields.some((field) => cells[field]);
}

export function collectTexts(rows: readonly LoadRow[], fields: readonly ImportField[]): string[] {
  const texts: string[] = [];
  for (const { cells } of rows) {
    for (const field of fields) {
      const text = cells[field];
      if (text !== undefined) texts.push(text);
    }
  }
  return texts;
}

export function mapSheetRow(
  { number, cells, mergedCells = {}, isHidden = false }: SheetRow,
  columns: LoadTable['columns'],
): LoadRow {
  const row: LoadRow = { number, cells: {}, numericFields: [], isHidden, isTotal: false };
  const hasQuantity = columns.some(
    ({ field }, index) => field && QUANTITY_FIELDS.includes(field) && cells[index],
  );
  // A cargo line that is merged over several rows counts once, in its first row.
  const unsharedFields: readonly ImportField[] = hasQuantity ? QUANTITY_FIELDS : CARGO_FIELDS;

  for (const [index, { field }] of columns.entries()) {
    if (!field) continue;
    const mergedCell = unsharedFields.includes(field) ? undefined : mergedCells[index];
    const cell = mergedCell ?? cells[index] ?? '';
    const text = formatCell(cell, field);
    if (!NOTHING.test(text)) row.cells[field] = text;
    if (typeof cell === 'number') row.numericFields.push(field);
  }
  return { ...row, isTotal: isTotalRow(row, cells) };
}

/** A label such as "Total", in any column, beside nothing but sums. */
function isTotalRow({ cells }: LoadRow, sheetCells: SheetCell[]): boolean {
  const isLabel = (cell: SheetCell): boolean => TOTAL_LABEL.test(foldText(String(cell)));
  const hasOtherText = DESCRIPTIVE_FIELDS.some((field) => cells[field] && !isLabel(cells[field]));
  return !hasOtherText && sheetCells.some(isLabel);
}

/** Has cargo or a stop, but not both a pickup and a delivery. */
function isPartialLoad(row: LoadRow): boolean {
  const stopCount = STOP_KINDS.filter((kind) => hasAnyField(row, STOP_FIELDS_BY_KIND[kind])).length;
  return stopCount === 1 || (stopCount === 0 && hasAnyField(row, ['description']));
}

function formatCell(cell: SheetCell, field: ImportField): string {
  return typeof cell === 'number' && QUANTITY_FIELDS.includes(field)
    ? writeNumber(round(cell, 6), 'en')
    : String(cell);
}
