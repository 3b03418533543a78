import { found, MAX_REPORT_ROWS, type Period, type Report } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { PLACE_KEY, WITH_FIGURES } from './figure-sql';
import { queryPeriod } from './period-query';

const TOTAL_AMOUNT = 'round(coalesce(sum(amount), 0)::numeric, 3)';

const WEEKS = `
  select key, date_part('week', key) as week, coalesce(loads, 0) as loads, coalesce(kg, 0) as "weightKg"
  from (select generate_series(date_trunc('week', $3::timestamp), $4::timestamp, '1 week')::date as key) monday
  left join (select key, count(*) as loads, ${TOTAL_AMOUNT} as kg from loads group by key) busy using (key)`;

const onTimeOf = (figure: string): string =>
  `(select key, count(*) as loads, count(*) filter (where amount = 0) as on_time from ${figure} group by key)`;

const PARTNERS = `
  select key, (select name from workspaces where id = key) as name, pickup.loads,
         pickup.on_time as "pickupsOnTime", delivery.on_time as "deliveriesOnTime"
  from ${onTimeOf('pickups')} pickup join ${onTimeOf('deliveries')} delivery using (key)`;

// Grouping by spelling first computes the key once per spelling instead of once per stop.
const PLACES = `
  select ${PLACE_KEY} as key, coalesce(min(site_name), min(address)) as name, min(town) as town,
         sum(stops) as stops, sum(minutes) as "totalMinutes",
         round(sum(minutes)::numeric / sum(stops)) as "averageMinutes", max(longest) as "longestMinutes"
  from (
    select site_name, address, town, count(*) as stops, sum(amount) as minutes, max(amount) as longest
    from waiting group by site_name, address, town
  ) spelling
  group by key`;

// Chosen by the time lost in all, so that single bad days don't crowd out the regular places.
const COSTLIEST_PLACES = `(select * from places order by "totalMinutes" desc, key limit ${MAX_REPORT_ROWS}) place`;

const CATEGORIES = `
  select key, count(*) as issues, count(*) filter (where status <> 'resolved') as unresolved
  from issues group by key`;

const TOTALS = `
  select coalesce(sum(loads), 0) as loads,
         coalesce(sum("pickupsOnTime"), 0) as "pickupsOnTime",
         coalesce(sum("deliveriesOnTime"), 0) as "deliveriesOnTime",
         (select sum("weightKg") from weeks) as "weightKg",
         (select round(sum("totalMinutes")::numeric / sum(stops)) from places) as "averageWaitMinutes",
         (select coalesce(sum(issues), 0) from categories) as issues
  from partners`;

const listOf = (rows: string, order: string): string => `(
  select coalesce(json_agg(line), '[]')
  from (select * from ${rows} order by ${order} limit ${MAX_REPORT_ROWS}) line)`;

const OF_LOADS = `
  ${WITH_FIGURES},
  weeks as (${WEEKS}), partners as (${PARTNERS}), places as (${PLACES}), categories as (${CATEGORIES})
  select (select to_json(totals) from (${TOTALS}) totals) as totals,
         ${listOf('weeks', 'key')} as weeks,
         ${listOf('partners', 'loads desc, name')} as partners,
         ${listOf(COSTLIEST_PLACES, '"averageMinutes" desc, key')} as places,
         ${listOf('categories', 'issues desc, key')} as categories`;

const VEHICLES = `
  ${WITH_FIGURES}
  select key, min(plate) as plate, count(*) as "fuelStops", ${TOTAL_AMOUNT} as litres,
         case when bool_or(measured) then json_build_object(
           'litresPer100Km',
           round((100 * sum(burnt) filter (where measured) / sum(km) filter (where measured))::numeric, 1),
           'overKm', sum(km) filter (where measured)
         ) end as consumption
  from fuel group by key order by litres desc, key limit ${MAX_REPORT_ROWS}`;

export async function readReport(context: MemberContext, period: Period): Promise<Report> {
  // The two share no rows, so they run side by side.
  const [[ofLoads], vehicles] = await Promise.all([
    queryPeriod<Omit<Report, 'vehicles'>>(context, period, OF_LOADS),
    queryPeriod<Report['vehicles'][number]>(context, period, VEHICLES),
  ]);
  return { ...found(ofLoads), vehicles };
}
