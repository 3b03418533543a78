import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from './ports';

/** Starts a loopback server that closes every connection, and returns its port. */
async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}

function runScript(fileName, env) {
  const args = ['--import', 'tsx', join(import.meta.dirname, fileName)];
  return promisify(execFile)(process.execPath, args, { env });
}

test('an occupied port is reported with the setting that changes it', async () => {
  const port = await occupyPort();
  vi.stubEnv('APP_PORT', String(port));
  onTestFinished(() => void vi.unstubAllEnvs());

  await expect(freePort('APP_PORT', 8081)).rejects.toThrow(`APP_PORT=${port + 1} npm run dev`);
});

test('an unreachable PostgreSQL server gives one message and no stack trace', async () => {
  const DATABASE_URL = `postgres://postgres@127.0.0.1:${await occupyPort()}/wayload_dev`;

  await expect(runScript('reset.ts', { DATABASE_URL })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^\nWayload needs PostgreSQL.+\n.+set DATABASE_URL.+\n\n$/),
  });
});
