import { shipmentAsSeenBy, translatorFor, type Shipment, type ShipmentFilter } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import type { Numbered } from '../platform/paging';
import { filterValues, newestMatching } from '../search/filter-sql';
import { SHIPMENT_COLUMNS, SHIPMENT_JOINS } from '../shipments/shipment-sql';
import { pageByPage } from './page-by-page';
import type { Spreadsheet } from './sheet-reply';
import { shipmentColumns } from './shipment-columns';

export function shipmentSheet(
  { db, viewer }: MemberContext,
  filter: ShipmentFilter,
): Spreadsheet<Shipment> {
  const t = translatorFor(viewer.language);
  // "offset 0" has each row look up its own names, whatever number of rows the planner expects.
  const sql = `
    select page.serial, shipment.* from ${newestMatching(viewer, filter)} page,
    lateral (select ${SHIPMENT_COLUMNS} from (select page.*) s ${SHIPMENT_JOINS} offset 0) shipment
    order by page.serial desc`;

  return {
    name: t('common.section.shipments'),
    language: viewer.language,
    columns: shipmentColumns(t),
    rows: pageByPage<Numbered<Shipment>>(async (last, limit) => {
      const values = filterValues(viewer, filter, { cursor: last?.serial.toString(), limit });
      const page = await db.rows<Numbered<Shipment>>(sql, values);
      return page.map((shipment) => ({
        ...shipmentAsSeenBy(viewer, shipment),
        serial: shipment.serial,
      }));
    }),
  };
}
