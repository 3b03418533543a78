import * as z from 'zod';
import { plateKeyOf, type Assignment } from '../shipments/dispatch';
import { shipmentSummarySchema } from '../shipments/summary';

/** An assigned or running trip, as a claim on a driver and a vehicle. */
export const dutySchema = shipmentSummarySchema
  .pick({
    id: true,
    ref: true,
    status: true,
    driverId: true,
    vehiclePlate: true,
    eta: true,
    digest: true,
  })
  .extend({ vehicleId: z.guid().nullable() });

export const crewAdviceSchema = z.object({
  lastVehicles: z.array(z.object({ driverId: z.guid(), plate: z.string() })),
  /** The carrier's other trips that fall in the same time. */
  overlapping: z.array(dutySchema),
});

export type Duty = z.output<typeof dutySchema>;
export type CrewAdvice = z.output<typeof crewAdviceSchema>;

export type AssignedVehicle = Pick<Assignment, 'vehicleId' | 'vehiclePlate'>;

export function lastPlateOf(
  { lastVehicles }: CrewAdvice,
  driverId: string | undefined,
): string | undefined {
  return lastVehicles.find((last) => last.driverId === driverId)?.plate;
}

type Timed = Pick<Duty, 'status' | 'eta' | 'digest'>;

export function overlaps(one: Timed, other: Timed, now: string): boolean {
  const [a, b] = [spanOf(one, now), spanOf(other, now)];
  return a.from < b.until && b.from < a.until;
}

/** The booked windows, stretched by an early start or a late end. */
function spanOf({ status, eta, digest }: Timed, now: string): { from: number; until: number } {
  const starts = [digest.origin.windowFrom, ...(status === 'in_transit' ? [now] : [])];
  const ends = [digest.destination.windowTo, eta ?? now, now];
  return { from: Math.min(...starts.map(Date.parse)), until: Math.max(...ends.map(Date.parse)) };
}

export function claimsVehicle(duty: Duty, { vehicleId, vehiclePlate }: AssignedVehicle): boolean {
  if (vehicleId && vehicleId === duty.vehicleId) return true;
  return !!vehiclePlate && plateKeyOf(vehiclePlate) === plateKeyOf(duty.vehiclePlate ?? '');
}
