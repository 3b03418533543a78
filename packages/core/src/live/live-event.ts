import { worksIn } from '../accounts/access';
import type { Member } from '../accounts/user';
import type { Topic } from '../api/endpoint';
import type { PositionEvent } from '../positions/position-event';
import type { ShipmentSides } from '../shipments/permissions';

/** Names what changed and carries no values: whoever hears it asks again, as themselves. */
export interface ChangeEvent {
  topic: Topic;
  id?: string;
}

export type LiveEvent = ChangeEvent | PositionEvent;

/** A healthy stream is never silent for much longer than this. */
export const HEARTBEAT_MS = 15_000;

/** Office staff see what their workspace sees; drivers see only what is their own. */
export function audienceOf(member: Member): string {
  return worksIn('office', member) ? member.workspaceId : member.id;
}

export function audiencesOf(shipment: ShipmentSides): string[] {
  const { ownerWorkspaceId, carrierWorkspaceId, driverId } = shipment;
  return [ownerWorkspaceId, carrierWorkspaceId, ...(driverId ? [driverId] : [])];
}
