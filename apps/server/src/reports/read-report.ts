import { found, MAX_REPORT_ROWS, type Period, type Report } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { WITH_FIGURES } from './figure-sql';
import { queryPeriod } from './period-query';

const TOTAL_AMOUNT = 'round(coalesce(sum(amount), 0)::numeric, 3)';

const TOTALS = `
  select count(*) as loads, ${TOTAL_AMOUNT} as "weightKg",
         (select count(*) from pickups where amount = 0) as "pickupsOnTime",
         (select count(*) from deliveries where amount = 0) as "deliveriesOnTime",
         (select round(avg(amount)::numeric) from waiting) as "averageWaitMinutes",
         (select count(*) from issues) as issues
  from loads`;

const WEEKS = `
  select monday::date as key, date_part('week', monday) as week,
         count(id) as loads, ${TOTAL_AMOUNT} as "weightKg"
  from generate_series(date_trunc('week', $3::timestamp), $4::timestamp, '1 week') monday
  left join loads on key = monday::date
  group by monday order by monday`;

const onTimeOf = (figure: string): string =>
  `(select key, count(*) as loads, count(*) filter (where amount = 0) as on_time from ${figure} group by key)`;

const PARTNERS = `
  select key, (select name from workspaces where id = key) as name, pickup.loads,
         pickup.on_time as "pickupsOnTime", delivery.on_time as "deliveriesOnTime"
  from ${onTimeOf('pickups')} pickup join ${onTimeOf('deliveries')} delivery using (key)
  order by loads desc, name limit ${MAX_REPORT_ROWS}`;

// Chosen by the time lost in all, so that single bad days don't crowd out the regular places.
const PLACES = `
  select * from (
    select key, coalesce(min(site_name), min(address)) as name, min(town) as town, count(*) as stops,
           round(avg(amount)::numeric) as "averageMinutes", max(amount) as "longestMinutes"
    from waiting group by key order by sum(amount) desc, key limit ${MAX_REPORT_ROWS}
  ) place order by "averageMinutes" desc, key`;

const CATEGORIES = `
  select key, count(*) as issues, count(*) filter (where status <> 'resolved') as unresolved
  from issues group by key order by count(*) desc, key`;

const listOf = (rows: string): string =>
  `(select coalesce(json_agg(line), '[]') from (${rows}) line)`;

const OF_LOADS = `
  ${WITH_FIGURES}
  select (select to_json(totals) from (${TOTALS}) totals) as totals,
         ${listOf(WEEKS)} as weeks, ${listOf(PARTNERS)} as partners, ${listOf(PLACES)} as places,
         ${listOf(CATEGORIES)} as categories`;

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
