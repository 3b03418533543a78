import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { invalidField, type SheetRow } from '@wayload/core';
import { detectDelimiter } from 'hucre/csv';
import Papa from 'papaparse';
import { mapInBatches } from './map-in-batches';
import { MAX_PARSED_ROWS, SheetRows } from './sheet-rows';

/** Exports, ours included, put an apostrophe before text that looks like a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@])/;

export async function readCsv(bytes: Buffer): Promise<SheetRow[]> {
  const { data, errors } = Papa.parse<string[]>(decodeText(bytes).replace(/\r\n?/g, '\n'), {
    // Papa Parse's own guess is misled by a title above the headings.
    delimiter: detectDelimiter,
    preview: MAX_PARSED_ROWS + 1,
  });

  const sheet = new SheetRows();
  await mapInBatches(data, (cells, index) => {
    const row = index + 1;
    if (index === errors[0]?.row)
      throw invalidField('file', { key: 'importing.file.strayQuote', values: { row } });
    sheet.add(
      row,
      cells.map((cell) => cell.replace(FORMULA_GUARD, '')),
    );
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
