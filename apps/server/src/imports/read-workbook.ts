import {
  invalidField,
  MAX_IMPORT_TABS,
  MAX_UNPACKED_BYTES,
  Refusal,
  type SheetRow,
} from '@wayload/core';
import yauzl from 'yauzl';
import { readWorksheet } from './read-worksheet';
import { tooLarge } from './sheet-rows';
import { runWorkbookTask } from './workbook-pool';

export interface Tab {
  name: string;
  read: () => Promise<SheetRow[]>;
}

/** Lists the workbook's visible tabs. */
export async function listTabs(bytes: Buffer): Promise<Tab[]> {
  await limitUnpackedSize(bytes).catch(refuseWorkbook);

  const sheets = await runWorkbookTask('listVisibleSheets', { bytes }).catch(refuseWorkbook);
  return sheets.slice(0, MAX_IMPORT_TABS).map(({ name, index }) => ({
    name,
    read: () => readWorksheet(bytes, index).catch(refuseWorkbook),
  }));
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

function refuseWorkbook(error: unknown): never {
  throw error instanceof Refusal
    ? error
    : invalidField('file', { key: 'importing.file.notWorkbook' });
}
