import { aContainer, aDelivery, aPickup, LODZ, ROTTERDAM } from '@wayload/test/freight';
import { pastStop, pastTrip } from '@wayload/test/past-trips';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { range, zipObject } from 'es-toolkit';
import { readXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

const server = await testServer();

const LISBON = { address: 'Rua da Prata 8', lat: 38.72, lng: -9.14 };

async function exported(reader, file) {
  const bytes = await ok(reader.get(`/exports/${file}`));
  const [headings, ...rows] = file.includes('.xlsx')
    ? await readSheet(bytes)
    : Papa.parse(String(bytes), { skipEmptyLines: true }).data;
  return rows.map((row) => zipObject(headings, row));
}

describe('shipments', async () => {
  const { shipper, carrier, outsider, shipment } = await server.partners();
  const notes = 'Ramp "B"; <left> & right,\nthen ring';
  const awkward = await shipment('requested', {
    customerRef: '=1+1',
    shipper: { name: '＠Maasdal' },
    consignee: { name: '+48 Logistyka' },
    container: aContainer({ sealNo: '004471' }),
    cargo: [{ description: '-18 °C fish', pieces: 24, weightKg: 18_400.5 }],
    stops: [
      aPickup({ ...pastStop('pickup', LODZ, '2025-07-01'), address: 'Łódź, ul. Żółkiewskiego' }),
      aDelivery(pastStop('delivery', LISBON, '2025-07-04')),
    ],
    notes,
  });
  const assigned = await shipment('assigned');

  test('a workbook has every letter intact, real numbers, local dates and no formula', async () => {
    const [, row] = await exported(shipper.booker, 'shipments.xlsx');
    expect(row).toMatchObject({
      Status: 'Requested',
      'Pickup address': 'Łódź, ul. Żółkiewskiego',
      'Customer reference': '=1+1',
      'Seal number': '004471',
      'Weight (kg)': 18_400.5,
      'Pickup arrival': null,
      Notes: notes,
    });
    expect(row['Pickup from'] / 1000).toBeCloseTo(Date.parse('2025-07-01T10:00Z') / 1000, 1);
    expect(row['Delivery from'] / 1000).toBeCloseTo(Date.parse('2025-07-04T09:00Z') / 1000, 1);
  });

  test('so has a CSV file', async () => {
    expect((await exported(shipper.booker, 'shipments.csv'))[1]).toMatchObject({
      'Pickup address': 'Łódź, ul. Żółkiewskiego',
      'Customer reference': "'=1+1",
      Shipper: "'＠Maasdal",
      Consignee: "'+48 Logistyka",
      Cargo: "'-18 °C fish",
      'Weight (kg)': '18400.5',
      'Pickup from': '2025-07-01 10:00',
      'Delivery from': '2025-07-04 09:00',
      Notes: notes,
    });
  });

  test('a Polish CSV file is as Polish Excel expects it', async () => {
    await ok(shipper.admin.patch('/me', { language: 'pl' }));
    const text = String(await ok(shipper.admin.get('/exports/shipments.csv')));
    expect(text).toMatch(/^\ufeff"Zlecenie";.*\r\n/);
    expect(text).toMatch(/;"Zgłoszone";.*;"18400,5";/);
  });

  test("follow the list's filter, and hold only what the reader may see", async () => {
    expect(await exported(shipper.booker, 'shipments.csv?q=lodz')).toMatchObject([
      { Shipment: awkward.ref, 'Release reference': 'PIN-774019' },
    ]);
    expect(await exported(carrier.admin, 'shipments.csv?status=requested')).toMatchObject([
      { Shipment: awkward.ref, 'Release reference': '' },
    ]);
    expect(await exported(carrier.admin, 'shipments.csv?from=2025-07-02')).toMatchObject([
      { Shipment: assigned.ref, Driver: carrier.driver.name },
    ]);
    expect(await exported(outsider.admin, 'shipments.xlsx')).toEqual([]);
    expect((await carrier.driver.get('/exports/shipments.csv')).status).toBe(403);
  });
});

test('a trip that was not carried out says so, and its fuel is still on record for the carrier alone', async () => {
  const { shipper, carrier } = await server.partners();
  const { ref } = await pastTrip(shipper, carrier, {
    stops: [
      pastStop('pickup', ROTTERDAM, '2025-02-28', '08:00', '09:00'),
      pastStop('delivery', LISBON, '2025-03-03'),
    ],
    fuelStops: [
      { litres: 300.5, odometerKm: 412_000, lat: 38.72, lng: -9.14, at: '2025-03-02T12:00:00Z' },
      { litres: 200, at: '2025-02-28T23:30:00Z' },
      { litres: 100, at: '2025-02-28T22:30:00Z' },
    ],
  });

  expect(await exported(carrier.admin, 'shipments.csv')).toMatchObject([
    { Status: 'Not carried out', 'Pickup finished': '2025-02-28 10:00', 'Delivery finished': '' },
  ]);
  const march = 'fuel-stops.csv?from=2025-03-01&to=2025-03-31';
  expect(await exported(carrier.admin, march)).toMatchObject([
    { 'Local time': '2025-03-01 00:30', Litres: '200', Shipment: ref, Driver: carrier.driver.name },
    {
      'Local time': '2025-03-02 12:00',
      Litres: '300.5',
      'Vehicle plate': 'PO 4471K',
      Longitude: '-9.14',
    },
  ]);
  expect(await exported(shipper.admin, march)).toEqual([]);
});

test('a workbook keeps text that looks like an OOXML escape sequence', async () => {
  const { shipper, shipment } = await server.partners();
  await shipment('requested', { customerRef: 'EUR_x1200_800' });

  const { sheets } = await readXlsx(await ok(shipper.booker.get('/exports/shipments.xlsx')));
  expect(sheets[0].rows[1]).toContain('EUR_x1200_800');
});

test('several pages hold each row once', async () => {
  const { carrier, shipment } = await server.partners();
  const { id, ref } = await shipment('assigned');
  await server.db.rows(
    `with fillings as (
       insert into fuel_stops (shipment_id, driver_id, litres, at)
       select $1, $2, n, '2025-03-02T12:00Z' from generate_series(1, 600) n)
     insert into shipments (
       id, ref, search_text, pickup_day, type, status, version, owner_workspace_id,
       carrier_workspace_id, shipper, consignee, cargo, notes, created_by, created_at, updated_at,
       weight_kg, digest)
     select gen_random_uuid(), 'COPY-' || n, '', pickup_day, type,
       (array['requested', 'accepted'])[1 + n % 2], version, owner_workspace_id,
       carrier_workspace_id, shipper, consignee, cargo, notes, created_by, created_at, updated_at,
       weight_kg, digest
     from shipments, generate_series(1, 600) n where id = $1 order by n`,
    [id, carrier.driver.id],
  );
  await server.db.rows(
    `insert into stops select copy.* from stops, shipments s,
     jsonb_populate_record(stops, jsonb_build_object('id', gen_random_uuid(), 'shipment_id', s.id)) copy
     where stops.shipment_id = $1 and s.ref like 'COPY-%'`,
    [id],
  );

  const shipments = await exported(carrier.admin, 'shipments.xlsx');
  expect(shipments.map((row) => row.Shipment)).toEqual([
    ...range(600, 0, -1).map((n) => `COPY-${n}`),
    ref,
  ]);
  const fuelStops = await exported(carrier.admin, 'fuel-stops.xlsx?from=2025-03-02&to=2025-03-02');
  expect(fuelStops.map((row) => row.Litres)).toEqual(range(1, 601));
});
