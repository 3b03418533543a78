import { join } from 'node:path';
import { openMailbox } from '@wayload/dev-server/mailbox';
import { openDatabase } from '@wayload/server/platform/database';
import pg from 'pg';
import { expect, inject, onTestFinished } from 'vitest';
import { createDatabase } from '../../databases';
import { startServerProcess } from '../../server-process';
import { createFixtures } from '../../world';

const SERVER_ENTRY = join(import.meta.dirname, '../../../apps/server/src/main.ts');
/** The tests act as the reverse proxy that terminates TLS. */
const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };

/** Creates a database from `template` and an SMTP mailbox. Both last until the test ends. */
export async function createDeployment(template = inject('templateDatabase')) {
  const [database, mailbox] = await Promise.all([createDatabase(template), openMailbox()]);
  const testConnection = { connectionString: database.url, application_name: 'test' };
  const db = openDatabase({ ...testConnection, max: 1 });
  onTestFinished(async () => {
    await db.close();
    await Promise.all([mailbox.close(), database.drop()]);
  });

  return {
    db,
    databaseUrl: database.url,
    mailbox,

    /** Starts the production entry point from source. `settings` override its environment. */
    async startProcess(settings = {}) {
      const { url, ...controls } = await spawnServer({
        DATABASE_URL: database.url,
        SMTP_URL: mailbox.smtpUrl,
        ...settings,
      });
      const address = { url, headers: PROXY_HEADERS };
      return { ...createFixtures({ ...address, db }), ...address, ...controls };
    },

    /** Holds the locks that `sql` takes until the returned function is called. */
    async acquireLock(sql, values?) {
      const client = new pg.Client(testConnection);
      await client.connect();
      onTestFinished(() => client.end());
      await client.query('begin');
      await client.query(sql, values);
      return () => client.end();
    },

    waitUntilBlocked: (connectionCount) =>
      expect
        .poll(() =>
          db.rows(
            `select from pg_stat_activity
             where datname = current_database() and wait_event_type = 'Lock'`,
          ),
        )
        .toHaveLength(connectionCount),

    terminateServerConnections: () =>
      db.rows(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend'
           and application_name <> 'test'`,
      ),
  };
}

async function spawnServer(settings) {
  let logText = '';
  function recordLog(chunk) {
    logText += chunk;
    if (chunk.includes('"msg":"crashed"')) console.error(String(chunk));
  }

  const { port, stop } = await startServerProcess(
    ['--import', 'tsx', SERVER_ENTRY],
    { TRUST_PROXY: 'loopback', ...settings },
    recordLog,
  );
  const kill = () => stop('SIGKILL');
  onTestFinished(kill);

  return {
    url: `http://127.0.0.1:${port}`,
    kill,
    waitForLog: (message) => expect.poll(() => logText).toContain(`"msg":"${message}"`),
  };
}
