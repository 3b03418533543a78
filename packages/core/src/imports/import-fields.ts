import type { Translate } from '../i18n/translations';
import { STOP_KINDS } from '../shipments/booking';
import type { Stop } from '../shipments/stop';

export const STOP_PARTS = [
  'siteName',
  'address',
  'town',
  'position',
  'lat',
  'lng',
  'day',
  'windowFrom',
  'windowTo',
  'contactName',
  'contactPhone',
  'gateRef',
] as const;

export const PARTY_FIELDS = [
  'carrier',
  'shipper',
  'shipperAddress',
  'shipperContact',
  'consignee',
  'consigneeAddress',
  'consigneeContact',
] as const;

export const CARGO_FIELDS = ['description', 'pieces', 'pallets', 'weightKg'] as const;

export const CONTAINER_FIELDS = [
  'containerType',
  'containerNo',
  'sealNo',
  'grossKg',
  'terminal',
  'releaseRef',
  'returnDepot',
] as const;

export type StopPart = (typeof STOP_PARTS)[number];
export type StopField = `${Stop['kind']}.${StopPart}`;

export const STOP_FIELDS_BY_KIND: Record<Stop['kind'], readonly StopField[]> = {
  pickup: STOP_PARTS.map((part) => `pickup.${part}` as const),
  delivery: STOP_PARTS.map((part) => `delivery.${part}` as const),
};

export const STOP_FIELDS = STOP_KINDS.flatMap((kind) => STOP_FIELDS_BY_KIND[kind]);

/** Everything that a column can stand for. */
export const IMPORT_FIELDS = [
  'load',
  'customerRef',
  ...PARTY_FIELDS,
  ...STOP_FIELDS,
  ...CARGO_FIELDS,
  ...CONTAINER_FIELDS,
  'notes',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** A field's name on screen and in the template. */
export function headingOf(field: ImportField, t: Translate): string {
  return t(`importing.field.${field}`);
}

const NEEDED: [field: ImportField, ...substitutes: ImportField[]][] = [
  ['pickup.siteName', 'pickup.address'],
  ['pickup.windowFrom', 'pickup.day'],
  ['delivery.siteName', 'delivery.address'],
  ['delivery.windowFrom', 'delivery.day'],
  ['description'],
  ['pieces'],
  ['weightKg'],
];

/** The fields without which no row at all could be booked. */
export function missingAmong(matched: readonly (ImportField | null)[]): ImportField[] {
  return NEEDED.filter((fields) => !fields.some((field) => matched.includes(field))).map(
    ([field]) => field,
  );
}
