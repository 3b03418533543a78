import { startDatabaseProxy } from '@wayload/test/server/database-proxy';
import { listen, reconnectStream } from '@wayload/test/server/listen';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { describe, expect, test } from 'vitest';
import { startSession } from '../accounts/sessions';
import { announce } from '../platform/announce';
import { MAX_STREAMS_PER_USER } from './routes';

const server = await testServer();
const tell = ({ id }, event) => announce(server.db, { audiences: [id], event });

test('a change reaches those who may see the shipment, and nobody else', async () => {
  const { shipper, carrier, outsider, shipment } = await server.partners();
  const insiders = [shipper.dispatcher, carrier.booker, carrier.driver];
  const strangers = [outsider.admin, shipper.driver, await carrier.hire('driver')];
  const streams = new Map();
  for (const person of [...insiders, ...strangers])
    streams.set(person, await listen(server, person));

  const { id } = await shipment('assigned');

  for (const person of insiders) await streams.get(person).hears({ topic: 'shipments', id });
  for (const person of strangers) {
    await tell(person, { topic: 'system' });
    await streams.get(person).hears({ topic: 'system' });
    expect(streams.get(person).events).toEqual([{ topic: 'system' }]);
  }
  expect((await listen(server, { token: 'made-up' })).status).toBe(401);
});

test('a change made through one server process reaches a stream on another', async () => {
  const { carrier, shipment } = await server.partners();
  const stream = await listen(await server.startSecondServer(), carrier.dispatcher);

  const { id } = await shipment();

  const { items } = await ok(carrier.dispatcher.get('/notifications'));
  await stream.hears({ topic: 'shipments', id });
  await stream.hears({ topic: 'notifications', id: items[0].id });
});

describe('a stream carries only what its user may see now', () => {
  test.each([
    ['signs out', ({ dispatcher }) => dispatcher.post('/auth/sign-out')],
    ['deletes their account', ({ dispatcher }) => dispatcher.delete('/me')],
    ['is removed', ({ admin, dispatcher }) => admin.delete(`/members/${dispatcher.id}`)],
    [
      'becomes a driver',
      ({ admin, dispatcher }) => admin.patch(`/members/${dispatcher.id}`, { role: 'driver' }),
    ],
  ])('it ends when a dispatcher %s', async (_, leave) => {
    const { carrier, shipment } = await server.partners();
    const stream = await listen(server, carrier.dispatcher);

    await ok(leave(carrier));
    const { id } = await shipment();

    await stream.ended;
    expect(stream.events.at(-1)).toEqual({ topic: 'account' });
    expect(stream.events).not.toContainEqual({ topic: 'shipments', id });
  });

  test('it goes on when they sign out on another device', async () => {
    const { carrier, shipment } = await server.partners();
    const stream = await listen(server, carrier.dispatcher);
    const otherToken = await startSession(
      { db: server.db, now: server.now() },
      carrier.dispatcher.id,
    );

    await ok(server.caller(otherToken).post('/auth/sign-out'));

    await stream.hears({ topic: 'shipments', id: (await shipment()).id });
  });
});

test('streams end when the listening connection stops responding, and work after a reconnect', async () => {
  const { carrier, shipment } = await server.partners();
  const listeningSockets = [];
  const database = await startDatabaseProxy(server.options.database, (socket, forwardSocket) => {
    forwardSocket(socket);
    socket.on('data', (bytes) => {
      if (bytes.includes('listen live_events')) listeningSockets.push(socket);
    });
  });
  const secondServer = await server.startSecondServer({ database, heartbeatMs: 1000 });
  const interruptedStream = await listen(secondServer, carrier.booker);
  await expect.poll(interruptedStream.heartbeats).toBeGreaterThan(1);

  for (const socket of listeningSockets) socket.unpipe().resume();

  await interruptedStream.ended;
  const stream = await reconnectStream(secondServer, carrier.booker);
  await stream.hears({ topic: 'shipments', id: (await shipment()).id });
});

test("past the limit, a user's oldest stream gives way", async () => {
  const { admin } = await server.company('Warta Trans', 'carrier');
  const streams = [];
  while (streams.length <= MAX_STREAMS_PER_USER) streams.push(await listen(server, admin));

  await streams.shift().ended;
  await tell(admin, { topic: 'system' });

  for (const stream of streams) await stream.hears({ topic: 'system' });
});

test("stopping a server doesn't wait for its streams", async () => {
  const { admin } = await server.company('Warta Trans', 'carrier');
  const secondServer = await server.startSecondServer({ shutdownTimeoutMs: 600_000 });
  const stream = await listen(secondServer, admin);

  await secondServer.stop();

  await expect(stream.ended).resolves.toBeUndefined();
});
