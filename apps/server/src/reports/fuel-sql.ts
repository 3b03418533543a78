import { VISIBLE_SHIPMENTS } from '../shipments/visibility';

// A trip can change trucks. A phone's clock may also date a fuel stop before the first assignment.
const PLATE_AT_THE_TIME = `
  select vehicle_plate from timeline_entries entry
  where shipment_id = f.shipment_id and type = 'assigned' and driver_id = f.driver_id
  order by case when entry.at <= f.at then entry.serial end desc nulls last, entry.serial limit 1`;

/**
 * The fuel stops of the viewer's own trucks from day `$3` to `$4`, by the clock of each trip's first
 * stop. That clock is slow to look up, and matters only near the period's ends.
 */
export const FUEL_STOPS_IN_PERIOD = `(
  select f.*, s.ref, s.serial as shipment_serial, origin.time_zone, (${PLATE_AT_THE_TIME}) as plate
  from ${VISIBLE_SHIPMENTS} s join fuel_stops f on f.shipment_id = s.id,
  lateral (select s.digest #>> '{origin,timeZone}' as time_zone) origin
  where s.carrier_workspace_id = $2 and f.at between $3::date - 2 and $4::date + 3
    and (f.at between $3::date + 2 and $4::date - 1
         or (f.at at time zone origin.time_zone)::date between $3 and $4))`;
