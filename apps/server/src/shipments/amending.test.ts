import { aContainer, aDelivery, dayAt, LODZ } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, shipment } = await server.partners();
const save = (original, changes = {}) =>
  shipper.booker.put(`/shipments/${original.id}`, { ...original, ...changes });

test('a new delivery window is recorded, and takes the load back from its driver', async () => {
  const assigned = await shipment('assigned');
  const [pickup, delivery] = assigned.stops;
  const windowTo = dayAt(3, '15:00');

  const amended = await ok(save(assigned, { stops: [pickup, { ...delivery, windowTo }] }));

  expect(amended).toMatchObject({
    status: 'accepted',
    driverId: null,
    vehiclePlate: null,
    version: assigned.version + 1,
  });
  expect(amended.stops.map(({ id }) => id)).toEqual([pickup.id, delivery.id]);
  expect(amended.amendments.map(({ changes }) => changes)).toEqual([
    { 'stops.1.windowTo': { from: delivery.windowTo, to: windowTo } },
  ]);
  expect((await carrier.driver.get(`/shipments/${assigned.id}`)).status).toBe(404);
});

test.each([
  ['the notes', { notes: 'Ring first' }, 'assigned'],
  ['the seal', { container: aContainer({ sealNo: 'NL000001' }) }, 'assigned'],
  ['the gross weight', { container: aContainer({ grossKg: 23_000 }) }, 'accepted'],
  ['the container type', { container: aContainer({ containerType: '40GP' }) }, 'accepted'],
  ['the cargo', { cargo: [{ description: 'Butter', pieces: 2, weightKg: 900 }] }, 'accepted'],
])('changing %s of an assigned load gives it the right status', async (_, changes, status) => {
  const amended = await ok(save(await shipment('assigned', { container: aContainer() }), changes));
  expect([amended.status, amended.amendments.length]).toEqual([status, 1]);
});

test('stops can be added, reordered and removed, and those that stay keep their ids', async () => {
  const booked = await shipment();
  const [pickup, frankfurt] = booked.stops;

  const longer = await ok(save(booked, { stops: [pickup, frankfurt, aDelivery(LODZ)] }));
  const lodz = longer.stops[2];
  const reordered = await ok(save(longer, { stops: [pickup, lodz, frankfurt] }));
  const shorter = await ok(save(reordered, { stops: [pickup, frankfurt] }));

  expect(reordered.stops.map(({ id }) => id)).toEqual([pickup.id, lodz.id, frankfurt.id]);
  expect(shorter.stops).toEqual(booked.stops);
  expect(shorter.amendments.map(({ changes }) => Object.keys(changes))).toEqual(
    Array(3).fill(['stops']),
  );
});

test("a stop id from another shipment doesn't touch that shipment", async () => {
  const [mine, other] = [await shipment(), await shipment()];
  await ok(save(mine, { stops: [mine.stops[0], { ...other.stops[1], ...LODZ }] }));
  expect(await ok(shipper.booker.get(`/shipments/${other.id}`))).toEqual(other);
});

test('a save that changes nothing records nothing, however its times are spelt', async () => {
  const assigned = await shipment('assigned');
  const stops = assigned.stops.map((stop) => ({
    ...stop,
    windowFrom: stop.windowFrom.replace('.000Z', '+00:00'),
  }));

  expect(await ok(save(assigned, { stops }))).toMatchObject({
    status: 'assigned',
    version: assigned.version,
    amendments: [],
  });
});

test('the carrier cannot be amended', async () => {
  const { status, body } = await save(await shipment(), { carrierWorkspaceId: shipper.id });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['carrierWorkspaceId']]);
});

test('the type cannot be amended', async () => {
  const { status, body } = await save(await shipment(), {
    type: 'container',
    container: aContainer(),
  });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['type']]);
});

test('of 20 simultaneous saves with one version, exactly one wins', async () => {
  const booked = await shipment();
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => save(booked, { notes: `Save ${n}` })),
  );
  const losers = answers.filter(({ status }) => status === 409);

  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(losers.map(({ body }) => body.detail)).toEqual(
    Array(19).fill('Changed by someone else — reload'),
  );
  expect((await ok(shipper.booker.get(`/shipments/${booked.id}`))).amendments).toHaveLength(1);
});

test("a carrier cannot accept terms that it hasn't seen", async () => {
  const seen = await shipment();
  await ok(save(seen, { notes: 'Tail lift needed' }));

  const { body } = await carrier.dispatcher.post(`/shipments/${seen.id}/accept`, {
    version: seen.version,
  });
  expect(body.code).toBe('version_conflict');
});
