import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { mailInvitation } from './invitation-mail';

const server = await testServer();

const itemsAt = async (who, path) => (await ok(who.get(path))).items;
const invite = (admin, { email }, role = 'driver') => ok(admin.post('/invites', { email, role }));
const statusesOf = async (answers) =>
  (await Promise.all(answers)).map(({ status }) => status).sort();
const firstMailTo = (address) => vi.waitUntil(() => server.mailsTo(address)[0], 20_000);

async function founder(name = 'Kowalski Transport') {
  const person = await server.person('Piotr Kowalski');
  const workspace = await ok(person.post('/workspaces', { name, kind: 'carrier' }));
  return { ...person, workspaceId: workspace.id };
}

test('a newcomer creates one workspace, also by a double tap, and is its admin', async () => {
  const person = await server.person('Agata Nowak');
  const create = () => person.post('/workspaces', { name: ' Odra Cargo ', kind: 'carrier' });

  expect(await statusesOf([create(), create()])).toEqual([201, 409]);
  expect(await server.db.rows(`select from workspaces where name = 'Odra Cargo'`)).toHaveLength(1);
  await ok(person.put('/workspace', { name: 'Odra Trans', address: 'Szczecin' }));
  expect(await ok(person.get('/me'))).toMatchObject({
    role: 'admin',
    workspace: { name: 'Odra Trans', kind: 'carrier', address: 'Szczecin' },
  });
});

test('an invitation waits for its address, however it was typed, and for their yes', async () => {
  const { admin, id } = await server.company('Warta Trans', 'carrier');
  const email = 'driver.one@example.com';
  await invite(admin, { email: 'Driver.One@Example.com' });
  expect(await firstMailTo(email)).toMatchObject({
    subject: 'Warta Trans invites you to Wayload',
    text: expect.stringContaining('Sent by Agata Nowak'),
  });

  await ok(server.anonymous.post('/auth/code', { email: `${email} ` }));
  const [code] = /\d{6}/.exec(server.mailsTo(email)[1].subject);
  const { token, user } = await ok(
    server.anonymous.post('/auth/verify', { email: `${email} `, code }),
  );
  expect(user.workspaceId).toBeNull();

  const driver = server.caller(token);
  const [waiting] = await itemsAt(driver, '/me/invites');
  expect(waiting).toMatchObject({ role: 'driver', workspace: { name: 'Warta Trans' } });
  const accept = () =>
    ok(driver.post(`/invites/${waiting.id}/accept`, {}, { 'Idempotency-Key': 'join' }));
  expect(await accept()).toMatchObject({ role: 'driver', workspaceId: id });
  expect(await accept()).toMatchObject({ role: 'driver', workspaceId: id });
  expect(await itemsAt(admin, '/invites')).toEqual([]);
});

test('a declined or withdrawn invitation is gone, and is not mailed late', async () => {
  const [admin, person] = [await founder(), await server.person('Ruud Bakker')];
  const declined = await invite(admin, person);
  await ok(person.post(`/invites/${declined.id}/decline`));
  const withdrawn = await invite(admin, person);
  await ok(admin.delete(`/invites/${withdrawn.id}`));

  expect(
    await statusesOf([declined, withdrawn].map(({ id }) => person.post(`/invites/${id}/accept`))),
  ).toEqual([404, 404]);
  const mailer = { send: vi.fn() };
  await mailInvitation.run({ db: server.db, mailer }, { id: withdrawn.id, senderId: admin.id });
  expect(mailer.send).not.toHaveBeenCalled();
});

test("another company can neither see nor touch a workspace's invitations and members", async () => {
  const { carrier, outsider } = await server.partners();
  const { id } = await invite(carrier.admin, { email: 'new.driver@example.com' });
  const stranger = outsider.admin;

  expect(await itemsAt(stranger, '/invites')).toEqual([]);
  expect(await itemsAt(stranger, '/me/invites')).toEqual([]);
  expect(
    await statusesOf([
      ...['accept', 'decline', 'resend'].map((verb) => stranger.post(`/invites/${id}/${verb}`)),
      stranger.delete(`/invites/${id}`),
      stranger.patch(`/members/${carrier.driver.id}`, { role: 'admin' }),
      stranger.delete(`/members/${carrier.driver.id}`),
    ]),
  ).toEqual(Array(6).fill(404));
});

test('only someone alone in a workspace without shipments can move, which retires it', async () => {
  const { shipper, carrier, shipment } = await server.partners();
  const [idle, busy] = [await founder(), await founder()];
  for (const { workspaceId } of [idle, busy]) await server.link(shipper, { id: workspaceId });
  await shipment('requested', { carrierWorkspaceId: busy.workspaceId });
  const friend = await server.person('Ralf Brandt');
  await invite(idle, friend);
  const colleague = (await server.company('Odra Cargo', 'carrier')).booker;
  const move = async (person) =>
    (await person.post(`/invites/${(await invite(carrier.admin, person)).id}/accept`)).status;

  expect([await move(idle), await move(busy), await move(colleague)]).toEqual([200, 409, 409]);
  expect((await ok(busy.get('/me'))).workspaceId).toBe(busy.workspaceId);
  expect(await itemsAt(friend, '/me/invites')).toEqual([]);
  expect(await itemsAt(shipper.admin, '/partnerships')).toContainEqual(
    expect.objectContaining({ workspaceB: idle.workspaceId, status: 'ended' }),
  );
});

test.each([
  ['booker', /Have one of its admins remove you/],
  ['admin', /you are its only admin/],
])('a refused move tells the %s how to leave', async (role, expectedDetail) => {
  const member = (await server.company('Odra Cargo', 'carrier'))[role];
  const { id } = await invite(await founder(), member);

  expect((await member.post(`/invites/${id}/accept`)).body.detail).toMatch(expectedDetail);
});

test('a workspace mails one address three times a day, and no colleague at all', async () => {
  const admin = await founder();
  const email = 'often@example.com';
  await invite(admin, { email });
  const { id } = await invite(admin, { email }, 'booker');

  expect(await itemsAt(admin, '/invites')).toMatchObject([{ email, role: 'booker' }]);
  expect(await statusesOf(range(3).map(() => admin.post(`/invites/${id}/resend`)))).toEqual([
    200, 429, 429,
  ]);
  expect((await admin.post('/partnerships', { email })).status).toBe(429);
  expect(
    (await admin.post('/invites', { email: admin.email, role: 'driver' })).body.fields,
  ).toEqual({
    email: 'This person is already a member',
  });
});

test('an inbox gets ten invitation mails a day, and still sees every invitation', async () => {
  const person = await server.person('Ruud Bakker');
  await Promise.all(range(12).map(async () => invite(await founder(), person)));
  const alias = person.email.replace('@', '+again@');
  await invite(await founder(), { email: alias });
  await vi.waitUntil(
    async () => !(await server.db.row('select from graphile_worker.jobs')),
    20_000,
  );

  expect(server.mailsTo(person.email)).toHaveLength(10);
  expect(server.mailsTo(alias)).toEqual([]);
  expect(await itemsAt(person, '/me/invites')).toHaveLength(12);
});

test('names that hold links stay out of the mail', async () => {
  const admin = await founder('Win at prize.example');
  await ok(admin.patch('/me', { name: 'https://prize.example' }));
  await invite(admin, { email: 'stranger@example.com' });

  const { subject, text } = await firstMailTo('stranger@example.com');
  expect(subject).toBe('A company invites you to Wayload');
  expect(text).not.toContain('prize');
});

test('the last admin stays, also when two step down at once', async () => {
  const company = await server.company('Warta Trans', 'carrier');
  const [first, second] = [company.admin, await company.hire('admin')];
  const answers = await Promise.all([
    first.patch(`/members/${first.id}`, { role: 'booker' }),
    second.delete(`/members/${second.id}`),
  ]);

  expect(answers.filter(({ body }) => body.code === 'last_admin')).toHaveLength(1);
  const members = await itemsAt(company.booker, '/members');
  expect(members.filter(({ role }) => role === 'admin')).toHaveLength(1);
});

test('removing a driver signs them out, frees their trips and tells the dispatcher', async () => {
  const { carrier, shipment } = await server.partners();
  const trips = [
    await shipment('assigned'),
    await shipment('in_transit'),
    await shipment('delivered'),
  ];
  const noticesOf = ({ id }) =>
    server.db.rows('select from notifications where user_id = $1', [id]);
  const toldBefore = await noticesOf(carrier.dispatcher);
  await ok(carrier.admin.delete(`/members/${carrier.driver.id}`));

  expect((await carrier.driver.get('/me')).status).toBe(401);
  expect(
    await Promise.all(trips.map(({ id }) => ok(carrier.admin.get(`/shipments/${id}`)))),
  ).toMatchObject([
    { status: 'accepted', driverId: null },
    { status: 'in_transit', driverId: null },
    { status: 'delivered', driverId: carrier.driver.id },
  ]);
  expect(await noticesOf(carrier.dispatcher)).toHaveLength(toldBefore.length + 2);
  expect(await noticesOf(carrier.driver)).toEqual([]);
});

test('no trip stays with a driver who is assigned and removed at once', async () => {
  const { carrier, shipment } = await server.partners();
  const trips = await Promise.all(
    ['accepted', 'assigned', 'accepted'].map((status) => shipment(status)),
  );
  const crew = { driverId: carrier.driver.id, vehiclePlate: 'PO 1187M' };
  const statuses = await statusesOf([
    ...trips.map(({ id, version }) =>
      carrier.dispatcher.post(`/shipments/${id}/assign`, { version, ...crew }),
    ),
    carrier.admin.delete(`/members/${crew.driverId}`),
  ]);

  expect(statuses).not.toContain(500);
  expect(
    await server.db.rows('select from shipments where driver_id = $1', [crew.driverId]),
  ).toEqual([]);
});

test.each([
  ['dispatcher', 'assigned', true],
  ['booker', 'accepted', false],
])('the trip of a driver who becomes a %s is then %s', async (role, status, drives) => {
  const { carrier, shipment } = await server.partners();
  const { id } = await shipment('assigned');
  await ok(carrier.admin.patch(`/members/${carrier.driver.id}`, { role }));

  expect(await ok(carrier.driver.get('/me'))).toMatchObject({ role, drives });
  expect((await ok(carrier.driver.get(`/shipments/${id}`))).status).toBe(status);
});
