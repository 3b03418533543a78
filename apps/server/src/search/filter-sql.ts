import {
  addDays,
  OPEN_STATUSES,
  searchTermsOf,
  SHIPMENT_STATUSES,
  type Member,
  type PageQuery,
  type ShipmentFilter,
} from '@wayload/core';
import { compact, difference, intersection } from 'es-toolkit';
import type { MemberContext } from '../platform/context';
import { pageBounds } from '../platform/paging';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';
import { buildIndexQuery } from './index-query';

type ListQuery = ShipmentFilter & PageQuery;

interface SqlFragment {
  sql: string;
  values: unknown[];
}

const CLOSED_STATUSES = difference(SHIPMENT_STATUSES, OPEN_STATUSES);
const SAMPLE_SIZE = 100;
const MAX_SHORT_PERIOD_DAYS = 92;

/** Builds a subquery of the `id` and `serial` of the newest `limit + 1` matches. `$4` is that count. */
export async function buildPageSql(context: MemberContext, query: ListQuery): Promise<SqlFragment> {
  // No index provides "serial + 0", so a short period is read from the pickup_day index and sorted.
  const sortKey = isShortPeriod(query) ? 'serial + 0' : 'serial';
  const { sql, values } = await buildPerStatusSql(
    context,
    query,
    (matches) => `${matches} order by ${sortKey} desc limit $4`,
  );
  return { sql: `(select id, serial from ${sql} matches order by serial desc limit $4)`, values };
}

/**
 * Builds a subquery that evaluates `selectFrom(matches)` once per status and adds a `status` column.
 * `matches` selects the `id` and `serial` of the visible shipments in that status that pass `query`.
 */
export async function buildPerStatusSql(
  context: MemberContext,
  query: ListQuery,
  selectFrom: (matches: string) => string,
): Promise<SqlFragment> {
  const { sql: conditions, values } = buildConditions(context.viewer, query);
  const terms = searchTermsOf(query.q ?? '');
  const textCondition = terms.length > 0 ? buildTextCondition(values, terms) : 'true';
  const select = `
    select id, serial, status, pickup_day, partner_id
    from ${VISIBLE_SHIPMENTS} s where ${textCondition}`;

  // Materialised, so that one scan of shipments_search serves all closed statuses. The subquery
  // around the tsquery lets all searches share one cached plan.
  const candidates =
    terms.length > 0 && (await isRareSearch(context, query, terms))
      ? `materialized (
          ${select} and status = any('{${OPEN_STATUSES.join()}}')
          union all
          ${select} and status = any('{${CLOSED_STATUSES.join()}}')
            and extract_search_keys(search_text) @@ (select ${bindValue(values, buildIndexQuery(terms))}::tsquery))`
      : `not materialized (${select})`;

  const sql = `(
    with candidates as ${candidates}
    select listed_status as status, s.* from unnest($5::text[]) listed_status,
    lateral (${selectFrom(`select id, serial from candidates where ${conditions}`)}) s)`;
  return { sql, values };
}

/**
 * A common term fills a page sooner from the newest rows, and a rare one from the search index.
 * PostgreSQL has no statistics of terms per company, so this samples: a search is rare if some
 * closed status has no match in its newest `SAMPLE_SIZE` rows. The result affects only the speed.
 */
async function isRareSearch(
  { db, viewer }: MemberContext,
  query: ListQuery,
  terms: string[],
): Promise<boolean> {
  const status = intersection(CLOSED_STATUSES, query.status ?? SHIPMENT_STATUSES);
  const { sql: conditions, values } = buildConditions(viewer, {
    ...query,
    status,
    limit: SAMPLE_SIZE,
  });
  const statusWithoutMatch = await db.row(
    `select from unnest($5::text[]) listed_status where exists (
       select from (
         select search_text from ${VISIBLE_SHIPMENTS} s where ${conditions} order by serial desc limit $4
       ) sample
       having count(*) = $4 and not bool_or(${buildTextCondition(values, terms)})
     ) limit 1`,
    values,
  );
  return statusWithoutMatch !== undefined;
}

function isShortPeriod({ from, to }: ShipmentFilter): boolean {
  return from !== undefined && to !== undefined && to <= addDays(from, MAX_SHORT_PERIOD_DAYS);
}

/** Builds every condition but the search, for the rows in `listed_status`, an element of `$5`. */
function buildConditions(viewer: Member, query: ListQuery): SqlFragment {
  const { status = SHIPMENT_STATUSES, from, to, partnerId } = query;
  const values: unknown[] = [...visibleTo(viewer), ...pageBounds(query), status];
  const conditions = compact([
    'status = listed_status and serial < $3',
    from && `pickup_day >= ${bindValue(values, from)}`,
    to && `pickup_day <= ${bindValue(values, to)}`,
    partnerId && `partner_id = ${bindValue(values, partnerId)}`,
  ]);
  return { sql: conditions.join(' and '), values };
}

/** Appends `value` to `values` and returns its placeholder. */
function bindValue(values: unknown[], value: unknown): string {
  values.push(value);
  return `$${values.length}`;
}

/** `searchTermsOf` has removed LIKE's wildcards and its escape character. */
function buildTextCondition(values: unknown[], terms: string[]): string {
  const patterns = terms.map((term) => `%${term}%`);
  return `search_text like all(${bindValue(values, patterns)})`;
}
