import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/wayload_dev';

/** The address of another database on the same server. */
export function urlOfDatabase(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
}

/** For the statements that create and drop databases. */
export async function onServer(sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}
