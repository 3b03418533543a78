import { BOARD_LIMIT_PER_STATUS, boardSchema } from '@wayload/core';
import { copyShipment } from '@wayload/test/copy-shipment';
import { aBooking, aContainer, aDelivery, aPickup, dayAt } from '@wayload/test/freight';
import { listen } from '@wayload/test/server/listen';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { sortBy, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { visibleTo } from '../shipments/visibility';
import { BOARD_QUERY } from './board-sql';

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

async function createAmendedShipment() {
  const booked = await shipment('requested', { container: aContainer() });
  const container = aContainer({ grossKg: 23_000, releaseRef: 'PIN-990011' });
  return ok(shipper.booker.put(`/shipments/${booked.id}`, { ...booked, container }));
}

test('an entry lists the amended paths', async () => {
  const amended = await createAmendedShipment();
  expect((await fetchEntry(carrier.dispatcher, amended)).amendedPaths.sort()).toEqual([
    'container.grossKg',
    'container.releaseRef',
  ]);
});

test('the board omits the amended values', async () => {
  await createAmendedShipment();
  expect(JSON.stringify(await ok(carrier.dispatcher.get('/board')))).not.toContain('PIN-');
});

test('accepting a shipment clears its amended paths', async () => {
  const { id, version } = await createAmendedShipment();
  await ok(carrier.dispatcher.post(`/shipments/${id}/accept`, { version }));
  expect((await fetchEntry(carrier.dispatcher, { id })).amendedPaths).toEqual([]);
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

test('ids selects only those of the given shipments that are on the board', async () => {
  const [trip, closed, closedWithIssue] = await Promise.all(
    ['in_transit', 'delivered', 'delivered'].map((status) => shipment(status)),
  );
  await ok(shipper.booker.post('/issues', { shipmentId: closedWithIssue.id, category: 'damage' }));
  const path = `/board?ids=${[trip.id, trip.id, closed.id, closedWithIssue.id].join()}`;

  const { entries } = await ok(shipper.booker.get(path));

  expect(sortBy(entries, ['status'])).toEqual([
    await fetchEntry(shipper.booker, closedWithIssue),
    await fetchEntry(shipper.booker, trip),
  ]);
});

test("ids does not select another company's shipment", async () => {
  const { id } = await shipment('requested');
  expect((await ok(outsider.admin.get(`/board?ids=${id}`))).entries).toEqual([]);
});

test('a status over the limit is truncated, independently of other statuses', async () => {
  const { carrier, shipment } = await server.partners();
  const laterPickup = aPickup({ windowFrom: dayAt(2, '05:00'), windowTo: dayAt(2, '06:00') });
  const latest = await shipment('requested', { stops: [laterPickup, aDelivery()] });
  await copyShipment(server.db, (await shipment('requested')).id, BOARD_LIMIT_PER_STATUS - 1);
  const trip = await shipment('in_transit');

  const { entries, truncated } = await fetchBoard(carrier.dispatcher);
  const ids = entries.map(({ id }) => id);
  expect(truncated).toBe(true);
  expect(ids).toHaveLength(BOARD_LIMIT_PER_STATUS + 1);
  expect(ids).toContain(trip.id);
  expect(ids).not.toContain(latest.id);
});

test("a partner's new name makes open boards reload", async () => {
  const { shipper, carrier, shipment } = await server.partners();
  await shipment();
  const { events } = await listen(server, carrier.dispatcher);

  await ok(shipper.admin.put('/workspace', { name: 'Odra Logistik' }));

  await expect.poll(() => events, { timeout: 10_000 }).toContainEqual({ topic: 'shipments' });
});

test("a driver's new phone number makes open boards reload", async () => {
  const { carrier } = await server.partners();
  const { events } = await listen(server, carrier.dispatcher);

  await ok(carrier.driver.patch('/me', { phone: '+48 600 100 200' }));

  await expect.poll(() => events, { timeout: 10_000 }).toContainEqual({ topic: 'shipments' });
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding %s gives Content-Encoding %s', async (encoding, expected) => {
  const { headers, body } = await outsider.admin.get('/board', undefined, {
    'Accept-Encoding': encoding,
  });
  expect(headers.get('Content-Encoding')).toBe(expected);
  expect(body).toEqual({ entries: [], truncated: false });
});

/** Sums the rows that an EXPLAIN ANALYZE `plan` read from tables, filtered rows included. */
function countScannedRows(plan) {
  const rowsPerLoop = plan['Actual Rows'] + (plan['Rows Removed by Filter'] ?? 0);
  const rowCount = plan['Relation Name'] ? rowsPerLoop * plan['Actual Loops'] : 0;
  return rowCount + sumBy(plan.Plans ?? [], countScannedRows);
}

test('the query scans neither closed shipments nor resolved issues', async () => {
  const historySize = 3000;
  const { carrier, shipment } = await server.partners();
  await shipment('in_transit');
  const closedIds = await copyShipment(server.db, (await shipment('delivered')).id, historySize);
  await server.db.rows(
    `insert into issues (shipment_id, reporter_id, category, description, status, at)
     select unnest($1::uuid[]), $2, 'delay', '', 'resolved', now()`,
    [closedIds, carrier.driver.id],
  );
  await server.db.rows('analyze shipments, issues');

  const result = await server.db.one(
    `explain (analyze, format json) ${BOARD_QUERY}`,
    visibleTo(carrier.dispatcher),
  );
  expect(countScannedRows(result['QUERY PLAN'][0].Plan)).toBeLessThan(historySize / 10);
});
