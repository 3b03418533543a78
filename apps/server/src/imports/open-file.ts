import { invalidField, MAX_IMPORT_ROWS, missingAmong, type ImportPreview } from '@wayload/core';
import { buildLoadTable, type ColumnMapping, type LoadTable } from '@wayload/core/booking';
import { minBy, range } from 'es-toolkit';
import { readCsv } from './read-csv';
import { listTabs, type Tab } from './read-workbook';
import { tooManyRows } from './sheet-rows';

export type Upload = Pick<Express.Multer.File, 'originalname' | 'buffer'>;
type OpenedFile = LoadTable & Pick<ImportPreview, 'tabs' | 'tab' | 'missing'>;

const TABS_SEARCHED = 5;

/** Reads the chosen tab, or else the first that has the needed columns, as a cover sheet hasn't. */
export async function openFile(
  { originalname, buffer }: Upload,
  mapping: ColumnMapping,
  chosenTab?: number,
): Promise<OpenedFile> {
  const tabs: Tab[] = /\.xls[xm]$/i.test(originalname)
    ? await listTabs(buffer)
    : [{ name: '', read: () => readCsv(buffer) }];

  const opened: OpenedFile[] = [];
  for (const tab of chosenTab === undefined ? range(TABS_SEARCHED) : [chosenTab]) {
    const rows = await tabs[tab]?.read();
    if (!rows) break;
    const table = buildLoadTable(rows, mapping);
    const missing = missingAmong(table.columns.map(({ field }) => field));
    opened.push({ ...table, missing, tab, tabs: tabs.map(({ name }) => name) });
    if (missing.length === 0) break;
  }

  const best = minBy(opened, ({ missing }) => missing.length);
  if (!best) throw invalidField('tab', { key: 'fields.invalid' });
  if (best.rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  return best;
}
