import { LANGUAGES, MINUTE_MS, SHEET_FORMATS } from '@wayload/core';
import {
  aRow,
  confirmImport,
  csvOf,
  gridOf,
  manyRows,
  upload,
  workbookOf,
  YEAR,
} from '@wayload/test/load-sheets';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { omit, pick } from 'es-toolkit';
import { expect, test } from 'vitest';
import { sweepUnread } from '../notifications/unread-mail';

const server = await testServer();

const preview = (person, rows, choices?) => ok(upload(person, csvOf(gridOf(rows)), choices));
const importRows = async (person, rows, choices?) =>
  confirmImport(person, await preview(person, rows, choices));
const shipmentsOf = ({ id }) =>
  server.db.rows('select id from shipments where owner_workspace_id = $1', [id]);

test.each(LANGUAGES.flatMap((language) => SHEET_FORMATS.map((format) => [language, format])))(
  'the %s template as %s imports as it is, in a new workspace',
  async (language, format) => {
    const { dispatcher } = await server.company('Nowak Transport', 'carrier');
    await ok(dispatcher.patch('/me', { language }));
    const buffer = await ok(dispatcher.get(`/imports/template.${format}`));
    const template = await ok(upload(dispatcher, { name: `template.${format}`, buffer }));

    expect(template.columns.filter(({ field }) => !field)).toEqual([]);
    expect(template.loads.flatMap(({ flaws, warnings }) => [...flaws, ...warnings])).toEqual([]);
    expect(template.loads).toMatchObject([
      { route: ['Venlo', 'Poznań'] },
      { rows: [3, 4], ready: { booking: { cargo: [{ weightKg: 6700 }, { weightKg: 7250.5 }] } } },
      { ready: { booking: { type: 'container', container: { grossKg: 24_900 } } } },
    ]);
    expect(await confirmImport(dispatcher, template)).toHaveLength(3);
  },
);

test('of 40 rows a bad row 17 is named, nothing doubles, and the carrier gets one mail', async () => {
  const { shipper, carrier } = await server.partners();
  const rows = manyRows(40);
  const file = await workbookOf(gridOf(rows.with(15, { ...rows[15], Weight: 0 })));

  for (const newlyBooked of [39, 0]) {
    const shown = await ok(upload(shipper.booker, file));
    expect(shown.loads.flatMap(({ flaws }) => flaws)).toEqual([
      { row: 17, column: 'P', heading: 'Weight', message: 'Must be more than 0' },
    ]);
    expect(await shipmentsOf(shipper)).toHaveLength(39 - newlyBooked);
    expect(await confirmImport(shipper.booker, shown)).toHaveLength(newlyBooked);
  }
  expect(await importRows(shipper.admin, rows.toReversed())).toHaveLength(1);
  expect(await shipmentsOf(shipper)).toHaveLength(40);

  server.skipAhead(5 * MINUTE_MS);
  await server.runJob(sweepUnread);
  const jobs = () => server.db.rows('select from graphile_worker.jobs');
  await expect.poll(jobs, { timeout: 15_000 }).toEqual([]);
  expect(server.mailsTo(carrier.dispatcher.email)).toMatchObject([
    { subject: expect.stringContaining('40') },
  ]);
});

test('identical rows are two loads, also when two people confirm at once or a reply is lost', async () => {
  const { shipper } = await server.partners();
  const shown = await preview(shipper.booker, [aRow(), aRow()]);

  const [hers, his] = await Promise.all(
    [shipper.booker, shipper.admin].map((person) => confirmImport(person, shown)),
  );
  expect(his).toEqual(hers);
  expect(await confirmImport(shipper.booker, shown)).toEqual(hers);
  expect(await shipmentsOf(shipper)).toHaveLength(2);
  expect(await importRows(shipper.booker, [aRow(), aRow(), aRow()])).toHaveLength(1);
});

test('a row that was changed after booking warns that it would be a second load', async () => {
  const { shipper } = await server.partners();
  const [{ ref }] = await importRows(shipper.booker, [aRow()]);
  const { loads } = await preview(shipper.booker, [aRow({ Weight: 19_000 })]);
  expect(loads[0].warnings).toMatchObject([{ column: 'A', message: expect.stringContaining(ref) }]);
});

test('the same file books nothing twice after a column is re-mapped', async () => {
  const { shipper } = await server.partners();
  const rows = [aRow({ Extra: 'Ring first' })];
  await importRows(shipper.booker, rows);

  await ok(
    shipper.booker.patch('/imports/columns', { columns: [{ key: 'extra', field: 'notes' }] }),
  );
  expect(await importRows(shipper.booker, rows)).toEqual([]);
});

test('a new row that differs from a booked one only in an unmapped column is a second load', async () => {
  const { shipper } = await server.partners();
  await importRows(shipper.booker, [aRow({ Extra: 1 })]);
  expect(await importRows(shipper.booker, [aRow({ Extra: 2 }), aRow({ Extra: 1 })])).toHaveLength(
    1,
  );
});

test('another answer books a row again only after its shipment is cancelled', async () => {
  const { shipper } = await server.partners();
  const rows = [aRow({ Weight: '24.000' })];
  const [{ id }] = await importRows(shipper.booker, rows, { decimalMark: '.' });
  expect(await importRows(shipper.booker, rows, { decimalMark: ',' })).toEqual([]);

  await ok(shipper.booker.post(`/shipments/${id}/cancel`, { version: 1, reason: 'Wrong weight' }));
  expect(await importRows(shipper.booker, rows, { decimalMark: ',' })).toHaveLength(1);
});

test('choosing another carrier books only what the first has rejected', async () => {
  const { shipper, carrier } = await server.partners();
  const rows = manyRows(2).map((row) => omit(row, ['Carrier']));
  const [{ id }] = await importRows(shipper.booker, rows, { carrierId: carrier.id });
  await ok(carrier.dispatcher.post(`/shipments/${id}/reject`, { version: 1, reason: 'No truck' }));

  expect(await importRows(shipper.booker, rows, { carrierId: carrier.id })).toHaveLength(0);
  expect(await importRows(shipper.booker, rows, { carrierId: shipper.id })).toHaveLength(1);
  expect(await importRows(shipper.booker, rows, { carrierId: shipper.id })).toHaveLength(0);
});

test('further rows of a load add stops and cargo, and may not contradict it', async () => {
  const { shipper } = await server.partners();
  const secondDrop = {
    ...pick(aRow(), ['Delivery address']),
    Load: 'a',
    'Delivery site': 'Lisboa Norte',
    'Delivery coordinates': '38.72, -9.14',
    'Delivery from': `${YEAR}-04-22`,
  };
  const rows = [aRow({ Load: 'A' }), aRow({ Load: 'A', Cargo: 'Butter', Weight: 900 }), secondDrop];

  expect((await preview(shipper.booker, rows)).loads[0].ready.booking).toMatchObject({
    cargo: [{ description: 'Käse' }, { description: 'Butter' }],
    stops: [
      { kind: 'pickup' },
      { kind: 'delivery' },
      { windowFrom: `${YEAR}-04-21T23:00:00.000Z`, windowTo: `${YEAR}-04-22T22:59:00.000Z` },
    ],
  });
  const { loads } = await preview(shipper.booker, [...rows, { Load: 'A', Carrier: 'Own fleet' }]);
  expect(loads).toMatchObject([
    { ready: null, flaws: [{ row: 5, message: 'Differs from row 2 of the same load' }] },
  ]);
});

test("a stop can be a saved place's name, but not another company's or an ambiguous one", async () => {
  const { shipper, outsider } = await server.partners();
  const place = {
    siteName: 'Skład Główny',
    address: 'ul. Długa 1',
    town: 'Poznań',
    lat: 52.4,
    lng: 16.9,
  };
  const row = aRow({
    'Pickup site': 'sklad glowny',
    'Pickup address': '',
    'Pickup coordinates': '',
  });
  const loadOf = async (changes = {}) =>
    (await preview(shipper.booker, [{ ...row, ...changes }])).loads[0];
  const flaw = (words) => [{ column: 'C', message: expect.stringContaining(words) }];

  await ok(outsider.booker.post('/places', place));
  expect((await loadOf()).flaws).toMatchObject(flaw('No saved place'));

  const { id } = await ok(shipper.booker.post('/places', place));
  expect((await loadOf()).ready.booking.stops[0]).toMatchObject(place);
  await importRows(shipper.booker, [row]);
  await ok(shipper.booker.put(`/places/${id}`, { ...place, lat: 52.41 }));
  expect((await loadOf()).bookedAs).not.toBeNull();

  await ok(shipper.booker.post('/places', { ...place, address: 'ul. Krótka 2', town: 'Konin' }));
  expect((await loadOf({ Reference: 'PO-2' })).flaws).toMatchObject(flaw('Several saved places'));
  expect((await loadOf({ 'Pickup town': 'Konin' })).route[0]).toBe('Konin');
});

test('a re-mapped column is remembered for the workspace alone', async () => {
  const { shipper, outsider } = await server.partners();
  const rows = [{ ...omit(aRow(), ['Weight']), Poids: 700 }];
  const { columns, missing } = await preview(shipper.booker, rows);
  expect(missing).toEqual(['weightKg']);

  const mapped = { key: columns.at(-1).key, field: 'weightKg' };
  await ok(shipper.booker.patch('/imports/columns', { columns: [mapped] }));
  expect((await preview(shipper.admin, rows)).loads[0].ready.booking.cargo[0].weightKg).toBe(700);
  expect((await preview(outsider.booker, rows)).missing).toEqual(['weightKg']);
});

test('an import gives nobody a right that the booking form withholds', async () => {
  const { shipper, outsider } = await server.partners();
  const file = csvOf(gridOf([aRow()]));
  const loads = [(await ok(upload(shipper.booker, file))).loads[0].ready];

  expect((await upload(shipper.driver, file)).status).toBe(403);
  expect((await upload(shipper.booker, file, { carrierId: outsider.id })).status).toBe(422);
  expect((await ok(upload(shipper.dispatcher, file))).loads[0].flaws).toHaveLength(1);
  expect((await shipper.dispatcher.post('/imports/loads', { loads })).status).toBe(403);
  expect((await outsider.booker.post('/imports/loads', { loads })).status).toBe(422);
});
