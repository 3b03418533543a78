import {
  addDays,
  searchTermsOf,
  SHIPMENT_STATUSES,
  worksIn,
  type Member,
  type PageQuery,
  type ShipmentFilter,
} from '@wayload/core';
import { pageBounds } from '../platform/paging';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';

export const EACH_STATUS = 'unnest($5::text[]) wanted';

const NEWEST_FIRST = `
  select * from ${VISIBLE_SHIPMENTS} s where status = wanted and serial < $3 order by serial desc`;

// Hidden in a subquery, so that the planner keeps to the index's order however small the company.
const RECENT_ROWS = '(select $4::bigint + 1000)';

/** The values of `$1` to `$9` in the SQL below. */
export function filterValues(viewer: Member, filter: ShipmentFilter, page: PageQuery): unknown[] {
  const { status = SHIPMENT_STATUSES, from, to, partnerId } = filter;
  return [
    ...visibleTo(viewer),
    ...pageBounds(page),
    status,
    patternsOf(filter),
    from,
    to,
    partnerId,
  ];
}

/** One page of the visible shipments that pass a filter, and one row more. */
export function newestMatching(viewer: Member, filter: ShipmentFilter): string {
  return `(
    select s.* from ${EACH_STATUS}, lateral ${matchingInStatus(viewer, filter, 'newest')} s
    order by serial desc limit $4)`;
}

/**
 * Up to `$4` matches in the `wanted` status. Common matches are soonest found by reading the newest
 * rows, and rare ones through an index. The planner cannot know which it has for one company, so
 * this does the first, and the second only if that leaves both room and rows.
 */
export function matchingInStatus(
  viewer: Member,
  filter: ShipmentFilter,
  which: 'newest' | 'any',
): string {
  const recent = `
    select * from (${NEWEST_FIRST} limit ${RECENT_ROWS}) s
    where ${conditionsOf(filter)} order by serial desc`;
  if (!isNarrowed(filter)) return `(${recent} limit $4)`;

  // "offset 0" keeps the planner from trading the index for the order.
  const older = `
    select s.* from (${NEWEST_FIRST} offset ${RECENT_ROWS} limit 1) horizon,
    lateral (
      select id from (
        select id, serial from ${indexedFor(viewer, filter)} s
        where status = wanted and ${conditionsOf(filter)} offset 0
      ) indexed
      where serial <= horizon.serial ${which === 'newest' ? 'order by serial desc' : ''} limit $4
    ) found,
    lateral (select * from ${VISIBLE_SHIPMENTS} s where id = found.id limit 1) s`;
  return `((${recent}) union all (${older}) limit $4)`;
}

const PARTNER =
  'case owner_workspace_id when $2 then carrier_workspace_id else owner_workspace_id end';

/** A part that is left out still names its parameter, since PostgreSQL must learn its type. */
function conditionsOf({ q, from, to, partnerId }: ShipmentFilter): string {
  return [
    q ? 'search_text like all($6::text[])' : 'cardinality($6::text[]) = 0',
    from ? 'pickup_day >= $7' : '$7::date is null',
    to ? 'pickup_day <= $8' : '$8::date is null',
    partnerId ? `${PARTNER} = $9` : '$9::uuid is null',
  ].join(' and ');
}

/** Worded so that only `shipments_search` can serve it. Dates and drivers have plain indexes. */
function indexedFor(viewer: Member, filter: ShipmentFilter): string {
  const terms = patternsOf(filter).filter(hasTrigram).slice(0, 3);
  const suitsIndex = (terms.length > 0 || filter.partnerId) && !isWithinMonth(filter);
  if (!suitsIndex || !worksIn('office', viewer)) return VISIBLE_SHIPMENTS;

  return `(
    select * from shipments
    where array[owner_workspace_id, carrier_workspace_id] @> (select array_remove(array[$2, $9], null))
    ${terms.map((_, index) => `and search_text like (select $6[${index + 1}])`).join(' ')})`;
}

function isWithinMonth({ from, to }: ShipmentFilter): boolean {
  return from !== undefined && to !== undefined && to <= addDays(from, 31);
}

function isNarrowed({ q, from, to, partnerId }: ShipmentFilter): boolean {
  return [q, from, to, partnerId].some(Boolean);
}

/** Those that the index can serve come first. */
function patternsOf({ q }: ShipmentFilter): string[] {
  return searchTermsOf(q ?? '')
    .map((term) => `%${term}%`)
    .sort((one, other) => Number(hasTrigram(other)) - Number(hasTrigram(one)));
}

/** Asked for a pattern without one, PostgreSQL would read the whole index. */
function hasTrigram(pattern: string): boolean {
  return /[a-z\d]{3}/.test(pattern);
}
