import { invariant, pick } from 'es-toolkit';
import * as z from 'zod';
import { foldText } from '../values/fold-text';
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
  return {
    origin: routeEnd(stops[0]),
    destination: routeEnd(stops.at(-1)),
    stopCount: stops.length,
    weightKg: totalWeightKg(cargo),
    container: container && pick(container, ['containerType', 'containerNo']),
    exception: exceptionOf(stops),
  };
}

export function summaryOf(shipment: Shipment): ShipmentSummary {
  return { ...shipment, digest: digestOf(shipment) };
}

/** An abandoned trip ends as `delivered`, but nobody should read that it was. */
export function shownStatusOf({
  status,
  digest,
}: Pick<ShipmentSummary, 'status' | 'digest'>): ShipmentStatus | 'not_carried_out' {
  return digest.exception === 'not_carried_out' ? digest.exception : status;
}

/** Plates and references are typed with and without gaps, so a search ignores them. */
const searchable = (text: string): string => foldText(text).replace(/[\s\-./_%\\]/g, '');

export function searchTextOf(shipment: Shipment): string {
  const { ref, customerRef, shipper, consignee, vehiclePlate, container, stops } = shipment;
  const names = [shipper.name, consignee.name, shipment.ownerName, shipment.carrierName];
  const sites = stops.flatMap((stop) => [stop.siteName, townOf(stop)]);
  const texts = [ref, customerRef, vehiclePlate, container?.containerNo, ...names, ...sites];
  return [...new Set(texts.flatMap((text) => (text ? searchable(text) : [])))].join(' ');
}

/** A shipment matches when its search text holds every one of these. */
export function searchTermsOf(query: string): string[] {
  return query.split(/\s+/).map(searchable).filter(Boolean);
}
