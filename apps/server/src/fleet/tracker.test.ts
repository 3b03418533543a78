import { MINUTE_MS } from '@wayload/core';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { pino } from 'pino';
import { expect, test } from 'vitest';

const logged = [];
const server = await testServer({ log: pino({}, { write: (line) => logged.push(line) }) });
const { shipper, carrier, shipment } = await server.partners();
const { dispatcher, driver } = carrier;
let trucks = 0;

async function aTruck() {
  const vehicle = await ok(dispatcher.post('/vehicles', { plate: `PO ${++trucks}T` }));
  return { ...vehicle, ...(await ok(dispatcher.post(`/vehicles/${vehicle.id}/tracker`))) };
}

const assign = ({ id, version }, truck) =>
  ok(
    dispatcher.post(`/shipments/${id}/assign`, {
      version,
      driverId: driver.id,
      vehicleId: truck.id,
      vehiclePlate: truck.plate,
    }),
  );

async function aTripOf(truck) {
  const { id } = await assign(await shipment('accepted'), truck);
  return ok(driver.post(`/shipments/${id}/start`));
}

/** Lets a minute pass, and gives the time in whole seconds, as trackers count it. */
function aMinuteLater() {
  server.skipAhead(MINUTE_MS);
  return server.now().replace(/\d{3}Z/, '000Z');
}

async function send({ path }, { query = '', method = 'POST', ...request }) {
  const response = await fetch(`${server.url}${path}?${query}`, { method, ...request });
  return { status: response.status, dropped: (await response.json()).dropped };
}

const HERE = 'id=48241179&lat=51.9&lon=4.5';
const report = (truck, at = aMinuteLater()) => send(truck, { query: `${HERE}&timestamp=${at}` });
const seconds = (at) => Date.parse(at) / 1000;
const storedFor = ({ id }) =>
  server.db.rows(
    'select lat, lng, at, speed_kmh, driver_id from pings where shipment_id = $1 order by at',
    [id],
  );
const asJson = (timestamp, speed) => ({
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify({
    location: { timestamp, coords: { latitude: 51.9, longitude: 4.5, speed } },
    device_id: '48241179',
  }),
});

test.each([
  [
    'a query, in knots',
    74.1,
    (at) => ({ query: `${HERE}&timestamp=${seconds(at)}&speed=40.0&batt=80.0` }),
  ],
  [
    'a form, in knots',
    74.1,
    (at) => ({ body: new URLSearchParams(`${HERE}&timestamp=${seconds(at)}&speed=4.0E1`) }),
  ],
  ['JSON, in metres a second', 72, (at) => asJson(at, 20)],
  ['JSON with an unknown speed', null, (at) => asJson(at, -1)],
  [
    'a GET with milliseconds',
    0,
    (at) => ({ method: 'GET', query: `${HERE}&timestamp=${Date.parse(at)}&speed=0` }),
  ],
  [
    'a pair and a plain time',
    null,
    (at) => ({ query: `location=51.9,4.5&speed=&timestamp=${at.slice(0, 19).replace('T', ' ')}` }),
  ],
  [
    'a time with an unescaped offset',
    null,
    (at) => ({ query: `${HERE}&timestamp=${at.replace('Z', '+00:00')}` }),
  ],
])('a position arrives as %s', async (_, speed_kmh, requestAt) => {
  const truck = await aTruck();
  const trip = await aTripOf(truck);
  const position = { lat: 51.9, lng: 4.5, at: aMinuteLater() };

  expect(await send(truck, requestAt(position.at))).toEqual({ status: 200, dropped: null });
  expect(await storedFor(trip)).toEqual([{ ...position, speed_kmh, driver_id: null }]);
  expect((await ok(shipper.booker.get(`/shipments/${trip.id}`))).position).toEqual(position);
});

test('a useless report is dropped without a refusal, which would jam the tracker', async () => {
  const truck = await aTruck();
  const trip = await aTripOf(truck);
  for (const [request, dropped] of [
    [{ query: 'id=1&batt=80' }, 'unreadable'],
    [{ query: 'lat=&lon=4.5' }, 'unreadable'],
    [{ query: 'lat=NaN&lon=4.5' }, 'unreadable'],
    [{ query: `${HERE}&valid=false` }, 'unreadable'],
    [{ query: `${HERE}&timestamp=99999999999999999` }, 'unreadable'],
    [{ body: '{"location":' }, 'unreadable'],
    [{ body: '{"location":{"timestamp":{"toString":1}}}' }, 'unreadable'],
    [{ query: 'lat=0&lon=0' }, 'zero'],
    [{ query: 'lat=91&lon=4.5' }, 'off_globe'],
    [{ query: `${HERE}&timestamp=2099-01-01T00:00:00Z` }, 'future'],
  ]) {
    expect(await send(truck, request)).toEqual({ status: 200, dropped });
  }
  expect(await storedFor(trip)).toEqual([]);
});

test('each position goes to every running trip of its own truck', async () => {
  const [truck, idle, silent] = [await aTruck(), await aTruck(), await aTruck()];
  const trips = [await aTripOf(truck), await aTripOf(truck), await aTripOf(silent)];
  const at = aMinuteLater();
  const answers = await Promise.all(
    [idle, { path: '/api/trackers/unknown' }, truck].map((each) => report(each, at)),
  );

  expect(answers).toEqual([
    { status: 200, dropped: 'outside_trip' },
    { status: 404 },
    { status: 200, dropped: null },
  ]);
  expect(await Promise.all(trips.map(storedFor))).toMatchObject([[{ at }], [{ at }], []]);
});

test('outside a trip a tracker is heard, and its position is not stored', async () => {
  const truck = await aTruck();
  const trip = await assign(await shipment('accepted'), truck);
  const beforeStart = aMinuteLater();
  await report(truck);
  const { version } = await ok(driver.post(`/shipments/${trip.id}/start`));
  await report(truck, beforeStart);
  await ok(dispatcher.post(`/shipments/${trip.id}/abandon`, { version, reason: 'Breakdown' }));
  const afterEnd = aMinuteLater();
  await report(truck, afterEnd);

  expect(await storedFor(trip)).toEqual([]);
  const [{ tracker }] = (await ok(dispatcher.get('/vehicles'))).items;
  expect(seconds(tracker.heardAt)).toBeGreaterThanOrEqual(seconds(afterEnd));
});

test('a typed plate gets no positions', async () => {
  const truck = await aTruck();
  const trip = await aTripOf({ plate: truck.plate });
  expect((await report(truck)).dropped).toBe('outside_trip');
  expect(await storedFor(trip)).toEqual([]);
});

test('after a handover only the relief truck counts, from when it took over', async () => {
  const [broken, relief] = [await aTruck(), await aTruck()];
  const trip = await aTripOf(broken);
  const beforeHandover = aMinuteLater();
  await assign(trip, relief);
  const at = aMinuteLater();
  await ok(
    driver.post(`/shipments/${trip.id}/stops/${trip.stops[0].id}/events`, {
      type: 'arrived',
      at: aMinuteLater(),
    }),
  );

  await report(broken);
  await report(relief, beforeHandover);
  await report(relief, at);
  expect(await storedFor(trip)).toMatchObject([{ at }]);
});

test.each([
  ['revoked', 'delete', '/tracker'],
  ['replaced', 'post', '/tracker'],
  ["removed vehicle's", 'delete', ''],
])('a %s address stores nothing', async (_, method, suffix) => {
  const truck = await aTruck();
  const trip = await aTripOf(truck);
  await ok(dispatcher[method](`/vehicles/${truck.id}${suffix}`));

  expect((await report(truck)).status).toBe(404);
  expect(await storedFor(trip)).toEqual([]);
});

test('the secret is neither stored nor logged', async () => {
  const truck = await aTruck();
  await report(truck);
  const secret = truck.path.split('/').at(-1);

  expect(secret).toMatch(/^[\da-f]{32}$/);
  expect(logged.join()).toContain('/trackers/:secret');
  expect(JSON.stringify([logged, await server.db.rows('select * from vehicles')])).not.toContain(
    secret,
  );
});
