import { testServer } from '@wayload/test/server/test-server';
import { expect, test } from 'vitest';
import { createLog } from './log';

const logLines = [];
const server = await testServer({
  log: createLog('info', { write: (line) => logLines.push(line) }),
  mailer: { send: ({ to }) => Promise.reject(new Error(`550 ${to}: no such mailbox`)) },
});

test('a failed mail is logged without its recipient', async () => {
  await server.anonymous.post('/auth/code', { email: 'bram@maasdal.example' });
  expect(logLines.join()).toContain('mail_failed');
  expect(logLines.join()).not.toContain('maasdal');
});

test('a database error is logged with its SQLSTATE and stack, but no user input', async () => {
  const user = await server.person('Bram Jansen');
  // The failing cast makes PostgreSQL quote the name, whose second line resembles a stack frame.
  await server.db.rows('alter table users add check (name::int > 0) not valid');
  await user.patch('/me', { name: 'Bram\n    at Waalhaven 19' });

  expect(logLines.join()).toMatch(/"code":"22P02".*database\.ts/);
  expect(logLines.join()).not.toMatch(/Bram|Waalhaven/);
});
