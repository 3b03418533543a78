import { openDatabase, type Database } from '@wayload/server/platform/database';
import pg from 'pg';
import { seedDemo } from './demo/seed';
import { Obstacle } from './obstacle';
import { DATABASE_URL, onServer } from './postgres';

const ADVICE = 'set DATABASE_URL, as in postgres://user:password@localhost:5432/wayload_dev';
const OBJECT_IN_USE = '55006';

type State = 'missing' | 'empty' | 'half_made' | 'demo' | 'foreign';

/** Creates the database and the demo in it, unless both are there. */
export async function prepareDemoDatabase({ afresh = false } = {}): Promise<void> {
  const name = databaseName();
  const state = await stateOf(name);
  // Anyone can sign in as anyone through the dev mailbox, and a reset drops everything.
  if (state === 'foreign') {
    throw new Obstacle(
      `The database "${name}" holds something other than the demo, so it is left alone.\nTo use another, ${ADVICE}`,
    );
  }
  if (state === 'demo' && !afresh) return;

  if (state !== 'empty') await recreate(name);
  console.log('Seeding the demo data…');
  await inDatabase((db) => db.rows('create table demo_seed as select false as finished'));
  await seedDemo(DATABASE_URL);
  await inDatabase((db) => db.rows('update demo_seed set finished = true'));
}

function databaseName(): string {
  const name = URL.canParse(DATABASE_URL) && new URL(DATABASE_URL).pathname.split('/')[1];
  if (!name) throw new Obstacle(`That address names no database: ${ADVICE}`);
  return decodeURI(name);
}

async function stateOf(name: string): Promise<State> {
  const { rowCount } = await onServer('select from pg_database where datname = $1', [name]).catch(
    explainNoConnection,
  );
  if (!rowCount) return 'missing';

  return inDatabase(async (db) => {
    const tables = await db.rows<{ tablename: string }>(
      `select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    if (tables.length === 0) return 'empty';
    if (!tables.some(({ tablename }) => tablename === 'demo_seed')) return 'foreign';
    return (await db.row('select from demo_seed where finished')) ? 'demo' : 'half_made';
  });
}

function explainNoConnection(error: unknown): never {
  const why = error instanceof pg.DatabaseError ? `it says: ${error.message}` : 'nothing answers';
  throw new Obstacle(
    `Wayload needs PostgreSQL, and at ${new URL(DATABASE_URL).host} ${why}.\nStart a server there, or ${ADVICE}`,
  );
}

async function recreate(name: string): Promise<void> {
  try {
    await onServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
    await onServer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new Obstacle(
      error.code === OBJECT_IN_USE
        ? `The database "${name}" is in use. Stop \`npm run dev\` first.`
        : `The database "${name}" cannot be created: ${error.message}.`,
    );
  }
}

async function inDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  const db = openDatabase({ connectionString: DATABASE_URL });
  return work(db).finally(() => db.close());
}
