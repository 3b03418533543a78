import type { Shipment, ShipmentSides, ShipmentSummary, Stop, TimelineEntry } from '@wayload/core';

/** Its times are milliseconds since the epoch. */
export type ExportedStop = Pick<Stop, 'siteName' | 'address' | 'town' | 'timeZone' | 'outcome'> &
  Record<'windowFrom' | 'windowTo' | 'arrivedAt' | 'doneAt', number | null>;

/** The part of a shipment that an export shows, or needs in order to decide what to show. */
export interface ExportedShipment
  extends
    ShipmentSides,
    Pick<ShipmentSummary, 'ref' | 'customerRef' | 'status' | 'type' | 'digest'>,
    Pick<Shipment, 'ownerName' | 'carrierName' | 'vehiclePlate' | 'cargo' | 'container' | 'notes'> {
  shipperName: string;
  consigneeName: string;
  driverName: string | null;
  /** The first stop. */
  pickup: ExportedStop;
  /** The last stop. */
  delivery: ExportedStop;
  issueCount: number;
  /** Empty for a road load, which has no release reference to hide. */
  timeline: Pick<TimelineEntry, 'type'>[];
}

const STOPS = `
  select site_name as "siteName", address, town, time_zone as "timeZone", outcome,
         date_part('epoch', window_from) * 1000 as "windowFrom",
         date_part('epoch', window_to) * 1000 as "windowTo",
         date_part('epoch', arrived_at) * 1000 as "arrivedAt",
         date_part('epoch', done_at) * 1000 as "doneAt"
  from stops where shipment_id = s.id`;

/** An `ExportedShipment`, from the shipment row `s`. */
export const EXPORTED_SHIPMENT_COLUMNS = `
  s.ref, s.customer_ref as "customerRef", s.status, s.type, s.digest, s.cargo, s.container, s.notes,
  s.owner_workspace_id as "ownerWorkspaceId", s.carrier_workspace_id as "carrierWorkspaceId",
  s.driver_id as "driverId", s.vehicle_plate as "vehiclePlate",
  s.shipper ->> 'name' as "shipperName", s.consignee ->> 'name' as "consigneeName",
  (select name from workspaces where id = s.owner_workspace_id) as "ownerName",
  (select name from workspaces where id = s.carrier_workspace_id) as "carrierName",
  (select name from users where id = s.driver_id and deleted_at is null) as "driverName",
  (select to_json(stop) from (${STOPS} order by seq limit 1) stop) as pickup,
  (select to_json(stop) from (${STOPS} order by seq desc limit 1) stop) as delivery,
  (select count(*)::int from issues where shipment_id = s.id) as "issueCount",
  (select coalesce(json_agg(json_build_object('type', type)), '[]') from timeline_entries
   where shipment_id = s.id and s.container is not null) as timeline`;
