import { worksIn } from '../accounts/access';
import type { Member } from '../accounts/user';
import type { Shipment } from './shipment';

export type ShipmentSides = Pick<Shipment, 'ownerWorkspaceId' | 'carrierWorkspaceId' | 'driverId'>;

export function mayBookWith({ role, workspaceId }: Member, carrierWorkspaceId: string): boolean {
  const ownFleet = carrierWorkspaceId === workspaceId;
  return role === 'admin' || role === 'booker' || (role === 'dispatcher' && ownFleet);
}

type Test = (member: Member, shipment: ShipmentSides) => boolean;

const owns: Test = (member, shipment) => member.workspaceId === shipment.ownerWorkspaceId;
const carries: Test = (member, shipment) => member.workspaceId === shipment.carrierWorkspaceId;

/** A right comes from a role and a side together. With an own fleet, one company has both sides. */
const CAPACITIES = {
  booker: (member, shipment) =>
    owns(member, shipment) && mayBookWith(member, shipment.carrierWorkspaceId),
  dispatcher: (member, shipment) => carries(member, shipment) && worksIn('dispatch', member),
  driver: (member, shipment) => carries(member, shipment) && member.id === shipment.driverId,
  ownerOffice: (member, shipment) => owns(member, shipment) && worksIn('office', member),
  carrierOffice: (member, shipment) => carries(member, shipment) && worksIn('office', member),
} satisfies Record<string, Test>;

export type Capacity = keyof typeof CAPACITIES;

export function actsAs(
  capacities: readonly Capacity[],
  member: Member,
  shipment: ShipmentSides,
): boolean {
  return capacities.some((capacity) => CAPACITIES[capacity](member, shipment));
}

/** The rights that don't depend on a shipment's status. Those that do are in its lifecycle. */
const RIGHTS = {
  see: ['ownerOffice', 'carrierOffice', 'driver'],
  handleIssues: ['ownerOffice', 'carrierOffice'],
  /** Fuel stops, odometer, speed, and where the truck was before the first pickup. */
  seeVehicleData: ['carrierOffice', 'driver'],
} satisfies Record<string, Capacity[]>;

export function hasRight(
  right: keyof typeof RIGHTS,
  member: Member,
  shipment: ShipmentSides,
): boolean {
  return actsAs(RIGHTS[right], member, shipment);
}

/** Any driver of the carrier's. Office staff drive only by their own choice, as owner-drivers. */
export function isAssignable(
  colleague: Member,
  dispatcher: Member,
  shipment: ShipmentSides,
): boolean {
  const choseToDrive = colleague.id === dispatcher.id || colleague.id === shipment.driverId;
  return carries(colleague, shipment) && (colleague.role === 'driver' || choseToDrive);
}
