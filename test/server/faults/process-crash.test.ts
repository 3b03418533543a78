import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { aBooking, ROTTERDAM } from '../../freight';
import { ok } from '../../world';
import { listen, reconnectStream } from '../listen';
import { createDeployment } from './deployment';

const WRITES_PER_SHIPMENT = 9;
const BLOCK_COMMITS = 'select pg_advisory_xact_lock(1)';

/** Makes the COMMIT of every write wait while the test holds the `BLOCK_COMMITS` lock. */
async function installCommitBarrier(db) {
  await db.rows(
    `create function wait_at_barrier() returns trigger language plpgsql
     as 'begin perform pg_advisory_xact_lock_shared(1); return null; end'`,
  );
  for (const table of ['idempotency_keys', 'pings']) {
    await db.rows(
      `create constraint trigger commit_barrier after insert on ${table}
       initially deferred for each row execute function wait_at_barrier()`,
    );
  }
}

/** Retries like the app, with one idempotency key, on each of `servers` in rotation. */
async function postWithRetry(servers, user, path, body) {
  const headers = { 'Idempotency-Key': randomUUID() };
  let attemptCount = 0;

  async function attemptPost() {
    const server = servers[attemptCount++ % servers.length];
    const response = await server.caller(user.token).post(path, body, headers);
    expect(response.status).not.toBe(503);
    return response;
  }
  return ok(vi.waitFor(attemptPost, { timeout: 30_000 }));
}

/** Yields `[user, path, body]` for each write of one shipment, and receives its response. */
function* generateWrites({ shipper, carrier }) {
  const { dispatcher, driver } = carrier;
  const { id, version, stops } = yield [shipper.booker, '/shipments', aBooking(carrier.id)];
  const path = `/shipments/${id}`;
  const crew = { driverId: driver.id, vehiclePlate: 'PO 4471K' };

  yield [dispatcher, `${path}/accept`, { version }];
  yield [dispatcher, `${path}/assign`, { version: version + 1, ...crew }];
  yield [driver, `${path}/start`, {}];
  yield [driver, `${path}/pings`, { pings: [{ ...ROTTERDAM, at: new Date() }] }];
  yield [driver, '/fuel-stops', { shipmentId: id, litres: 300 }];
  yield [driver, '/issues', { shipmentId: id, category: 'delay' }];
  for (const stop of stops) yield [driver, `${path}/stops/${stop.id}/events`, { type: 'done' }];
}

function createClient(companies) {
  const writes = generateWrites(companies);
  let nextWrite = writes.next();

  return {
    async sendWrites(count, servers) {
      for (let index = 0; index < count && !nextWrite.done; index++)
        nextWrite = writes.next(await postWithRetry(servers, ...nextWrite.value));
    },
  };
}

const STORED_WRITES = `
  select s.id,
         (select count(*) from pings where shipment_id = s.id) as "pingCount",
         (select count(*) from fuel_stops where shipment_id = s.id) as "fuelStopCount",
         (select count(*) from issues where shipment_id = s.id) as "issueCount",
         array(select coalesce(notice ->> 'event', notice ->> 'type') from notifications
               where shipment_id = s.id and user_id = $1 order by serial) as notifications
  from shipments s`;

test('every acknowledged write is stored once after a SIGKILL and the loss of all connections', async () => {
  const deployment = await createDeployment();
  await installCommitBarrier(deployment.db);
  const servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  const [killedServer, survivingServer] = servers;
  const companies = await survivingServer.partners();
  const { admin } = companies.carrier;

  // Client n starts n writes ahead, so each fault interrupts a different write for each client.
  const clients = range(WRITES_PER_SHIPMENT - 1).map(() => createClient(companies));
  const sendFromAllClients = (count) =>
    Promise.all(clients.map((client) => client.sendWrites(count, servers)));
  await Promise.all(clients.map((client, index) => client.sendWrites(index, [servers[index % 2]])));

  // These writes commit after their process has died, so their retries are duplicates.
  let releaseCommits = await deployment.acquireLock(BLOCK_COMMITS);
  const committedWrites = sendFromAllClients(1);
  await deployment.waitUntilBlocked(clients.length);
  await killedServer.kill();
  await releaseCommits();
  await committedWrites;

  // These writes roll back, so their retries must apply.
  const interruptedStream = await listen(survivingServer, admin);
  releaseCommits = await deployment.acquireLock(BLOCK_COMMITS);
  const rolledBackWrites = sendFromAllClients(1);
  await deployment.waitUntilBlocked(clients.length);
  await deployment.terminateServerConnections();
  await releaseCommits();
  await Promise.all([rolledBackWrites, interruptedStream.ended]);

  const stream = await reconnectStream(survivingServer, admin);
  await sendFromAllClients(WRITES_PER_SHIPMENT);

  for (const topic of ['shipments', 'position', 'notifications']) await stream.hears({ topic });
  const shipments = await deployment.db.rows(STORED_WRITES, [admin.id]);
  expect(shipments).toHaveLength(clients.length);
  for (const { id, ...stored } of shipments) {
    const { timeline } = await ok(admin.get(`/shipments/${id}`));
    expect({ ...stored, history: timeline.map(({ type }) => type).join(' ') }).toEqual({
      pingCount: 1,
      fuelStopCount: 1,
      issueCount: 1,
      history: 'booked accepted assigned started done done delivered',
      notifications: ['booked', 'accepted', 'assigned', 'started', 'issue', 'delivered'],
    });
  }
});
