import { randomBytes } from 'node:crypto';
import {
  fleetEndpoints,
  found,
  pathTo,
  type FleetVehicle,
  type Page,
  type PageQuery,
  type VehicleTerms,
} from '@wayload/core';
import { hashOf } from '../accounts/hash-of';
import { announce } from '../platform/announce';
import { mapConstraintViolation } from '../platform/constraint-violation';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { dutiesIn } from './duty-sql';

// A truck is just as busy when its plate was typed.
const NEXT_DUTY = `${dutiesIn('shipments')}
  and s.vehicle_plate is not null
  and (s.vehicle_id = v.id or plate_key(s.vehicle_plate) = plate_key(v.plate))
  order by s.status = 'in_transit' desc, s.digest #>> '{origin,windowFrom}' limit 1`;

const VEHICLE_COLUMNS = `
  v.id, v.plate, v.trailer_plate as "trailerPlate",
  case when v.tracker_secret_hash is not null
    then json_build_object('heardAt', iso(v.tracker_heard_at))
  end as tracker,
  (select to_json(duty) from (${NEXT_DUTY}) duty) as duty`;

const IN_FLEET = 'v.workspace_id = $1 and v.removed_at is null';

export async function listFleet(
  { db, viewer }: MemberContext,
  query: PageQuery,
): Promise<Page<FleetVehicle>> {
  const rows = await db.rows<Numbered<FleetVehicle>>(
    `select v.serial, ${VEHICLE_COLUMNS} from vehicles v
     where ${IN_FLEET} and v.serial < $2 order by v.serial desc limit $3`,
    [viewer.workspaceId, ...pageBounds(query)],
  );
  return toPage(rows, query);
}

export async function readVehicle(
  { db, viewer }: MemberContext,
  id: string,
): Promise<FleetVehicle> {
  return found(
    await db.row<FleetVehicle>(
      `select ${VEHICLE_COLUMNS} from vehicles v where ${IN_FLEET} and v.id = $2`,
      [viewer.workspaceId, id],
    ),
  );
}

export function addVehicle(context: MemberContext, terms: VehicleTerms): Promise<FleetVehicle> {
  return changeFleet(
    context,
    'insert into vehicles as v (workspace_id, plate, trailer_plate) values ($1, $2, $3)',
    [terms.plate, terms.trailerPlate],
  );
}

const setting = (columns: string): string =>
  `update vehicles v set ${columns} where ${IN_FLEET} and v.id = $2`;

const SET_TERMS = setting('plate = $3, trailer_plate = $4');
const SET_REMOVED = setting('removed_at = $3, tracker_secret_hash = null');
const SET_SECRET = setting('tracker_secret_hash = $3, tracker_heard_at = null');

export function editVehicle(
  context: MemberContext,
  id: string,
  terms: VehicleTerms,
): Promise<FleetVehicle> {
  return changeFleet(context, SET_TERMS, [id, terms.plate, terms.trailerPlate]);
}

export function removeVehicle(context: MemberContext, id: string): Promise<FleetVehicle> {
  return changeFleet(context, SET_REMOVED, [id, context.now]);
}

export async function issueTrackerAddress(
  context: MemberContext,
  id: string,
): Promise<{ path: string }> {
  // In hex, since someone may have to type it on a phone.
  const secret = randomBytes(16).toString('hex');
  await changeFleet(context, SET_SECRET, [id, hashOf(secret)]);
  return { path: `/api${pathTo(fleetEndpoints.reportFromTracker, { secret })}` };
}

export function revokeTrackerAddress(context: MemberContext, id: string): Promise<FleetVehicle> {
  return changeFleet(context, SET_SECRET, [id, null]);
}

/** Runs a statement on one vehicle, with the caller's workspace as `$1`, and tells their colleagues. */
function changeFleet(
  context: MemberContext,
  statement: string,
  values: unknown[],
): Promise<FleetVehicle> {
  const { workspaceId } = context.viewer;
  return context.db.transaction(async (db) => {
    const [vehicle] = await Promise.all([
      db.row<FleetVehicle>(`${statement} returning ${VEHICLE_COLUMNS}`, [workspaceId, ...values]),
      announce(db, { audiences: [workspaceId], event: { topic: 'fleet' } }),
    ]).catch(mapConstraintViolation('one_vehicle_per_plate', 'plate', { key: 'fleet.duplicate' }));
    return found(vehicle);
  });
}
