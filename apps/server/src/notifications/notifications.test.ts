import { DAY_MS } from '@wayload/core';
import { aBooking, aDelivery, aPickup, LODZ } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { describe, expect, test } from 'vitest';
import { forgetOldNotifications } from './jobs';

const server = await testServer();

const inboxOf = async (person) => (await ok(person.get('/notifications'))).items;
const headlinesOf = async (person) => (await inboxOf(person)).map(({ title }) => title).reverse();
const unreadOf = async (person) => (await ok(person.get('/notifications/unread'))).count;
const act = (person, { id, version }, path, body = {}) =>
  ok(person.post(`/shipments/${id}/${path}`, { version, ...body }));
const amend = (person, shipment, terms) =>
  ok(person.put(`/shipments/${shipment.id}`, { ...shipment, ...terms }));
const follow = (person, { id }, following = true) =>
  person.put(`/shipments/${id}/following`, { following });

describe('who is told', () => {
  test("the booker, the carrier's dispatch and the driver, but never whoever acted", async () => {
    const { shipper, carrier, outsider, shipment } = await server.partners();
    await shipment('delivered');

    const trip = ['In transit', 'Delivered'];
    expect(await headlinesOf(shipper.booker)).toEqual(['Accepted', 'Driver assigned', ...trip]);
    expect(await headlinesOf(carrier.admin)).toEqual([
      'New request',
      'Accepted',
      'Driver assigned',
      ...trip,
    ]);
    expect(await headlinesOf(carrier.dispatcher)).toEqual(['New request', ...trip]);
    expect(await headlinesOf(carrier.driver)).toEqual(['New trip for you']);
    for (const bystander of [
      shipper.admin,
      shipper.dispatcher,
      shipper.driver,
      carrier.booker,
      outsider.admin,
    ])
      expect(await inboxOf(bystander)).toEqual([]);
  });

  test('colleagues who amended or follow, until they stop following', async () => {
    const { shipper, carrier, shipment } = await server.partners();
    const load = await amend(shipper.admin, await shipment(), { notes: 'Gate 4' });
    await ok(follow(shipper.dispatcher, load));
    await ok(follow(shipper.booker, load, false));

    await act(carrier.dispatcher, load, 'accept');

    expect(await headlinesOf(shipper.admin)).toEqual(['Accepted']);
    expect(await headlinesOf(shipper.dispatcher)).toEqual(['Accepted']);
    expect(await headlinesOf(shipper.booker)).toEqual(['Amended']);
    expect(await ok(shipper.admin.get(`/shipments/${load.id}/following`))).toEqual({
      following: true,
    });
  });

  test("the owner's admins when no follower is left, but for one who declined", async () => {
    const { shipper, carrier, shipment } = await server.partners();
    const [load, declining] = [await shipment(), await shipper.hire('admin')];
    await ok(follow(declining, load, false));
    await ok(shipper.admin.delete(`/members/${shipper.booker.id}`));

    await act(carrier.dispatcher, load, 'accept');

    expect(await headlinesOf(shipper.admin)).toEqual(['Accepted']);
    expect(await headlinesOf(declining)).toEqual([]);
  });

  test('once, someone who is booker, admin and driver of an own fleet', async () => {
    const { id, admin, booker } = await server.company('Warta Trans', 'carrier');
    const booked = await ok(admin.post('/shipments', aBooking(id)));
    const accepted = await act(admin, booked, 'accept');
    const load = await act(admin, accepted, 'assign', { driverId: admin.id, vehiclePlate: 'PO 1' });

    await act(booker, load, 'cancel', { reason: 'Order withdrawn' });

    expect(await headlinesOf(admin)).toEqual(['Cancelled']);
  });

  test('both drivers of a handover', async () => {
    const { shipper, carrier, shipment } = await server.partners();
    const relief = await carrier.hire('driver', 'Marek Lis');
    const load = await shipment('in_transit');

    await act(carrier.dispatcher, load, 'assign', {
      driverId: relief.id,
      vehiclePlate: 'PO 9020C',
    });

    expect(await inboxOf(relief)).toMatchObject([
      { title: 'New trip for you', link: `/trips/${load.id}` },
    ]);
    expect(await headlinesOf(carrier.driver)).toEqual(['New trip for you', 'No longer your trip']);
    expect(JSON.stringify(await inboxOf(carrier.driver))).not.toMatch(/Marek|9020C/);
    expect((await inboxOf(shipper.booker))[0].body).toContain(
      'Marek Lis takes over, with PO 9020C.',
    );
  });

  test('nobody who switched that type off', async () => {
    const { shipper, shipment } = await server.partners();
    await ok(shipper.booker.patch('/me', { notifyPrefs: { status_change: false } }));
    await shipment('in_transit');
    await ok(shipper.booker.patch('/me', { notifyPrefs: { status_change: true } }));

    expect(await headlinesOf(shipper.booker)).toEqual(['Driver assigned']);
  });
});

describe('wording', () => {
  test("follows the reader's language of today", async () => {
    const { shipper, shipment } = await server.partners();
    const { id, ref, updatedAt } = await shipment('rejected');
    expect(await inboxOf(shipper.booker)).toEqual([
      {
        id: expect.any(String),
        userId: shipper.booker.id,
        shipmentId: id,
        type: 'status_change',
        title: 'Rejected',
        body: `${ref} · Rotterdam → Frankfurt\nWarta Trans rejected the booking.\nReason: No truck free`,
        setback: true,
        link: `/shipments/${id}`,
        read: false,
        at: updatedAt,
      },
    ]);

    await ok(shipper.booker.patch('/me', { language: 'pl' }));
    expect(await headlinesOf(shipper.booker)).toEqual(['Odrzucone']);
  });

  test('a released driver learns nothing of the new route, not even from old notifications', async () => {
    const { shipper, carrier, shipment } = await server.partners();
    await amend(shipper.booker, await shipment('assigned'), {
      stops: [aPickup(), aDelivery(LODZ)],
    });

    const asKnown = { body: expect.stringContaining('Rotterdam → Frankfurt'), link: '/trips' };
    expect(await inboxOf(carrier.driver)).toMatchObject([asKnown, asKnown]);
    expect((await inboxOf(carrier.dispatcher))[0].body).toContain(
      'Rotterdam → Łódź\nMaasdal Foods changed: stops. A driver must be assigned again.',
    );
  });

  test("a deleted driver's name is gone from what others were told", async () => {
    const { shipper, carrier, shipment } = await server.partners();
    await shipment('assigned');

    await ok(carrier.admin.delete(`/members/${carrier.driver.id}`));
    await server.db.rows(
      `update users set name = '', email = null, deleted_at = now() where id = $1`,
      [carrier.driver.id],
    );

    expect(await headlinesOf(carrier.dispatcher)).toEqual(['New request', 'Needs a driver']);
    expect((await inboxOf(shipper.booker))[1].body).toContain('Former member is the driver');
  });
});

describe('the list', () => {
  test('pages, counts, and is marked read one by one or all at once', async () => {
    const { carrier, shipment } = await server.partners();
    await shipment('assigned');
    const first = await ok(carrier.admin.get('/notifications?limit=2'));
    const rest = await ok(carrier.admin.get(`/notifications?cursor=${first.nextCursor}`));
    expect([...first.items, ...rest.items]).toEqual(await inboxOf(carrier.admin));

    await ok(carrier.admin.post(`/notifications/${first.items[1].id}/read`));
    expect((await inboxOf(carrier.admin)).map(({ read }) => read)).toEqual([false, true, false]);
    expect(await unreadOf(carrier.admin)).toBe(2);

    await ok(carrier.admin.post('/notifications/read'));
    expect([await unreadOf(carrier.admin), await unreadOf(carrier.dispatcher)]).toEqual([0, 1]);
  });

  test('is closed to colleagues and to a third company, which cannot follow either', async () => {
    const { carrier, outsider, shipment } = await server.partners();
    const load = await shipment();
    const [{ id }] = await inboxOf(carrier.dispatcher);

    const answers = await Promise.all([
      carrier.admin.post(`/notifications/${id}/read`),
      outsider.admin.post(`/notifications/${id}/read`),
      outsider.admin.get(`/shipments/${load.id}/following`),
      follow(outsider.admin, load),
    ]);

    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect(await unreadOf(carrier.dispatcher)).toBe(1);
  });

  test('hides what someone was told in an office role or a company that they have left', async () => {
    const { shipper, carrier, outsider, shipment } = await server.partners();
    await shipment('assigned');

    await ok(carrier.admin.patch(`/members/${carrier.dispatcher.id}`, { role: 'driver' }));
    await server.db.rows('update users set workspace_id = $1 where id = any($2)', [
      outsider.id,
      [shipper.booker.id, carrier.driver.id],
    ]);

    for (const person of [carrier.dispatcher, shipper.booker, carrier.driver])
      expect([await inboxOf(person), await unreadOf(person)]).toEqual([[], 0]);
  });

  test('forgets after 90 days', async () => {
    const { carrier, shipment } = await server.partners();
    await shipment();
    server.skipAhead(2 * DAY_MS);
    const { id } = await shipment();

    server.skipAhead(89 * DAY_MS);
    await server.runJob(forgetOldNotifications);
    server.skipAhead(-89 * DAY_MS);

    expect(await inboxOf(carrier.admin)).toMatchObject([{ shipmentId: id }]);
  });
});
