import {
  canCorrectPin,
  found,
  recordStopEvent,
  type Shipment,
  type StopEvent,
} from '@wayload/core';
import { suggestPosition } from '../places/suggest-position';
import type { MemberContext } from '../platform/context';
import { changeShipment } from '../shipments/change-shipment';

/** Records the event, and suggests the driver's `position` for a place that has only a pin. */
export async function saveStopEvent(
  context: MemberContext,
  { id, stopId }: { id: string; stopId: string },
  event: StopEvent,
): Promise<Shipment> {
  const trip = await changeShipment(context, id, (shipment) =>
    recordStopEvent(shipment, stopId, event, context),
  );

  const stop = found(trip.stops.find((candidate) => candidate.id === stopId));
  const isDriver = trip.driverId === context.viewer.id;
  if (isDriver && event.position && canCorrectPin(stop, event.position)) {
    await suggestPosition(context, trip.ownerWorkspaceId, stop, event.position);
  }
  return trip;
}
