import { once } from 'node:events';
import { get } from 'node:http';
import { flakyLinkTo } from '@wayload/test/server/flaky-link';
import { listen } from '@wayload/test/server/listen';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { once as onlyOnce } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSession } from '../accounts/sessions';
import { announce } from '../platform/announce';
import { startServer } from '../server';
import { MAX_STREAMS_PER_USER } from './routes';

const server = await testServer();
const tell = ({ id }, event) => announce(server.db, { audiences: [id], event });

async function anotherProcess(options = {}) {
  const { port, services, stop } = await startServer({ ...server.options, ...options });
  const stopOnce = onlyOnce(stop);
  onTestFinished(() => stopOnce());
  return { url: `http://127.0.0.1:${port}`, switchboard: services.switchboard, stop: stopOnce };
}

const reconnect = (process, person) =>
  vi.waitUntil(
    async () => {
      const stream = await listen(process, person);
      return stream.status === 200 && stream;
    },
    { timeout: 15_000, interval: 200 },
  );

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
  const stream = await listen(await anotherProcess(), carrier.dispatcher);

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

describe('when the database connection is lost, streams end, so that their clients catch up', () => {
  test('if it is cut', async () => {
    const { carrier, shipment } = await server.partners();
    const process = await anotherProcess({
      database: { ...server.options.database, application_name: carrier.id },
    });
    const stream = await listen(process, carrier.booker);

    await server.db.rows(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where application_name = $1 and query = 'listen live_events'`,
      [carrier.id],
    );

    await stream.ended;
    const next = await reconnect(process, carrier.booker);
    await next.hears({ topic: 'shipments', id: (await shipment()).id });
  });

  test('if it falls silent', async () => {
    const { carrier, shipment } = await server.partners();
    const { database, fallSilent } = await flakyLinkTo(server.options.database);
    const process = await anotherProcess({ database, heartbeatMs: 1000 });
    const stream = await listen(process, carrier.booker);
    await expect.poll(stream.heartbeats, { timeout: 10_000 }).toBeGreaterThan(1);

    fallSilent();

    await stream.ended;
    const next = await reconnect(process, carrier.booker);
    await next.hears({ topic: 'shipments', id: (await shipment()).id });
  });
});

test('a stream that nobody reads is closed', async () => {
  const { admin } = await server.company('Warta Trans', 'carrier');
  const { url, switchboard } = await anotherProcess();
  const request = get(`${url}/api/events`, { headers: { Authorization: `Bearer ${admin.token}` } });
  onTestFinished(() => void request.destroy());
  await once(request, 'response');

  const [stream] = switchboard.subscribersOf(admin.id);
  for (let megabytes = 0; megabytes < 64; megabytes++) {
    stream.hear({ topic: 'system' }, ' '.repeat(2 ** 20));
    await new Promise(setImmediate);
  }

  await expect.poll(() => switchboard.subscribersOf(admin.id)).toEqual([]);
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
  const process = await anotherProcess();
  const stream = await listen(process, admin);

  await process.stop();

  await stream.ended;
  expect(process.switchboard.subscribersOf(admin.id)).toEqual([]);
});
