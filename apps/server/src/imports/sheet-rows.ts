import {
  HEADING_ROW_RANGE,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  Refusal,
  type Phrase,
  type SheetCell,
  type SheetRow,
} from '@wayload/core';
import { dropRightWhile, sumBy } from 'es-toolkit';

// A small file can format a million empty rows, or repeat one long text in every cell.
const MAX_CHARACTERS = 10_000_000;
const CHARACTERS_PER_ROW = 100;

/** `SheetRows` refuses a sheet with more rows than this, even if they are empty. */
export const MAX_PARSED_ROWS = MAX_CHARACTERS / CHARACTERS_PER_ROW;

export function tooLarge(reason: Phrase): Refusal {
  return new Refusal('too_large', { reason });
}

export function tooManyRows(): Refusal {
  return tooLarge({ key: 'importing.file.rows', values: { limit: MAX_IMPORT_ROWS } });
}

/** Gathers a sheet's filled rows while it is parsed, and refuses it as soon as it passes a limit. */
export class SheetRows {
  readonly rows: SheetRow[] = [];
  private characters = 0;

  add(number: number, parsed: SheetCell[]): void {
    this.characters += CHARACTERS_PER_ROW + sumBy(parsed, (cell) => String(cell).length + 1);
    if (this.characters > MAX_CHARACTERS) throw tooLarge({ key: 'importing.file.sprawling' });

    const cells = dropRightWhile(parsed.map(tidy), (cell) => cell === '');
    if (cells.length > MAX_IMPORT_COLUMNS)
      throw tooLarge({ key: 'importing.file.columns', values: { limit: MAX_IMPORT_COLUMNS } });
    if (cells.length > 0) this.rows.push({ number, cells });
    if (this.rows.length > MAX_IMPORT_ROWS + HEADING_ROW_RANGE) throw tooManyRows();
  }
}

function tidy(cell: SheetCell): SheetCell {
  if (typeof cell === 'number' || cell === '') return cell;
  return cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .normalize()
    .trim();
}
