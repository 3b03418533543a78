import type { PageQuery, ShipmentFilter } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import type { SpeltPage } from '../platform/paging';
import { SHIPMENT_JOINS, SUMMARY_COLUMNS } from '../shipments/shipment-sql';
import { buildPageSql } from './filter-sql';

/** Returns a page of `ShipmentSummary`, serialised by PostgreSQL. */
export async function listShipments(
  context: MemberContext,
  query: ShipmentFilter & PageQuery,
): Promise<SpeltPage> {
  const page = await buildPageSql(context, query);
  // "offset 0" keeps the joins as lookups by key, whatever number of rows the planner expects.
  return context.db.one(
    `select coalesce(json_agg(summary order by row_index) filter (where row_index < $4), '[]')::text as items,
            case when count(*) = $4 then min(serial) filter (where row_index < $4) end::text as "nextCursor"
     from (select *, row_number() over (order by serial desc) as row_index from ${page.sql} s) page,
     lateral (select ${SUMMARY_COLUMNS} from shipments s ${SHIPMENT_JOINS} where s.id = page.id offset 0) summary`,
    page.values,
  );
}
