import { BOARD_LIMIT_PER_STATUS as LIMIT, OPEN_STATUSES } from '@wayload/core';
import { VISIBLE_SHIPMENTS } from '../shipments/visibility';

// The pickup_day predicate is always true. It lets the planner use the partial pickup_day index.
const selectByStatus = (status: string): string => `
  select * from ${VISIBLE_SHIPMENTS} s where status = '${status}' and pickup_day > '-infinity'
  order by pickup_day, serial`;

// "offset 0" is an optimisation fence: the join must start at issues, not at all closed shipments.
const CLOSED_WITH_ISSUES = `
  select s.* from (
    select shipment_id, max(serial) as latest_serial from issues
    where workspace_ids @> array[$2::uuid] and status <> 'resolved'
    group by shipment_id order by latest_serial desc
  ) unresolved,
  lateral (select * from ${VISIBLE_SHIPMENTS} s where id = unresolved.shipment_id offset 0) s
  where s.status <> all('{${OPEN_STATUSES.join()}}') order by latest_serial desc`;

/** Each group fetches `LIMIT + 1` rows to detect truncation. */
const BOARD_SHIPMENTS = [...OPEN_STATUSES.map(selectByStatus), CLOSED_WITH_ISSUES]
  .map(
    (query) => `select *, row_number() over () as row_index from (${query} limit ${LIMIT + 1}) s`,
  )
  .join(' union all ');

const PENDING_STOPS = `
  select row_to_json(stop) from stops,
  lateral (select id, iso(window_to) as "windowTo", track.stop_etas ->> id::text as eta) stop
  where s.status = 'in_transit' and shipment_id = s.id and status = 'pending' order by seq`;

// Keys only: the values may include a container's confidential release reference.
const AMENDED_PATHS = `
  select distinct json_object_keys(amendment.changes)
  from timeline_entries entry join amendments amendment on amendment.id = entry.amendment_id
  where s.status in ('requested', 'accepted') and entry.shipment_id = s.id and entry.serial > all(
    select serial from timeline_entries where shipment_id = s.id and type in ('accepted', 'assigned')
  )`;

const OPEN_ISSUES = `
  select category from issues where shipment_id = s.id and status <> 'resolved' order by serial desc`;

/** Selects the `BoardEntry` of the outer shipment `s`. */
const ENTRY = `
  select s.id, s.ref, s.status, s.version, s.owner_workspace_id as "ownerWorkspaceId",
    s.carrier_workspace_id as "carrierWorkspaceId", s.driver_id as "driverId",
    s.vehicle_plate as "vehiclePlate", iso(s.created_at) as "createdAt",
    (select name from workspaces where id = coalesce(
      nullif(s.owner_workspace_id, $2), s.hired_carrier_id)) as "partnerName",
    digest.origin ->> 'town' as origin, digest.destination ->> 'town' as destination,
    digest.origin ->> 'windowFrom' as "pickupFrom", digest.origin ->> 'windowTo' as "pickupTo",
    s.weight_kg as "weightKg", s.container ->> 'containerType' as "containerType",
    digest.exception is not distinct from 'not_carried_out' as abandoned,
    s.search_text as "searchText",
    (select phone from users
     where s.carrier_workspace_id = $2 and id = s.driver_id and workspace_id = $2) as "driverPhone",
    track.trip ->> 'startedAt' as "startedAt",
    case when s.status = 'in_transit' and track.position_at is not null
      then json_build_object('lat', track.lat, 'lng', track.lng, 'at', iso(track.position_at))
    end as position,
    array(${PENDING_STOPS}) as "pendingStops",
    array(${AMENDED_PATHS}) as "amendedPaths",
    array(${OPEN_ISSUES}) as "openIssues"
  from json_to_record(s.digest) as digest (origin json, destination json, exception text)
  left join tracks track on track.shipment_id = s.id
  offset 0`;

/** Selects a `Board` serialised as JSON. `$1` and `$2` come from `visibleTo`. */
export const BOARD_QUERY = `
  select json_build_object(
    'entries', coalesce(json_agg(entry) filter (where row_index <= ${LIMIT}), '[]'),
    'truncated', coalesce(max(row_index) > ${LIMIT}, false)
  )::text as board
  from (${BOARD_SHIPMENTS}) s, lateral (${ENTRY}) entry`;

/** Selects the part of the `Board` whose shipment ids are in `$3`, serialised as JSON. */
export const PARTIAL_BOARD_QUERY = `
  select json_build_object('entries', coalesce(json_agg(entry), '[]'), 'truncated', false)::text as board
  from (select distinct unnest($3::uuid[]) as id) requested,
  lateral (select * from ${VISIBLE_SHIPMENTS} s where id = requested.id offset 0) s,
  lateral (${ENTRY}) entry
  where s.status = any('{${OPEN_STATUSES.join()}}') or cardinality(entry."openIssues") > 0`;
