import type { BookedLoad, ReadyLoad } from '@wayload/core';
import { uniqBy } from 'es-toolkit';
import { rememberPlaces } from '../places/remember-places';
import type { MemberContext } from '../platform/context';
import { bookShipment } from '../shipments/booking';

interface SoughtLoad {
  key: string | null;
  booking: ReadyLoad['booking'] | null;
}

/** A load that was rejected or cancelled stays booked, unless it is now for another carrier. */
export async function findBooked(
  { db, viewer }: MemberContext,
  loads: readonly SoughtLoad[],
): Promise<Map<string | null, BookedLoad>> {
  const booked = await db.rows<BookedLoad>(
    `select key, s.id, s.ref
     from unnest($2::text[], $3::uuid[]) sought (key, carrier_id)
     join imported_loads imported using (key) join shipments s on s.id = imported.shipment_id
     where imported.workspace_id = $1
       and (s.status in ('rejected', 'cancelled') and s.carrier_workspace_id <> carrier_id) is not true`,
    [
      viewer.workspaceId,
      loads.map(({ key }) => key),
      loads.map(({ booking }) => booking?.carrierWorkspaceId),
    ],
  );
  return new Map(booked.map((load) => [load.key, load]));
}

/** Finds, by source key, the loads whose rows were booked under another mapping or other answers. */
export async function findBookedBySource(
  { db, viewer }: MemberContext,
  sourceKeys: readonly string[],
): Promise<Map<string, BookedLoad>> {
  const booked = await db.rows<BookedLoad & { sourceKey: string }>(
    `select source_key as "sourceKey", key, s.id, s.ref
     from unnest($2::text[]) sought (source_key)
     join imported_loads imported using (source_key) join shipments s on s.id = imported.shipment_id
     where imported.workspace_id = $1 and s.status not in ('rejected', 'cancelled')`,
    [viewer.workspaceId, sourceKeys],
  );
  return new Map(booked.map(({ sourceKey, ...load }) => [sourceKey, load]));
}

/** By customer reference, an open shipment from an earlier import that no row stands for now. */
export async function findSuperseded(
  { db, viewer }: MemberContext,
  customerRefs: readonly string[],
  unchanged: Iterable<BookedLoad>,
): Promise<Map<string, string>> {
  const shipments = await db.rows<{ customerRef: string; ref: string }>(
    `select imported.customer_ref as "customerRef", max(s.ref) as ref
     from imported_loads imported join shipments s on s.id = imported.shipment_id
     where imported.workspace_id = $1 and imported.customer_ref = any($2)
       and not exists (select from unnest($3::uuid[]) unchanged (id) where unchanged.id = s.id)
       and s.status not in ('rejected', 'cancelled', 'delivered')
     group by imported.customer_ref`,
    [viewer.workspaceId, customerRefs, Array.from(unchanged, ({ id }) => id)],
  );
  return new Map(shipments.map(({ customerRef, ref }) => [customerRef, ref]));
}

/** Books all of these loads or none. A repeat answers with the same shipments. */
export function bookLoads(caller: MemberContext, sent: ReadyLoad[]): Promise<BookedLoad[]> {
  const loads = uniqBy(sent, ({ key }) => key);
  return caller.db.transaction(async (db) => {
    const context = { ...caller, db };
    // Colleagues who confirm at once take turns, so the second sees what the first has booked.
    const [, booked] = await Promise.all([
      db.rows(`select pg_advisory_xact_lock(hashtextextended('import ' || $1::text, 0))`, [
        context.viewer.workspaceId,
      ]),
      findBooked(context, loads),
    ]);

    // All places first: locked load by load, they could deadlock with a booking from the form.
    await rememberPlaces(
      context,
      loads.flatMap(({ key, booking }) => (booked.has(key) ? [] : booking.stops)),
    );
    return Promise.all(loads.map(async (load) => booked.get(load.key) ?? bookLoad(context, load)));
  });
}

async function bookLoad(
  context: MemberContext,
  { key, sourceKey, booking }: ReadyLoad,
): Promise<BookedLoad> {
  const { id, ref } = await bookShipment(context, booking);
  await context.db.rows(
    `insert into imported_loads (workspace_id, key, shipment_id, customer_ref, source_key)
     values ($1, $2, $3, $4, $5)
     on conflict (workspace_id, key)
     do update set shipment_id = excluded.shipment_id, source_key = excluded.source_key`,
    [context.viewer.workspaceId, key, id, booking.customerRef, sourceKey],
  );
  return { key, id, ref };
}
