import { HOUR_MS, isoOf } from '@wayload/core';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { aPicture, asUpload } from '@wayload/test/photos';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();
const { driver, dispatcher } = carrier;
const running = await shipment('in_transit');

const fill = (who, { id }, fields = {}, headers = {}) =>
  who.post('/fuel-stops', { shipmentId: id, litres: 300, ...fields }, headers);
const list = (who, { id }, query = '') => who.get(`/fuel-stops?shipmentId=${id}${query}`);
const litresSeenBy = async (who, trip) =>
  (await ok(list(who, trip))).items.map(({ litres }) => litres);

test("the carrier's office sees a fuel stop as the driver confirmed it", async () => {
  const trip = await shipment('in_transit');
  const at = isoOf(Date.now() - HOUR_MS);
  const filling = { litres: 300.55, odometerKm: 412_300, lat: 51.37, lng: 6.17, at };
  const { status, body } = await fill(driver, trip, filling);

  expect(status).toBe(201);
  expect(body).toMatchObject({ ...filling, driverId: driver.id, receiptUrl: null, synced: true });
  expect(await ok(list(carrier.booker, trip))).toEqual({ items: [body], nextCursor: null });
});

test.each([
  [{ litres: 0.9 }, 'litres'],
  [{ litres: 1500.1 }, 'litres'],
  [{ litres: '300' }, 'litres'],
  [{ odometerKm: 412.3 }, 'odometerKm'],
  [{ odometerKm: 1e10 }, 'odometerKm'],
  [{ lat: 91, lng: 6 }, 'lat'],
  [{ lng: 6 }, 'lat'],
])('%j is refused at its field', async (fields, field) => {
  const { status, body } = await fill(driver, running, fields);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test.each([{ litres: 1 }, { litres: 1500, lat: 0, lng: 0 }])(
  '%j is taken, with no position',
  async (fields) => {
    expect(await ok(fill(driver, running, fields))).toMatchObject({ lat: null, lng: null });
  },
);

test('a phone whose clock is wrong still gives the right time', async () => {
  const phoneTime = Date.now() + 3 * HOUR_MS;
  const at = isoOf(phoneTime - HOUR_MS);
  const corrected = await ok(fill(driver, running, { at }, { 'Device-Time': isoOf(phoneTime) }));
  const inTheFuture = await ok(fill(driver, running, { at }));

  expect(corrected.at).toBe(isoOf(phoneTime - 4 * HOUR_MS));
  expect(inTheFuture.at).toBe(inTheFuture.recordedAt);
});

test('a fuel stop that is sent again after a lost reply is stored once', async () => {
  const trip = await shipment('delivered');
  const send = () => ok(fill(driver, trip, {}, { 'Idempotency-Key': trip.id }));
  const answers = [...(await Promise.all([send(), send()])), await send()];

  const { items } = await ok(list(dispatcher, trip));
  expect(answers.map((answer) => [answer])).toEqual([items, items, items]);
});

test.each([
  ["the carrier's dispatcher", dispatcher, 403, 200],
  ['the customer', shipper.admin, 403, 404],
  ["the customer's driver", shipper.driver, 404, 404],
  ['a third company', outsider.admin, 404, 404],
])('%s cannot confirm fuel, and only the carrier sees it', async (_, who, toFill, toList) => {
  expect((await fill(who, running)).status).toBe(toFill);
  expect((await list(who, running)).status).toBe(toList);
});

test('after a change of driver both hand in their fuel, and each sees only their own', async () => {
  const trip = await shipment('in_transit');
  const relief = await carrier.hire('driver');
  const handover = { version: trip.version, driverId: relief.id, vehiclePlate: 'PO 9020C' };
  await ok(dispatcher.post(`/shipments/${trip.id}/assign`, handover));
  await ok(fill(driver, trip, { litres: 300 }));
  await ok(fill(relief, trip, { litres: 120 }));

  expect(await litresSeenBy(dispatcher, trip)).toEqual([120, 300]);
  expect(await litresSeenBy(relief, trip)).toEqual([120]);
  expect(await litresSeenBy(driver, trip)).toEqual([300]);
  expect((await driver.get(`/shipments/${trip.id}`)).status).toBe(404);

  const { nextCursor } = await ok(list(dispatcher, trip, '&limit=1'));
  const { items } = await ok(list(dispatcher, trip, `&cursor=${nextCursor}`));
  expect(items).toMatchObject([{ litres: 300 }]);
});

test('neither a fuel stop nor its receipt is announced to the customer', async () => {
  const listener = new pg.Client(server.options.database);
  await listener.connect();
  onTestFinished(() => listener.end());
  const heard = [];
  listener.on('notification', ({ payload }) => heard.push(JSON.parse(payload).audiences));
  await listener.query('listen live_events');

  const { id } = await ok(fill(driver, running));
  await ok(driver.post(`/photos?fuelStopId=${id}`, asUpload(await aPicture().jpeg().toBuffer())));

  await expect.poll(() => heard).toEqual(Array(2).fill([carrier.id, driver.id]));
});
