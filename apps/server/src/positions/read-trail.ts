import {
  MAX_TRAIL_POINTS,
  pageQuerySchema,
  pingAsSeenBy,
  positionPingOf,
  thinTrail,
  trailBeginsAt,
  type Page,
  type PageQuery,
  type PositionPing,
} from '@wayload/core';
import type { MemberContext } from '../platform/context';
import type { Database } from '../platform/database';
import { toPage } from '../platform/paging';
import { findShipment } from '../shipments/read-shipment';

type StoredPing = Omit<PositionPing, 'id' | 'shipmentId'>;

const PINGS = `
  select driver_id as "driverId", lat, lng, speed_kmh as "speedKmh", at
  from pings where shipment_id = $1`;

/** Hops along the index in even steps of time, so the cost doesn't grow with the trail. */
const SAMPLE = `
  with recursive oldest as (${PINGS} and at >= $2 order by at limit 1),
  newest as (${PINGS} and at >= $2 order by at desc limit 1),
  hop as (select (newest.at - oldest.at) / $3 as length from oldest, newest),
  sample as (
    select * from oldest
    union all
    select onward.* from sample, lateral (
      ${PINGS} and at > sample.at + (select length from hop) order by at limit 1
    ) onward
  )
  select * from sample union select * from newest order by at`;

const SAMPLE_SIZE = 4 * MAX_TRAIL_POINTS;

export async function readTrail(
  context: MemberContext,
  id: string,
  query: Partial<PageQuery>,
): Promise<Page<PositionPing>> {
  const { db, viewer } = context;
  const shipment = await findShipment(context, id);
  const from = trailBeginsAt(viewer, shipment);
  if (!from) return { items: [], nextCursor: null };

  const { items, nextCursor } = await (query.cursor || query.limit
    ? pageOfPings(db, id, from, pageQuerySchema.parse(query))
    : thinnedTrail(db, id, from));
  return {
    items: items.map((ping) => pingAsSeenBy(viewer, shipment, positionPingOf(id, ping))),
    nextCursor,
  };
}

async function thinnedTrail(db: Database, id: string, from: string): Promise<Page<StoredPing>> {
  const sample = await db.rows<StoredPing>(SAMPLE, [id, from, SAMPLE_SIZE]);
  return { items: thinTrail(sample, MAX_TRAIL_POINTS), nextCursor: null };
}

const LAST_CURSOR = Date.UTC(9999);

/** A ping's serial number is its time in milliseconds. */
async function pageOfPings(
  db: Database,
  id: string,
  from: string,
  query: PageQuery,
): Promise<Page<StoredPing>> {
  const after = new Date(Math.min(Number(query.cursor ?? 0), LAST_CURSOR));
  const pings = await db.rows<StoredPing>(
    `${PINGS} and at >= $2 and at > $3 order by at limit $4`,
    [id, from, after, query.limit + 1],
  );
  return toPage(
    pings.map((ping) => ({ ...ping, serial: Date.parse(ping.at) })),
    query,
  );
}
