import { expect, test } from 'vitest';
import { startDatabaseProxy } from '../database-proxy';
import { listen, reconnectStream } from '../listen';
import { createDeployment } from './deployment';
import { createOutageSwitch } from './outage-switch';

async function startServerBehindProxy() {
  const deployment = await createDeployment();
  const { handleConnection, ...outageSwitch } = createOutageSwitch();
  const { database, ...parameters } = await startDatabaseProxy(
    deployment.databaseUrl,
    handleConnection,
  );
  const server = await deployment.startProcess({
    DATABASE_URL: `postgres:///${database}?${new URLSearchParams(parameters)}`,
    // Longer than the test timeout, so no 503 can come from the statement timeout.
    DATABASE_TIMEOUT_SECONDS: '600',
  });
  return { deployment, server, ...outageSwitch };
}

test('reads, writes and streams get a 503 during a database outage and succeed after it', async () => {
  const { server, beginOutage, endOutage } = await startServerBehindProxy();
  const { carrier, shipment } = await server.partners();
  const { dispatcher } = carrier;
  const { id, version } = await shipment();
  const interruptedStream = await listen(server, dispatcher);
  const sendRequests = () =>
    Promise.all([
      server.anonymous.get('/health'),
      dispatcher.get('/shipments'),
      dispatcher.post(`/shipments/${id}/accept`, { version }),
    ]);

  beginOutage();
  await interruptedStream.ended;
  for (const { body } of [...(await sendRequests()), await dispatcher.get('/events')])
    expect(body).toMatchObject({ status: 503, code: 'unavailable' });

  endOutage();
  const stream = await reconnectStream(server, dispatcher);
  expect((await sendRequests()).map(({ status }) => status)).toEqual([200, 200, 200]);
  await stream.hears({ topic: 'shipments', id });
});

test('a job that a database outage interrupts runs again after it', async () => {
  const { deployment, server, beginOutage, endOutage } = await startServerBehindProxy();
  const listJobs = () =>
    deployment.db.rows(
      `select from graphile_worker.jobs where task_identifier = 'forget_old_keys'`,
    );
  const releaseLock = await deployment.acquireLock('lock table idempotency_keys');
  await deployment.db.rows(`select from graphile_worker.add_job('forget_old_keys')`);
  await deployment.waitUntilBlocked(1);

  beginOutage();
  await server.waitForLog('job runner stopped');
  await releaseLock();
  endOutage();

  await expect.poll(listJobs).toEqual([]);
});
