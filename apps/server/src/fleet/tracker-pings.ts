import { found, type Ping, type TrackerReceipt } from '@wayload/core';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import { hashOf } from '../accounts/hash-of';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { recordPings } from '../positions/record-pings';

/**
 * A tracker sends a refused position again for ever, and nothing newer. So only an unknown address
 * is refused, which also keeps its positions until someone enters the right one.
 */
export async function recordTrackerPing(
  context: Context,
  secret: string,
  ping: Ping | undefined,
): Promise<TrackerReceipt> {
  const contact = { secretHash: hashOf(secret), takenAt: ping?.at, heardAt: context.now };
  const shipmentIds = found(await runningTripsIn(context.db).load(contact));
  if (!ping) return { dropped: 'unreadable' };

  const reasons = await Promise.all(
    shipmentIds.map(async (shipmentId) => {
      const receipt = await recordPings(context, { shipmentId, driver: null, pings: [ping] });
      return receipt?.dropped[0]?.reason ?? null;
    }),
  );
  return { dropped: reasons.includes(null) ? null : (reasons[0] ?? 'outside_trip') };
}

interface Contact {
  secretHash: string;
  takenAt: string | undefined;
  heardAt: string;
}

// A relief truck may send positions from before it took over. Only such late ones read the timeline.
const WAS_ON_THE_TRIP = `(
  s.updated_at <= contact.taken_at or plate_key(s.vehicle_plate) = (
    select plate_key(vehicle_plate) from timeline_entries
    where shipment_id = s.id and type = 'assigned' and at <= contact.taken_at
    order by serial desc limit 1
  ))`;

const NOTE_CONTACTS = `
  with heard as (
    update vehicles set tracker_heard_at = $3 where id = any(array(
      select id from vehicles
      where tracker_secret_hash = any($1)
        and coalesce(tracker_heard_at < $3::timestamptz - interval '50 seconds', true)
      for no key update skip locked
    ))
  )
  select (
    select array(
      select s.id from shipments s
      where s.vehicle_id = v.id and s.status = 'in_transit' and ${WAS_ON_THE_TRIP}
    )
    from vehicles v where v.tracker_secret_hash = contact.secret_hash
  ) as "shipmentIds"
  from unnest($1::text[], $2::timestamptz[]) with ordinality as contact (secret_hash, taken_at, place)
  order by place`;

/** Trackers that call together share one statement. Nothing is cached, so revoking acts at once. */
const runningTripsIn = memoize(
  (db: Database) =>
    new DataLoader((contacts: readonly Contact[]) => noteContacts(db, contacts), {
      cache: false,
      batchScheduleFn: setImmediate,
    }),
);

/** For each contact, its vehicle's running trips, or null if no vehicle has that secret. */
async function noteContacts(
  db: Database,
  contacts: readonly Contact[],
): Promise<(string[] | null)[]> {
  const rows = await db.rows<{ shipmentIds: string[] | null }>(NOTE_CONTACTS, [
    contacts.map(({ secretHash }) => secretHash),
    contacts.map(({ takenAt }) => takenAt),
    contacts.at(-1)?.heardAt,
  ]);
  return rows.map(({ shipmentIds }) => shipmentIds);
}
