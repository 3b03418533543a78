import { actsAs, overlaps, Refusal, summaryOf, type CrewAdvice, type Duty } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { findShipment } from '../shipments/read-shipment';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';
import { dutiesIn } from './duty-sql';

const MAX_DUTIES = 5000;

const OTHER_DUTIES = `${dutiesIn(VISIBLE_SHIPMENTS)}
  and s.id <> $3 order by s.pickup_day limit ${MAX_DUTIES}`;

// Loads aren't driven in the order of their booking, so a few of each status are compared.
const LAST_VEHICLES = `
  select driver.id as "driverId", coalesce(v.plate, trip.vehicle_plate) as plate
  from users driver
  cross join lateral (
    select recent.* from unnest('{assigned,in_transit,delivered}'::text[]) as wanted (status),
    lateral (
      select vehicle_id, vehicle_plate, updated_at from shipments s
      where s.driver_id = driver.id and s.status = wanted.status and s.carrier_workspace_id = $1
      order by s.serial desc limit 3
    ) recent
    order by updated_at desc limit 1
  ) trip
  left join vehicles v on v.id = trip.vehicle_id
  where driver.workspace_id = $1 and v.removed_at is null`;

export async function readCrewAdvice(context: MemberContext, id: string): Promise<CrewAdvice> {
  const { db, viewer, now } = context;
  const load = summaryOf(await findShipment(context, id));
  if (!actsAs(['dispatcher'], viewer, load)) throw new Refusal('forbidden');

  const [lastVehicles, duties] = await Promise.all([
    db.rows<CrewAdvice['lastVehicles'][number]>(LAST_VEHICLES, [viewer.workspaceId]),
    db.rows<Duty>(OTHER_DUTIES, [...visibleTo(viewer), id]),
  ]);
  return { lastVehicles, overlapping: duties.filter((duty) => overlaps(load, duty, now)) };
}
