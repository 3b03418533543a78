import type { Member } from '../accounts/user';
import { hasRight, type ShipmentSides } from '../shipments/permissions';
import type { Shipment, TimelineEntry } from '../shipments/shipment';

/** As much of a shipment as tells who has a part in it, or once had. */
export interface Involvement extends ShipmentSides, Pick<Shipment, 'id' | 'status' | 'version'> {
  timeline: Pick<TimelineEntry, 'type' | 'driverId'>[];
}

/** A driver who lost the trip while offline still has to hand in what happened on it. */
export function wasAssigned(member: Member, shipment: Involvement): boolean {
  return (
    member.workspaceId === shipment.carrierWorkspaceId &&
    shipment.timeline.some(({ type, driverId }) => type === 'assigned' && driverId === member.id)
  );
}

export function isInvolved(member: Member, shipment: Involvement): boolean {
  return hasRight('see', member, shipment) || wasAssigned(member, shipment);
}
