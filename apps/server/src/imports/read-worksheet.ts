import type { SheetCell, SheetRow } from '@wayload/core';
import { cellRef, streamXlsxRows, type MergeRange } from 'hucre/xlsx';
import { mapInBatches } from './map-in-batches';
import { SheetRows, tooLarge } from './sheet-rows';
import { convertCell } from './workbook-cell';
import { runWorkbookTask } from './workbook-pool';

/** `readXlsx` allocates every cell of a range, empty ones included. */
const MAX_RANGE_CELLS = 2_000_000;

export async function readWorksheet(bytes: Buffer, sheetIndex: number): Promise<SheetRow[]> {
  const range = await findUsedRange(bytes, sheetIndex);
  const { rows, merges } = await runWorkbookTask('parseSheet', { bytes, sheetIndex, range });

  const sheet = new SheetRows();
  await mapInBatches(rows, ({ number, values, numberFormats }) => {
    const converted = values.map((value, index) => convertCell(value, numberFormats[index]));
    sheet.add(number, converted);
  });
  return addMergedCells(sheet.rows, merges).map((row) => ({
    ...row,
    isHidden: rows[row.number - 1]?.isHidden,
  }));
}

/** Uses the streaming reader, which has no formats or merges but stops as soon as a limit is hit. */
async function findUsedRange(bytes: Buffer, sheetIndex: number): Promise<string> {
  const sheet = new SheetRows();
  for await (const { index, values } of streamXlsxRows(bytes, { sheet: sheetIndex })) {
    const converted = values.map((value) => convertCell(value));
    sheet.add(index + 1, converted);
  }

  const rowCount = Math.max(1, ...sheet.rows.map(({ number }) => number));
  const columnCount = Math.max(1, ...sheet.rows.map(({ cells }) => cells.length));
  if (rowCount * columnCount > MAX_RANGE_CELLS) throw tooLarge({ key: 'importing.file.sprawling' });
  return `A1:${cellRef(rowCount - 1, columnCount - 1)}`;
}

function addMergedCells(rows: SheetRow[], merges: MergeRange[]): SheetRow[] {
  const lastRowByStartCell = new Map(
    merges.map(({ startRow, startCol, endRow }) => [`${startRow + 1},${startCol}`, endRow + 1]),
  );
  const mergeByColumn = new Map<number, { value: SheetCell; lastRow: number }>();

  return rows.map((row) => {
    const mergedCells: SheetRow['mergedCells'] = {};
    for (const [columnIndex, { value, lastRow }] of mergeByColumn)
      if (row.number <= lastRow) mergedCells[columnIndex] = value;

    for (const [columnIndex, value] of row.cells.entries()) {
      const lastRow = lastRowByStartCell.get(`${row.number},${columnIndex}`);
      if (lastRow) mergeByColumn.set(columnIndex, { value, lastRow });
    }
    return { ...row, mergedCells };
  });
}
