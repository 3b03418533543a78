import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wayload/core';
import { describe, expect, test } from 'vitest';
import { ok } from '../world';
import { listen } from './listen';
import { testServer } from './test-server';

// External clients depend on these paths, bodies and field names. They are written out here, and
// not imported from core, so that an incompatible change to the endpoint table fails a test.

const server = await testServer();

const FIELD_NAMES = {
  user: 'id email name phone role workspaceId pushToken notifyPrefs',
  workspace: 'id name kind createdAt',
  partnership: 'id workspaceA workspaceB status',
  shipment:
    'id ref type status ownerWorkspaceId carrierWorkspaceId driverId vehiclePlate cargo notes eta ' +
    'version createdBy updatedAt stops container timeline amendments issues position',
  cargoLine: 'description pieces weightKg pallets',
  stop: 'id shipmentId seq kind address lat lng windowFrom windowTo status arrivedAt doneAt',
  amendment: 'id shipmentId userId changes at',
  ping: 'id shipmentId driverId lat lng speedKmh at',
  fuelStop: 'id shipmentId driverId litres odometerKm lat lng receiptUrl at synced',
  issue: 'id shipmentId reporterId category description photoUrls status at',
  notification: 'id userId shipmentId type title body read at',
};

const CONTAINER = {
  containerType: '40HC',
  containerNo: 'CSQU3054383',
  sealNo: 'SL-7731',
  grossKg: 22400,
  terminal: 'ECT Delta',
  releaseRef: 'REL-5521',
  returnDepot: 'Kramer Depot',
};

function expectFields(record, type) {
  expect(Object.keys(record)).toEqual(expect.arrayContaining(FIELD_NAMES[type].split(' ')));
}

const createEmail = () => `${randomUUID()}@example.com`;

async function signIn(email = createEmail()) {
  await ok(server.anonymous.post('/auth/code', { email }));
  const [code] = server.mailsTo(email).flatMap(({ text }) => /^\d{6}$/m.exec(text) ?? []);
  const { token, user } = await ok(server.anonymous.post('/auth/verify', { email, code }));
  return { ...server.caller(token), user };
}

async function createAdmin(name, kind) {
  const admin = await signIn();
  return { ...admin, workspace: await ok(admin.post('/workspaces', { name, kind })) };
}

async function addMember(admin, role) {
  const email = createEmail();
  await ok(admin.post('/invites', { email, role }));
  const member = await signIn(email);
  const { items } = await ok(member.get('/me/invites'));
  await ok(member.post(`/invites/${items[0].id}/accept`));
  return member;
}

async function createPartnership(inviter, invitee) {
  const { id } = await ok(inviter.post('/partnerships', { email: invitee.user.email }));
  return ok(invitee.post(`/partnerships/${id}/accept`));
}

const shipper = await createAdmin('Maasdal Foods', 'shipper');
const carrier = await createAdmin('Warta Trans', 'carrier');
const driver = await addMember(carrier, 'driver');
await createPartnership(shipper, carrier);

const MINIMAL_BOOKING = {
  type: 'road',
  carrierWorkspaceId: carrier.workspace.id,
  shipper: { name: 'Maasdal Foods' },
  consignee: { name: 'Mainmarkt' },
  stops: [
    {
      kind: 'pickup',
      address: 'Rotterdam',
      lat: 51.92,
      lng: 4.48,
      windowFrom: '2027-01-11T07:00:00Z',
      windowTo: '2027-01-11T09:00:00Z',
    },
    {
      kind: 'delivery',
      address: 'Frankfurt',
      lat: 50.11,
      lng: 8.68,
      windowFrom: '2027-01-12T07:00:00Z',
      windowTo: '2027-01-12T11:00:00Z',
    },
  ],
  cargo: [{ description: 'Cheese', pieces: 24, weightKg: 18400 }],
  notes: '',
};
const CONTAINER_BOOKING = { ...MINIMAL_BOOKING, type: 'container', container: CONTAINER };

const bookShipment = (booking = MINIMAL_BOOKING) => ok(shipper.post('/shipments', booking));

const postAction = (client, { id, version }, action, body = {}) =>
  client.post(`/shipments/${id}/${action}`, { version, ...body });

function putBooking({ id, version, stops }, booking) {
  const keptStops = booking.stops.map((stop, index) => ({ ...stop, id: stops[index].id }));
  return shipper.put(`/shipments/${id}`, { ...booking, stops: keptStops, version });
}

async function createAssignedShipment() {
  const accepted = await ok(postAction(carrier, await bookShipment(), 'accept'));
  const assignment = { driverId: driver.user.id, vehiclePlate: 'PO 4471K' };
  return ok(postAction(carrier, accepted, 'assign', assignment));
}

async function createRunningShipment() {
  const { id } = await createAssignedShipment();
  return ok(driver.post(`/shipments/${id}/start`, { at: server.now() }));
}

test('GET /health needs no token', async () => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

describe('accounts', () => {
  test('POST /auth/verify returns a new user without a workspace', async () => {
    const { user } = await signIn();
    expectFields(user, 'user');
    expect(user.workspaceId).toBeNull();
  });

  test('PATCH /me changes what GET /me returns', async () => {
    const client = await signIn();
    const profile = {
      name: 'Ewa Lis',
      phone: '+48 601 234 567',
      language: 'pl',
      notifyPrefs: { amendment: false },
      pushToken: 'device-1',
    };
    expect(await ok(client.patch('/me', profile))).toMatchObject(profile);
    expect(await ok(client.get('/me'))).toMatchObject(profile);
  });

  test('GET /me/export contains the account', async () => {
    expect((await ok(driver.get('/me/export'))).account.email).toBe(driver.user.email);
  });

  test('DELETE /me invalidates the token', async () => {
    const booker = await addMember(shipper, 'booker');
    await ok(booker.delete('/me'));
    expect((await booker.get('/me')).status).toBe(401);
  });

  test('DELETE /me returns 409 for the last admin', async () => {
    expect((await shipper.delete('/me')).status).toBe(409);
  });
});

describe('workspaces', () => {
  test('POST /workspaces returns the workspace', () => {
    expectFields(shipper.workspace, 'workspace');
    expect(shipper.workspace).toMatchObject({ name: 'Maasdal Foods', kind: 'shipper' });
  });

  test('PATCH /members/:id changes the role in GET /members', async () => {
    const { user } = await addMember(shipper, 'booker');
    await ok(shipper.patch(`/members/${user.id}`, { role: 'dispatcher' }));
    expect((await ok(shipper.get('/members'))).items).toContainEqual(
      expect.objectContaining({ id: user.id, email: user.email, role: 'dispatcher' }),
    );
  });

  test('DELETE /members/:id removes the member from GET /members', async () => {
    const { user } = await addMember(shipper, 'booker');
    await ok(shipper.delete(`/members/${user.id}`));
    expect((await ok(shipper.get('/members'))).items.map(({ id }) => id)).not.toContain(user.id);
  });

  test('a partnership goes from pending through active to ended', async () => {
    const forwarder = await createAdmin('Rheinbrücke Spedition', 'forwarder');
    const pending = await ok(shipper.post('/partnerships', { email: forwarder.user.email }));
    const { items } = await ok(forwarder.get('/partnerships'));
    const active = await ok(forwarder.post(`/partnerships/${items[0].id}/accept`));
    const ended = await ok(shipper.post(`/partnerships/${pending.id}/end`));

    expectFields(pending, 'partnership');
    expect([pending, active, ended]).toMatchObject([
      { status: 'pending', workspaceA: shipper.workspace.id },
      { status: 'active', workspaceB: forwarder.workspace.id },
      { status: 'ended' },
    ]);
  });
});

describe('shipments', () => {
  test('POST /shipments accepts the minimal booking', async () => {
    const shipment = await bookShipment();
    expectFields(shipment, 'shipment');
    expectFields(shipment.stops[0], 'stop');
    expectFields(shipment.cargo[0], 'cargoLine');
    expect(shipment).toMatchObject({
      ref: expect.stringMatching(/^SH-\d\d-\d{5}$/),
      status: 'requested',
      ownerWorkspaceId: shipper.workspace.id,
      createdBy: shipper.user.id,
      position: null,
    });
  });

  test('POST /shipments accepts a container booking', async () => {
    const { id, container } = await bookShipment(CONTAINER_BOOKING);
    expect(container).toEqual({ ...CONTAINER, shipmentId: id });
  });

  describe.each([MINIMAL_BOOKING, CONTAINER_BOOKING])('of type $type', (booking) => {
    test('GET /shipments/:id returns what POST /shipments returned', async () => {
      const shipment = await bookShipment(booking);
      expect(await ok(shipper.get(`/shipments/${shipment.id}`))).toEqual(shipment);
    });

    test('PUT /shipments/:id records only the changed fields', async () => {
      const shipment = await bookShipment(booking);
      const { amendments } = await ok(putBooking(shipment, { ...booking, notes: 'Dock 4' }));
      expectFields(amendments[0], 'amendment');
      expect(amendments[0].changes).toEqual({ notes: { from: '', to: 'Dock 4' } });
    });
  });

  test('GET /shipments pages by cursor, newest first', async () => {
    const [older, newer] = [await bookShipment(), await bookShipment()];
    const firstPage = await ok(shipper.get('/shipments?limit=1'));
    const secondPage = await ok(shipper.get(`/shipments?limit=1&cursor=${firstPage.nextCursor}`));
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: newer.id },
      { id: older.id },
    ]);
  });

  test('GET /shipments filters by status and q', async () => {
    const { id, ref } = await bookShipment();
    const searchByStatus = (status) => ok(shipper.get(`/shipments?status=${status}&q=${ref}`));
    expect(await searchByStatus('requested')).toMatchObject({
      items: [{ id, ref }],
      nextCursor: null,
    });
    expect(await searchByStatus('delivered')).toEqual({ items: [], nextCursor: null });
  });

  test('GET /shipments ignores empty parameters', async () => {
    const { id } = await bookShipment();
    expect((await ok(shipper.get('/shipments?status=&q=&cursor='))).items[0].id).toBe(id);
  });

  test.each([
    { action: 'reject', client: carrier, status: 'rejected' },
    { action: 'cancel', client: shipper, status: 'cancelled' },
  ])('$action takes a version and a reason', async ({ action, client, status }) => {
    const response = postAction(client, await bookShipment(), action, { reason: 'No capacity' });
    expect(await ok(response)).toMatchObject({ status });
  });

  test('assign takes a version, a driverId and a vehiclePlate', async () => {
    expect(await createAssignedShipment()).toMatchObject({
      status: 'assigned',
      driverId: driver.user.id,
      vehiclePlate: 'PO 4471K',
    });
  });
});

describe('trips', () => {
  test('stop events take a started shipment to delivered', async () => {
    let shipment = await createRunningShipment();
    expect(shipment.status).toBe('in_transit');
    for (const stop of shipment.stops) {
      for (const type of ['arrived', 'done']) {
        const path = `/shipments/${shipment.id}/stops/${stop.id}/events`;
        shipment = await ok(driver.post(path, { type, at: server.now() }));
      }
    }
    expect(shipment).toMatchObject({
      status: 'delivered',
      stops: [{ status: 'done' }, { status: 'done' }],
    });
  });

  test("a posted ping is listed, and sets the shipment's position and eta", async () => {
    const { id } = await createRunningShipment();
    server.skipAhead(MINUTE_MS);
    const ping = { lat: 51.9, lng: 4.5, at: server.now() };
    await ok(driver.post(`/shipments/${id}/pings`, { pings: [ping] }));

    const { items } = await ok(carrier.get(`/shipments/${id}/pings`));
    expectFields(items[0], 'ping');
    expect(items).toMatchObject([ping]);
    expect(await ok(shipper.get(`/shipments/${id}`))).toMatchObject({
      position: ping,
      eta: expect.any(String),
    });
  });

  test('a posted fuel stop is listed', async () => {
    const { id: shipmentId } = await createRunningShipment();
    const fuelStop = await ok(
      driver.post('/fuel-stops', { shipmentId, litres: 300, at: server.now() }),
    );
    expectFields(fuelStop, 'fuelStop');
    expect(await ok(carrier.get(`/fuel-stops?shipmentId=${shipmentId}`))).toEqual({
      items: [fuelStop],
      nextCursor: null,
    });
  });

  test('a posted issue is listed', async () => {
    const { id: shipmentId } = await createRunningShipment();
    const issue = await ok(
      driver.post('/issues', { shipmentId, category: 'damage', description: 'Wet box' }),
    );
    expectFields(issue, 'issue');
    expect(await ok(shipper.get(`/issues?shipmentId=${shipmentId}`))).toEqual({
      items: [{ ...issue, status: 'open' }],
      nextCursor: null,
    });
  });
});

describe('events', () => {
  test('GET /notifications lists a new request for the carrier', async () => {
    const { id } = await bookShipment();
    const { items } = await ok(carrier.get('/notifications'));
    expectFields(items[0], 'notification');
    expect(items[0]).toMatchObject({ shipmentId: id, userId: carrier.user.id, read: false });
  });

  test('GET /events streams the id of a new shipment', async () => {
    const stream = await listen(server, carrier);
    const { id } = await bookShipment();
    await stream.hears({ topic: 'shipments', id });
  });
});

describe('errors', () => {
  test('invalid input returns a 422 problem with a message for each path', async () => {
    const cargo = [{ ...MINIMAL_BOOKING.cargo[0], weightKg: 0 }];
    const { headers, body } = await shipper.post('/shipments', { ...MINIMAL_BOOKING, cargo });
    expect(headers.get('Content-Type')).toMatch(/^application\/problem\+json/);
    expect(body).toMatchObject({
      status: 422,
      code: 'invalid',
      title: expect.any(String),
      fields: { 'cargo.0.weightKg': expect.any(String) },
    });
  });

  test('a stale version returns 409', async () => {
    const shipment = await bookShipment();
    await ok(postAction(carrier, shipment, 'accept'));
    const { body } = await putBooking(shipment, { ...MINIMAL_BOOKING, notes: 'Dock 4' });
    expect(body).toMatchObject({ status: 409, code: 'version_conflict' });
  });

  test('an illegal transition returns 409', async () => {
    const { body } = await postAction(carrier, await createAssignedShipment(), 'accept');
    expect(body).toMatchObject({ status: 409, code: 'illegal_transition' });
  });
});

test('a repeated Idempotency-Key returns the first record', async () => {
  const postBooking = () =>
    ok(shipper.post('/shipments', MINIMAL_BOOKING, { 'Idempotency-Key': 'order-4471' }));
  expect((await postBooking()).id).toBe((await postBooking()).id);
});
