import { Refusal } from '../api/problems';
import { timeZoneAt } from '../values/time-zone';
import { withEntry, type Act } from './act';
import type { BookedStop, Booking } from './booking';
import { mayBookWith } from './permissions';
import type { Shipment } from './shipment';
import type { Stop } from './stop';

export interface BookingAct extends Act {
  newId: () => string;
}

/** What only the register of shipments knows about a new one. */
export type Registration = Pick<Shipment, 'ref' | 'ownerName' | 'carrierName' | 'people'>;

export function book(booking: Booking, registration: Registration, act: BookingAct): Shipment {
  if (!mayBookWith(act.viewer, booking.carrierWorkspaceId)) throw new Refusal('forbidden');

  const id = act.newId();
  const shipment: Shipment = {
    ...booking,
    ...registration,
    id,
    status: 'requested',
    version: 0,
    ownerWorkspaceId: act.viewer.workspaceId,
    stops: layOutStops({ id, stops: [] }, booking.stops, act),
    container: booking.container && { ...booking.container, shipmentId: id },
    driverId: null,
    vehicleId: null,
    vehiclePlate: null,
    position: null,
    eta: null,
    timeline: [],
    amendments: [],
    issues: [],
    createdBy: act.viewer.id,
    createdAt: act.now,
    updatedAt: act.now,
  };
  return withEntry(shipment, { type: 'booked', status: 'requested' }, act);
}

/** A stop keeps its id only if it is one of this shipment's own, and only once. */
export function layOutStops(
  shipment: Pick<Shipment, 'id' | 'stops'>,
  booked: readonly BookedStop[],
  { newId }: BookingAct,
): Stop[] {
  const unclaimedIds = new Set(shipment.stops.map((stop) => stop.id));
  return booked.map((stop, index) => ({
    ...stop,
    id: stop.id && unclaimedIds.delete(stop.id) ? stop.id : newId(),
    shipmentId: shipment.id,
    seq: index + 1,
    timeZone: timeZoneAt(stop),
    status: 'pending',
    arrivedAt: null,
    doneAt: null,
    eta: null,
    outcome: null,
    proof: null,
    photoUrls: [],
  }));
}
