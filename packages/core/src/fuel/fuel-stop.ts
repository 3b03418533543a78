import { isNil } from 'es-toolkit';
import * as z from 'zod';
import type { Member } from '../accounts/user';
import { happenedAt } from '../api/device-clock';
import { idField, instantField } from '../api/fields';
import { Refusal } from '../api/problems';
import { because } from '../api/validation';
import { isInvolved, wasAssigned, type Involvement } from '../issues/involvement';
import type { Act } from '../shipments/act';
import { actsAs } from '../shipments/permissions';
import { isNullIsland } from '../values/geo';

export const newFuelStopSchema = z
  .object({
    shipmentId: idField,
    litres: z.number().min(1).max(1500),
    odometerKm: z.int().min(0).max(9_999_999).nullable().default(null),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    at: instantField.nullish(),
  })
  .refine(({ lat, lng }) => isNil(lat) === isNil(lng), {
    ...because({ key: 'fuel.halfPosition' }),
    path: ['lat'],
  });

export const fuelStopSchema = z.object({
  id: z.guid(),
  shipmentId: z.guid(),
  driverId: z.guid(),
  litres: z.number(),
  odometerKm: z.int().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  receiptUrl: z.string().nullable(),
  at: z.iso.datetime(),
  recordedAt: z.iso.datetime(),
  /** One that isn't synced yet exists only in its phone's queue. */
  synced: z.literal(true),
});

export type NewFuelStop = z.output<typeof newFuelStopSchema>;
export type FuelStop = z.output<typeof fuelStopSchema>;

/** Fuel is the carrier's own business: its office sees every stop, and a driver their own. */
export function maySeeFuelStop(member: Member, shipment: Involvement, driverId: string): boolean {
  return (
    actsAs(['carrierOffice'], member, shipment) ||
    (member.id === driverId && wasAssigned(member, shipment))
  );
}

export function confirmFuelStop(
  shipment: Involvement,
  { lat, lng, at, ...filling }: NewFuelStop & { id: string },
  act: Act,
): FuelStop {
  if (!isInvolved(act.viewer, shipment)) throw new Refusal('not_found');
  if (!wasAssigned(act.viewer, shipment)) throw new Refusal('forbidden');

  const hasFix = !isNil(lat) && !isNil(lng) && !isNullIsland({ lat, lng });
  return {
    ...filling,
    ...(hasFix ? { lat, lng } : { lat: null, lng: null }),
    driverId: act.viewer.id,
    receiptUrl: null,
    at: happenedAt(at, act),
    recordedAt: act.now,
    synced: true,
  };
}
