import { MAX_KM_BETWEEN_READINGS } from '@wayload/core';
import { VISIBLE_SHIPMENTS } from '../shipments/visibility';
import { FUEL_STOPS_IN_PERIOD } from './fuel-sql';

const carriedOut = (shipmentId: string): string =>
  `not exists (select from stops where shipment_id = ${shipmentId} and outcome = 'not_carried_out')`;

const minutesBetween = (from: string, to: string): string =>
  `greatest(0, floor(date_part('epoch', ${to} - ${from}) / 60))`;

const LOADS = `
  select id, serial, pickup_day + 1 - date_part('isodow', pickup_day)::int as key, weight_kg as amount,
         partner_id
  from ${VISIBLE_SHIPMENTS} s
  where status = 'delivered' and pickup_day between $3 and $4 and ${carriedOut('s.id')}`;

// A stop that was finished without "Arrived" has both at one instant, so its wait is unknown.
const VISITS = `
  select loads.id, serial, partner_id, kind = 'pickup' as is_pickup,
         ${minutesBetween('window_to', 'arrived_at')} as late_minutes,
         case when arrived_at < done_at
           then ${minutesBetween('greatest(arrived_at, window_from)', 'done_at')}
         end as wait_minutes,
         site_name, address, town
  from loads join stops on shipment_id = loads.id`;

const LATENESS = `
  select id, serial, partner_id,
         max(late_minutes) filter (where is_pickup) as pickup_minutes,
         max(late_minutes) filter (where not is_pickup) as delivery_minutes
  from visits group by serial, id, partner_id`;

/** Spellings of an address that differ only in case count as one place. */
export const PLACE_KEY = `lower(address || ', ' || coalesce(town, '')) collate "C"`;

const WAITING = `
  select id, serial, ${PLACE_KEY} as key, wait_minutes as amount, site_name, address, town
  from visits where wait_minutes is not null`;

const ISSUES = `
  select loads.id, loads.serial, category as key, 1 as amount, status
  from loads join issues on shipment_id = loads.id`;

// Of two fillings at one reading, as of two tanks, only the second leaves the truck full.
const FILLINGS = `
  select shipment_id, shipment_serial, vehicle, plate, litres, at, serial,
         sum(litres) over in_turn as litres_so_far,
         nullif(odometer_km, lead(odometer_km) over in_turn) as reading
  from (select * from ${FUEL_STOPS_IN_PERIOD} f offset 0) f,
  lateral (select translate(plate, ' -', '') collate "C" as vehicle) unspaced
  window in_turn as (partition by vehicle order by at, serial)`;

// What was filled since the last reading is what the truck burnt since then.
const STRETCHES = `
  select *, reading - lag(reading) over readings as km,
         litres_so_far - lag(litres_so_far) over readings as burnt
  from (${FILLINGS}) filling
  window readings as (partition by vehicle, reading is null order by at, serial)`;

const FUEL = `
  select shipment_id as id, shipment_serial as serial, vehicle as key, litres as amount,
         plate, km, burnt, km between 1 and ${MAX_KM_BETWEEN_READINGS} as measured
  from (${STRETCHES}) stretch where ${carriedOut('stretch.shipment_id')}`;

/**
 * Defines each `Figure` once, as rows of a shipment's `id` and `serial`, the `key` that it counts
 * under and its `amount`. The report adds these rows up, and the way through lists their shipments.
 * `$1` and `$2` are the viewer, `$3` and `$4` the period.
 */
export const WITH_FIGURES = `
  with loads as (${LOADS}),
  visits as (${VISITS}),
  lateness as (${LATENESS}),
  pickups as (select id, serial, partner_id as key, pickup_minutes as amount from lateness),
  deliveries as (select id, serial, partner_id as key, delivery_minutes as amount from lateness),
  waiting as (${WAITING}),
  issues as (${ISSUES}),
  fuel as (${FUEL})`;
