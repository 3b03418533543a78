import type { PingReceipt } from '@wayload/core';
import DataLoader from 'dataloader';
import { memoize, Semaphore } from 'es-toolkit';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { runPipeline, type PingReport } from './pipeline';
import { lockIdleTracks, lockTracks } from './tracks';

interface Arrival {
  context: Context;
  report: PingReport;
}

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
    (await intakeOf(context.db).load({ context, report })) ??
    (await runPipeline(context, [report], lockTracks)).get(report)
  );
}

/** Reports that arrive while the transactions are busy share the next, so load makes them cheaper. */
const intakeOf = memoize((_db: Database) => {
  const turns = new Semaphore(SHARED_TRANSACTIONS);
  return new DataLoader(
    (arrivals: readonly Arrival[]) => recordTogether(arrivals).finally(() => turns.release()),
    {
      cache: false,
      maxBatchSize: MAX_REPORTS_PER_TRANSACTION,
      batchScheduleFn: (dispatch) => void turns.acquire().then(() => setImmediate(dispatch)),
    },
  );
});

async function recordTogether(arrivals: readonly Arrival[]): Promise<(PingReceipt | undefined)[]> {
  const reports = arrivals.map(({ report }) => report);
  const newest = arrivals.at(-1);
  const receipts = newest && (await runPipeline(newest.context, reports, lockIdleTracks));
  return reports.map((report) => receipts?.get(report));
}
