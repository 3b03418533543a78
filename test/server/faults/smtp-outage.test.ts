import { sweepUnread } from '@wayload/server/notifications/unread-mail';
import { enqueue } from '@wayload/server/platform/jobs';
import { expect, test } from 'vitest';
import { ok } from '../../world';
import { startTcpProxy } from '../tcp-proxy';
import { createDeployment } from './deployment';
import { createOutageSwitch } from './outage-switch';

const INVITEE_EMAIL = 'marek@example.com';

test('mail that is queued during an SMTP outage is sent once after it', async () => {
  const { db, mailbox, startProcess } = await createDeployment();
  const { handleConnection, beginOutage, endOutage } = createOutageSwitch();
  const { hostname: host, port } = new URL(mailbox.smtpUrl);
  const proxyPort = await startTcpProxy({ host, port }, handleConnection);
  const server = await startProcess({ SMTP_URL: `smtp://127.0.0.1:${proxyPort}` });
  const { carrier, shipment } = await server.partners();
  const expectedRecipients = [carrier.admin.email, carrier.dispatcher.email, INVITEE_EMAIL];
  const listFailedJobs = () =>
    db.rows('select from graphile_worker.jobs where last_error is not null');

  beginOutage();
  await ok(carrier.admin.post('/invites', { email: INVITEE_EMAIL, role: 'driver' }));
  await shipment();
  await db.rows(`update notifications set at = at - interval '5 minutes'`);
  await enqueue(db, sweepUnread, {});
  await expect.poll(listFailedJobs).toHaveLength(expectedRecipients.length);

  endOutage();
  await expect.poll(listFailedJobs).toEqual([]);
  expect(mailbox.mails.map(({ to }) => to).sort()).toEqual(expectedRecipients);
});
