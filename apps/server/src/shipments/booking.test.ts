import { DAY_MS, shipmentSchema } from '@wayload/core';
import { aBooking, aContainer, aDelivery, aPickup, dayAt, LODZ } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();
const book = (terms, headers?) =>
  shipper.booker.post('/shipments', aBooking(carrier.id, terms), headers);
const line = (overrides) => ({ description: 'Cheese', pieces: 1, weightKg: 100, ...overrides });

test('a booking is requested, gets a reference, and reads back as it was answered', async () => {
  const { status, body } = await book({ stops: [aPickup(), aDelivery(LODZ)] });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'requested',
    version: 1,
    createdBy: shipper.booker.id,
    position: null,
  });
  expect(body.ref).toMatch(/^SH-\d\d-\d{5}$/);
  expect(body.stops.map((stop) => stop.timeZone)).toEqual(['Europe/Amsterdam', 'Europe/Warsaw']);
  expect(await ok(shipper.booker.get(`/shipments/${body.id}`))).toEqual(body);
  expect(shipmentSchema.parse(body)).toEqual(body);
});

test.each([
  ['no weight', { cargo: [line({ weightKg: 0 })] }, 'cargo.0.weightKg', 'Must be more than 0'],
  ['no pieces', { cargo: [line({ pieces: 0 })] }, 'cargo.0.pieces', 'Must be at least 1'],
  ['half a piece', { cargo: [line({ pieces: 1.5 })] }, 'cargo.0.pieces', 'Enter a whole number'],
  [
    'lines that together are too heavy',
    { cargo: [line({ weightKg: 44_000 }), line()] },
    'cargo',
    'at most 44,000 kg',
  ],
  ['a hundred and one lines', { cargo: Array(101).fill(line()) }, 'cargo', 'At most 100'],
  ['51 stops', { stops: [aPickup(), ...Array(50).fill(aDelivery())] }, 'stops', 'At most 50'],
  ['a note of 4,001 characters', { notes: 'x'.repeat(4001) }, 'notes', 'at most 4,000'],
  ['a reference of 301 characters', { customerRef: 'x'.repeat(301) }, 'customerRef', 'at most 300'],
  [
    'a gross weight of 44,001 kg',
    { container: aContainer({ grossKg: 44_001 }) },
    'container.grossKg',
    'at most 44,000',
  ],
  ['no pickup', { stops: [aDelivery()] }, 'stops', 'Start with a pickup'],
  ['no delivery', { stops: [aPickup()] }, 'stops', 'end with a delivery'],
  [
    'a window that ends as it starts',
    { stops: [aPickup({ windowTo: dayAt(1, '07:00') }), aDelivery()] },
    'stops.0.windowTo',
    'after',
  ],
  ['a blank position', { stops: [aPickup({ lat: null }), aDelivery()] }, 'stops.0.lat', 'Required'],
  [
    'a wrong check digit',
    { container: aContainer({ containerNo: 'ABCU1234561' }) },
    'container.containerNo',
    'check digit',
  ],
  [
    'a container lighter than its cargo',
    { container: aContainer({ grossKg: 900 }) },
    'container.grossKg',
    'weight of the cargo',
  ],
  ['a container booking without one', { type: 'container' }, 'container', 'needs a container'],
  ['a NUL in the notes', { notes: 'a\0b' }, 'notes', 'cannot be stored'],
  [
    'a carrier that is no partner',
    { carrierWorkspaceId: outsider.id },
    'carrierWorkspaceId',
    'active partner',
  ],
])('%s is refused at its field', async (_, terms, field, message) => {
  const { status, headers, body } = await book(terms);

  expect([status, body.code]).toEqual([422, 'invalid']);
  expect(headers.get('Content-Type')).toContain('application/problem+json');
  expect(body.fields).toEqual({ [field]: expect.stringContaining(message) });
});

test('a dispatcher books for the own fleet only, and a driver not at all', async () => {
  const statusOf = async (person, carrierId) =>
    (await person.post('/shipments', aBooking(carrierId))).status;

  expect(await statusOf(shipper.dispatcher, shipper.id)).toBe(201);
  expect(await statusOf(shipper.dispatcher, carrier.id)).toBe(403);
  expect(await statusOf(shipper.driver, shipper.id)).toBe(403);
});

test('the carrier sees a release reference only once it has accepted', async () => {
  const booked = await shipment('requested', { container: aContainer() });
  const path = `/shipments/${booked.id}`;
  await ok(
    shipper.booker.put(path, { ...booked, container: aContainer({ releaseRef: 'PIN-100200' }) }),
  );

  expect(JSON.stringify(await ok(carrier.dispatcher.get(path)))).not.toContain('PIN-');
  const accepted = await ok(carrier.dispatcher.post(`${path}/accept`, { version: 2 }));
  expect(accepted.container.releaseRef).toBe('PIN-100200');
});

describe('an Idempotency-Key', () => {
  test('makes one shipment and one notification of a double tap', async () => {
    const answers = await Promise.all(
      [1, 2, 3].map(() => book({ customerRef: 'TAP' }, { 'Idempotency-Key': 'tap' })),
    );
    const { id } = answers[0].body;

    expect(answers.map(({ status, body }) => [status, body.id])).toEqual(Array(3).fill([201, id]));
    expect((await ok(shipper.booker.get('/shipments?q=TAP'))).items).toHaveLength(1);
    const told = await server.db.rows(
      'select from notifications where shipment_id = $1 and user_id = $2',
      [id, carrier.dispatcher.id],
    );
    expect(told).toHaveLength(1);
  });

  test('answers a repeat with the record as it is now', async () => {
    const { id } = await ok(book({}, { 'Idempotency-Key': 'later' }));
    await ok(carrier.dispatcher.post(`/shipments/${id}/accept`, { version: 1 }));

    expect(await ok(book({}, { 'Idempotency-Key': 'later' }))).toMatchObject({
      id,
      status: 'accepted',
    });
  });

  test('is refused for a different request, and belongs to one user', async () => {
    const first = await ok(book({}, { 'Idempotency-Key': 'mine' }));
    const colleagues = await ok(
      shipper.admin.post('/shipments', aBooking(carrier.id), { 'Idempotency-Key': 'mine' }),
    );

    expect((await book({ notes: 'Other' }, { 'Idempotency-Key': 'mine' })).body.code).toBe(
      'key_reused',
    );
    expect(colleagues.id).not.toBe(first.id);
  });
});

test('references start again each year and grow past five digits', async () => {
  server.skipAhead(366 * DAY_MS);
  const nextYear = await server.partners();
  const year = server.now().slice(2, 4);

  expect((await nextYear.shipment()).ref).toBe(`SH-${year}-00001`);
  await server.db.rows(
    `select setval('reference_numbers', last_value + 99998) from reference_numbers`,
  );
  expect((await nextYear.shipment()).ref).toBe(`SH-${year}-100000`);
});

test('a partner of the kind shipper can be booked as the carrier', async () => {
  expect((await carrier.booker.post('/shipments', aBooking(shipper.id))).status).toBe(201);
});

test.each([
  ['reject', carrier.dispatcher],
  ['cancel', shipper.booker],
])('%s requires a reason', async (action, member) => {
  const { id, version } = await shipment();
  const { status, body } = await member.post(`/shipments/${id}/${action}`, {
    version,
    reason: ' ',
  });
  expect([status, body.fields]).toEqual([422, { reason: 'Required' }]);
});
