import { MINUTE_MS } from '@wayload/core';
import { once } from 'es-toolkit';
import { Piscina } from 'piscina';
import type * as worker from './workbook-worker.js';

type Tasks = typeof worker;

const getPool = once(
  () =>
    new Piscina({
      filename: new URL('./workbook-worker.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 5 * MINUTE_MS,
    }),
);

/** Calls the export `name` of `workbook-worker.js` on a worker thread. */
export function runWorkbookTask<Name extends keyof Tasks>(
  name: Name,
  task: Parameters<Tasks[Name]>[0],
): ReturnType<Tasks[Name]> {
  return getPool().run(task, { name }) as ReturnType<Tasks[Name]>;
}
