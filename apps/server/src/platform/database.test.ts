import { testServer } from '@wayload/test/server/test-server';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from './database';

const { db, options } = await testServer();
await db.rows('create table numbers (value integer primary key)');
beforeEach(() => db.rows('delete from numbers'));

const INSERT_NUMBER = 'insert into numbers values ($1)';
const listNumbers = () => db.rows('select value from numbers order by value');

test('a statement that runs at commit is committed with its transaction', async () => {
  await db.transaction(async (transaction) => transaction.runAtCommit(INSERT_NUMBER, [1]));

  expect(await listNumbers()).toEqual([{ value: 1 }]);
});

test('a statement that fails at commit rolls its transaction back', async () => {
  const result = db.transaction(async (transaction) => {
    await transaction.rows(INSERT_NUMBER, [1]);
    transaction.runAtCommit(INSERT_NUMBER, [1]);
    transaction.runAtCommit(INSERT_NUMBER, [2]);
  });

  await expect(result).rejects.toMatchObject({ constraint: 'numbers_pkey' });
  expect(await listNumbers()).toEqual([]);
});

test('a statement that follows a failed one rejects with the original error', async () => {
  const result = db.transaction(async (transaction) => {
    await Promise.allSettled([transaction.rows('select 1 / 0')]);
    await transaction.rows(INSERT_NUMBER, [1]);
  });

  await expect(result).rejects.toMatchObject({ code: '22012' });
});

test('connection options override only the settings that they name', async () => {
  const configured = openDatabase({ ...options.database, options: '-c work_mem=8MB' });
  onTestFinished(() => configured.close());

  const settings = await configured.one(
    `select current_setting('work_mem') as "workMem", current_setting('jit') as jit`,
  );

  expect(settings).toEqual({ workMem: '8MB', jit: 'off' });
});
