import { randomUUID } from 'node:crypto';
import { HOUR_MS, isoOf } from '@wayload/core';
import { listen } from '@wayload/test/server/listen';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();
const { driver, dispatcher } = carrier;
const { booker } = shipper;
const running = await shipment('in_transit');

const send = (who, { id }, body, headers?) => who.post(`/shipments/${id}/messages`, body, headers);
const write = (who, trip, text) => ok(send(who, trip, { text }));
const list = (who, { id }, query = '') => who.get(`/shipments/${id}/messages${query}`);
const threadOf = async (who, trip) => (await ok(list(who, trip))).items;
const read = (who, { id, shipmentId }) => who.post(`/shipments/${shipmentId}/messages/${id}/read`);
const unreadAmong = async (who, ...trips) =>
  (await ok(who.get(`/messages/unread?shipmentIds=${trips.map(({ id }) => id)}`))).shipmentIds;
const noticesOf = async (who, { id }) =>
  (await ok(who.get('/notifications'))).items.filter(
    ({ type, shipmentId }) => type === 'message' && shipmentId === id,
  );

test('both offices and the driver share one thread, and hear of it at once', async () => {
  const trip = await shipment('in_transit');
  const streams = await Promise.all([booker, dispatcher, driver].map((who) => listen(server, who)));
  const at = isoOf(Date.now() - HOUR_MS);
  await write(booker, trip, '  Ramp 4, Żółkiewskiego  ');
  await ok(send(driver, trip, { phrase: 'at_gate', at }));

  expect(await threadOf(dispatcher, trip)).toMatchObject([
    { phrase: 'at_gate', at, senderName: driver.name, byDriver: true },
    { text: 'Ramp 4, Żółkiewskiego', companyName: shipper.name, byDriver: false },
  ]);
  for (const stream of streams) await stream.hears({ topic: 'messages', id: trip.id });
});

test('nobody else reads, writes or learns of a thread', async () => {
  const message = await write(booker, running, 'The gate code is 4411');
  for (const who of [outsider.admin, shipper.driver, await carrier.hire('driver')]) {
    const answers = [list(who, running), send(who, running, { text: 'Hi' }), read(who, message)];
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([404, 404, 404]);
    expect(await unreadAmong(who, running)).toEqual([]);
  }
});

test('a handover takes the thread from one driver and gives it to the next', async () => {
  const trip = await shipment('in_transit');
  const relief = await carrier.hire('driver');
  await write(booker, trip, 'The gate code is 4411');
  const crew = { version: trip.version, driverId: relief.id, vehiclePlate: 'PO 9' };
  await ok(dispatcher.post(`/shipments/${trip.id}/assign`, crew));

  expect((await list(driver, trip)).status).toBe(404);
  expect((await send(driver, trip, { text: 'Hello?' })).status).toBe(404);
  expect(await noticesOf(driver, trip)).toMatchObject([
    { link: '/trips', body: expect.not.stringContaining('gate code') },
  ]);
  expect(await threadOf(relief, trip)).toMatchObject([{ read: false }]);
});

test('each reader has their own place in the thread, which never moves back', async () => {
  const [trip, quiet] = [await shipment('in_transit'), await shipment('in_transit')];
  const first = await write(booker, trip, 'One');
  const second = await write(booker, trip, 'Two');
  await write(booker, trip, 'Three');
  await ok(read(driver, second));
  await ok(read(driver, first));

  const marksOf = async (who) => (await threadOf(who, trip)).map((message) => message.read);
  expect(await marksOf(driver)).toEqual([false, true, true]);
  expect(await marksOf(dispatcher)).toEqual([false, false, false]);
  expect(await unreadAmong(driver, trip, quiet)).toEqual([trip.id]);
  expect(await unreadAmong(booker, trip, quiet)).toEqual([]);
});

test('ten lines make one notification, which is read with the last of them', async () => {
  const trip = await shipment('in_transit');
  await Promise.all(range(10).map((line) => write(booker, trip, `Line ${line}`)));
  const [last, lastButOne] = await threadOf(driver, trip);

  await ok(read(driver, lastButOne));
  expect(await noticesOf(driver, trip)).toMatchObject([
    { read: false, link: `/trips/${trip.id}/messages` },
  ]);
  await ok(read(driver, last));
  expect(await noticesOf(driver, trip)).toMatchObject([{ read: true }]);

  await write(booker, trip, 'One more');
  expect(await noticesOf(driver, trip)).toMatchObject([
    { read: false, body: expect.stringContaining('Bram Jansen: One more') },
  ]);
  expect(await noticesOf(booker, trip)).toEqual([]);
});

test('whoever asks is told of the answer, a ready phrase in their own language', async () => {
  const trip = await shipment('in_transit');
  const colleague = await shipper.hire('booker');
  await ok(colleague.patch('/me', { language: 'de' }));
  await write(colleague, trip, 'Wo sind Sie?');
  await ok(send(driver, trip, { phrase: 'at_gate' }));

  expect(await noticesOf(colleague, trip)).toMatchObject([
    { body: expect.stringContaining('Piotr Kowalski: Stehe am Tor') },
  ]);
});

test('a deleted sender’s words stay, without their name', async () => {
  const trip = await shipment('in_transit');
  const leaver = await shipper.hire('booker');
  await write(leaver, trip, 'Ring twice');
  await server.db.rows('update users set deleted_at = now(), email = null where id = $1', [
    leaver.id,
  ]);

  expect(await threadOf(driver, trip)).toMatchObject([{ text: 'Ring twice', senderName: null }]);
  expect((await noticesOf(driver, trip))[0].body).toContain('Former member: Ring twice');
});

test('a repeat is stored once, and a new message shifts no page', async () => {
  const trip = await shipment('requested');
  const body = { id: randomUUID(), text: 'One' };
  const sendFirst = () => ok(send(booker, trip, body, { 'Idempotency-Key': body.id }));
  expect(await sendFirst()).toEqual(await sendFirst());
  expect((await send(dispatcher, trip, body)).status).toBe(409);

  await write(booker, trip, 'Two');
  const { nextCursor } = await ok(list(booker, trip, '?limit=1'));
  await write(booker, trip, 'Three');
  expect(await ok(list(booker, trip, `?cursor=${nextCursor}`))).toMatchObject({
    items: [body],
    nextCursor: null,
  });
});

test.each([
  ['nothing but spaces', { text: '  ' }, 'text'],
  ['a text and a phrase', { text: 'Hi', phrase: 'at_gate' }, 'text'],
  ['4,001 characters', { text: 'x'.repeat(4001) }, 'text'],
  ['a NUL', { text: 'a\0b' }, 'text'],
  ['an unknown phrase', { phrase: 'at_lunch' }, 'phrase'],
])('a message of %s is refused', async (_, message, field) => {
  const { status, body } = await send(driver, running, message);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});
