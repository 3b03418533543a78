import { MINUTE_MS } from '@wayload/core';
import { aContainer } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { expect, test } from 'vitest';
import { sweepUnread } from './unread-mail';

const server = await testServer();

const jobs = () => server.db.rows('select last_error from graphile_worker.jobs');

async function sweepAfter(minutes) {
  server.skipAhead(minutes * MINUTE_MS);
  await server.runJob(sweepUnread);
  await expect.poll(jobs, { timeout: 15_000 }).toEqual([]);
}

test('what changes plans and stays unread five minutes is mailed once, with a link', async () => {
  const { shipper, carrier, shipment } = await server.partners();
  const { id, ref } = await shipment('in_transit');

  await sweepAfter(4);
  expect(server.mailsTo(carrier.driver.email)).toEqual([]);
  await sweepAfter(1);
  await sweepAfter(1);

  const mailOf = (headline, path) => [
    {
      subject: `${headline} · ${ref}`,
      text: expect.stringContaining(`https://wayload.example/${path}/${id}`),
    },
  ];
  expect(server.mailsTo(carrier.driver.email)).toMatchObject(mailOf('New trip for you', 'trips'));
  expect(server.mailsTo(carrier.dispatcher.email)).toMatchObject(
    mailOf('New request', 'shipments'),
  );
  expect(server.mailsTo(shipper.booker.email)).toMatchObject(
    mailOf('Driver assigned', 'shipments'),
  );
});

test('no mail goes to someone who has read it, switched mail off or left', async () => {
  const { carrier, shipment } = await server.partners();
  const [optedOut, leaver] = [await carrier.hire('dispatcher'), await carrier.hire('dispatcher')];
  await shipment();
  await ok(carrier.dispatcher.post('/notifications/read'));
  await ok(optedOut.patch('/me', { notifyPrefs: { email: false } }));
  await ok(carrier.admin.delete(`/members/${leaver.id}`));

  await sweepAfter(5);

  const mailed = [carrier.admin, carrier.dispatcher, optedOut, leaver].map(
    ({ email }) => server.mailsTo(email).length,
  );
  expect(mailed).toEqual([1, 0, 0, 0]);
});

test('a burst that straddles the minute makes one mail of bounded length', async () => {
  const { carrier, shipment } = await server.partners();
  await shipment();
  server.skipAhead(MINUTE_MS);
  await Promise.all(Array.from({ length: 22 }, () => shipment()));

  await sweepAfter(4);
  await sweepAfter(1);

  const [mail, ...others] = server.mailsTo(carrier.dispatcher.email);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('23 unread notifications');
  expect(mail.text.match(/\/shipments\//g)).toHaveLength(20);
  expect(mail.text).toContain('And 3 more:\nhttps://wayload.example/notifications');
});

test('a release reference is never mailed, not even when a reason quotes it', async () => {
  const { shipper, carrier, shipment } = await server.partners();
  const load = await shipment('accepted', { container: aContainer() });
  const path = `/shipments/${load.id}`;
  const { version } = await ok(
    shipper.booker.put(path, { ...load, container: aContainer({ releaseRef: 'PIN-2' }) }),
  );
  await ok(shipper.booker.post(`${path}/cancel`, { version, reason: 'PIN-2 was withdrawn' }));

  await sweepAfter(5);

  const [{ text }] = server.mailsTo(carrier.dispatcher.email);
  expect(text).toMatch(/Cancelled.*container details.*New request/s);
  expect(text).not.toContain('PIN-');
});
