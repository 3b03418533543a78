import { round, sumBy } from 'es-toolkit';
import * as z from 'zod';
import {
  idField,
  instantField,
  listField,
  noteField,
  optionalText,
  requiredText,
} from '../api/fields';
import { because } from '../api/validation';
import { readContainerNumber } from '../values/container-number';
import { isNullIsland, type Coordinates } from '../values/geo';

export const SHIPMENT_TYPES = ['road', 'container'] as const;
export const STOP_KINDS = ['pickup', 'delivery'] as const;
export const CONTAINER_TYPES = ['20GP', '40GP', '40HC', '45HC', 'reefer'] as const;

export const MAX_WEIGHT_KG = 44_000;
export const MAX_STOPS = 50;
export const MAX_CARGO_LINES = 100;

const weightField = z.number().positive().max(MAX_WEIGHT_KG);

export function totalWeightKg(cargo: readonly { weightKg: number }[]): number {
  return round(
    sumBy(cargo, (line) => line.weightKg),
    6,
  );
}

export const partySchema = z.object({
  name: requiredText,
  address: optionalText,
  contact: optionalText,
});

export const cargoLineSchema = z.object({
  description: requiredText,
  pieces: z.int().min(1).max(1_000_000),
  weightKg: weightField,
  pallets: z.int().min(0).max(1000).nullable().default(null),
});

export const containerSchema = z.object({
  containerType: z.enum(CONTAINER_TYPES),
  containerNo: requiredText.transform((typed, context) => {
    const reading = readContainerNumber(typed);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', ...because(reading.flaw) });
    return z.NEVER;
  }),
  sealNo: optionalText,
  grossKg: weightField,
  terminal: requiredText,
  releaseRef: requiredText,
  returnDepot: requiredText,
});

/** Where a stop is and whom to ask for there: the part of it that outlives one booking. */
export const siteSchema = z.object({
  siteName: optionalText,
  address: requiredText,
  town: optionalText,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** The position is a pin on a map without roads, so it may be off by a kilometre. */
  approximate: z.boolean().default(false),
  contactName: optionalText,
  contactPhone: optionalText,
});

export const onRealPosition = z.refine<Coordinates>((position) => !isNullIsland(position), {
  ...because({ key: 'fields.zeroPosition' }),
  path: ['lat'],
});

const windowSchema = z.object({ windowFrom: instantField, windowTo: instantField });

export const stopTermsSchema = z.object({
  kind: z.enum(STOP_KINDS),
  ...siteSchema.shape,
  ...windowSchema.shape,
  gateRef: optionalText,
});

const bookedStopSchema = stopTermsSchema
  .extend({ id: idField.optional() })
  .refine((stop) => stop.windowFrom < stop.windowTo, {
    ...because({ key: 'fields.windowOrder' }),
    path: ['windowTo'],
    when: ({ value, issues }) => issues.length === 0 || windowSchema.safeParse(value).success,
  })
  .check(onRealPosition);

const stopsSchema = listField(bookedStopSchema, { min: 0, max: MAX_STOPS }).refine(
  (stops) => stops[0]?.kind === 'pickup' && stops.at(-1)?.kind === 'delivery',
  because({ key: 'fields.stopOrder' }),
);

const cargoSchema = listField(cargoLineSchema, { max: MAX_CARGO_LINES }).refine(
  (cargo) => totalWeightKg(cargo) <= MAX_WEIGHT_KG,
  because({ key: 'fields.totalWeight', values: { limit: MAX_WEIGHT_KG } }),
);

export const bookingSchema = z
  .object({
    type: z.enum(SHIPMENT_TYPES),
    carrierWorkspaceId: idField,
    customerRef: optionalText,
    shipper: partySchema,
    consignee: partySchema,
    stops: stopsSchema,
    cargo: cargoSchema,
    container: containerSchema.nullable().default(null),
    notes: noteField,
  })
  .refine(({ type, container }) => (type === 'container') === (container !== null), {
    ...because({ key: 'fields.containerMismatch' }),
    path: ['container'],
  })
  .refine(({ container, cargo }) => !container || container.grossKg >= totalWeightKg(cargo), {
    ...because({ key: 'fields.grossBelowCargo' }),
    path: ['container', 'grossKg'],
  });

export const versionField = z.int().min(0);

export const amendedBookingSchema = bookingSchema.safeExtend({ version: versionField });

export type BookingInput = z.input<typeof bookingSchema>;
export type Booking = z.output<typeof bookingSchema>;
export type AmendedBooking = z.output<typeof amendedBookingSchema>;
export type BookedStop = z.output<typeof bookedStopSchema>;
export type Site = z.output<typeof siteSchema>;
export type Party = z.output<typeof partySchema>;
export type CargoLine = z.output<typeof cargoLineSchema>;
export type ShipmentType = (typeof SHIPMENT_TYPES)[number];
export type ContainerType = (typeof CONTAINER_TYPES)[number];
