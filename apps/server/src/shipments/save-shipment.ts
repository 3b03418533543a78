import { digestOf, localDayOf, searchTextOf, type Shipment } from '@wayload/core';
import { asColumns, type Database } from '../platform/database';

const SAVE = `
  with shipment as (
    insert into shipments (
      id, ref, type, status, version, owner_workspace_id, carrier_workspace_id, driver_id,
      vehicle_id, vehicle_plate, customer_ref, shipper, consignee, cargo, container, notes,
      created_by, created_at, updated_at, weight_kg, pickup_day, digest, search_text
    )
    select
      id, ref, type, status, version, owner_workspace_id, carrier_workspace_id, driver_id,
      vehicle_id, vehicle_plate, customer_ref, shipper, consignee, cargo, container, notes,
      created_by, created_at, updated_at, weight_kg, pickup_day, digest, search_text
    from json_populate_recordset(null::shipments, $2)
    on conflict (id) do update set
      status = excluded.status, version = excluded.version, driver_id = excluded.driver_id,
      vehicle_id = excluded.vehicle_id, vehicle_plate = excluded.vehicle_plate,
      customer_ref = excluded.customer_ref, shipper = excluded.shipper,
      consignee = excluded.consignee, cargo = excluded.cargo, container = excluded.container,
      notes = excluded.notes, updated_at = excluded.updated_at, weight_kg = excluded.weight_kg,
      pickup_day = excluded.pickup_day, digest = excluded.digest, search_text = excluded.search_text
  ), dropped_stops as (
    delete from stops where shipment_id = $1 and id <> all($3)
  ), changed_stops as (
    insert into stops select * from json_populate_recordset(null::stops, $4)
    on conflict (id) do update set
      seq = excluded.seq, kind = excluded.kind, site_name = excluded.site_name,
      address = excluded.address, town = excluded.town, lat = excluded.lat, lng = excluded.lng,
      approximate = excluded.approximate, contact_name = excluded.contact_name,
      contact_phone = excluded.contact_phone, gate_ref = excluded.gate_ref,
      window_from = excluded.window_from, window_to = excluded.window_to,
      time_zone = excluded.time_zone, status = excluded.status, arrived_at = excluded.arrived_at,
      done_at = excluded.done_at, outcome = excluded.outcome, proof = excluded.proof
  ), new_amendments as (
    insert into amendments (id, shipment_id, user_id, changes, at)
    select id, shipment_id, user_id, changes, at from json_populate_recordset(null::amendments, $5)
  )
  insert into timeline_entries (
    shipment_id, type, status, user_id, at, recorded_at,
    stop_id, amendment_id, driver_id, vehicle_plate, trailer_plate, reason
  )
  select $1, type, status, user_id, at, recorded_at,
         stop_id, amendment_id, driver_id, vehicle_plate, trailer_plate, reason
  from json_populate_recordset(null::timeline_entries, $6)`;

/** Writes what is new in `after`, in one statement. History is only ever added to. */
export async function saveShipment(
  db: Database,
  before: Shipment | null,
  after: Shipment,
): Promise<void> {
  const { stops, timeline, amendments } = after;
  await db.rows(SAVE, [
    after.id,
    asColumns([toShipmentRow(after)]),
    stops.map((stop) => stop.id),
    asColumns(stops.filter((stop) => !before?.stops.includes(stop))),
    asColumns(amendments.slice(before?.amendments.length)),
    asColumns(timeline.slice(before?.timeline.length)),
  ]);
}

/** Returns the fields of the `shipments` row, including those derived for lists and search. */
export function toShipmentRow(shipment: Shipment): object {
  const { stops, timeline, amendments, issues, people, ...head } = shipment;
  const digest = digestOf(shipment);
  return {
    ...head,
    digest,
    weightKg: digest.weightKg,
    pickupDay: localDayOf(digest.origin.windowFrom, digest.origin.timeZone),
    searchText: searchTextOf(shipment),
  };
}
