import { invariant, pick } from 'es-toolkit';
import * as z from 'zod';
import { minutesLate } from '../tracking/windows';
import { CONTAINER_TYPES, totalWeightKg } from './booking';
import { shipmentHeadSchema, type Shipment, type ShipmentStatus } from './shipment';
import { exceptionOf, STOP_EXCEPTIONS, townOf, type Stop } from './stop';

const routeEndSchema = z.object({
  town: z.string(),
  windowFrom: z.iso.datetime(),
  windowTo: z.iso.datetime(),
  timeZone: z.string(),
});

/** What a list shows of the stops and the cargo. It is stored, so that lists need neither. */
const digestSchema = z.object({
  origin: routeEndSchema,
  destination: routeEndSchema,
  stopCount: z.int(),
  /** Stops may be taken in any order, so this need not be the destination's. */
  lastDoneAt: z.iso.datetime().nullable(),
  weightKg: z.number(),
  container: z
    .object({ containerType: z.enum(CONTAINER_TYPES), containerNo: z.string() })
    .nullable(),
  exception: z.enum(STOP_EXCEPTIONS).nullable(),
});

export const shipmentSummarySchema = shipmentHeadSchema.extend({ digest: digestSchema });

export type Digest = z.output<typeof digestSchema>;
export type ShipmentSummary = z.output<typeof shipmentSummarySchema>;

function routeEnd(stop: Stop | undefined): Digest['origin'] {
  invariant(stop, 'A shipment has at least two stops');
  return { town: townOf(stop), ...pick(stop, ['windowFrom', 'windowTo', 'timeZone']) };
}

export function digestOf({
  stops,
  cargo,
  container,
}: Pick<Shipment, 'stops' | 'cargo' | 'container'>): Digest {
  const doneTimes = stops.flatMap(({ doneAt }) => doneAt ?? []).sort();
  return {
    origin: routeEnd(stops[0]),
    destination: routeEnd(stops.at(-1)),
    stopCount: stops.length,
    lastDoneAt: doneTimes.at(-1) ?? null,
    weightKg: totalWeightKg(cargo),
    container: container && pick(container, ['containerType', 'containerNo']),
    exception: exceptionOf(stops),
  };
}

export function summaryOf(shipment: Shipment): ShipmentSummary {
  return { ...shipment, digest: digestOf(shipment) };
}

export function formatRoute({ origin, destination }: Digest): string {
  return `${origin.town} → ${destination.town}`;
}

/** An abandoned trip ends as `delivered`, but nobody should read that it was. */
export function shownStatusOf({
  status,
  digest,
}: Pick<ShipmentSummary, 'status' | 'digest'>): ShipmentStatus | 'not_carried_out' {
  return digest.exception === 'not_carried_out' ? digest.exception : status;
}

/** An ETA that has passed says nothing of how late the truck will be. */
export function delayOf(eta: string, windowTo: string, now: string): number | 'overdue' {
  // A truck at the gate has its last position's time as its ETA, which is always just past.
  return minutesLate(now, eta) >= 5 ? 'overdue' : minutesLate(eta, windowTo);
}
