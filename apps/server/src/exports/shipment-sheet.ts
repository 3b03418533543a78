import { translatorFor, type ShipmentFilter } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import type { Numbered } from '../platform/paging';
import { buildPageSql } from '../search/filter-sql';
import { EXPORTED_SHIPMENT_COLUMNS, type ExportedShipment } from './exported-shipment';
import { pageByPage } from './page-by-page';
import type { Spreadsheet } from './sheet-reply';
import { buildShipmentColumns } from './shipment-columns';

export function buildShipmentSheet(
  context: MemberContext,
  filter: ShipmentFilter,
): Spreadsheet<ExportedShipment> {
  const { db, viewer } = context;
  const t = translatorFor(viewer.language);

  return {
    name: t('common.section.shipments'),
    language: viewer.language,
    columns: buildShipmentColumns(viewer, t),
    rows: pageByPage<Numbered<ExportedShipment>>(async (last, limit) => {
      const cursor = last?.serial.toString();
      const page = await buildPageSql(context, { ...filter, cursor, limit });
      return db.rows(
        `select s.serial, ${EXPORTED_SHIPMENT_COLUMNS}
         from ${page.sql} page join shipments s on s.id = page.id order by page.serial desc`,
        page.values,
      );
    }),
  };
}
