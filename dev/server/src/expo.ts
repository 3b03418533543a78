import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { isListening } from './ports';

const DEV_APP = join(import.meta.dirname, '../../app');
const CLI = createRequire(join(DEV_APP, 'package.json')).resolve('expo/bin/cli');

interface ExpoOptions {
  appPort: number;
  apiPort: number;
  /** For `expo start`. */
  flags: string[];
  signal: AbortSignal;
  onReady(): void;
}

/** Gives Expo the terminal until it ends, and returns its exit code. */
export async function runExpo({
  appPort,
  apiPort,
  flags,
  signal,
  onReady,
}: ExpoOptions): Promise<number> {
  const expo = spawn(process.execPath, [CLI, 'start', '--port', String(appPort), ...flags], {
    cwd: DEV_APP,
    stdio: 'inherit',
    env: {
      // Expo's own servers and an Expo account aren't needed.
      EXPO_OFFLINE: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
  const ended = once(expo, 'exit');
  const isRunning = (): boolean => expo.exitCode === null && expo.signalCode === null;
  signal.addEventListener('abort', () => expo.kill());
  process.once('exit', () => expo.kill());

  while (isRunning() && !(await isListening(appPort))) await setTimeout(250);
  // Its QR code and keys fill a screen, so what we have to say comes after them.
  await setTimeout(1500);
  if (isRunning()) onReady();

  await ended;
  return expo.exitCode ?? 0;
}
