import type { Page, PageQuery, ShipmentFilter, ShipmentSummary } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { SHIPMENT_JOINS, SUMMARY_COLUMNS } from '../shipments/shipment-sql';
import { matching, MATCHING_SHIPMENTS } from './filter-sql';

const LIST = `
  select s.serial, ${SUMMARY_COLUMNS} from ${MATCHING_SHIPMENTS} s ${SHIPMENT_JOINS}
  where s.serial < $8 order by s.serial desc limit $9`;

export async function listShipments(
  { db, viewer }: MemberContext,
  query: ShipmentFilter & PageQuery,
): Promise<Page<ShipmentSummary>> {
  return toPage(
    await db.rows<Numbered<ShipmentSummary>>(LIST, [
      ...matching(viewer, query),
      ...pageBounds(query),
    ]),
    query,
  );
}
