import { translatorFor, type ShipmentFilter } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import type { Numbered } from '../platform/paging';
import { filterValues, newestMatching } from '../search/filter-sql';
import { EXPORTED_SHIPMENT_COLUMNS, type ExportedShipment } from './exported-shipment';
import { pageByPage } from './page-by-page';
import type { Spreadsheet } from './sheet-reply';
import { buildShipmentColumns } from './shipment-columns';

export function buildShipmentSheet(
  { db, viewer }: MemberContext,
  filter: ShipmentFilter,
): Spreadsheet<ExportedShipment> {
  const t = translatorFor(viewer.language);
  const sql = `
    select s.serial, ${EXPORTED_SHIPMENT_COLUMNS} from ${newestMatching(viewer, filter)} s
    order by s.serial desc`;

  return {
    name: t('common.section.shipments'),
    language: viewer.language,
    columns: buildShipmentColumns(viewer, t),
    rows: pageByPage<Numbered<ExportedShipment>>((last, limit) =>
      db.rows(sql, filterValues(viewer, filter, { cursor: last?.serial.toString(), limit })),
    ),
  };
}
