import { HOUR_MS, isoOf } from '@wayload/core';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();
const { driver, dispatcher } = carrier;
const running = await shipment('in_transit');

const report = (who, { id }, fields = {}, headers = {}) =>
  who.post('/issues', { shipmentId: id, category: 'damage', ...fields }, headers);
const toldOf = async (issue, status) => {
  const notices = await server.db.rows(
    `select user_id from notifications where notice ->> 'issueId' = $1 and notice ->> 'status' = $2`,
    [issue.id, status],
  );
  return notices.map((notice) => notice.user_id).sort();
};
const idsOf = (...people) => people.map(({ id }) => id).sort();

describe('reporting', () => {
  test('an issue is open, keeps the time that it happened, and shows on both sides', async () => {
    const trip = await shipment('in_transit');
    const words = { description: 'Two pallets crushed', at: isoOf(Date.now() - HOUR_MS) };
    const issue = await ok(report(driver, trip, words));

    expect(issue).toMatchObject({ ...words, status: 'open', reporterId: driver.id, photoUrls: [] });
    expect((await ok(dispatcher.get(`/issues?shipmentId=${trip.id}`))).items).toEqual([issue]);
    expect((await ok(shipper.booker.get(`/shipments/${trip.id}`))).issues).toEqual([issue]);
  });

  test('a report that is sent twice makes one issue, and tells everyone else once', async () => {
    const send = () => ok(report(driver, running, {}, { 'Idempotency-Key': running.id }));
    const [first, second] = await Promise.all([send(), send()]);

    expect(second).toEqual(first);
    expect(await toldOf(first, 'open')).toEqual(idsOf(shipper.booker, carrier.admin, dispatcher));
  });

  test.each([
    ['"other" without words', { category: 'other', description: ' ' }, 'description'],
    ['an unknown category', { category: 'weather' }, 'category'],
    ['4,001 characters', { description: 'x'.repeat(4001) }, 'description'],
  ])('%s is refused at its field', async (_, fields, field) => {
    const { status, body } = await report(shipper.booker, running, fields);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test('a driver who has lost the trip still reports, without seeing it again', async () => {
    const trip = await shipment('assigned');
    const relief = { driverId: (await carrier.hire('driver')).id, vehiclePlate: 'PO 9020C' };
    await ok(dispatcher.post(`/shipments/${trip.id}/assign`, { version: trip.version, ...relief }));
    const send = () => ok(report(driver, trip, {}, { 'Idempotency-Key': trip.id }));

    expect(await send()).toEqual(await send());
    expect((await driver.get(`/issues?shipmentId=${trip.id}`)).status).toBe(404);
    expect((await driver.get(`/shipments/${trip.id}`)).status).toBe(404);
  });

  test('a third company and drivers of other trips learn nothing and change nothing', async () => {
    const { id } = await ok(report(driver, running));

    for (const who of [outsider.admin, shipper.driver, await carrier.hire('driver')]) {
      const answers = await Promise.all([
        report(who, running),
        who.get(`/issues?shipmentId=${running.id}`),
        who.post(`/issues/${id}/acknowledge`),
        who.post(`/issues/${id}/resolve`),
      ]);
      expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    }
  });
});

describe('handling', () => {
  test('either office acknowledges and resolves, and the shipment keeps who, when and why', async () => {
    const trip = await shipment('in_transit');
    const { id } = await ok(report(driver, trip));
    await ok(carrier.booker.post(`/issues/${id}/acknowledge`));
    const issue = await ok(shipper.admin.post(`/issues/${id}/resolve`, { note: 'Credited' }));
    const { issues, people } = await ok(driver.get(`/shipments/${trip.id}`));

    expect(issue).toMatchObject({
      status: 'resolved',
      acknowledged: { userId: carrier.booker.id, note: '', at: expect.any(String) },
      resolved: { userId: shipper.admin.id, note: 'Credited', at: expect.any(String) },
    });
    expect(issues).toEqual([issue]);
    expect(people.map(({ name }) => name)).toEqual(
      expect.arrayContaining([carrier.booker.name, shipper.admin.name]),
    );
    expect(await toldOf(issue, 'resolved')).toContain(driver.id);
  });

  test('a driver does neither', async () => {
    const { id } = await ok(report(driver, running));
    expect((await driver.post(`/issues/${id}/acknowledge`)).status).toBe(403);
    expect((await driver.post(`/issues/${id}/resolve`)).status).toBe(403);
  });

  test('of two who resolve at once one is told, and a resolved issue stays resolved', async () => {
    const { id } = await ok(report(driver, running));
    const answers = await Promise.all(
      [dispatcher, shipper.booker].map((who) => who.post(`/issues/${id}/resolve`)),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await dispatcher.post(`/issues/${id}/acknowledge`)).body).toMatchObject({
      status: 409,
      detail: 'This issue has already been resolved.',
    });
  });
});
