import { reportSchema } from '@wayload/core';
import { dayAt, FRANKFURT, LODZ, ROTTERDAM } from '@wayload/test/freight';
import { pastStop, pastTrip } from '@wayload/test/past-trips';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { describe, expect, test } from 'vitest';

const server = await testServer();

const MARCH = 'from=2025-03-04&to=2025-03-23';
const reportFor = async (reader) => reportSchema.parse(await ok(reader.get(`/report?${MARCH}`)));
const pickup = (site, day, ...times) => pastStop('pickup', site, `2025-03-${day}`, ...times);
const delivery = (site, day, ...times) => pastStop('delivery', site, `2025-03-${day}`, ...times);
const weighing = (weightKg) => [{ description: 'Cheese', pieces: 1, weightKg }];

async function behind(reader, query) {
  const page = await ok(
    reader.get(`/report/shipments?${MARCH}&${new URLSearchParams({ limit: 1, ...query })}`),
  );
  const rest = page.nextCursor ? await behind(reader, { ...query, cursor: page.nextCursor }) : [];
  return [...page.items.map(({ ref, amount }) => [ref, amount]), ...rest];
}

describe('three weeks of March', async () => {
  const { shipper, carrier, outsider, shipment } = await server.partners();
  const punctual = await pastTrip(shipper, carrier, {
    cargo: weighing(18_400.5),
    stops: [pickup(ROTTERDAM, '04', '07:00', '08:30'), delivery(FRANKFURT, '05', '10:00', '11:00')],
  });
  const late = await pastTrip(shipper, carrier, {
    cargo: weighing(6000),
    issues: ['delay', 'delay', 'damage'],
    stops: [
      pickup(ROTTERDAM, '09', '10:20', '11:50'),
      delivery(FRANKFURT, '10', '09:00', '11:00'),
      delivery(LODZ, '11', '12:15', '12:35'),
    ],
  });
  const ownFleet = await pastTrip(shipper, shipper, {
    cargo: weighing(1000),
    stops: [pickup(ROTTERDAM, '23', '06:00', '07:00'), delivery(FRANKFURT, '24', null, '09:00')],
  });
  await server.db.rows(`update issues set status = 'resolved' where category = 'damage'`);

  // None of these counts: picked up the day before, not carried out, cancelled, still running.
  await pastTrip(shipper, carrier, {
    stops: [pickup(ROTTERDAM, '03', '11:00', '15:00'), delivery(LODZ, '05', '11:00', '15:00')],
  });
  const unfinished = { stops: [pickup(ROTTERDAM, '12', '11:00', '15:00'), delivery(LODZ, '13')] };
  await pastTrip(shipper, carrier, { ...unfinished, issues: ['vehicle_breakdown'] });
  await shipment('cancelled', unfinished);
  await shipment('in_transit', unfinished);

  test('add up to what was worked out beforehand', async () => {
    expect(await reportFor(shipper.booker)).toMatchObject({
      totals: {
        loads: 3,
        weightKg: 25_400.5,
        pickupsOnTime: 2,
        deliveriesOnTime: 2,
        averageWaitMinutes: 53,
        issues: 3,
      },
      weeks: [
        { key: '2025-03-03', week: 10, loads: 2, weightKg: 24_400.5 },
        { key: '2025-03-10', week: 11, loads: 0, weightKg: 0 },
        { key: '2025-03-17', week: 12, loads: 1, weightKg: 1000 },
      ],
      partners: [
        { name: 'Warta Trans', loads: 2, pickupsOnTime: 1, deliveriesOnTime: 1 },
        { key: shipper.id, loads: 1, pickupsOnTime: 1, deliveriesOnTime: 1 },
      ],
      places: [
        { name: FRANKFURT.siteName, stops: 2, averageMinutes: 90, longestMinutes: 120 },
        { name: ROTTERDAM.siteName, stops: 3, averageMinutes: 40, longestMinutes: 90 },
        { name: LODZ.address, stops: 1, averageMinutes: 20, longestMinutes: 20 },
      ],
      categories: [
        { key: 'delay', issues: 2, unresolved: 2 },
        { key: 'damage', issues: 1, unresolved: 0 },
      ],
    });
  });

  test('each figure leads to exactly its shipments, the largest amount first', async () => {
    const of = (figure, key = '') => behind(shipper.booker, { figure, key });
    const { places } = await reportFor(shipper.booker);

    expect(await of('loads', '2025-03-03')).toEqual([
      [punctual.ref, 18_400.5],
      [late.ref, 6000],
    ]);
    expect(await of('pickups')).toEqual([
      [late.ref, 20],
      [ownFleet.ref, 0],
      [punctual.ref, 0],
    ]);
    expect(await of('deliveries', carrier.id)).toEqual([
      [late.ref, 135],
      [punctual.ref, 0],
    ]);
    expect(await of('waiting', places[0].key)).toEqual([
      [late.ref, 120],
      [punctual.ref, 60],
    ]);
    expect(await of('waiting', places[2].key)).toEqual([[late.ref, 20]]);
    expect(await of('issues', 'delay')).toEqual([[late.ref, 2]]);
    expect(await of('loads', 'no such week')).toEqual([]);
  });

  test('a carrier counts only what it carried, an outsider nothing, and a driver is refused', async () => {
    expect((await reportFor(carrier.admin)).partners).toMatchObject([
      { name: 'Maasdal Foods', loads: 2 },
    ]);
    expect(await reportFor(outsider.admin)).toMatchObject({
      totals: { loads: 0, averageWaitMinutes: null },
      places: [],
    });
    expect(await behind(outsider.admin, { figure: 'loads' })).toEqual([]);
    expect((await carrier.driver.get(`/report?${MARCH}`)).status).toBe(403);
  });

  test.each([
    ['/report?from=2025-03-04&to=2025-03-03', 'to'],
    ['/report?from=2024-01-01&to=2025-01-01', 'to'],
    ['/report?from=2025-13-01&to=2025-03-03', 'from'],
    [`/report/shipments?${MARCH}&figure=revenue`, 'figure'],
  ])('refuses %s at %s', async (path, field) => {
    const { status, body } = await shipper.booker.get(path);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });
});

describe('fuel', () => {
  const stops = [pickup(ROTTERDAM, '04', null, '09:00'), delivery(LODZ, '20', null, '09:00')];
  const daily = (fillings) =>
    fillings.split(', ').map((filling, day) => {
      const [litres, odometerKm] = filling.split(' at ').map(Number);
      return { litres, odometerKm, at: `2025-03-1${day}T12:00:00Z` };
    });

  test.each([
    [
      'the first filling paid for earlier kilometres',
      '500 at 1000, 300 at 2000, 340 at 3000',
      32,
      2000,
    ],
    [
      'a filling without a reading counts towards the next',
      '500 at 1000, 200, 100 at 2000, 90',
      30,
      1000,
    ],
    [
      'two tanks at one reading are one filling',
      '400 at 1000, 200 at 1000, 250 at 2000, 60 at 2000',
      31,
      1000,
    ],
    [
      'a mistyped reading spoils only its own stretches',
      '9 at 1000, 280 at 2000, 9 at 30000, 9 at 4000',
      28,
      1000,
    ],
    ['one reading tells nothing', '300 at 1000, 300', null, null],
  ])('%s', async (_, fillings, litresPer100Km, overKm) => {
    const { shipper, carrier } = await server.partners();
    await pastTrip(shipper, carrier, { stops, fuelStops: daily(fillings) });

    const [{ consumption }] = (await reportFor(carrier.dispatcher)).vehicles;
    expect(consumption).toEqual(overKm && { litresPer100Km, overKm });
  });

  test('goes to the truck that ran at the time, however its plate is spaced, and never to the customer', async () => {
    const { shipper, carrier, shipment } = await server.partners();
    const { dispatcher, driver } = carrier;
    const running = await shipment('in_transit');
    const fill = (litres) => ok(driver.post('/fuel-stops', { shipmentId: running.id, litres }));
    const changeTo = (vehiclePlate, version) =>
      ok(
        dispatcher.post(`/shipments/${running.id}/assign`, {
          version,
          driverId: driver.id,
          vehiclePlate,
        }),
      );
    await fill(300);
    await changeTo('PO 9020C', running.version);
    await fill(120.5);
    await changeTo('PO-4471 K', running.version + 1);
    await fill(50);
    await pastTrip(shipper, carrier, {
      stops: [pickup(ROTTERDAM, '04'), delivery(LODZ, '05')],
      fuelStops: [{ litres: 77 }],
    });

    const days = `from=${dayAt(-1, '00:00').slice(0, 10)}&to=${dayAt(1, '00:00').slice(0, 10)}`;
    const tripsOfTruck = `/report/shipments?${days}&figure=fuel&key=PO4471K`;
    expect((await ok(dispatcher.get(`/report?${days}`))).vehicles).toMatchObject([
      { key: 'PO4471K', fuelStops: 2, litres: 350 },
      { plate: 'PO 9020C', fuelStops: 1, litres: 120.5 },
    ]);
    expect((await ok(dispatcher.get(tripsOfTruck))).items).toMatchObject([
      { ref: running.ref, amount: 350 },
    ]);
    expect((await ok(shipper.admin.get(`/report?${days}`))).vehicles).toEqual([]);
    expect((await ok(shipper.admin.get(tripsOfTruck))).items).toEqual([]);
  });
});
