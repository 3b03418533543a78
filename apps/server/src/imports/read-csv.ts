import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { invalidField, type SheetRow } from '@wayload/core';
import { detectDelimiter } from 'hucre/csv';
import Papa from 'papaparse';
import { SheetRows } from './sheet-rows';

/** Exports, ours included, put an apostrophe before text that looks like a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@])/;

export function readCsv(bytes: Buffer): SheetRow[] {
  const sheet = new SheetRows();
  let row = 0;
  Papa.parse<string[]>(decodeText(bytes).replace(/\r\n?/g, '\n'), {
    // Papa Parse's own guess is misled by a title above the headings.
    delimiter: detectDelimiter,
    step({ data, errors }) {
      row += 1;
      if (errors.length > 0)
        throw invalidField('file', { key: 'importing.file.strayQuote', values: { row } });
      sheet.add(
        row,
        data.map((cell) => cell.replace(FORMULA_GUARD, '')),
      );
    },
  });
  return sheet.rows;
}

/** Rejects legacy code pages: the bytes of "Łódź" in Windows-1250 are "£ódŸ" in Windows-1252. */
function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw invalidField('file', { key: 'importing.file.notText' });
  }
}
