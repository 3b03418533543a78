import { addDays } from '@wayload/core';
import { chunk, range } from 'es-toolkit';
import { writeXlsx } from 'hucre/xlsx';
import { ok } from './world';

/** Far enough ahead that no window has passed. */
export const YEAR = new Date().getFullYear() + 1;

export const aRow = (changes = {}) => ({
  Reference: 'PO-1',
  Carrier: 'Warta Trans',
  'Pickup site': 'Maasdal DC',
  'Pickup address': 'Celsiusweg 12, Venlo',
  'Pickup coordinates': '51.3921, 6.1187',
  'Pickup date': `${YEAR}-04-13`,
  'Pickup from': '08:00',
  'Pickup until': '10:00',
  'Delivery site': 'Magazyn Łódź',
  'Delivery address': 'Łódź, ul. Żółkiewskiego 3',
  'Delivery coordinates': '51.7592, 19.4560',
  'Delivery from': `${YEAR}-04-15 07:30`,
  'Delivery until': `${YEAR}-04-15 15:00`,
  Cargo: 'Käse',
  Pieces: 1200,
  Weight: 18400.5,
  ...changes,
});

export const manyRows = (count) =>
  range(count).map((index) =>
    aRow({ Reference: `PO-${index + 1}`, 'Pickup date': addDays(`${YEAR}-04-13`, -(index % 9)) }),
  );

/** Rows beneath their headings. */
export function gridOf(rows) {
  const headings = Object.keys(Object.assign({}, ...rows));
  return [headings, ...rows.map((row) => headings.map((heading) => row[heading] ?? ''))];
}

export function csvOf(grid, { delimiter = ',', newline = '\n' } = {}) {
  const fieldOf = (cell) => (String(cell).includes(delimiter) ? `"${cell}"` : cell);
  return textFile(grid.map((cells) => cells.map(fieldOf).join(delimiter)).join(newline));
}

export const textFile = (content) => ({
  name: 'loads.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

export async function workbookOf(...grids) {
  const sheets = grids.map((rows, index) => ({ name: `Week ${index + 1}`, rows }));
  const buffer = Buffer.from(await writeXlsx({ sheets }));
  return { name: 'loads.xlsx', mimeType: 'application/octet-stream', buffer };
}

export function upload(person, { name, buffer }, choices = {}) {
  const form = new FormData();
  form.append('file', new Blob([buffer]), name);
  return person.post(`/imports/preview?${new URLSearchParams(choices)}`, form);
}

/** Confirms a preview as the app does, and gives the shipments that its loads became. */
export async function confirmImport(person, preview) {
  const ready = preview.loads.flatMap((load) => (load.bookedAs ? [] : (load.ready ?? [])));
  const booked = [];
  for (const loads of chunk(ready, 50))
    booked.push(...(await ok(person.post('/imports/loads', { loads }))).loads);
  return booked;
}
