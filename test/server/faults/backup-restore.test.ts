import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { aBooking, aContainer } from '../../freight';
import { aPicture, asUpload } from '../../photos';
import { ok } from '../../world';
import { createDeployment } from './deployment';

const runCommand = promisify(execFile);

/** Runs the commands of docs/operations.md. */
async function dumpAndRestore(sourceUrl, targetUrl) {
  const directory = await mkdtemp(join(tmpdir(), 'wayload-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpFile = join(directory, 'wayload.dump');

  await runCommand('pg_dump', ['--format=custom', `--file=${dumpFile}`, sourceUrl]);
  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${targetUrl}`,
    dumpFile,
  ]);
}

test('a dump restored into an empty database serves the same shipments and photos', async () => {
  const [source, target] = await Promise.all([createDeployment(), createDeployment('template0')]);
  const { shipper, carrier, shipment } = await (await source.startProcess()).partners();
  const trip = await shipment('in_transit');
  const delivery = await shipment('delivered', { container: aContainer() });
  const issue = await ok(
    carrier.driver.post('/issues', { shipmentId: trip.id, category: 'damage' }),
  );
  const upload = asUpload(await aPicture().jpeg().toBuffer());
  const photo = await ok(carrier.driver.post(`/photos?issueId=${issue.id}`, upload));
  const paths = [
    '/shipments',
    `/shipments?q=${trip.ref}`,
    `/shipments/${trip.id}`,
    `/shipments/${delivery.id}`,
    `/photos/${photo.id}`,
    `/photos/${photo.id}/thumbnail`,
    '/notifications',
  ];
  const fetchAllPaths = (user) => Promise.all(paths.map((path) => ok(user.get(path))));

  await dumpAndRestore(source.databaseUrl, target.databaseUrl);
  const restoredBooker = (await target.startProcess()).caller(shipper.booker.token);

  expect(await fetchAllPaths(restoredBooker)).toEqual(await fetchAllPaths(shipper.booker));
  const nextBooking = await ok(restoredBooker.post('/shipments', aBooking(carrier.id)));
  expect(nextBooking.ref).toBe((await shipment()).ref);
});
