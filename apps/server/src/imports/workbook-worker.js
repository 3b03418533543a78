// Runs on a worker thread, because hucre parses each part of a workbook synchronously. The types are
// JSDoc, because a worker thread has no TypeScript loader when the server runs from source.
import { readXlsx } from 'hucre/xlsx';

/** Excel's own limit. */
const MAX_NUMBER_FORMAT_LENGTH = 255;

/**
 * @param {{ bytes: Uint8Array }} task
 * @returns {Promise<{ name: string, index: number }[]>}
 */
export async function listVisibleSheets({ bytes }) {
  /** @type {{ name: string, index: number }[]} */
  const visibleSheets = [];
  await readXlsx(bytes, {
    sheets({ name, index, hidden, veryHidden }) {
      if (!hidden && !veryHidden) visibleSheets.push({ name, index });
      return false;
    },
  });
  return visibleSheets;
}

/** @param {{ bytes: Uint8Array, sheetIndex: number, range: string }} task */
export async function parseSheet({ bytes, sheetIndex, range }) {
  const workbook = await readXlsx(bytes, { sheets: [sheetIndex], range, readStyles: true });
  const { rows = [], cells, rowDefs, merges = [] } = workbook.sheets[0] ?? {};

  return {
    merges,
    rows: rows.map((values, rowIndex) => ({
      number: rowIndex + 1,
      isHidden: rowDefs?.get(rowIndex)?.hidden,
      values,
      numberFormats: values.map((value, columnIndex) => {
        if (value === null || typeof value === 'string') return undefined;
        const style = cells?.get(`${rowIndex},${columnIndex}`)?.style;
        return style?.numFmt?.slice(0, MAX_NUMBER_FORMAT_LENGTH);
      }),
    })),
  };
}
