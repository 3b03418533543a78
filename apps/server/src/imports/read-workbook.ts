import {
  invalidField,
  MAX_IMPORT_TABS,
  MAX_UNPACKED_BYTES,
  MINUTE_MS,
  Refusal,
  type SheetCell,
  type SheetRow,
} from '@wayload/core';
import { readXlsx, streamXlsxRows, type StreamRow } from 'hucre/xlsx';
import yauzl from 'yauzl';
import { SheetRows, tooLarge } from './sheet-rows';

export interface Tab {
  name: string;
  read: () => Promise<SheetRow[]>;
}

/** A time without a date is counted from the first day of the workbook's calendar. */
const LAST_EPOCH_YEAR = 1904;

/** The tabs that a user sees in the workbook. */
export async function tabsOf(bytes: Buffer): Promise<Tab[]> {
  await limitUnpackedSize(bytes).catch(refuseWorkbook);

  const tabs: Tab[] = [];
  await readXlsx(bytes, {
    sheets({ name, index, hidden, veryHidden }) {
      if (!hidden && !veryHidden)
        tabs.push({ name, read: () => readTab(bytes, index).catch(refuseWorkbook) });
      return false;
    },
  }).catch(refuseWorkbook);
  return tabs.slice(0, MAX_IMPORT_TABS);
}

/** Counts the bytes that really come out, since a zip's own figures can be anything. */
async function limitUnpackedSize(bytes: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: false });
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    const chunks: AsyncIterable<Buffer> = await zip.openReadStreamPromise(entry);
    for await (const { length } of chunks) {
      size += length;
      if (size > MAX_UNPACKED_BYTES) {
        const values = { megabytes: MAX_UNPACKED_BYTES / 2 ** 20 };
        throw tooLarge({ key: 'importing.file.unpacked', values });
      }
    }
  }
}

async function readTab(bytes: Buffer, tab: number): Promise<SheetRow[]> {
  const sheet = new SheetRows();
  for await (const { index, values } of streamXlsxRows(bytes, { sheet: tab }))
    sheet.add(index + 1, values.map(cellOf));
  return sheet.rows;
}

function cellOf(value: StreamRow['values'][number]): SheetCell {
  if (value instanceof Date) return shownAs(value);
  return typeof value === 'number' && Number.isFinite(value) ? value : String(value ?? '');
}

/** A workbook's dates have no zone: a Date's UTC reading is what the cell shows. */
function shownAs(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS);
  const [day = '', time = ''] = rounded.toISOString().slice(0, 16).split('T');
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function refuseWorkbook(error: unknown): never {
  throw error instanceof Refusal
    ? error
    : invalidField('file', { key: 'importing.file.notWorkbook' });
}
