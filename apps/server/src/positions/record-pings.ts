import { Refusal, type PingReceipt } from '@wayload/core';
import DataLoader from 'dataloader';
import { invariant, memoize, Semaphore } from 'es-toolkit';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { runPipeline, type PingReport } from './pipeline';
import { lockIdleTracks, lockTracks } from './tracks';

interface QueuedReport {
  context: Context;
  report: PingReport;
}

const BATCH_WINDOW_MS = 5;
const SHARED_TRANSACTIONS = 2;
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

/** A batch grows during its window and while it waits for a transaction, so load enlarges it. */
const getReportLoader = memoize((_db: Database) => {
  const transactionSlots = new Semaphore(SHARED_TRANSACTIONS);
  return new DataLoader(
    (batch: readonly QueuedReport[]) =>
      recordBatch(batch).finally(() => transactionSlots.release()),
    {
      cache: false,
      maxBatchSize: MAX_REPORTS_PER_TRANSACTION,
      batchScheduleFn: (dispatch) =>
        setTimeout(() => void transactionSlots.acquire().then(dispatch), BATCH_WINDOW_MS),
    },
  );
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
