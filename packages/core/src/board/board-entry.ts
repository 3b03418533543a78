import * as z from 'zod';
import { ISSUE_CATEGORIES } from '../issues/issue-report';
import type { PositionEvent } from '../positions/position-event';
import { CONTAINER_TYPES } from '../shipments/booking';
import { shipmentSchema } from '../shipments/shipment';

/** Maximum entries per open status. Closed shipments with an unresolved issue form one more group. */
export const BOARD_LIMIT_PER_STATUS = 1500;

/** Maximum `ids` per request, which keeps the URL under 2 KB. */
export const MAX_BOARD_IDS = 50;

/** The subset of a shipment from which its concerns and its row are computed. */
export const boardEntrySchema = shipmentSchema
  .pick({
    id: true,
    ref: true,
    status: true,
    version: true,
    ownerWorkspaceId: true,
    carrierWorkspaceId: true,
    driverId: true,
    vehiclePlate: true,
    createdAt: true,
    position: true,
  })
  .extend({
    /** The viewer's counterparty. Null if the owner is also the carrier. */
    partnerName: z.string().nullable(),
    origin: z.string(),
    destination: z.string(),
    pickupFrom: z.iso.datetime(),
    pickupTo: z.iso.datetime(),
    weightKg: z.number(),
    containerType: z.enum(CONTAINER_TYPES).nullable(),
    abandoned: z.boolean(),
    searchText: z.string(),
    /** Null unless the viewer's workspace is the carrier. */
    driverPhone: z.string().nullable(),
    startedAt: z.iso.datetime().nullable(),
    /** Empty unless `status` is `in_transit`. */
    pendingStops: z.array(
      z.object({ id: z.guid(), windowTo: z.iso.datetime(), eta: z.iso.datetime().nullable() }),
    ),
    /** Field paths amended since the carrier last accepted or assigned the shipment. */
    amendedPaths: z.array(z.string()),
    /** Categories of the unresolved issues, newest first. */
    openIssues: z.array(z.enum(ISSUE_CATEGORIES)),
  });

export const boardSchema = z.object({
  entries: z.array(boardEntrySchema),
  /** True if any status exceeds `BOARD_LIMIT_PER_STATUS`. */
  truncated: z.boolean(),
});

export type BoardEntry = z.output<typeof boardEntrySchema>;
export type Board = z.output<typeof boardSchema>;

/** Returns `entry` unchanged if `event` is stale or the trip is not in transit. */
export function applyPositionEvent(
  entry: BoardEntry,
  event: PositionEvent | undefined,
): BoardEntry {
  if (!event || entry.status !== 'in_transit' || !hasNewerPosition(event, entry)) return entry;

  const { position, stopEtas } = event;
  const pendingStops = entry.pendingStops.map((stop) => ({
    ...stop,
    eta: stopEtas[stop.id] ?? null,
  }));
  return { ...entry, position, pendingStops };
}

type PositionHolder = Pick<BoardEntry, 'position'>;

export function hasNewerPosition(
  candidate: PositionHolder,
  current: PositionHolder | undefined,
): boolean {
  return (candidate.position?.at ?? '') > (current?.position?.at ?? '');
}
