import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/**
 * Starts a loopback TCP proxy to the database in `config` until the test ends, and returns the pg
 * config that connects through it. `handleConnection(socket, forwardSocket)` decides whether and when to
 * call `forwardSocket(socket)`.
 */
export async function startDatabaseProxy(config, handleConnection) {
  const { host, port, user, password, database } = new pg.Client(config);
  const isUnixSocket = host.startsWith('/');

  function forwardSocket(socket) {
    const upstream = isUnixSocket ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    socket.on('error', noop).on('close', () => upstream.destroy());
    socket.pipe(upstream.on('error', noop)).pipe(socket);
  }

  const proxy = createServer((socket) => handleConnection(socket.on('error', noop), forwardSocket));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return { host: '127.0.0.1', port: proxy.address().port, user, password, database };
}
