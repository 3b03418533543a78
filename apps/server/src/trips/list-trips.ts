import {
  isDrivenBy,
  RECENT_TRIP_DAYS,
  redactShipment,
  type Page,
  type Shipment,
} from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { SHIPMENT_COLUMNS, SHIPMENT_JOINS } from '../shipments/shipment-sql';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';

const MAX_OPEN = 50;
const MAX_ENDED = 10;
const ENDED_SEARCHED = 200;
// The app downloads and stores the whole answer, and signatures make ended trips large.
const MAX_CHARACTERS = 300_000;

const latestIn = (status: string): string => `
  select id, updated_at from shipments where driver_id = $3 and status = '${status}'
  order by serial desc limit ${ENDED_SEARCHED}`;

const TRIP_IDS = `
  (select id from shipments where driver_id = $3 and status in ('assigned', 'in_transit')
   order by status = 'assigned', pickup_day, serial limit ${MAX_OPEN})
  union all
  (select id from ((${latestIn('delivered')}) union all (${latestIn('cancelled')})) ended
   where updated_at > $4::timestamptz - interval '${RECENT_TRIP_DAYS} days'
   order by updated_at desc limit ${MAX_ENDED})`;

const TRIPS = `
  select ${SHIPMENT_COLUMNS} from ${VISIBLE_SHIPMENTS} s ${SHIPMENT_JOINS}
  where s.id = any(array(${TRIP_IDS}))
  order by s.status in ('delivered', 'cancelled'), s.updated_at desc`;

export async function listTrips({ db, viewer, now }: MemberContext): Promise<Page<Shipment>> {
  const trips = await db.rows<Shipment>(TRIPS, [...visibleTo(viewer), viewer.id, now]);

  let room = MAX_CHARACTERS;
  const fitting = trips.filter((trip) => {
    room -= JSON.stringify(trip).length;
    return room >= 0 || isDrivenBy(viewer.id, trip);
  });
  return { items: fitting.map((trip) => redactShipment(viewer, trip)), nextCursor: null };
}
