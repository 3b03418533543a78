import {
  searchTermsOf,
  type Page,
  type PageQuery,
  type ShipmentFilter,
  type ShipmentSummary,
} from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { SHIPMENT_JOINS, SUMMARY_COLUMNS } from '../shipments/shipment-sql';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';

const LIST = `
  select s.serial, ${SUMMARY_COLUMNS} from ${VISIBLE_SHIPMENTS} s ${SHIPMENT_JOINS}
  where s.serial < $3 and ($5::text[] is null or s.status = any($5)) and s.search_text like all($6)
  order by s.serial desc limit $4`;

export async function listShipments(
  { db, viewer }: MemberContext,
  query: ShipmentFilter & PageQuery,
): Promise<Page<ShipmentSummary>> {
  const patterns = searchTermsOf(query.q ?? '').map((term) => `%${term}%`);
  const rows = await db.rows<Numbered<ShipmentSummary>>(LIST, [
    ...visibleTo(viewer),
    ...pageBounds(query),
    query.status,
    patterns,
  ]);
  return toPage(rows, query);
}
