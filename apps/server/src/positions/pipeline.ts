import {
  audiencesOf,
  estimateAtPings,
  filterForTrack,
  mayReportPositions,
  positionEventOf,
  receiptFor,
  type LiveEvent,
  type PingReceipt,
  type Track,
} from '@wayload/core';
import { announce, type Announcement } from '../platform/announce';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { notifyEtaSlips } from './notify-eta-slips';
import type { PingReport, ProcessedReport } from './ping-report';
import { deleteRetractedPings, storePings } from './store-pings';
import { saveEstimates, type LockTracks } from './tracks';

/**
 * Filters, estimates, stores and notifies, in one transaction. A report gets no receipt if `lock`
 * doesn't yield its track, or its driver never drove the trip.
 */
export async function runPipeline(
  context: Context,
  reports: readonly PingReport[],
  lock: LockTracks,
): Promise<Map<PingReport, PingReceipt>> {
  const processedReports = await context.db.transaction(async (db) => {
    const shipmentIds = reports.map(({ shipmentId }) => shipmentId);
    const [tracks, validReports] = await Promise.all([
      lock(db, shipmentIds),
      excludeDeletedDrivers(db, reports),
    ]);
    const results = filterAndEstimate(validReports, tracks, context.now);
    const estimates = results.flatMap(({ estimate }) => estimate ?? []);
    storePings(db, results);
    deleteRetractedPings(db, results);
    saveEstimates(db, tracks, estimates);
    await notifyEtaSlips({ ...context, db }, estimates);
    return results;
  });

  // NOTIFY serialises commits on one lock, so it runs after the transaction has committed.
  // The next position event supersedes a lost one.
  announce(context.db, ...processedReports.flatMap(buildAnnouncements)).catch((error: unknown) =>
    context.log.warn({ err: error }, 'positions not announced'),
  );
  return new Map(processedReports.map((result) => [result.report, receiptFor(result)]));
}

/** Read after the locks, so that no report outlives the deletion of its driver's account. */
async function excludeDeletedDrivers(
  db: Database,
  reports: readonly PingReport[],
): Promise<PingReport[]> {
  const deletedDrivers = await db.rows<{ id: string }>(
    'select id from users where id = any(array(select unnest($1::uuid[]))) and deleted_at is not null',
    [reports.map(({ driver }) => driver?.id)],
  );
  return reports.filter(({ driver }) => !deletedDrivers.some(({ id }) => id === driver?.id));
}

function filterAndEstimate(
  reports: readonly PingReport[],
  locked: Track[],
  now: string,
): ProcessedReport[] {
  const tracks = new Map(locked.map((track) => [track.shipmentId, track]));

  return reports.flatMap((report) => {
    const { shipmentId, driver, pings } = report;
    const track = tracks.get(shipmentId);
    if (!track || (driver && !mayReportPositions(driver, track.trip))) return [];

    const filtered = filterForTrack(track, pings, { driverId: driver?.id ?? null, now });
    const hasTrackChanged = filtered.kept.length > 0 || filtered.doubted !== track.doubted;
    const estimate = hasTrackChanged ? estimateAtPings(track, filtered) : null;
    if (estimate) tracks.set(shipmentId, estimate.track);
    return { report, estimate, ...filtered };
  });
}

/** A `position` event contains `latest`. A `positions` event makes the apps refetch the trail. */
function buildAnnouncements({ kept, latest, estimate }: ProcessedReport): Announcement[] {
  if (!estimate) return [];
  const { shipmentId: id, trip } = estimate.track;
  const events: LiveEvent[] = [];
  if (kept.at(-1) === latest) events.push(positionEventOf(estimate));
  if (kept.some((ping) => ping !== latest)) events.push({ topic: 'positions', id });
  return events.map((event) => ({ audiences: audiencesOf(trip), event }));
}
