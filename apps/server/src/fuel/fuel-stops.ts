import { randomUUID } from 'node:crypto';
import {
  confirmFuelStop,
  found,
  maySeeFuelStop,
  Refusal,
  worksIn,
  type FuelStop,
  type Involvement,
  type NewFuelStop,
  type Page,
  type PageQuery,
} from '@wayload/core';
import { loadInvolvement } from '../issues/involvement';
import { photoUrlsOf } from '../photos/photo-sql';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import { asColumns } from '../platform/database';
import { pageBounds, toPage, type Numbered } from '../platform/paging';

/** A `FuelStop`, from `fuel_stops f`. */
export const FUEL_STOP_COLUMNS = `
  f.id, f.shipment_id as "shipmentId", f.driver_id as "driverId", f.litres,
  f.odometer_km as "odometerKm", f.lat, f.lng, (${photoUrlsOf('f.id')})[1] as "receiptUrl",
  iso(f.at) as at, iso(f.recorded_at) as "recordedAt", true as synced`;

const BY_ID = `select ${FUEL_STOP_COLUMNS} from fuel_stops f where f.id = $1`;

const OF_SHIPMENT = `
  select f.serial, ${FUEL_STOP_COLUMNS} from fuel_stops f
  where f.shipment_id = $1 and ($2 or f.driver_id = $3) and f.serial < $4
  order by f.serial desc limit $5`;

const INSERT = `
  insert into fuel_stops (id, shipment_id, driver_id, litres, odometer_km, lat, lng, at, recorded_at)
  select id, shipment_id, driver_id, litres, odometer_km, lat, lng, at, recorded_at
  from json_populate_recordset(null::fuel_stops, $1)`;

/** Leaves out the customer, whom even an empty event would tell that the truck has stopped. */
export function fuelAudiences(shipment: Involvement, driverId: string): string[] {
  return [shipment.carrierWorkspaceId, driverId];
}

export async function recordFuelStop(
  context: MemberContext,
  filling: NewFuelStop,
): Promise<FuelStop> {
  const shipment = await loadInvolvement(context.db, filling.shipmentId);
  const fuelStop = confirmFuelStop(shipment, { id: randomUUID(), ...filling }, context);
  await Promise.all([
    context.db.rows(INSERT, [asColumns([fuelStop])]),
    announce(context.db, {
      audiences: fuelAudiences(shipment, fuelStop.driverId),
      event: { topic: 'shipments', id: shipment.id },
    }),
  ]);
  return fuelStop;
}

export async function readFuelStop({ db, viewer }: MemberContext, id: string): Promise<FuelStop> {
  const fuelStop = found(await db.row<FuelStop>(BY_ID, [id]));
  const shipment = await loadInvolvement(db, fuelStop.shipmentId);
  if (!maySeeFuelStop(viewer, shipment, fuelStop.driverId)) throw new Refusal('not_found');
  return fuelStop;
}

export async function listFuelStops(
  { db, viewer }: MemberContext,
  query: PageQuery & { shipmentId: string },
): Promise<Page<FuelStop>> {
  const shipment = await loadInvolvement(db, query.shipmentId);
  if (!maySeeFuelStop(viewer, shipment, viewer.id)) throw new Refusal('not_found');

  const values = [shipment.id, worksIn('office', viewer), viewer.id, ...pageBounds(query)];
  return toPage(await db.rows<Numbered<FuelStop>>(OF_SHIPMENT, values), query);
}
