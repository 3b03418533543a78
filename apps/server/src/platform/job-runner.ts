import { EventEmitter, once } from 'node:events';
import { noop, retry } from 'es-toolkit';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;

// Unbatched, a failure to store a job's result is an unhandled rejection, which ends the process.
// Batched, it stops only the runner.
const BATCH_RESULTS = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Starts a runner that is restarted after a database outage. Returns a function that stops it. */
export async function startJobRunner(
  log: Logger,
  options: RunnerOptions & { pgPool: pg.Pool },
): Promise<() => Promise<void>> {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const events: WorkerEvents = new EventEmitter();
  let workerPoolId: string | undefined;

  events.on('pool:create', ({ workerPool }) => (workerPoolId = workerPool.id));
  events.on('job:error', ({ job, error }) =>
    log.warn({ job: job.task_identifier, attempts: job.attempts, err: error }, 'job failed'),
  );
  const startRunner = (): Promise<Runner> => run({ ...options, events, preset: BATCH_RESULTS });

  /** First unlocks the stopped runner's jobs, whose locks would otherwise last four hours. */
  async function restartRunner(): Promise<Runner> {
    await options.pgPool.query('select graphile_worker.force_unlock_workers($1)', [[workerPoolId]]);
    return startRunner();
  }

  async function superviseRunner(firstRunner: Runner): Promise<void> {
    const aborted = once(signal, 'abort');
    let runner = firstRunner;
    for (;;) {
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) return runner.stop();
      log.warn('job runner stopped');
      runner = await retry(restartRunner, { delay: RESTART_DELAY_MS, signal });
    }
  }

  // Rejects if the shutdown interrupts a restart, and then no runner is left to stop.
  const supervision = superviseRunner(await startRunner()).catch(noop);
  return () => {
    shutdown.abort();
    return supervision;
  };
}
