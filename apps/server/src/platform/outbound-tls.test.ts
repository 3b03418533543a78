import { once } from 'node:events';
import { TLSSocket } from 'node:tls';
import { urlOfDatabase } from '@wayload/dev-server/postgres';
import { createSelfSignedCertificate } from '@wayload/test/certificates';
import { startDatabaseProxy } from '@wayload/test/server/database-proxy';
import { noop } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseDatabaseUrl } from './database-url';
import { parseSmtpUrl } from './mail';

// Each test parses a URL for REMOTE_HOST, and uses the resulting TLS options on a loopback server.
const REMOTE_HOST = 'remote.example';
const matchingCertificate = await createSelfSignedCertificate(REMOTE_HOST);
const otherHostCertificate = await createSelfSignedCertificate('localhost');

/** Resolves to the SMTP session in which the server received the mail. */
async function sendMail(url, serverOptions, ca?) {
  let receivedSession;
  const smtpServer = new SMTPServer({
    ...serverOptions,
    secure: url.startsWith('smtps:'),
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, session, done) {
      receivedSession = session;
      stream.resume().on('end', done);
    },
  }).on('error', noop);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());

  const transport = createTransport({
    ...parseSmtpUrl(url, ca),
    host: '127.0.0.1',
    port: listener.address().port,
    servername: REMOTE_HOST,
  });
  await transport.sendMail({ from: 'a@example.com', to: 'b@example.com' });
  return receivedSession;
}

describe.each(['smtp', 'smtps'])('a remote %s server', (scheme) => {
  const url = `${scheme}://${REMOTE_HOST}`;

  test('receives mail over TLS when its certificate is trusted', async () => {
    const session = await sendMail(url, matchingCertificate, matchingCertificate.cert);
    expect(session.secure).toBe(true);
  });

  test('is rejected when its certificate is untrusted', async () => {
    await expect(sendMail(url, matchingCertificate)).rejects.toThrow(/self.signed/);
  });

  test('is rejected when its certificate is for another host', async () => {
    await expect(sendMail(url, otherHostCertificate, otherHostCertificate.cert)).rejects.toThrow(
      'does not match',
    );
  });
});

test('a remote SMTP server without STARTTLS is rejected despite ignoreTLS in the URL', async () => {
  const url = `smtp://${REMOTE_HOST}?ignoreTLS=true`;
  await expect(sendMail(url, { disabledCommands: ['STARTTLS'] })).rejects.toThrow('STARTTLS');
});

describe('a remote PostgreSQL server', () => {
  /** Queries through a proxy that answers PostgreSQL's SSLRequest and terminates TLS. */
  async function runQuery(certificate, ca?) {
    const proxyConfig = await startDatabaseProxy(
      urlOfDatabase('postgres'),
      (socket, forwardSocket) =>
        socket.once('data', () => {
          if (!certificate) return socket.end('N');
          socket.write('S');
          forwardSocket(new TLSSocket(socket, { isServer: true, ...certificate }));
        }),
    );
    const { ssl } = parseDatabaseUrl(`postgres://${REMOTE_HOST}/wayload`);
    const client = new pg.Client({ ...proxyConfig, ssl: { ...ssl, ca } });
    await client.connect();
    return (await client.query('select 1 as one').finally(() => client.end())).rows;
  }

  test('is queried over TLS when its certificate is trusted', async () => {
    expect(await runQuery(matchingCertificate, matchingCertificate.cert)).toEqual([{ one: 1 }]);
  });

  test('is rejected when its certificate is untrusted', async () => {
    await expect(runQuery(matchingCertificate)).rejects.toThrow(/self.signed/);
  });

  test('is rejected when its certificate is for another host', async () => {
    await expect(runQuery(otherHostCertificate, otherHostCertificate.cert)).rejects.toThrow(
      'does not match',
    );
  });

  test('is rejected when it offers no TLS', async () => {
    await expect(runQuery(undefined)).rejects.toThrow('does not support SSL');
  });

  test.each([
    `postgres://${REMOTE_HOST}/wayload?sslmode=disable`,
    `postgres://${REMOTE_HOST}/wayload?sslmode=no-verify`,
    `postgres://${REMOTE_HOST}/wayload?uselibpqcompat=true&sslmode=require`,
    `postgres://localhost/wayload?host=${REMOTE_HOST}`,
  ])('is verified despite the URL %s', (url) => {
    expect(parseDatabaseUrl(url).ssl).toEqual({ host: REMOTE_HOST, rejectUnauthorized: true });
  });
});

test.each([
  'postgres://localhost/wayload',
  'postgres://127.0.0.1/wayload',
  'postgres://[::1]/wayload',
  'postgres:///wayload?host=/run/pg',
])('%s is local and needs no TLS', (url) => {
  expect(parseDatabaseUrl(url).ssl).toBeUndefined();
});
