import { readdirSync } from 'node:fs';
import { MIGRATIONS_DIR, startServer } from '@wayload/server/server';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../databases';
import { ok } from '../world';
import { startDatabaseProxy } from './database-proxy';
import { testServer } from './test-server';

const HEALTH_CHECK_QUERY = '\0select\0';

const server = await testServer();

/** Blocks every update of `user` until the returned function is called or the test ends. */
async function lockUserRow(user) {
  const client = new pg.Client(server.options.database);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [user.id]);
  return () => client.query('rollback');
}

function listBlockedQueries() {
  return server.db.rows(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
}

describe('database failures', () => {
  test('a statement timeout gives a 503 and changes nothing', async () => {
    const secondServer = await server.startSecondServer({ statementTimeoutMs: 500 });
    const user = await server.person('Bram Jansen');
    const releaseLock = await lockUserRow(user);

    const response = await secondServer.caller(user.token).patch('/me', { name: 'Changed' });
    await releaseLock();

    expect(response.body).toMatchObject({ status: 503, code: 'unavailable' });
    expect((await user.get('/me')).body.name).toBe('Bram Jansen');
  });

  test('a connection that stops responding gives a 503 and is replaced', async () => {
    const healthCheckSockets = [];
    const database = await startDatabaseProxy(server.options.database, (socket, forwardSocket) => {
      forwardSocket(socket);
      socket.on('data', (bytes) => {
        if (bytes.includes(HEALTH_CHECK_QUERY)) healthCheckSockets.push(socket);
      });
    });
    const { anonymous } = await server.startSecondServer({ database, statementTimeoutMs: 1000 });
    await ok(anonymous.get('/health'));

    for (const socket of healthCheckSockets) socket.unpipe().resume();

    expect((await anonymous.get('/health')).status).toBe(503);
    expect((await anonymous.get('/health')).status).toBe(200);
  });
});

describe('shutdown', () => {
  async function startBlockedRequest(secondServer) {
    const user = await secondServer.person('Bram Jansen');
    const releaseLock = await lockUserRow(user);
    const outcome = user.patch('/me', { name: 'Changed' }).catch((error) => error);
    await expect.poll(listBlockedQueries).toHaveLength(1);
    return { outcome, releaseLock };
  }

  test('a running request completes', async () => {
    const secondServer = await server.startSecondServer({ shutdownTimeoutMs: 600_000 });
    const { outcome, releaseLock } = await startBlockedRequest(secondServer);

    await Promise.all([secondServer.stop(), releaseLock()]);
    expect(await outcome).toMatchObject({ status: 200, body: { name: 'Changed' } });
  });

  test('a request that exceeds shutdownTimeoutMs is disconnected', async () => {
    const secondServer = await server.startSecondServer({ shutdownTimeoutMs: 100 });
    const { outcome } = await startBlockedRequest(secondServer);

    await secondServer.stop();
    expect((await outcome).message).toBe('fetch failed');
  });
});

describe('startup', () => {
  test('two servers that start together on an empty database apply each migration once', async () => {
    const emptyDatabase = await createDatabase();
    onTestFinished(emptyDatabase.drop);
    const options = { ...server.options, database: { connectionString: emptyDatabase.url } };
    const servers = await Promise.all([startServer(options), startServer(options)]);

    const migrations = await servers[0].services.db.rows('select name from migrations order by id');
    await Promise.all(servers.map(({ stop }) => stop()));
    expect(migrations.map(({ name }) => `${name}.sql`)).toEqual(readdirSync(MIGRATIONS_DIR));
  });

  test('a connection error names DATABASE_URL', async () => {
    const droppedDatabase = await createDatabase();
    await droppedDatabase.drop();

    const database = { connectionString: droppedDatabase.url };
    await expect(server.startSecondServer({ database })).rejects.toThrow(
      /DATABASE_URL: database .* does not exist/,
    );
  });
});
