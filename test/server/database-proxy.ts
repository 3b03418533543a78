import pg from 'pg';
import { startTcpProxy } from './tcp-proxy';

/** Starts a TCP proxy to the database in `config`, and returns the pg config that connects to it. */
export async function startDatabaseProxy(config, handleConnection) {
  const { host, port, user, password, database } = new pg.Client(config);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxyPort = await startTcpProxy(target, handleConnection);
  return { host: '127.0.0.1', port: proxyPort, user, password, database };
}
