import type { CountedShipment, FigureQuery, Page, PageQuery } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { toPage, type Numbered } from '../platform/paging';
import { SHIPMENT_JOINS, SUMMARY_COLUMNS } from '../shipments/shipment-sql';
import { WITH_FIGURES } from './figure-sql';
import { queryPeriod } from './period-query';

export async function listCountedShipments(
  context: MemberContext,
  query: FigureQuery & PageQuery,
): Promise<Page<CountedShipment>> {
  const sql = `
    ${WITH_FIGURES}, counted as (
      select id, serial, round(sum(amount)::numeric, 3) as amount from ${query.figure}
      where $5 = '' or key::text = $5 group by id, serial
    ), page as (
      select * from counted
      where $6::bigint is null or (amount, serial) < (select amount, serial from counted where serial = $6)
      order by amount desc, serial desc limit $7
    )
    select s.serial, ${SUMMARY_COLUMNS}, amount from page join shipments s using (id) ${SHIPMENT_JOINS}
    order by amount desc, s.serial desc`;
  const more = [query.key, query.cursor, query.limit + 1];
  return toPage(await queryPeriod<Numbered<CountedShipment>>(context, query, sql, more), query);
}
