import type { PageQuery, ShipmentFilter } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import type { SpeltPage } from '../platform/paging';
import { SHIPMENT_JOINS, SUMMARY_COLUMNS } from '../shipments/shipment-sql';
import { filterValues, newestMatching } from './filter-sql';

/** A page of `ShipmentSummary`. */
export function listShipments(
  { db, viewer }: MemberContext,
  query: ShipmentFilter & PageQuery,
): Promise<SpeltPage> {
  // "offset 0" has each row look up its own names, whatever number of rows the planner expects.
  const sql = `
    select coalesce(json_agg(summary order by place) filter (where place < $4), '[]')::text as items,
           case when count(*) = $4 then (min(serial) filter (where place < $4))::text end as "nextCursor"
    from (select *, row_number() over (order by serial desc) as place from ${newestMatching(viewer, query)} s) page,
    lateral (select ${SUMMARY_COLUMNS} from (select page.*) s ${SHIPMENT_JOINS} offset 0) summary`;
  return db.one(sql, filterValues(viewer, query, query));
}
