import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { pick } from 'es-toolkit';
import packageJson from '../package.json' with { type: 'json' };

/** The Node flags of `npm start`, and the server bundle. */
export const PRODUCTION_ARGUMENTS = [
  ...packageJson.scripts.start.split(' ').filter((argument) => argument.startsWith('--')),
  join(import.meta.dirname, '../apps/server/dist/main.js'),
];

const DEFAULT_SETTINGS = {
  // pg reads these when DATABASE_URL has no user or password.
  ...pick(process.env, ['USER', 'HOME', 'PGUSER', 'PGPASSWORD']),
  MAIL_FROM: 'Wayload <no-reply@wayload.example>',
  PUBLIC_URL: 'https://wayload.example',
  HOST: '127.0.0.1',
  PORT: '0',
};

/** Runs Node with `nodeArguments` and `settings`, and resolves once it logs its listening port. */
export async function startServerProcess(
  nodeArguments: string[],
  settings: NodeJS.ProcessEnv,
  onLogChunk = printLoggedErrors,
) {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...DEFAULT_SETTINGS, ...settings },
  });
  const exitPromise = once(child, 'exit');
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.stdout.on('data', onLogChunk);

  return {
    pid: Number(child.pid),
    port: await readPort(child.stdout),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      process.off('exit', killChild);
      child.kill(signal);
      await exitPromise;
    },
  };
}

async function readPort(stdout: Readable): Promise<number> {
  const lines = createInterface(stdout);
  for await (const line of lines) {
    const { msg, port } = JSON.parse(line) as { msg?: string; port: number };
    if (msg !== 'listening') continue;
    // Closing the interface pauses `stdout`, and a full pipe would block the server.
    lines.close();
    stdout.resume();
    return port;
  }
  throw new Error('The server process exited before it listened. Has `npm run build` been run?');
}

/** Searches the raw chunk, because parsing every access log line would slow a load generator. */
function printLoggedErrors(chunk: Buffer): void {
  if (!chunk.includes('"err":')) return;
  const errorLines = String(chunk).match(/^.*"err":.*$/gm);
  console.error(errorLines?.join('\n'));
}
