import * as z from 'zod';
import type { Member } from '../accounts/user';
import { listField } from '../api/fields';
import { actsAs, hasRight, type ShipmentSides } from '../shipments/permissions';
import type { Shipment } from '../shipments/shipment';
import type { Ping } from '../tracking/ping';
import { PING_REJECTIONS, type FilteredPings } from '../tracking/ping-filter';
import { thinTrail } from '../tracking/trail';

export const MAX_PINGS_PER_BATCH = 1000;
export const MAX_TRAIL_POINTS = 400;
export const POSITIONS_KEPT_DAYS = 90;

/** Only the form is checked here. A fix that can't be true is dropped later, without its batch. */
const pingSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** Receivers report an unknown speed as a negative one. */
  speedKmh: z
    .number()
    .nullish()
    .overwrite((speed) => (speed && speed < 0 ? null : speed)),
  at: z.iso.datetime({ offset: true, abort: true }).overwrite((at) => new Date(at).toISOString()),
});

export const pingBatchSchema = z.object({
  pings: listField(pingSchema, { max: MAX_PINGS_PER_BATCH }),
});

export const pingReceiptSchema = z.object({
  dropped: z.array(z.object({ at: z.iso.datetime(), reason: z.enum(PING_REJECTIONS) })),
});

export const positionPingSchema = z.object({
  /** Unique within its shipment. */
  id: z.string(),
  shipmentId: z.guid(),
  /** Null when the truck's own tracker sent it. */
  driverId: z.guid().nullable(),
  lat: z.number(),
  lng: z.number(),
  speedKmh: z.number().nullable(),
  at: z.iso.datetime(),
});

export type PingReceipt = z.output<typeof pingReceiptSchema>;
export type PositionPing = z.output<typeof positionPingSchema>;

export function receiptFor({ rejected }: Pick<FilteredPings, 'rejected'>): PingReceipt {
  return { dropped: rejected.map(({ ping, reason }) => ({ at: ping.at, reason })) };
}

export function positionPingOf(
  shipmentId: string,
  { lat, lng, at, speedKmh = null, driverId = null }: Ping & { driverId?: string | null },
): PositionPing {
  return { id: String(Date.parse(at)), shipmentId, driverId, lat, lng, speedKmh, at };
}

/** The trail with the truck's position at its end. Left to grow, it is thinned now and then. */
export function extendTrail(
  trail: PositionPing[],
  shipmentId: string,
  position: Ping | null,
): PositionPing[] {
  if (!position || position.at <= (trail.at(-1)?.at ?? '')) return trail;
  const extended = [...trail, positionPingOf(shipmentId, position)];
  return extended.length > 2 * MAX_TRAIL_POINTS ? thinTrail(extended, MAX_TRAIL_POINTS) : extended;
}

/** Where the truck came from is the carrier's business. Null while the viewer has no trail. */
export function trailBeginsAt(viewer: Member, shipment: Shipment): string | null {
  const beginnings = hasRight('seeVehicleData', viewer, shipment)
    ? shipment.timeline.flatMap(({ type, at }) => (type === 'started' ? at : []))
    : shipment.stops.flatMap(({ kind, arrivedAt }) => (kind === 'pickup' && arrivedAt) || []);
  return beginnings.sort()[0] ?? null;
}

export function pingAsSeenBy(
  viewer: Member,
  shipment: ShipmentSides,
  ping: PositionPing,
): PositionPing {
  const seesSpeed = ping.driverId === viewer.id || actsAs(['carrierOffice'], viewer, shipment);
  return seesSpeed ? ping : { ...ping, speedKmh: null };
}
