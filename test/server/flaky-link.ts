import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A way to the test's database that can lose its listening connections without a word. */
export async function flakyLinkTo(config) {
  const { host, port, user, password, database } = new pg.Client(config);
  const listening = [];
  const link = createServer((near) => {
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    near.pipe(far).pipe(near);
    near.on('data', (bytes) => bytes.includes('listen live_events') && listening.push(far));
    near.on('close', () => far.destroy()).on('error', () => {});
    far.on('error', () => near.destroy());
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void link.close());

  return {
    database: { host: '127.0.0.1', port: link.address().port, user, password, database },
    fallSilent: () => listening.forEach((far) => far.unpipe()),
  };
}
