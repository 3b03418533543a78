import * as z from 'zod';
import { idField, requiredText } from '../api/fields';
import { withEntry, type Act } from './act';
import { versionField } from './booking';
import { statusAfter } from './lifecycle';
import type { Shipment, TimelineEntry } from './shipment';
import type { Stop } from './stop';

export const decisionSchema = z.object({ version: versionField });
export const reasonedDecisionSchema = decisionSchema.extend({ reason: requiredText });

export const plateField = requiredText.overwrite((plate) =>
  plate.normalize().toUpperCase().replace(/\s+/g, ' ').replace(/[‐-―]/g, '-'),
);

/** A plate however it is spaced, as the database's `plate_key` has it. */
export function plateKeyOf(plate: string): string {
  return plateField.safeParse(plate).data?.replace(/[ .-]/g, '') ?? '';
}

export const assignmentSchema = decisionSchema.extend({
  driverId: idField,
  vehiclePlate: plateField,
  vehicleId: idField.nullable().default(null),
});

type Decision = z.output<typeof decisionSchema>;
type ReasonedDecision = z.output<typeof reasonedDecisionSchema>;
export type Assignment = z.output<typeof assignmentSchema>;

export const UNMANNED = { driverId: null, vehicleId: null, vehiclePlate: null } as const;

export function accept(shipment: Shipment, { version }: Decision, act: Act): Shipment {
  const status = statusAfter('accept', act.viewer, shipment, version);
  return withEntry(shipment, { type: 'accepted', status }, act);
}

export function reject(
  shipment: Shipment,
  { version, reason }: ReasonedDecision,
  act: Act,
): Shipment {
  const status = statusAfter('reject', act.viewer, shipment, version);
  return withEntry(shipment, { type: 'rejected', status, reason }, act);
}

/** The driver stays on a cancelled load, so that they can still see that it was cancelled. */
export function cancel(
  shipment: Shipment,
  { version, reason }: ReasonedDecision,
  act: Act,
): Shipment {
  const status = statusAfter('cancel', act.viewer, shipment, version);
  return withEntry(shipment, { type: 'cancelled', status, reason }, act);
}

export function assign(
  shipment: Shipment,
  { version, trailerPlate, ...crew }: Assignment & Pick<TimelineEntry, 'trailerPlate'>,
  act: Act,
): Shipment {
  const status = statusAfter('assign', act.viewer, shipment, version);
  const { driverId, vehiclePlate, vehicleId } = crew;
  const unchanged =
    driverId === shipment.driverId &&
    vehiclePlate === shipment.vehiclePlate &&
    vehicleId === shipment.vehicleId &&
    trailerPlate === getTrailerPlate(shipment);
  if (unchanged) return shipment;

  return withEntry(
    { ...shipment, ...crew },
    { type: 'assigned', status, driverId, vehiclePlate, trailerPlate },
    act,
  );
}

/** Returns the trailer of the latest assignment, unless its vehicle has since been released. */
export function getTrailerPlate({ vehiclePlate, timeline }: Shipment): string | undefined {
  if (!vehiclePlate) return undefined;
  return timeline.filter(({ type }) => type === 'assigned').at(-1)?.trailerPlate;
}

/** For a driver who leaves the company. A running trip keeps its truck and awaits a handover. */
export function releaseDriver(shipment: Shipment, act: Act): Shipment {
  const released = { type: 'released', driverId: shipment.driverId ?? undefined } as const;
  switch (shipment.status) {
    case 'assigned':
      return withEntry({ ...shipment, ...UNMANNED }, { ...released, status: 'accepted' }, act);
    case 'in_transit':
      return withEntry({ ...shipment, driverId: null }, { ...released, status: 'in_transit' }, act);
    default:
      return shipment;
  }
}

/** Ends a failed trip by closing the stops that are left as not carried out. */
export function abandon(
  shipment: Shipment,
  { version, reason }: ReasonedDecision,
  act: Act,
): Shipment {
  const status = statusAfter('abandon', act.viewer, shipment, version);
  const stops = shipment.stops.map((stop): Stop =>
    stop.status === 'done'
      ? stop
      : { ...stop, status: 'done', doneAt: act.now, outcome: 'not_carried_out' },
  );
  return withEntry({ ...shipment, stops }, { type: 'abandoned', status, reason }, act);
}
