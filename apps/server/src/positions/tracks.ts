import { positionEventOf, type Estimate, type Track } from '@wayload/core';
import type { Database, Transaction } from '../platform/database';

// The subquery hides the array's length, so that PostgreSQL reuses one generic plan.
const IS_IN_BATCH = 'shipment_id = any(array(select unnest($1::uuid[])))';

const LOCK = `
  select shipment_id as "shipmentId", trip, forecast, doubted,
         case when position_at is not null
           then json_build_object('lat', lat, 'lng', lng, 'at', iso(position_at))
         end as latest
  from tracks where ${IS_IN_BATCH} order by shipment_id for no key update`;

const LOCK_IDLE = `${LOCK} skip locked`;

const SAVE = `
  update tracks set
    lat = e.lat, lng = e.lng, position_at = e.at, doubted = e.doubted,
    eta = e.eta, stop_etas = e."stopEtas", forecast = coalesce(e.forecast, tracks.forecast)
  from json_to_recordset($2) as e (
    id uuid, lat float8, lng float8, at timestamptz, doubted jsonb,
    eta timestamptz, "stopEtas" jsonb, forecast jsonb
  )
  where ${IS_IN_BATCH} and shipment_id = e.id`;

export type LockTracks = (db: Database, shipmentIds: string[]) => Promise<Track[]>;

export const lockTracks: LockTracks = (db, shipmentIds) => db.rows(LOCK, [shipmentIds]);

/** Leaves out the tracks that someone else holds. */
export const lockIdleTracks: LockTracks = (db, shipmentIds) => db.rows(LOCK_IDLE, [shipmentIds]);

/** Saves each track's last estimate. A forecast is large, so only a changed one is written. */
export function saveEstimates(db: Transaction, lockedTracks: Track[], estimates: Estimate[]): void {
  const storedForecasts = new Set(lockedTracks.map(({ forecast }) => forecast));
  const lastEstimates = new Map(estimates.map((estimate) => [estimate.track.shipmentId, estimate]));
  const rows = [...lastEstimates.values()].map((estimate) => {
    const { id, position, eta, stopEtas } = positionEventOf(estimate);
    const { doubted, forecast } = estimate.track;
    return {
      id,
      ...position,
      doubted,
      eta,
      stopEtas,
      forecast: storedForecasts.has(forecast) ? null : forecast,
    };
  });
  db.runAtCommit(SAVE, [[...lastEstimates.keys()], JSON.stringify(rows)]);
}
