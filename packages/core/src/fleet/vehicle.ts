import * as z from 'zod';
import { optionalText } from '../api/fields';
import { because } from '../api/validation';
import { plateField, plateKeyOf } from '../shipments/dispatch';
import { dutySchema, type AssignedVehicle } from './duty';

export const vehicleTermsSchema = z.object({
  plate: plateField.refine((plate) => plateKeyOf(plate) !== '', because({ key: 'fields.invalid' })),
  trailerPlate: optionalText.pipe(plateField.nullable()),
});

export const vehicleSchema = z.object({
  id: z.guid(),
  plate: z.string(),
  trailerPlate: z.string().nullable(),
  /** Null while the vehicle has no tracker address. */
  tracker: z.object({ heardAt: z.iso.datetime().nullable() }).nullable(),
  /** The trip that it is on, or else its next one. */
  duty: dutySchema.nullable(),
});

export type VehicleTerms = z.output<typeof vehicleTermsSchema>;
export type FleetVehicle = z.output<typeof vehicleSchema>;

export function vehicleWithPlate(
  fleet: readonly FleetVehicle[],
  typed: string,
): FleetVehicle | undefined {
  const key = plateKeyOf(typed);
  return fleet.find(({ plate }) => plateKeyOf(plate) === key);
}

/** The fleet's vehicle with that plate, or else the plate alone, as of a hired truck. */
export function vehicleFor(fleet: readonly FleetVehicle[], typed: string): AssignedVehicle {
  const vehicle = vehicleWithPlate(fleet, typed);
  return { vehicleId: vehicle?.id ?? null, vehiclePlate: vehicle?.plate ?? typed };
}

export function searchFleet(fleet: readonly FleetVehicle[], typed: string): FleetVehicle[] {
  const key = plateKeyOf(typed);
  return fleet.filter(({ plate, trailerPlate }) =>
    [plate, trailerPlate].some((each) => each && plateKeyOf(each).includes(key)),
  );
}
