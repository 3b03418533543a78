import { MINUTE_MS } from '@wayload/core';
import { Logger, parseCronItems, type Task } from 'graphile-worker';
import type pg from 'pg';
import { createContext, type Context, type Services } from './context';
import { createPool, openDatabase, addTimeouts, type Database } from './database';
import { startJobRunner } from './job-runner';

// Nightly cleanup statements run far longer than a request's statement timeout.
const JOB_STATEMENT_TIMEOUT_MS = 15 * MINUTE_MS;
const JOB_CONCURRENCY = 3;

export interface Job<Payload = unknown> {
  name: string;
  /** Runs by itself on this schedule, in UTC, in one server process. */
  cron?: string;
  /** Throwing makes it run again later. */
  run(context: Context, payload: Payload): Promise<void>;
}

/** The job exists once the transaction commits. Its payload names people by id only. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await db.rows('select from graphile_worker.add_job($1, $2)', [job.name, JSON.stringify(payload)]);
}

export const quietWorker = new Logger(() => () => undefined);

export async function startJobs(
  jobs: Job[],
  services: Services,
  database: pg.PoolConfig,
): Promise<() => Promise<void>> {
  const config = addTimeouts({ ...database, max: JOB_CONCURRENCY + 1 }, JOB_STATEMENT_TIMEOUT_MS);
  const db = openDatabase(config);
  const createTaskEntry = (job: Job): [string, Task] => [
    job.name,
    (payload) => job.run(createContext({ ...services, db }), payload),
  ];
  const pgPool = createPool(config);
  const stopRunner = await startJobRunner(services.log, {
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: quietWorker,
    taskList: Object.fromEntries(jobs.map(createTaskEntry)),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
    ),
  });

  return async () => {
    await stopRunner();
    await Promise.all([pgPool.end(), db.close()]);
  };
}
