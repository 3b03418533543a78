import {
  audiencesOf,
  estimateAtPings,
  filterForTrack,
  mayReportPositions,
  positionEventOf,
  receiptFor,
  type Estimate,
  type FilteredPings,
  type LiveEvent,
  type Member,
  type Ping,
  type PingReceipt,
  type Track,
} from '@wayload/core';
import { announce, type Announcement } from '../platform/announce';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { Database, Transaction } from '../platform/database';
import { saveEstimates, type LockTracks } from './tracks';

/** One sender's pings for one trip, on the server's clock. */
export interface PingReport {
  shipmentId: string;
  /** Null for a truck's own tracker, whose right to report the caller has checked. */
  driver: Member | null;
  pings: Ping[];
}

interface Outcome extends FilteredPings {
  report: PingReport;
  /** Null when the report holds nothing to remember. */
  estimate: Estimate | null;
}

/**
 * Filters, estimates, stores and notifies, in one transaction. A report gets no receipt if `lock`
 * doesn't yield its track, or its driver never drove the trip.
 */
export async function runPipeline(
  context: Context,
  reports: readonly PingReport[],
  lock: LockTracks,
): Promise<Map<PingReport, PingReceipt>> {
  const outcomes = await context.db.transaction(async (db) => {
    const shipmentIds = reports.map(({ shipmentId }) => shipmentId);
    const [tracks, validReports] = await Promise.all([
      lock(db, shipmentIds),
      withoutErased(db, reports),
    ]);
    const results = filterAndEstimate(validReports, tracks, context.now);
    const estimates = results.flatMap(({ estimate }) => estimate ?? []);
    storePings(db, results);
    deleteRetractedPings(db, results);
    saveEstimates(db, tracks, estimates);
    await notifyOfSlips({ ...context, db }, estimates);
    return results;
  });

  // NOTIFY makes commits queue for one lock, so it follows ours. The next position mends a lost one.
  announce(context.db, ...outcomes.flatMap(newsOf)).catch((error: unknown) =>
    context.log.warn({ err: error }, 'positions not announced'),
  );
  return new Map(outcomes.map((outcome) => [outcome.report, receiptFor(outcome)]));
}

/** Read after the locks, so that no report outlives the deletion of its driver's account. */
async function withoutErased(db: Database, reports: readonly PingReport[]): Promise<PingReport[]> {
  const erased = await db.rows<{ id: string }>(
    'select id from users where id = any(array(select unnest($1::uuid[]))) and deleted_at is not null',
    [reports.map(({ driver }) => driver?.id)],
  );
  return reports.filter(({ driver }) => !erased.some(({ id }) => id === driver?.id));
}

function filterAndEstimate(
  reports: readonly PingReport[],
  locked: Track[],
  now: string,
): Outcome[] {
  const tracks = new Map(locked.map((track) => [track.shipmentId, track]));

  return reports.flatMap((report) => {
    const { shipmentId, driver, pings } = report;
    const track = tracks.get(shipmentId);
    if (!track || (driver && !mayReportPositions(driver, track.trip))) return [];

    const filtered = filterForTrack(track, pings, { driverId: driver?.id ?? null, now });
    const isNews = filtered.kept.length > 0 || filtered.doubted !== track.doubted;
    const estimate = isNews ? estimateAtPings(track, filtered) : null;
    if (estimate) tracks.set(shipmentId, estimate.track);
    return { report, estimate, ...filtered };
  });
}

const STORE_PINGS = `
  insert into pings (shipment_id, driver_id, at, lat, lng, speed_kmh)
  select id, driver, ping.*
  from json_to_recordset($1) as report (id uuid, driver uuid, kept json),
       json_to_recordset(kept) as ping (at timestamptz, lat float8, lng float8, "speedKmh" float8)
  on conflict do nothing`;

function storePings(db: Transaction, outcomes: Outcome[]): void {
  const rows = outcomes.map(({ report, kept }) => ({
    id: report.shipmentId,
    driver: report.driver?.id,
    kept,
  }));
  db.runAtCommit(STORE_PINGS, [JSON.stringify(rows)]);
}

const DELETE_PING = 'delete from pings where shipment_id = $1 and at = $2';

function deleteRetractedPings(db: Transaction, outcomes: Outcome[]): void {
  for (const { report, retracted } of outcomes) {
    if (retracted) db.runAtCommit(DELETE_PING, [report.shipmentId, retracted.at]);
  }
}

/** A position is the driver's doing, so the driver isn't told of the slip that it shows. */
export async function notifyOfSlips(
  context: Context,
  estimates: Estimate[],
  actorId?: string,
): Promise<void> {
  await Promise.all(
    estimates.flatMap(({ track: { shipmentId, trip }, eta, slipMinutes }) =>
      eta && slipMinutes
        ? [
            notify(
              context,
              shipmentId,
              { type: 'eta_slip', eta, slipMinutes },
              actorId ?? trip.driverId,
            ),
          ]
        : [],
    ),
  );
}

/** The newest position travels in its event. Any others make the apps fetch the trail again. */
function newsOf({ kept, latest, estimate }: Outcome): Announcement[] {
  if (!estimate) return [];
  const { shipmentId: id, trip } = estimate.track;
  const events: LiveEvent[] = [];
  if (kept.at(-1) === latest) events.push(positionEventOf(estimate));
  if (kept.some((ping) => ping !== latest)) events.push({ topic: 'positions', id });
  return events.map((event) => ({ audiences: audiencesOf(trip), event }));
}
