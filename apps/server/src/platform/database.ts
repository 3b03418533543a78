import { hash } from 'node:crypto';
import type { Writable } from 'node:stream';
import { Refusal } from '@wayload/core';
import { invariant, mapKeys, memoize, noop, snakeCase } from 'es-toolkit';
import pg from 'pg';

export interface Database {
  /** Prepared once for each connection, so the text must never hold a value. */
  rows<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]>;
  row<Row extends object>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** For statements that always yield a row. */
  one<Row extends object>(sql: string, values?: unknown[]): Promise<Row>;
  /** Inside a transaction, this joins it. Statements sent together share one round trip. */
  transaction<Result>(work: (db: Transaction) => Promise<Result>): Promise<Result>;
}

export interface Transaction extends Database {
  /** Sends the statement in the same round trip as `commit`. Its failure fails the transaction. */
  runAtCommit(sql: string, values?: unknown[]): void;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const DEFAULT_POOL_SIZE = 10;

/** Below the app's 15 s request timeout, so that the app receives the 503. */
export const DEFAULT_STATEMENT_TIMEOUT_MS = 10_000;

/** `query_timeout` is enforced by the client, so it also covers a silently dropped connection. */
export function addTimeouts(config: pg.PoolConfig, statementTimeoutMs: number): pg.PoolConfig {
  return {
    ...config,
    statement_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs + 1000,
    idle_in_transaction_session_timeout: 60_000,
  };
}

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 5000, keepAlive: true, ...config });
  // A cut connection also fails the query that needed it, and is reported there.
  return pool.on('error', noop).on('connect', (client) => client.on('error', noop));
}

// PostgreSQL's defaults assume spinning disks, so it would scan small tables once per result row.
// JIT compilation takes longer than any query here. Reports and search bitmaps need the work_mem.
export const SESSION_OPTIONS = '-c random_page_cost=1.1 -c jit=off -c work_mem=32MB';

export function openDatabase(config: pg.PoolConfig): Database & { close(): Promise<void> } {
  // PostgreSQL applies the last value of a setting, so `config.options` can override single ones.
  const options = `${SESSION_OPTIONS} ${config.options ?? ''}`.trim();
  const pool = createPool({ ...config, options, types, pipeline: true });

  async function withClient<Result>(
    use: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(refuseAsUnavailable);
    try {
      const result = await use(client);
      client.release();
      return result;
    } catch (error) {
      const shouldDestroy = error instanceof Refusal && error.code === 'unavailable';
      client.release(shouldDestroy);
      throw error;
    }
  }

  return {
    ...readingWith((sql, values) => withClient((client) => runStatement(client, sql, values))),
    transaction: (work) => withClient((client) => runTransaction(client, work)),
    close: () => pool.end(),
  };
}

async function runTransaction<Result>(
  client: pg.PoolClient,
  work: (db: Transaction) => Promise<Result>,
): Promise<Result> {
  const finalStatements: Parameters<Transaction['runAtCommit']>[] = [];
  let isOpen = true;
  let firstError: unknown;
  const db: Transaction = {
    transaction: (nested) => nested(db),
    runAtCommit(sql, values) {
      invariant(isOpen, 'The transaction has ended');
      finalStatements.push([sql, values]);
    },
    ...readingWith(async <Row extends object>(sql: string, values?: unknown[]) => {
      // Work that outlives a failed transaction must not write outside it.
      invariant(isOpen, 'The transaction has ended');
      return runStatement<Row>(client, sql, values).catch((error: unknown) => {
        // Later statements fail only with "transaction is aborted", which would hide the cause.
        firstError ??= error;
        throw firstError;
      });
    }),
  };

  try {
    const [, result] = await Promise.all([runStatement(client, 'begin'), work(db)]);
    isOpen = false;
    const [, { command }] = await Promise.all([
      Promise.all(finalStatements.map(([sql, values]) => runStatement(client, sql, values))),
      client.query('commit').catch(rethrowQueryError),
    ]);
    invariant(
      command === 'COMMIT',
      `Expected COMMIT, got ${command}: a statement error was ignored`,
    );
    return result;
  } catch (error) {
    isOpen = false;
    await client.query('rollback').catch(noop);
    throw error;
  }
}

function readingWith(rows: Database['rows']): Omit<Database, 'transaction'> {
  return {
    rows,
    row: async <Row extends object>(sql: string, values?: unknown[]) =>
      (await rows<Row>(sql, values))[0],
    async one<Row extends object>(sql: string, values?: unknown[]) {
      const [row] = await rows<Row>(sql, values);
      invariant(row, 'The statement yielded no row');
      return row;
    },
  };
}

const statementName = memoize((sql: string) => hash('sha1', sql, 'base64url'));

async function runStatement<Row extends object>(
  client: pg.PoolClient,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  corkUntilNextTick(client.connection.stream);
  const result = await client
    .query<Row>({ name: statementName(text), text, values })
    .catch(rethrowQueryError);
  return result.rows;
}

/** Statements that are sent in one tick then share one system call. */
function corkUntilNextTick(socket: Writable): void {
  socket.cork();
  process.nextTick(() => socket.uncork());
}

// Retryable SQLSTATEs: lost connection, read-only standby, deadlock, no resources, timeout, shutdown.
const RETRYABLE_SQLSTATE = /^(08|25006|25P03|40|53|57)/;

function rethrowQueryError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !RETRYABLE_SQLSTATE.test(error.code ?? '')) throw error;
  refuseAsUnavailable(error);
}

function refuseAsUnavailable(cause: unknown): never {
  throw Object.assign(new Refusal('unavailable'), { cause });
}

const columnName = memoize((field: string) => snakeCase(field));

/** Records as JSON under their columns' names, for `json_populate_recordset`. */
export function asColumns(records: readonly object[]): string {
  return JSON.stringify(
    records.map((record) => mapKeys(record, (_, field: string) => columnName(field))),
  );
}
