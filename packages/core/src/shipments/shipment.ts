import * as z from 'zod';
import { formatMemberName } from '../accounts/user';
import type { Translate } from '../i18n/translations';
import { issueReportSchema } from '../issues/issue-report';
import { cargoLineSchema, containerSchema, partySchema, SHIPMENT_TYPES } from './booking';
import { stopSchema } from './stop';

export const OPEN_STATUSES = ['requested', 'accepted', 'assigned', 'in_transit'] as const;
export const SHIPMENT_STATUSES = [...OPEN_STATUSES, 'delivered', 'rejected', 'cancelled'] as const;

export const timelineEntrySchema = z.object({
  type: z.enum([
    'booked',
    'accepted',
    'rejected',
    'cancelled',
    'amended',
    'assigned',
    'released',
    'started',
    'arrived',
    'done',
    'proof_added',
    'delivered',
    'abandoned',
  ]),
  /** The shipment's status once this had happened. */
  status: z.enum(SHIPMENT_STATUSES),
  userId: z.guid(),
  at: z.iso.datetime(),
  /** When the server heard of it, which is later than `at` for a driver without signal. */
  recordedAt: z.iso.datetime(),
  stopId: z.guid().optional(),
  amendmentId: z.guid().optional(),
  /** Who was assigned or released, or for whom the office recorded a stop. */
  driverId: z.guid().optional(),
  vehiclePlate: z.string().optional(),
  /** The trailer that the fleet vehicle had when it was assigned. */
  trailerPlate: z.string().optional(),
  reason: z.string().optional(),
});

export const amendmentSchema = z.object({
  id: z.guid(),
  shipmentId: z.guid(),
  userId: z.guid(),
  /** By path, such as `notes` or `stops.1.windowTo`. */
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
  at: z.iso.datetime(),
});

/** The fields that a shipment has in a list as well as on its own. */
export const shipmentHeadSchema = z.object({
  id: z.guid(),
  ref: z.string(),
  type: z.enum(SHIPMENT_TYPES),
  status: z.enum(SHIPMENT_STATUSES),
  version: z.int(),
  customerRef: z.string().nullable(),
  ownerWorkspaceId: z.guid(),
  ownerName: z.string(),
  carrierWorkspaceId: z.guid(),
  carrierName: z.string(),
  driverId: z.guid().nullable(),
  vehiclePlate: z.string().nullable(),
  eta: z.iso.datetime().nullable(),
  createdBy: z.guid(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const shipmentSchema = shipmentHeadSchema.extend({
  vehicleId: z.guid().nullable(),
  shipper: partySchema,
  consignee: partySchema,
  stops: z.array(stopSchema),
  cargo: z.array(cargoLineSchema),
  container: containerSchema
    .extend({ shipmentId: z.guid(), releaseRef: z.string().nullable() })
    .nullable(),
  notes: z.string(),
  timeline: z.array(timelineEntrySchema),
  amendments: z.array(amendmentSchema),
  issues: z.array(issueReportSchema),
  position: z.object({ lat: z.number(), lng: z.number(), at: z.iso.datetime() }).nullable(),
  /** Everyone whom the shipment names by id, but for those who deleted their account. */
  people: z.array(
    z.object({
      id: z.guid(),
      name: z.string(),
      phone: z.string().nullable(),
      workspaceId: z.guid().nullable(),
    }),
  ),
});

export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];
export type TimelineEntry = z.output<typeof timelineEntrySchema>;
export type Amendment = z.output<typeof amendmentSchema>;
export type Shipment = z.output<typeof shipmentSchema>;
export type ContainerTerms = Omit<NonNullable<Shipment['container']>, 'shipmentId'>;

export function getPersonName(
  { people }: Pick<Shipment, 'people'>,
  userId: string,
  t: Translate,
): string {
  return formatMemberName(people.find((person) => person.id === userId)?.name, t);
}
