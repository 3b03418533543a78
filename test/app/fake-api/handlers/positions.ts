import {
  estimateAtChange,
  estimateAtPings,
  filterForTrack,
  mayReportPositions,
  pingAsSeenBy,
  positionEventOf,
  positionPingOf,
  receiptFor,
  Refusal,
  trackedTripOf,
  trailBeginsAt,
  withPosition,
} from '@wayload/core';
import { remove } from 'es-toolkit';

export function handlersFor({ shipments, handlers }) {
  const tracks = new Map();
  const pings = [];

  return {
    sendPings(call) {
      const { viewer, input, now } = call;
      const { id } = handlers.getShipment(call);
      const index = shipments.findIndex((shipment) => shipment.id === id);
      const trip = trackedTripOf(shipments[index]);
      if (!trip) throw new Refusal('illegal_transition');
      if (!mayReportPositions(viewer, trip)) throw new Refusal('forbidden');

      const { track } = estimateAtChange(shipments[index], trip, tracks.get(id));
      const filtered = filterForTrack(track, input.pings, { driverId: viewer.id, now });
      const estimate = estimateAtPings(track, filtered);
      tracks.set(id, estimate.track);
      remove(pings, ({ shipmentId, at }) => shipmentId === id && at === filtered.retracted?.at);
      pings.push(
        ...filtered.kept.map((ping) => positionPingOf(id, { ...ping, driverId: viewer.id })),
      );
      shipments[index] = withPosition(shipments[index], positionEventOf(estimate));
      return receiptFor(filtered);
    },

    listPings(call) {
      const shipment = handlers.getShipment(call);
      const from = trailBeginsAt(call.viewer, shipment);
      const items = pings
        .filter(({ shipmentId, at }) => shipmentId === shipment.id && from && at >= from)
        .sort((a, b) => a.at.localeCompare(b.at))
        .map((ping) => pingAsSeenBy(call.viewer, shipment, ping));
      return { items, nextCursor: null };
    },
  };
}
