import { migrate } from '@wayload/server/platform/migrate';
import { MIGRATIONS_DIR } from '@wayload/server/server';
import { createDatabase } from '../databases';

/** Migrates once, into a database that each test file then copies. */
export default async function prepareTemplate({ provide }) {
  const template = await createDatabase();
  await migrate({ connectionString: template.url }, MIGRATIONS_DIR);
  provide('templateDatabase', template.name);
  return template.drop;
}
