/** A number is a workbook's own, and so has no marks to misread. Dates arrive as ISO text. */
export type SheetCell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it, counting titles and empty rows. */
  number: number;
  cells: SheetCell[];
  /** By column index, the values of merged cells that start in an earlier row and cover this one. */
  mergedCells?: Record<number, SheetCell>;
  /** Hidden or filtered out in the workbook. */
  isHidden?: boolean;
}

export const MAX_IMPORT_BYTES = 5 * 2 ** 20;
export const MAX_UNPACKED_BYTES = 50 * 2 ** 20;
export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_COLUMNS = 200;
/** The headings are looked for among this many filled rows. */
export const HEADING_ROW_RANGE = 20;

/** 0 is "A", and 26 is "AA". */
export function columnLetterOf(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : columnLetterOf(Math.floor(index / 26) - 1) + letter;
}
