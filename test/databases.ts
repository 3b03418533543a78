import { randomBytes } from 'node:crypto';
import { onServer, urlOfDatabase } from '@wayload/dev-server/postgres';

/** A throwaway database: empty, or a copy of `template`. */
export async function createDatabase(template = 'template0') {
  const name = `wayload_test_${randomBytes(6).toString('hex')}`;
  await onServer(`create database ${name} template ${template} encoding 'UTF8'`);
  // No test crashes PostgreSQL itself, so commits need not wait for the disk.
  await onServer(`alter database ${name} set synchronous_commit = off`);
  return {
    name,
    url: urlOfDatabase(name),
    drop: async () => void (await onServer(`drop database ${name} with (force)`)),
  };
}
