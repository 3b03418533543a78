import { ISSUE_COLUMNS, PEOPLE_IN_ISSUES } from '../issues/issue-sql';
import { STOP_PHOTO_URLS } from '../photos/photo-sql';

/** Follows `from … s`, and serves both sets of columns below. */
export const SHIPMENT_JOINS = `
  join workspaces owner on owner.id = s.owner_workspace_id
  join workspaces carrier on carrier.id = s.carrier_workspace_id
  left join tracks track on track.shipment_id = s.id`;

const HEAD_COLUMNS = `
  s.id, s.ref, s.type, s.status, s.version, s.customer_ref as "customerRef",
  s.owner_workspace_id as "ownerWorkspaceId", owner.name as "ownerName",
  s.carrier_workspace_id as "carrierWorkspaceId", carrier.name as "carrierName",
  s.driver_id as "driverId", s.vehicle_plate as "vehiclePlate", iso(track.eta) as eta,
  s.created_by as "createdBy", iso(s.created_at) as "createdAt", iso(s.updated_at) as "updatedAt"`;

const STOPS = `
  select id, shipment_id as "shipmentId", seq, kind, site_name as "siteName", address, town,
         lat, lng, approximate, contact_name as "contactName", contact_phone as "contactPhone",
         gate_ref as "gateRef", iso(window_from) as "windowFrom", iso(window_to) as "windowTo",
         time_zone as "timeZone", status, iso(arrived_at) as "arrivedAt", iso(done_at) as "doneAt",
         track.stop_etas ->> id::text as eta, outcome, proof, ${STOP_PHOTO_URLS} as "photoUrls"
  from stops where shipment_id = s.id order by seq`;

const TIMELINE = `
  select type, status, user_id as "userId", iso(at) as at, iso(recorded_at) as "recordedAt",
         stop_id as "stopId", amendment_id as "amendmentId", driver_id as "driverId",
         vehicle_plate as "vehiclePlate", trailer_plate as "trailerPlate", reason
  from timeline_entries where shipment_id = s.id order by serial`;

const AMENDMENTS = `
  select id, shipment_id as "shipmentId", user_id as "userId", changes, iso(at) as at
  from amendments where shipment_id = s.id order by serial`;

const ISSUES = `select ${ISSUE_COLUMNS} from issues i where i.shipment_id = s.id order by i.serial`;

const PEOPLE = `
  select id, name, phone, workspace_id as "workspaceId" from users
  where deleted_at is null and id = any(array(
    select unnest(array[user_id, driver_id]) from timeline_entries where shipment_id = s.id
    union all ${PEOPLE_IN_ISSUES}
  ))`;

/** A `ShipmentSummary`. */
export const SUMMARY_COLUMNS = `${HEAD_COLUMNS}, s.digest`;

/** A whole `Shipment`. */
export const SHIPMENT_COLUMNS = `
  ${HEAD_COLUMNS},
  s.vehicle_id as "vehicleId", s.shipper, s.consignee, s.cargo, s.container, s.notes,
  case when track.position_at is not null
    then json_build_object('lat', track.lat, 'lng', track.lng, 'at', iso(track.position_at))
  end as position,
  (select json_agg(stop) from (${STOPS}) stop) as stops,
  (select json_strip_nulls(json_agg(entry)) from (${TIMELINE}) entry) as timeline,
  (select coalesce(json_agg(amendment), '[]') from (${AMENDMENTS}) amendment) as amendments,
  (select coalesce(json_agg(issue), '[]') from (${ISSUES}) issue) as issues,
  (select coalesce(json_agg(person), '[]') from (${PEOPLE}) person) as people`;
