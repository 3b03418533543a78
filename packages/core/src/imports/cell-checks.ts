import type { Notation } from '../shipments/read-booking';
import { foldText } from '../values/fold-text';
import { isAmbiguousNumber, readNumber } from '../values/typed-number';
import { CONTAINER_FIELDS, IMPORT_FIELDS, PARTY_FIELDS } from './import-fields';
import { QUANTITY_FIELDS, type CellNote, type LoadRows, type Objection } from './load-rows';

/** What a spreadsheet program leaves where it has lost a value. */
const DAMAGE = [
  { key: 'importing.flaw.formula', sign: /^#([\p{L}/0]+[!?]|N\/[AD]|NV|#+)$/u },
  { key: 'importing.flaw.shortened', sign: /^\d[.,]\d+E\+\d\d$/ },
  { key: 'importing.flaw.garbled', sign: /\ufffd/ },
] as const;

/** Finds the faults that a spreadsheet can have and a form cannot. */
export function checkCells(rows: LoadRows, { decimalMark }: Notation, object: Objection): void {
  for (const row of rows) {
    if (row !== rows[0] && !row.cells.load)
      object(row, 'load', { key: 'importing.flaw.noLoadValue', values: { row: rows[0].number } });

    for (const field of IMPORT_FIELDS) {
      const text = row.cells[field];
      if (!text) continue;

      const damage = DAMAGE.find(({ sign }) => sign.test(text));
      if (damage) object(row, field, { key: damage.key, values: { text } });
      if (!decimalMark && QUANTITY_FIELDS.includes(field) && isAmbiguousNumber(text))
        object(row, field, 'unanswered');
    }
  }
  checkAgreement(rows, object);
}

function checkAgreement(rows: LoadRows, object: Objection): void {
  for (const field of [...PARTY_FIELDS, ...CONTAINER_FIELDS]) {
    const [first, ...later] = rows.filter(({ cells }) => cells[field]);
    const other = later.find(
      ({ cells }) => foldText(cells[field] ?? '') !== foldText(first?.cells[field] ?? ''),
    );
    if (first && other)
      object(other, field, { key: 'importing.flaw.differs', values: { row: first.number } });
  }
}

/** However the mark was settled, 24.000 never becomes 24 kg without a word. */
export function lightWeightsIn(rows: LoadRows, { language, decimalMark }: Notation): CellNote[] {
  return rows.flatMap(({ number, cells: { weightKg: text = '' } }): CellNote[] => {
    if (!decimalMark || !text.includes(decimalMark) || !isAmbiguousNumber(text)) return [];
    const weight = readNumber(text, language, { decimalMark });
    if ('flaw' in weight) return [];
    const values = { text, kg: weight.value };
    return [{ row: number, field: 'weightKg', phrase: { key: 'importing.warning.light', values } }];
  });
}
