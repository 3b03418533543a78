import { HOUR_MS, isoOf, MINUTE_MS } from '@wayload/core';
import { aBooking } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();
const { driver, dispatcher } = carrier;

const report = (who, trip, stopIndex, event) =>
  who.post(`/shipments/${trip.id}/stops/${trip.stops[stopIndex].id}/events`, event);
const assignTo = (who, { id, version }, by = dispatcher) =>
  by.post(`/shipments/${id}/assign`, { version, driverId: who.id, vehiclePlate: ' po  9020c ' });

test('finishing the last stop delivers the load, and the timeline tells the whole story', async () => {
  const delivered = await shipment('delivered');

  expect(delivered.stops.map(({ status, outcome }) => [status, outcome])).toEqual(
    Array(2).fill(['done', 'complete']),
  );
  expect(delivered.timeline.map(({ type }) => type)).toEqual([
    'booked',
    'accepted',
    'assigned',
    'started',
    'done',
    'done',
    'delivered',
  ]);
  expect(delivered.version).toBe(5);
});

test('an event that the office already recorded for the driver changes nothing', async () => {
  const trip = await shipment('in_transit');
  const byOffice = await ok(report(dispatcher, trip, 0, { type: 'arrived' }));
  const byDriver = await ok(report(driver, trip, 0, { type: 'arrived' }));

  expect(byOffice.timeline.at(-1)).toMatchObject({
    type: 'arrived',
    userId: dispatcher.id,
    driverId: driver.id,
  });
  expect([byDriver.stops[0].status, byDriver.timeline]).toEqual(['arrived', byOffice.timeline]);
});

test('nothing is delivered before something is loaded', async () => {
  const { status, body } = await report(driver, await shipment('in_transit'), 1, { type: 'done' });
  expect([status, body.code]).toEqual([409, 'illegal_transition']);
});

test('a signature that arrives after the delivery is kept, and is never replaced', async () => {
  const delivered = await shipment('delivered');
  const signedBy = (signerName) =>
    report(driver, delivered, 1, { type: 'done', proof: { signerName, signature: 'M1 2L30 40' } });

  expect((await ok(signedBy('K. Weber'))).stops[1].proof).toEqual({
    signerName: 'K. Weber',
    signature: 'M1 2L30 40',
    remarks: '',
  });
  expect((await signedBy('Someone else')).status).toBe(409);
});

describe('the time of an action', () => {
  const start = async (at, headers?) => {
    const { id } = await shipment('assigned');
    return (
      await ok(driver.post(`/shipments/${id}/start`, { at: isoOf(at) }, headers))
    ).timeline.at(-1);
  };

  test('is that of the tap, beside that of its arrival', async () => {
    const tapped = Date.now() - 3 * HOUR_MS;
    const { at, recordedAt } = await start(tapped);

    expect(at).toBe(isoOf(tapped));
    expect(Date.parse(recordedAt) - tapped).toBeGreaterThanOrEqual(3 * HOUR_MS);
  });

  test("is corrected when the phone's clock is wrong", async () => {
    const phoneNow = Date.now() + 2 * HOUR_MS;
    const { at } = await start(phoneNow - 10 * MINUTE_MS, { 'Device-Time': isoOf(phoneNow) });
    expect(at).toBe(isoOf(phoneNow - 2 * HOUR_MS - 10 * MINUTE_MS));
  });

  test('is now if it lies in the future', async () => {
    const { at, recordedAt } = await start(Date.now() + HOUR_MS);
    expect(at).toBe(recordedAt);
  });
});

describe('assigning', () => {
  test('hands a running trip over with its finished stops, and the first driver loses it', async () => {
    const relief = await carrier.hire('driver', 'Marek Lis');
    const loaded = await ok(report(driver, await shipment('in_transit'), 0, { type: 'done' }));

    const handedOver = await ok(assignTo(relief, loaded));

    expect(handedOver).toMatchObject({
      status: 'in_transit',
      driverId: relief.id,
      vehiclePlate: 'PO 9020C',
    });
    expect(handedOver.stops[0].status).toBe('done');
    expect((await report(driver, loaded, 1, { type: 'arrived' })).status).toBe(404);
  });

  test.each([
    ["another company's driver", outsider.driver],
    ["the shipper's driver", shipper.driver],
    ['a colleague from the office', carrier.booker],
  ])('refuses %s', async (_, person) => {
    const { status, body } = await assignTo(person, await shipment('accepted'));
    expect([status, Object.keys(body.fields)]).toEqual([422, ['driverId']]);
  });

  test('lets an owner-driver book, accept and drive their own load', async () => {
    const { admin, id } = await server.company('Lis Transport', 'carrier');
    const booked = await ok(admin.post('/shipments', aBooking(id)));
    const accepted = await ok(admin.post(`/shipments/${booked.id}/accept`, { version: 1 }));
    await ok(assignTo(admin, accepted, admin));

    expect((await ok(admin.post(`/shipments/${booked.id}/start`))).status).toBe('in_transit');
    expect((await ok(admin.get('/me'))).drives).toBe(true);
    expect((await ok(admin.get('/shipments'))).items).toHaveLength(1);
  });
});

test("a driver's phone number stays within the carrier", async () => {
  await server.db.rows(`update users set phone = '+48 600 100 200' where id = $1`, [driver.id]);
  const { id } = await shipment('assigned');
  const phoneSeenBy = async (person) =>
    (await ok(person.get(`/shipments/${id}`))).people.find((each) => each.id === driver.id).phone;

  expect(await phoneSeenBy(dispatcher)).toBe('+48 600 100 200');
  expect(await phoneSeenBy(shipper.booker)).toBeNull();
});
