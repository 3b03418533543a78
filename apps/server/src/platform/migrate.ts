import { noop } from 'es-toolkit';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { createPool } from './database';
import { quietWorker } from './jobs';

/** Brings the schema up to date. An advisory lock serializes processes that start together. */
export async function migrate(database: pg.PoolConfig, dir: string): Promise<void> {
  const pgPool = createPool(database);
  const dbClient = await pgPool.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause });
  });
  try {
    await dbClient.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ pgPool, logger: quietWorker });
    await runner({
      dbClient,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: noop,
    });
  } finally {
    dbClient.release();
    await pgPool.end();
  }
}
