import {
  CLOCK_TOLERANCE_MS,
  estimateAtChange,
  isoOf,
  trackedTripOf,
  type Shipment,
} from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { erasePositionsAfter } from './erase-positions';
import { notifyEtaSlips } from './notify-eta-slips';
import { lockTracks } from './tracks';

const SAVE = `
  insert into tracks (shipment_id, trip, forecast, eta, stop_etas) values ($1, $2, $3, $4, $5)
  on conflict (shipment_id) do update set trip = $2, forecast = $3, eta = $4, stop_etas = $5`;

/** Keeps a track in step with its shipment, in the transaction that changes the shipment. */
export async function updateTrack(context: MemberContext, shipment: Shipment): Promise<void> {
  const trip = trackedTripOf(shipment);
  if (!trip) return;

  const { db, viewer } = context;
  const [before] = await lockTracks(db, [shipment.id]);
  const estimate = estimateAtChange(shipment, trip, before);
  await Promise.all([
    db.rows(SAVE, [shipment.id, trip, estimate.track.forecast, estimate.eta, estimate.stopEtas]),
    notifyEtaSlips(context, [estimate], viewer.id),
  ]);

  // A delivery that is reported late must not show where the truck went afterwards.
  const endedAt = trip.deliveredAt && isoOf(Date.parse(trip.deliveredAt) + CLOCK_TOLERANCE_MS);
  if (endedAt && before?.latest && before.latest.at > endedAt) {
    await erasePositionsAfter(db, shipment.id, endedAt);
  }
}
