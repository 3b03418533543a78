import type { Member } from '../accounts/user';
import type { ShipmentSides } from '../shipments/permissions';
import type { Shipment } from '../shipments/shipment';

/** Lasts until the next one. It has no driver while the truck awaits a handover. */
interface Shift {
  driverId: string | null;
  from: string;
}

/** As much of a started shipment as its positions need. */
export interface TrackedTrip extends ShipmentSides {
  startedAt: string;
  deliveredAt: string | null;
  shifts: Shift[];
}

export function trackedTripOf(shipment: Shipment): TrackedTrip | null {
  const { ownerWorkspaceId, carrierWorkspaceId, driverId, timeline } = shipment;
  const shifts = timeline.flatMap(({ type, status, at: from, ...entry }): Shift[] => {
    if (status !== 'in_transit') return [];
    if (type === 'started') return [{ driverId: entry.userId, from }];
    if (type === 'assigned') return [{ driverId: entry.driverId ?? null, from }];
    return type === 'released' ? [{ driverId: null, from }] : [];
  });
  const startedAt = shifts[0]?.from;
  if (!startedAt) return null;

  const deliveredAt = timeline.find(({ status }) => status === 'delivered')?.at ?? null;
  return { ownerWorkspaceId, carrierWorkspaceId, driverId, startedAt, deliveredAt, shifts };
}

/** A driver who has handed over may still have positions from their own shift to send. */
export function mayReportPositions({ id, workspaceId }: Member, trip: TrackedTrip): boolean {
  return (
    workspaceId === trip.carrierWorkspaceId && trip.shifts.some(({ driverId }) => driverId === id)
  );
}

export function driverAt({ shifts }: TrackedTrip, at: string): string | null {
  return shifts.filter(({ from }) => from <= at).at(-1)?.driverId ?? null;
}
