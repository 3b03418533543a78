import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wayload/core';
import { aBooking } from '@wayload/test/freight';
import { confirmImport, upload } from '@wayload/test/load-sheets';
import { aPicture, asUpload } from '@wayload/test/photos';
import { listen } from '@wayload/test/server/listen';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { difference, filterAsync, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { hashOf } from '../accounts/hash-of';
import { mailUnread, sweepUnread } from '../notifications/unread-mail';
import { mailInvitation } from '../workspaces/invitation-mail';
import { HOLDINGS } from './holdings';
import { eraseLateTraces } from './traces';

// No worker takes the mail jobs, so they stay queued for the search to look at.
const server = await testServer({ jobs: [{ ...eraseLateTraces, cron: undefined }] });

const ON_THE_ROAD = { lat: 51.812345, lng: 4.654321 };
const AT_THE_PUMP = { lat: 51.798765, lng: 4.701234 };

/** The only tables that may still reference a deleted user's id. */
const HISTORY_TABLES = [
  'amendments',
  'fuel_stops',
  'graphile_worker._private_jobs',
  'issues',
  'messages',
  'notifications',
  'photos',
  'shipments',
  'timeline_entries',
  'tracks',
  'users',
];

const read = (who, { id }) => ok(who.get(`/shipments/${id}`));

async function tablesHolding(...texts) {
  const tables = await server.db.rows(
    `select oid::regclass::text as name from pg_class where relkind in ('r', 'm')
     and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema') order by 1`,
  );
  return filterAsync(
    tables.map(({ name }) => name),
    (name) =>
      server.db.row(`select from ${name} t where to_jsonb(t)::text ilike any($1)`, [
        texts.map((text) => `%${text}%`),
      ]),
  );
}

async function signIn(email) {
  await ok(server.anonymous.post('/auth/code', { email }));
  const [code] = /^\d{6}$/m.exec(server.mailsTo(email).at(-1).text);
  return ok(server.anonymous.post('/auth/verify', { email, code }));
}

/** Creates an owner-driver and second admin with `profile`, who uses every feature once. */
async function createActiveUser(profile) {
  const { shipper, carrier, outsider, shipment } = await server.partners();
  const person = await carrier.hire('admin');
  const { id, email } = person;
  const post = (path, body) => ok(person.post(path, body, { 'Idempotency-Key': randomUUID() }));
  await ok(person.patch('/me', profile));

  const booked = await post('/shipments', aBooking(shipper.id));
  await ok(person.put(`/shipments/${booked.id}`, { ...booked, notes: 'Ring twice' }));

  const trip = await shipment();
  const [shipmentId, path] = [trip.id, `/shipments/${trip.id}`];
  const { version } = await post(`${path}/accept`, { version: trip.version });
  await post(`${path}/assign`, { version, driverId: id, vehiclePlate: 'PO 4471K' });
  await post(`${path}/start`, {});
  await post(`${path}/pings`, { pings: [{ ...ON_THE_ROAD, at: server.now() }] });
  await post(`${path}/stops/${trip.stops[0].id}/events`, { type: 'done' });
  await post('/fuel-stops', { shipmentId, litres: 300, ...AT_THE_PUMP, at: server.now() });
  const issue = await post('/issues', { shipmentId, category: 'damage', description: 'Wet box' });
  await post(`/photos?issueId=${issue.id}`, asUpload(await aPicture().jpeg().toBuffer()));
  await post(`/issues/${issue.id}/acknowledge`, { note: 'Seen' });
  await post(`/issues/${issue.id}/resolve`, { note: 'Repacked' });
  await post(`${path}/messages`, { text: 'Gate 4 is closed' });
  const reply = await ok(shipper.booker.post(`${path}/messages`, { text: 'Use gate 2' }));
  await post(`${path}/messages/${reply.id}/read`);

  await shipment();
  const invite = await ok(outsider.admin.post('/invites', { email, role: 'driver' }));
  await ok(outsider.admin.post('/partnerships', { email }));
  await server.anonymous.post('/auth/verify', { email, code: '000000' });
  await ok(server.anonymous.post('/auth/code', { email }));
  server.skipAhead(6 * MINUTE_MS);
  await server.runJob(sweepUnread);
  return { person, shipper, carrier, outsider, trip, invite };
}

describe('deleting an account', () => {
  test('leaves nothing of the person in any table, and their id only in history', async () => {
    const profile = { name: 'Zofia Szczęsna', phone: '+48 601 234 987', pushToken: 'zofias-phone' };
    const { person, shipper, carrier, trip } = await createActiveUser(profile);
    const { id, email } = person;
    const hashes = ['', 'codes for ', 'wrong tries for ', 'invitations to '].map((deed) =>
      hashOf(deed + email),
    );
    const personal = [
      ...Object.values(profile),
      'Zofia',
      email,
      ...hashes,
      ON_THE_ROAD.lat,
      AT_THE_PUMP.lat,
    ];
    expect((await tablesHolding(...personal)).join(' ')).toBe(
      'allowance_uses fuel_stops invites partnerships pings sign_in_codes tracks users',
    );

    expect((await person.delete('/me', undefined, { 'Idempotency-Key': 'once' })).status).toBe(204);

    expect(await tablesHolding(...personal)).toEqual([]);
    expect(await tablesHolding(id)).toEqual(HISTORY_TABLES);
    expect(await server.db.rows('select from notifications where user_id = $1', [id])).toEqual([]);
    expect((await person.get('/me')).status).toBe(401);

    const { people, issues } = await read(shipper.booker, trip);
    expect(people.map((each) => each.id)).toEqual([shipper.booker.id]);
    expect(issues).toMatchObject([{ description: 'Wet box', photoUrls: [expect.any(String)] }]);
    const { items } = await ok(carrier.admin.get(`/fuel-stops?shipmentId=${trip.id}`));
    expect(items).toMatchObject([{ litres: 300, lat: null, lng: null }]);
  });

  test('stops the mail that was queued, even if the address signs up again as someone new', async () => {
    const { person, outsider, invite } = await createActiveUser({ name: 'Marek Lis' });
    const { items } = await ok(person.get('/notifications'));
    await ok(person.delete('/me'));

    const { user, token } = await signIn(person.email);
    const mailed = server.mailsTo(person.email).length;
    await server.runJob(mailInvitation, { id: invite.id, senderId: outsider.admin.id });
    await server.runJob(mailUnread, {
      userId: person.id,
      notificationIds: items.map(({ id }) => id),
    });

    expect(server.mailsTo(person.email)).toHaveLength(mailed);
    expect(user).toMatchObject({ name: '', workspaceId: null });
    expect(user.id).not.toBe(person.id);
    expect(await ok(server.caller(token).get('/me/export'))).toMatchObject({
      actions: [],
      invitations: [],
    });
  });

  test('works without a workspace', async () => {
    const newcomer = await server.person('Ilse Neumann');
    await ok(newcomer.delete('/me'));
    expect(await tablesHolding(newcomer.name, newcomer.email)).toEqual([]);
  });

  test("frees a driver's trips, and tells the dispatchers", async () => {
    const { carrier, shipment } = await server.partners();
    const [waiting, running] = [await shipment('assigned'), await shipment('in_transit')];
    const told = async () => (await ok(carrier.dispatcher.get('/notifications'))).items.length;
    const before = await told();

    await ok(carrier.driver.delete('/me'));

    expect(await read(carrier.admin, waiting)).toMatchObject({
      status: 'accepted',
      driverId: null,
    });
    expect(await read(carrier.admin, running)).toMatchObject({
      status: 'in_transit',
      driverId: null,
    });
    expect(await told()).toBe(before + 2);
  });

  test('has the open screens of colleagues, partners and drivers read again', async () => {
    const { shipper, carrier, shipment } = await server.partners();
    await shipment('assigned');
    const streams = await Promise.all(
      [shipper.admin, carrier.dispatcher, carrier.driver].map((person) => listen(server, person)),
    );

    await ok(shipper.booker.delete('/me'));

    for (const stream of streams) {
      await stream.hears({ topic: 'messages' });
      expect(stream.events).toContainEqual({ topic: 'shipments' });
    }
  });

  test('is refused to the last admin, who loses nothing by trying', async () => {
    const { carrier, outsider } = await server.partners();
    await ok(outsider.admin.post('/invites', { email: carrier.admin.email, role: 'driver' }));

    expect((await carrier.admin.delete('/me')).body).toMatchObject({
      status: 409,
      code: 'last_admin',
    });
    expect((await ok(carrier.admin.get('/me/invites'))).items).toHaveLength(1);
  });

  test('leaves one admin when two try at once', async () => {
    for (const round of range(5)) {
      const company = await server.company(`Odra Cargo ${round}`, 'carrier');
      const admins = [company.admin, await company.hire('admin')];
      const answers = await Promise.all(admins.map((admin) => admin.delete('/me')));
      expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
    }
  });

  test('also erases a position that was written just after it', async () => {
    const { carrier, shipment } = await server.partners();
    const trip = await shipment('in_transit');
    await ok(carrier.driver.delete('/me'));
    await server.db.rows(
      `insert into fuel_stops (shipment_id, driver_id, litres, lat, lng, at)
       values ($1, $2, 300, 50.246813, 8, now())`,
      [trip.id, carrier.driver.id],
    );

    await server.runJob(eraseLateTraces);

    expect(await tablesHolding('"lat": 50.246813')).toEqual([]);
  });
});

describe('closing a workspace', () => {
  const close = ({ admin, name }, confirmation = name) =>
    admin.post('/workspace/close', { confirmation });

  test.each([
    ['carrier', 'shipper', ['rejected', 'cancelled', 'cancelled', 'abandoned', 'delivered']],
    ['shipper', 'carrier', ['cancelled', 'cancelled', 'cancelled', 'started', 'delivered']],
  ])("ends a %s's open work, and the %s keeps its history", async (side, otherSide, outcomes) => {
    const { [side]: company, [otherSide]: partner, shipment } = await server.partners();
    const statuses = ['requested', 'accepted', 'assigned', 'in_transit', 'delivered'];
    const shipments = await Promise.all(statuses.map((status) => shipment(status)));
    await ok(company.admin.post('/shipments', aBooking(company.id)));
    await ok(company.admin.post('/invites', { email: 'new@example.com', role: 'driver' }));

    await ok(close(company, ` ${company.name.toLowerCase()} `));

    const seen = await Promise.all(shipments.map((each) => read(partner.admin, each)));
    expect(seen.map(({ timeline }) => timeline.at(-1).type)).toEqual(outcomes);
    expect((await ok(partner.admin.get('/partnerships'))).items).toMatchObject([
      { status: 'ended' },
    ]);
    expect((await partner.admin.post('/shipments', aBooking(company.id))).status).toBe(422);
    expect(await tablesHolding(company.admin.email)).toEqual([]);
    expect((await tablesHolding(company.id)).join(' ')).toBe(
      'partnerships shipments tracks workspaces',
    );

    expect((await company.driver.get('/me')).status).toBe(401);
    const { user } = await signIn(company.driver.email);
    expect(user).toMatchObject({ id: company.driver.id, workspaceId: null });
  });

  async function closeCarrierWithFleet() {
    const { shipper, carrier, shipment } = await server.partners();
    const addVehicle = (terms) => ok(carrier.admin.post('/vehicles', terms));
    const usedVehicle = await addVehicle({ plate: 'PO 8801A', trailerPlate: 'PO 8802T' });
    const unusedVehicle = await addVehicle({ plate: 'PO 8803B', trailerPlate: 'PO 8804T' });
    const tracker = await ok(carrier.admin.post(`/vehicles/${usedVehicle.id}/tracker`));
    const { id, version } = await shipment('accepted');
    await ok(
      carrier.admin.post(`/shipments/${id}/assign`, {
        version,
        driverId: carrier.driver.id,
        vehicleId: usedVehicle.id,
        vehiclePlate: usedVehicle.plate,
      }),
    );
    const sendPosition = () => fetch(`${server.url}${tracker.path}?lat=51.9&lon=4.5`);
    expect((await sendPosition()).status).toBe(200);

    await ok(close(carrier));
    return { shipper, shipmentId: id, usedVehicle, unusedVehicle, sendPosition };
  }

  test('erases vehicles that no shipment references', async () => {
    const { unusedVehicle } = await closeCarrierWithFleet();
    expect(await tablesHolding(unusedVehicle.plate, unusedVehicle.trailerPlate)).toEqual([]);
  });

  test('invalidates tracker addresses', async () => {
    const { sendPosition } = await closeCarrierWithFleet();
    expect((await sendPosition()).status).toBe(404);
  });

  test("keeps the plates in a partner's timeline", async () => {
    const { shipper, shipmentId: id, usedVehicle } = await closeCarrierWithFleet();
    expect((await read(shipper.admin, { id })).timeline).toContainEqual(
      expect.objectContaining({
        vehiclePlate: usedVehicle.plate,
        trailerPlate: usedVehicle.trailerPlate,
      }),
    );
  });

  test('erases the column mappings and records of spreadsheet imports', async () => {
    const company = await server.company('Odra Cargo', 'carrier');
    await ok(company.admin.patch('/imports/columns', { columns: [{ key: 'tour', field: null }] }));
    const buffer = await ok(company.admin.get('/imports/template.csv'));
    const preview = await ok(upload(company.admin, { name: 'template.csv', buffer }));
    await confirmImport(company.admin, preview);
    expect(await tablesHolding(company.id)).toEqual(
      expect.arrayContaining(['import_columns', 'imported_loads']),
    );

    await ok(close(company));

    expect(await tablesHolding(company.id)).toEqual(['shipments', 'workspaces']);
  });

  test("takes the company's name, and its only admin", async () => {
    const company = await server.company('Odra Cargo', 'carrier');
    expect((await close(company, 'DELETE')).body.fields).toEqual({
      confirmation: 'This must read “Odra Cargo”',
    });
    expect((await close({ ...company, admin: company.dispatcher })).status).toBe(403);
    await company.hire('admin');
    expect((await close(company)).status).toBe(409);
    expect((await ok(company.admin.get('/members'))).items).toHaveLength(5);
  });

  test('works for two partners at once', async () => {
    const { shipper, carrier, shipment } = await server.partners();
    await Promise.all(['requested', 'assigned', 'in_transit'].map((status) => shipment(status)));
    const answers = await Promise.all([close(shipper), close(carrier)]);
    expect(answers.map(({ status }) => status)).toEqual([204, 204]);
  });
});

describe('the download', () => {
  test('reads every table that references a user', async () => {
    const { tables } = await server.db.one(
      `select array_agg(distinct conrelid::regclass::text) as tables
       from pg_constraint where confrelid = 'users'::regclass`,
    );
    const exportedTables = Object.values(HOLDINGS).map(({ from }) => from.split(' ')[0]);

    // These two hold the companies' terms, and are exported only as timeline entries.
    expect(difference(tables, exportedTables)).toEqual(['amendments', 'shipments']);
  });

  test("holds every kind of the person's data, and no secret or other person", async () => {
    const profile = { name: 'Jan "Żubr" Wrona', phone: '+48 601 000 111' };
    const { person, shipper, trip } = await createActiveUser(profile);

    const data = await ok(person.get('/me/export'));

    expect(Object.keys(data).filter((kind) => data[kind].length === 0)).toEqual([]);
    expect(data).toMatchObject({
      account: { ...profile, email: person.email },
      positions: [{ shipment: trip.ref, ...ON_THE_ROAD }],
      fuelStops: [{ litres: 300, ...AT_THE_PUMP }],
      issuesResolved: [{ note: 'Repacked' }],
      messages: [{ shipment: trip.ref, text: 'Gate 4 is closed' }],
      threadsRead: [{ shipment: trip.ref, lastReadMessageAt: expect.any(String) }],
    });
    for (const withheld of [hashOf(person.token), shipper.booker.name, shipper.booker.id])
      expect(JSON.stringify(data)).not.toContain(withheld);
    await ok(person.delete('/me'));
  });

  test("holds each of a long trip's positions once, and none from another driver's shift", async () => {
    const { carrier, shipment } = await server.partners();
    const { id } = await shipment('in_transit');
    const pings = [{ lat: 51.9, lng: 4.5, at: server.now() }];
    await ok(carrier.driver.post(`/shipments/${id}/pings`, { pings }));
    await server.db.rows(
      `insert into pings (shipment_id, driver_id, at, lat, lng)
       select $1, case when n <= 1200 then $2::uuid else $3 end, $4::timestamptz - n * interval '1 minute', 51, 5
       from generate_series(1, 1300) n`,
      [id, carrier.driver.id, carrier.admin.id, server.now()],
    );

    const { positions } = await ok(carrier.driver.get('/me/export'));

    expect(positions).toHaveLength(1201);
    expect(new Set(positions.map(({ at }) => at)).size).toBe(1201);
  });
});
