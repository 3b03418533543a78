import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { SHEET_MEDIA_TYPES, type Language, type SheetFormat } from '@wayload/core';
import { writeXlsxStream } from 'hucre/xlsx';
import Papa from 'papaparse';
import type { Reply } from '../platform/call';

type Cell = string | number | null | undefined;

export interface SheetColumn<Row> {
  heading: string;
  /** `text` unless given. A `time` is a wall clock, such as "2027-01-11T08:00". */
  kind?: 'text' | 'number' | 'time';
  /** In characters. */
  width?: number;
  value: (row: Row) => Cell;
}

export interface Spreadsheet<Row> {
  /** Names the file and its one tab, so it has at most 31 characters. */
  name: string;
  language: Language;
  columns: SheetColumn<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
}

/** Streams `sheet` with backpressure, and stops reading its rows when the client disconnects. */
export function createSheetReply<Row>(format: SheetFormat, sheet: Spreadsheet<Row>): Reply {
  return async (response) => {
    response.attachment(`${sheet.name}.${format}`).type(SHEET_MEDIA_TYPES[format]);
    const file = format === 'xlsx' ? writeWorkbook(sheet) : writeCsv(sheet);
    await pipeline(Readable.from(file), response).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  };
}

// "@" keeps a cell text even after someone edits it.
const CELL_FORMATS = { text: '@', number: undefined, time: 'yyyy-mm-dd hh:mm' };

// Excel decodes "_x0041_" as "A" unless its first underscore is escaped, which hucre doesn't do.
const OOXML_ESCAPE_START = /_(?=x[\da-fA-F]{4}_)/g;

function writeWorkbook<Row>({ name, columns, rows }: Spreadsheet<Row>): AsyncIterable<Uint8Array> {
  async function* generateRows() {
    for await (const row of rows) {
      yield columns.map(({ kind, value }) => {
        const cell = value(row) ?? null;
        // A workbook's dates have no zone, and are written from a Date's UTC reading.
        if (kind === 'time' && cell) return new Date(`${cell}Z`);
        return typeof cell === 'string' ? cell.replace(OOXML_ESCAPE_START, '_x005F_') : cell;
      });
    }
  }

  return writeXlsxStream(generateRows(), {
    name,
    freezePane: { rows: 1 },
    columns: columns.map(({ heading, kind = 'text', width = kind === 'number' ? 10 : 17 }) => ({
      header: heading,
      width: Math.max(width, heading.length + 2),
      numFmt: CELL_FORMATS[kind],
    })),
  });
}

/** What Excel expects of a CSV file where each language is spoken. */
const CSV_DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  de: { delimiter: ';', decimalMark: ',' },
  pl: { delimiter: ';', decimalMark: ',' },
};

// Without it, Excel reads UTF-8 in the system's code page.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^[=+\-@＝＋－＠\t\r\n\0]/;
const CSV_ROWS_PER_CHUNK = 50;

async function* writeCsv<Row>({
  language,
  columns,
  rows,
}: Spreadsheet<Row>): AsyncIterable<string> {
  const { delimiter, decimalMark } = CSV_DIALECTS[language];
  const formatLines = (records: string[][]): string =>
    `${Papa.unparse(records, { delimiter, quotes: true })}\r\n`;

  function formatField(cell: Cell, { kind }: SheetColumn<Row>): string {
    if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
    if (!cell) return '';
    return kind === 'time' ? cell.replace('T', ' ') : cell.replace(FORMULA_START, "'$&");
  }

  yield BYTE_ORDER_MARK + formatLines([columns.map(({ heading }) => heading)]);
  let records: string[][] = [];
  for await (const row of rows) {
    records.push(columns.map((column) => formatField(column.value(row), column)));
    if (records.length < CSV_ROWS_PER_CHUNK) continue;
    yield formatLines(records);
    records = [];
  }
  if (records.length > 0) yield formatLines(records);
}
