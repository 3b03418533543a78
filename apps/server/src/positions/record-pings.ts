import { Refusal, type PingReceipt } from '@wayload/core';
import DataLoader from 'dataloader';
import { delay, invariant, memoize, Semaphore } from 'es-toolkit';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import type { PingReport } from './ping-report';
import { runPipeline } from './pipeline';
import { lockIdleTracks, lockTracks } from './tracks';

interface QueuedReport {
  context: Context;
  report: PingReport;
}

const TRANSACTION_SLOT_COUNT = 3;
/** Caps the rate of transactions, so that a steady load is written in fewer, larger batches. */
const MIN_SLOT_DURATION_MS = 15;
const MAX_REPORTS_PER_TRANSACTION = 100;

/**
 * The way in for every position, outside any transaction. It gives no receipt if the trip hasn't
 * started, or the driver never drove it.
 */
export async function recordPings(
  context: Context,
  report: PingReport,
): Promise<PingReceipt | undefined> {
  // A shared transaction waits for no lock, so one busy trip can neither stall nor deadlock the
  // rest. A report that it passes over waits alone.
  return (
    (await getReportLoader(context.db).load({ context, report })) ??
    (await runPipeline(context, [report], lockTracks)).get(report)
  );
}

/** Reports that arrive while every slot is taken share the next transaction. */
const getReportLoader = memoize((_db: Database) => {
  const slots = new Semaphore(TRANSACTION_SLOT_COUNT);

  function loadBatch(batch: readonly QueuedReport[]): Promise<(PingReceipt | undefined)[]> {
    const receipts = recordBatch(batch);
    void Promise.allSettled([receipts, delay(MIN_SLOT_DURATION_MS)]).then(() => slots.release());
    return receipts;
  }

  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_REPORTS_PER_TRANSACTION,
    batchScheduleFn: (dispatch) => void slots.acquire().then(() => setImmediate(dispatch)),
  });
});

/** Yields no receipts if the transaction fails, so that one bad report does not fail the others. */
async function recordBatch(batch: readonly QueuedReport[]): Promise<(PingReceipt | undefined)[]> {
  const reports = batch.map(({ report }) => report);
  const context = batch.at(-1)?.context;
  invariant(context, 'The batch is empty');
  const receipts = await runPipeline(context, reports, lockIdleTracks).catch((error: unknown) => {
    if (error instanceof Refusal && error.code === 'unavailable') throw error;
    context.log.warn({ err: error }, 'position batch failed');
    return undefined;
  });
  return reports.map((report) => receipts?.get(report));
}
