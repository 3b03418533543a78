import {
  aRow,
  csvOf,
  gridOf,
  manyRows,
  textFile,
  upload,
  workbookOf,
  YEAR,
} from '@wayload/test/load-sheets';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { omit } from 'es-toolkit';
import { writeXlsx } from 'hucre/xlsx';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier } = await server.partners();

const preview = async (file, choices?) => ok(upload(shipper.booker, await file, choices));
const fileWith = (...changes) => csvOf(gridOf(changes.map(aRow)));
const clean = gridOf([aRow()]);
const [headings, cells] = clean;
const headed = (words) => csvOf([words.split(', '), cells]);
const ready = omit((await preview(csvOf(clean))).loads[0].ready, ['sourceKey']);

test('a clean row is read with its times local to each stop', () => {
  expect(ready.booking).toMatchObject({
    type: 'road',
    carrierWorkspaceId: carrier.id,
    customerRef: 'PO-1',
    shipper: { name: 'Maasdal DC' },
    stops: [
      { lat: 51.3921, windowFrom: `${YEAR}-04-13T06:00:00.000Z` },
      { address: 'Łódź, ul. Żółkiewskiego 3', windowTo: `${YEAR}-04-15T13:00:00.000Z` },
    ],
    cargo: [{ description: 'Käse', pieces: 1200, weightKg: 18400.5 }],
  });
});

test.each(
  Object.entries({
    semicolons: csvOf(clean, { delimiter: ';' }),
    tabs: csvOf(clean, { delimiter: '\t' }),
    'a decimal comma': fileWith({ Weight: '18400,5' }),
    'English thousands': fileWith({ Weight: '18,400.5', Pieces: '1,200' }),
    'German thousands': fileWith({ Weight: '18.400,50 kg', Pieces: '1.200' }),
    'Polish thousands': fileWith({ Weight: '18\u00a0400,5', Pieces: '1 200' }),
    'a byte order mark': textFile(`\ufeff${csvOf(clean).buffer}`),
    "Excel's UTF-16 text": textFile(
      Buffer.from(`\ufeff${csvOf(clean, { delimiter: '\t' }).buffer}`, 'utf16le'),
    ),
    'a total row': csvOf(gridOf([aRow(), { Reference: 'Total', Pieces: 1200, Weight: 18_400.5 }])),
    "a load's subtotal row": csvOf(
      gridOf([aRow({ Load: 'A' }), { Load: 'A', Cargo: 'Summe:', Pieces: 1200, Weight: 18_400.5 }]),
    ),
    'Windows line endings': csvOf(clean, { newline: '\r\n' }),
    'old Mac line endings': csvOf(clean, { newline: '\r' }),
    'mixed line endings': textFile(`Loads\r\n${csvOf(clean).buffer}\r`),
    'headings in capitals': csvOf([headings.map((heading) => heading.toUpperCase()), cells]),
    'empty rows': csvOf([[], headings, [], ['', ' '], cells, []]),
    'a title': csvOf([['Loads, week 15'], [], ...clean], { delimiter: ';' }),
    'repeated headings': csvOf([...clean, headings]),
    'German headings': headed(
      'Auftrags-Nr., Spedition, Ladestelle, Ladeadresse, Abholung GPS, Ladedatum, Abholung von, Abholung bis, Entladestelle, Lieferadresse, Lieferung GPS, Lieferung ab, Lieferung bis, Ware, Anzahl, Bruttogewicht',
    ),
    'Polish headings without accents': headed(
      'Nr zamowienia, Przewoznik, Miejsce zaladunku, Adres zaladunku, GPS zaladunku, Data zaladunku, Zaladunek od, Zaladunek do, Miejsce dostawy, Adres dostawy, GPS dostawy, Dostawa od, Dostawa do, Towar, Ilosc, Waga',
    ),
    'a dotted date': fileWith({ 'Pickup date': `13.4.${YEAR % 100}` }),
    'a day-first date': fileWith({ 'Pickup date': `13/04/${YEAR}` }),
    'an American date': fileWith({ 'Delivery until': `4/15/${YEAR} 3:00 PM` }),
    'a named month': fileWith({ 'Pickup date': `13 kwietnia ${YEAR} r.` }),
    'ISO with seconds': fileWith({ 'Delivery from': `${YEAR}-04-15T07:30:00` }),
    'a window in one cell': fileWith({ 'Pickup from': '8.00 – 10.00 Uhr', 'Pickup until': '' }),
    'an end without its date': fileWith({ 'Delivery until': '15:00' }),
    'coordinates in two columns': fileWith({
      'Pickup coordinates': '',
      'Pickup lat': '51,3921',
      'Pickup lon': '6,1187',
    }),
    "Excel's date and time cells": workbookOf(
      gridOf([
        aRow({
          'Pickup date': new Date(`${YEAR}-04-13T00:00Z`),
          'Pickup from': new Date('1899-12-31T08:00Z'),
          'Delivery from': new Date(`${YEAR}-04-15T07:29:59.999Z`),
        }),
      ]),
    ),
    'a cover sheet': workbookOf([['Transport plan']], clean),
  }),
)('a file with %s gives the same load as a clean one', async (_, file) => {
  const { loads, questions } = await preview(file);
  expect(loads).toMatchObject([{ flaws: [], warnings: [], ready }]);
  expect(questions).toEqual({ carrier: false, dateOrder: null, decimalMark: null });
});

describe('what a file leaves open', () => {
  const day = `03/04/${YEAR}`;
  const pickupOf = ({ loads }) => loads[0].ready.booking.stops[0].windowFrom.slice(5, 10);
  const weightOf = ({ loads }) => loads[0].ready.booking.cargo[0].weightKg;

  test('is asked, and holds back only the loads that it concerns', async () => {
    const file = fileWith({ 'Pickup date': day, Weight: '24.000', Carrier: '' }, { Weight: 900 });
    expect(await preview(file)).toMatchObject({
      questions: { carrier: true, dateOrder: day, decimalMark: '24.000' },
      loads: [{ ready: null, flaws: [] }, { ready: expect.anything() }],
    });

    const answers = { dateOrder: 'monthFirst', decimalMark: ',', carrierId: carrier.id };
    const answered = await preview(file, answers);
    expect([pickupOf(answered), weightOf(answered)]).toEqual(['03-04', 24_000]);
  });

  test("is asked whatever the user's language, since anyone may have written the file", async () => {
    const german = await shipper.hire('booker');
    await ok(german.patch('/me', { language: 'de' }));
    const { loads } = await ok(upload(german, fileWith({ Weight: '24.000' })));
    expect(loads).toMatchObject([{ ready: null }]);
  });

  test('is not asked once another row settles it, unless a third disagrees', async () => {
    const rows = [day, `13/04/${YEAR}`, `04/13/${YEAR}`].map((date) => ({ 'Pickup date': date }));
    const settled = await preview(fileWith(...rows.slice(0, 2)));
    expect([settled.questions.dateOrder, pickupOf(settled)]).toEqual([null, '04-03']);
    expect((await preview(fileWith(...rows))).questions.dateOrder).toBe(day);
  });

  test('never makes 24 kg of 24.000 without a word', async () => {
    const { loads } = await preview(fileWith({ Weight: '24.000' }, { Weight: '300.5' }));
    expect(loads[0].warnings[0].message).toBe('“24.000” is read as 24 kg, not as tonnes');
  });

  test("doesn't include a workbook's own numbers", async () => {
    expect(weightOf(await preview(workbookOf(gridOf([aRow({ Weight: 24.125 })]))))).toBe(24.125);
  });

  test("is not determined by a workbook's number cells", async () => {
    const file = workbookOf(gridOf([aRow({ Weight: '24.000' }), aRow({ Weight: 300.5 })]));
    expect((await preview(file)).questions.decimalMark).toBe('24.000');
  });

  test('includes which tab to read', async () => {
    const file = workbookOf(clean, gridOf([aRow({ Weight: 700 })]));
    expect(await preview(file)).toMatchObject({ tabs: ['Week 1', 'Week 2'], tab: 0 });
    expect(weightOf(await preview(file, { tab: 1 }))).toBe(700);
  });
});

test.each([
  ['Weight', '24 t', 'in kg'],
  ['Weight', 44_001, 'at most 44,000'],
  ['Pieces', '', 'Required'],
  ['Pickup date', `30.02.${YEAR}`, 'no such date'],
  ['Pickup date', 46490, 'Write a date'],
  ['Pickup from', '0.25', 'Write a date'],
  ['Pickup until', '07:00', "after the window's start"],
  ['Pickup until', '', 'when the window closes'],
  ['Delivery from', `${YEAR}-04-15T07:30:00Z`, 'without a time zone'],
  ['Pickup coordinates', 'Venlo', 'latitude and longitude'],
  ['Pickup site', 'Maas\0dal', 'cannot be stored'],
  ['Carrier', 'Rheinbrücke Spedition', "isn't an active partner"],
  ['Reference', '#REF!', 'in place of a value'],
  ['Reference', '4.50012E+11', 'shortened'],
  ['Cargo', 'K\ufffdse', 'Letters were lost'],
])('%s “%s” is one error, at its row and column', async (heading, cell, message) => {
  const { loads } = await preview(csvOf([['Plan'], [], ...gridOf([aRow({ [heading]: cell })])]));
  const column = 'ABCDEFGHIJKLMNOP'[headings.indexOf(heading)];
  expect(loads).toMatchObject([
    {
      ready: null,
      flaws: [{ row: 4, column, heading, message: expect.stringContaining(message) }],
    },
  ]);
});

test('a missing column is named once, and of two alike neither is guessed', async () => {
  const without = csvOf(gridOf([omit(aRow(), ['Pieces'])]));
  expect(await preview(without)).toMatchObject({ missing: ['pieces'], loads: [] });
  expect(await preview(fileWith({ Gewicht: 5 }))).toMatchObject({ missing: ['weightKg'] });
  const twice = csvOf([
    [...headings, 'Weight'],
    [...cells, 5],
  ]);
  expect(await preview(twice)).toMatchObject({ missing: ['weightKg'] });
});

test('a footnote is one error, and raises no question', async () => {
  const { loads, questions } = await preview(csvOf([...clean, ['Prices on request']]));
  expect(loads[1].flaws).toMatchObject([
    { row: 3, column: 'A', message: expect.stringContaining('no pickup or delivery') },
  ]);
  expect(questions.carrier).toBe(false);
});

test('a load is not booked while the next row may be a part of it', async () => {
  const rows = [aRow({ Load: 'A' }), { Cargo: 'Butter', Pieces: 10, Weight: 900 }];
  expect((await preview(csvOf(gridOf(rows)))).loads).toMatchObject([
    { rows: [2, 3], ready: null, flaws: [{ row: 3, heading: 'Load' }] },
  ]);
});

test('a date column with 00:00 and no window columns is open all day', async () => {
  const row = { 'Pickup date': `${YEAR}-04-13 00:00:00`, 'Pickup from': '', 'Pickup until': '' };
  const { loads } = await preview(fileWith(row));
  expect(loads[0].ready.booking.stops[0].windowTo).toBe(`${YEAR}-04-13T21:59:00.000Z`);
});

test('a second weight column in a file without containers is reported as not imported', async () => {
  const { columns } = await preview(fileWith({ 'Gross weight': 19_000 }));
  expect(columns.at(-1)).toMatchObject({ heading: 'Gross weight', field: null });
});

describe("a workbook's formatting", () => {
  async function previewLoads(rows, sheetOptions) {
    const sheets = [{ name: 'Loads', rows: gridOf(rows), ...sheetOptions }];
    return (await preview({ name: 'loads.xlsx', buffer: await writeXlsx({ sheets }) })).loads;
  }

  async function previewFormattedCell(heading, value, numFmt) {
    const cells = new Map([[`1,${headings.indexOf(heading)}`, { value, style: { numFmt } }]]);
    return (await previewLoads([aRow()], { cells }))[0];
  }

  /** Merges the first two data rows in every column that `secondRow` doesn't fill. */
  function previewMergedRows(secondRow) {
    const firstRow = aRow({ Load: 'A' });
    const merges = Object.keys(firstRow).flatMap((heading, index) =>
      heading in secondRow ? [] : { startRow: 1, endRow: 2, startCol: index, endCol: index },
    );
    return previewLoads([firstRow, secondRow], { merges });
  }

  test('keeps the leading zeros of a reference', async () => {
    const load = await previewFormattedCell('Reference', 4471, '000000');
    expect(load.ready.booking.customerRef).toBe('004471');
  });

  test('leaves a weight with a thousands separator a number', async () => {
    const load = await previewFormattedCell('Weight', 24_000, '#,##0 "kg"');
    expect(load.ready.booking.cargo[0].weightKg).toBe(24_000);
  });

  test('makes a weight shown in tonnes an error', async () => {
    const load = await previewFormattedCell('Weight', 24, '0.0 "t"');
    expect(load.flaws).toMatchObject([{ message: expect.stringContaining('in kg') }]);
  });

  test('distinguishes a window that closes at midnight from a plain date', async () => {
    const midnight = new Date(`${YEAR}-04-16T00:00Z`);
    const load = await previewFormattedCell('Delivery until', midnight, 'dd.mm.yyyy hh:mm');
    expect(load.ready.booking.stops[1].windowTo).toBe(`${YEAR}-04-15T22:00:00.000Z`);
  });

  test('applies a merged cell to each row that it covers', async () => {
    const loads = await previewMergedRows({ Pieces: 10, Weight: 900 });
    expect(loads).toHaveLength(1);
    expect(loads[0].ready.booking).toMatchObject({
      stops: ready.booking.stops,
      cargo: [{ weightKg: 18_400.5 }, { description: 'Käse', weightKg: 900 }],
    });
  });

  test('counts a merged cargo line once', async () => {
    const [load] = await previewMergedRows({ 'Delivery site': 'Magazyn 2' });
    expect(load.ready.booking.stops).toHaveLength(3);
    expect(load.ready.booking.cargo).toEqual(ready.booking.cargo);
  });

  test('makes a hidden row an error', async () => {
    const rowDefs = new Map([[2, { hidden: true }]]);
    expect(await previewLoads([aRow(), aRow()], { rowDefs })).toMatchObject([
      { ready },
      { ready: null, flaws: [{ row: 3, message: expect.stringContaining('hidden') }] },
    ]);
  });
});

/** 51 MB of text, in a zip whose directory says that each part has 100 bytes. */
async function understatedWorkbook() {
  const file = await workbookOf([['x'.repeat(51 * 2 ** 20)]]);
  for (const { index } of file.buffer.toString('latin1').matchAll(/PK\cA\cB/g))
    file.buffer.writeUInt32LE(100, index + 24);
  return file;
}

test.each([
  ['Windows-1252 text', () => textFile(Buffer.from('Cargo\nKäse', 'latin1')), 422, 'CSV UTF-8'],
  ['an open quotation mark', () => fileWith({}, { Cargo: '"Käse' }, {}), 422, 'in row 3'],
  ['a broken workbook', () => ({ ...textFile('PK'), name: 'loads.xlsx' }), 422, 'Save it again'],
  ['more than 5 MB', () => textFile('x'.repeat(5 * 2 ** 20 + 1)), 413, '5 MB'],
  ['5,001 rows', () => csvOf(gridOf(manyRows(5001))), 413, 'more than 5,000 rows'],
  [
    'a workbook of 6,000 rows',
    () => workbookOf(Array(6000).fill(['x'])),
    413,
    'more than 5,000 rows',
  ],
  [
    'a cell in the last column',
    () => workbookOf([[...Array(16_383).fill(null), 1]]),
    413,
    '200 columns',
  ],
  ['endless empty rows', () => textFile('\n'.repeat(1_000_000)), 413, 'too large'],
  ['more than 50 MB unpacked', understatedWorkbook, 413, 'larger than 50 MB'],
])('%s is refused with what to do about it', async (_, file, status, advice) => {
  const { body } = await upload(shipper.booker, await file());
  expect(body).toMatchObject({ status, detail: expect.stringContaining(advice) });
});
