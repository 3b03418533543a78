import { BOARD_LIMIT_PER_STATUS, boardSchema } from '@wayload/core';
import { aBooking, aContainer } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();

const fetchBoard = async (user) => boardSchema.parse(await ok(user.get('/board')));
const fetchEntry = async (user, { id }) =>
  (await fetchBoard(user)).entries.find((entry) => entry.id === id);

test('shipper and carrier both see their open shipments', async () => {
  const { shipper, carrier, shipment } = await server.partners();
  const openStatuses = ['accepted', 'assigned', 'in_transit', 'requested'];
  for (const status of [...openStatuses, 'delivered', 'rejected', 'cancelled'])
    await shipment(status);

  for (const [user, partner] of [
    [shipper.booker, carrier],
    [carrier.dispatcher, shipper],
  ]) {
    const { entries, truncated } = await fetchBoard(user);
    expect(entries.map(({ status }) => status).sort()).toEqual(openStatuses);
    expect(entries[0]).toMatchObject({
      partnerName: partner.name,
      origin: 'Rotterdam',
      destination: 'Frankfurt',
      weightKg: 18_400,
    });
    expect(truncated).toBe(false);
  }
});

test('an unrelated company sees no entries', async () => {
  await shipment('in_transit');
  expect(await fetchBoard(outsider.admin)).toEqual({ entries: [], truncated: false });
});

test('the board requires an office role', async () => {
  expect((await carrier.driver.get('/board')).status).toBe(403);
  expect((await server.anonymous.get('/board')).status).toBe(401);
});

test("an own fleet's load is listed once", async () => {
  const { id, admin } = await server.company('Odra Cargo', 'carrier');
  await ok(admin.post('/shipments', aBooking(id)));
  expect((await fetchBoard(admin)).entries).toMatchObject([{ partnerName: null }]);
});

test("only the carrier gets the driver's phone number", async () => {
  const phone = '+48 601 234 567';
  await ok(carrier.driver.patch('/me', { phone }));
  const trip = await shipment('in_transit');

  expect((await fetchEntry(carrier.dispatcher, trip)).driverPhone).toBe(phone);
  expect(JSON.stringify(await ok(shipper.admin.get('/board')))).not.toContain(phone);
});

test('a running trip has its position, and the ETA of each pending stop', async () => {
  const { id, stops } = await shipment('in_transit');
  await ok(carrier.driver.post(`/shipments/${id}/stops/${stops[0].id}/events`, { type: 'done' }));
  const position = { lat: 51.87, lng: 4.45, at: server.now() };
  await ok(carrier.driver.post(`/shipments/${id}/pings`, { pings: [position] }));

  const { eta } = await ok(shipper.booker.get(`/shipments/${id}`));
  expect(await fetchEntry(shipper.booker, { id })).toMatchObject({
    position,
    startedAt: expect.any(String),
    pendingStops: [{ id: stops[1].id, windowTo: stops[1].windowTo, eta }],
  });
});

test('an amendment shows, without its values, until the carrier answers it', async () => {
  const booked = await shipment('requested', { container: aContainer() });
  const container = aContainer({ grossKg: 23_000, releaseRef: 'PIN-990011' });
  const { id, version } = await ok(
    shipper.booker.put(`/shipments/${booked.id}`, { ...booked, container }),
  );

  expect((await fetchEntry(carrier.dispatcher, booked)).amendedPaths.sort()).toEqual([
    'container.grossKg',
    'container.releaseRef',
  ]);
  expect(JSON.stringify(await ok(carrier.dispatcher.get('/board')))).not.toContain('PIN-');

  await ok(carrier.dispatcher.post(`/shipments/${id}/accept`, { version }));
  expect((await fetchEntry(carrier.dispatcher, booked)).amendedPaths).toEqual([]);
});

test('an issue keeps a delivered shipment on both boards until it is resolved', async () => {
  const delivered = await shipment('delivered');
  const { id } = await ok(
    shipper.booker.post('/issues', { shipmentId: delivered.id, category: 'damage' }),
  );
  await ok(carrier.dispatcher.post(`/issues/${id}/acknowledge`, {}));

  for (const user of [shipper.booker, carrier.dispatcher])
    expect(await fetchEntry(user, delivered)).toMatchObject({
      openIssues: ['damage'],
      position: null,
    });
  expect(await fetchEntry(outsider.admin, delivered)).toBeUndefined();

  await ok(carrier.dispatcher.post(`/issues/${id}/resolve`, {}));
  expect(await fetchEntry(shipper.booker, delivered)).toBeUndefined();
});

test('a status over the limit is truncated to its earliest pickups, independently of other statuses', async () => {
  const { carrier, shipment } = await server.partners();
  const [latest, trip] = [await shipment('requested'), await shipment('in_transit')];
  const copiedColumns = `type, status, version, owner_workspace_id, carrier_workspace_id, shipper, consignee,
    cargo, notes, created_by, created_at, updated_at, weight_kg, digest, search_text`;
  await server.db.rows(
    `insert into shipments (id, ref, pickup_day, ${copiedColumns})
     select gen_random_uuid(), ref || '-' || copy, pickup_day - 1, ${copiedColumns}
     from shipments, generate_series(1, $2) copy where id = $1`,
    [latest.id, BOARD_LIMIT_PER_STATUS],
  );

  const { entries, truncated } = await fetchBoard(carrier.dispatcher);
  const ids = entries.map(({ id }) => id);
  expect(truncated).toBe(true);
  expect(ids).toHaveLength(BOARD_LIMIT_PER_STATUS + 1);
  expect(ids).toContain(trip.id);
  expect(ids).not.toContain(latest.id);
});
