import { aBooking } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { expect, test, vi } from 'vitest';

const server = await testServer();

const invite = ({ admin }, { email }) => ok(admin.post('/partnerships', { email }));
const partnershipsOf = async ({ admin }) => (await ok(admin.get('/partnerships'))).items;
const answer = (person, { id }, verb) => person.post(`/partnerships/${id}/${verb}`);

test("any employee's address reaches their company, and only its admin can accept", async () => {
  const { shipper, carrier, outsider } = await server.partners();
  const pending = await invite(shipper, outsider.dispatcher);
  const book = async () => (await shipper.booker.post('/shipments', aBooking(outsider.id))).status;

  expect(await partnershipsOf(outsider)).toMatchObject([
    { status: 'pending', partner: { name: shipper.name } },
  ]);
  expect((await answer(outsider.dispatcher, pending, 'accept')).status).toBe(403);
  expect((await answer(shipper.admin, pending, 'accept')).status).toBe(403);
  for (const verb of ['accept', 'decline', 'end']) {
    expect((await answer(carrier.admin, pending, verb)).status).toBe(404);
  }
  expect(await book()).toBe(422);

  expect(await ok(answer(outsider.admin, pending, 'accept'))).toMatchObject({
    status: 'active',
    workspaceB: outsider.id,
    email: null,
  });
  expect(await book()).toBe(201);
  expect((await answer(outsider.admin, pending, 'decline')).status).toBe(409);
});

test('an invitation works for someone who signs up later', async () => {
  const shipper = await server.company('Maasdal Foods B.V.', 'shipper');
  const email = 'office@odra.example';
  const pending = await invite(shipper, { email });
  const mail = await vi.waitUntil(() => server.mailsTo(email)[0], 20_000);
  expect(mail.text).toContain('Maasdal Foods B.V. would like your company as a partner');

  await ok(server.anonymous.post('/auth/code', { email }));
  const [code] = /\d{6}/.exec(server.mailsTo(email)[1].subject);
  const newcomer = server.caller(
    (await ok(server.anonymous.post('/auth/verify', { email, code }))).token,
  );
  await ok(newcomer.post('/workspaces', { name: 'Odra Cargo', kind: 'carrier' }));
  await ok(answer(newcomer, pending, 'accept'));

  expect(await partnershipsOf(shipper)).toMatchObject([
    { status: 'active', partner: { name: 'Odra Cargo' } },
  ]);
});

test('a pending invitation tells nothing about its address', async () => {
  const { shipper, carrier, outsider } = await server.partners();
  for (const { email } of [outsider.admin, carrier.driver, { email: 'nobody@example.com' }]) {
    const pending = await invite(shipper, { email });
    expect(pending).toEqual({
      id: pending.id,
      workspaceA: shipper.id,
      workspaceB: null,
      status: 'pending',
      email,
      partner: null,
    });
    expect(await partnershipsOf(shipper)).toContainEqual(pending);
  }
});

test('two companies that invite each other and accept at once are partners once', async () => {
  const { shipper, outsider } = await server.partners();
  const [there, back] = [
    await invite(shipper, outsider.admin),
    await invite(outsider, shipper.admin),
  ];
  const [one, other] = await Promise.all([
    ok(answer(outsider.admin, there, 'accept')),
    ok(answer(shipper.admin, back, 'accept')),
  ]);

  expect(one.id).toBe(other.id);
  expect(await partnershipsOf(outsider)).toMatchObject([{ id: one.id, status: 'active' }]);
});

test('a declined or withdrawn invitation leaves both lists and cannot be accepted', async () => {
  const { shipper, outsider } = await server.partners();
  for (const [company, verb] of [
    [shipper, 'decline'],
    [outsider, 'end'],
  ]) {
    const pending = await invite(outsider, shipper.admin);
    await ok(answer(company.admin, pending, verb));

    expect(await partnershipsOf(outsider)).toEqual([]);
    expect((await answer(shipper.admin, pending, 'accept')).status).toBe(404);
  }
});

test('ending a partnership stops new bookings, lets running ones finish, and can be undone by both', async () => {
  const { shipper, carrier, shipment } = await server.partners();
  const { id } = await shipment('assigned');
  const [partnership] = await partnershipsOf(carrier);
  expect((await ok(answer(carrier.admin, partnership, 'end'))).status).toBe('ended');

  await expect(shipment()).rejects.toThrow('Choose an active partner');
  await ok(carrier.driver.post(`/shipments/${id}/start`));
  expect((await ok(shipper.booker.get(`/shipments/${id}`))).status).toBe('in_transit');

  await ok(answer(carrier.admin, await invite(shipper, carrier.admin), 'accept'));
  expect((await shipment()).status).toBe('requested');
});

test('a company cannot be its own partner', async () => {
  const { admin, booker } = await server.company('Warta Trans', 'carrier');
  expect((await admin.post('/partnerships', { email: booker.email })).body.fields.email).toMatch(
    /your own company/,
  );
});
