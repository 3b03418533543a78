import {
  canSeeReleaseRef,
  formatMemberName,
  shownStatusOf,
  toWallClock,
  type Member,
  type Stop,
  type TextKey,
  type Translate,
} from '@wayload/core';
import { memoize, sumBy } from 'es-toolkit';
import type { ExportedShipment } from './exported-shipment';
import type { SheetColumn } from './sheet-reply';

type Columns = SheetColumn<ExportedShipment>[];

const WIDE = 30;

export function buildShipmentColumns(viewer: Member, t: Translate): Columns {
  return [
    ...buildHeadColumns(t),
    ...buildRouteEndColumns('pickup', t),
    ...buildRouteEndColumns('delivery', t),
    {
      heading: t('exporting.column.stops'),
      kind: 'number',
      value: ({ digest }) => digest.stopCount,
    },
    ...buildCargoColumns(t),
    ...buildContainerColumns(viewer, t),
    {
      heading: t('exporting.column.driver'),
      value: ({ driverId, driverName }) => driverId && formatMemberName(driverName, t),
    },
    { heading: t('exporting.column.plate'), value: ({ vehiclePlate }) => vehiclePlate },
    {
      heading: t('exporting.column.issues'),
      kind: 'number',
      value: ({ issueCount }) => issueCount,
    },
    { heading: t('exporting.column.notes'), width: WIDE, value: ({ notes }) => notes },
  ];
}

function buildHeadColumns(t: Translate): Columns {
  const getLabel = memoizeLabels(t);
  return [
    { heading: t('exporting.column.ref'), value: ({ ref }) => ref },
    { heading: t('exporting.column.customerRef'), value: ({ customerRef }) => customerRef },
    {
      heading: t('exporting.column.status'),
      value: (shipment) => getLabel(`common.status.${shownStatusOf(shipment)}`),
    },
    {
      heading: t('exporting.column.type'),
      width: 11,
      value: ({ type }) => getLabel(`common.shipmentType.${type}`),
    },
    { heading: t('exporting.column.customer'), width: WIDE, value: ({ ownerName }) => ownerName },
    {
      heading: t('exporting.column.carrier'),
      width: WIDE,
      value: ({ carrierName }) => carrierName,
    },
    {
      heading: t('exporting.column.shipper'),
      width: WIDE,
      value: ({ shipperName }) => shipperName,
    },
    {
      heading: t('exporting.column.consignee'),
      width: WIDE,
      value: ({ consigneeName }) => consigneeName,
    },
  ];
}

/** The first pickup or the last delivery, with its times on its own clock. */
function buildRouteEndColumns(end: Stop['kind'], t: Translate): Columns {
  const words = { stop: t(`common.stopKind.${end}`) };

  const siteColumns: Columns = (['siteName', 'address', 'town'] as const).map((field) => ({
    heading: t(`exporting.stop.${field}`, words),
    width: field === 'town' ? undefined : WIDE,
    value: (shipment) => shipment[end][field],
  }));
  const timeColumns: Columns = (['windowFrom', 'windowTo', 'arrivedAt', 'doneAt'] as const).map(
    (field) => ({
      heading: t(`exporting.stop.${field}`, words),
      kind: 'time',
      value(shipment) {
        const stop = shipment[end];
        // Such a stop was closed by the office, and nothing was loaded or unloaded then.
        if (field === 'doneAt' && stop.outcome === 'not_carried_out') return null;
        return stop[field] === null ? null : toWallClock(stop[field], stop.timeZone);
      },
    }),
  );
  return [...siteColumns, ...timeColumns];
}

function buildCargoColumns(t: Translate): Columns {
  return [
    {
      heading: t('exporting.column.cargo'),
      width: WIDE,
      value: ({ cargo }) => cargo.map((line) => line.description).join('; '),
    },
    {
      heading: t('exporting.column.pieces'),
      kind: 'number',
      value: ({ cargo }) => sumBy(cargo, (line) => line.pieces),
    },
    {
      heading: t('exporting.column.pallets'),
      kind: 'number',
      value: ({ cargo }) => sumBy(cargo, (line) => line.pallets ?? 0) || null,
    },
    {
      heading: t('exporting.column.weightKg'),
      kind: 'number',
      value: ({ digest }) => digest.weightKg,
    },
  ];
}

const CONTAINER_FIELDS = [
  'containerNo',
  'sealNo',
  'grossKg',
  'terminal',
  'releaseRef',
  'returnDepot',
] as const;

function buildContainerColumns(viewer: Member, t: Translate): Columns {
  const getLabel = memoizeLabels(t);
  return [
    {
      heading: t('exporting.column.containerType'),
      value: ({ container }) =>
        container && getLabel(`common.containerType.${container.containerType}`),
    },
    ...CONTAINER_FIELDS.map((field): SheetColumn<ExportedShipment> => ({
      heading: t(`exporting.column.${field}`),
      kind: field === 'grossKg' ? 'number' : 'text',
      value(shipment) {
        if (field === 'releaseRef' && !canSeeReleaseRef(viewer, shipment)) return null;
        return shipment.container?.[field];
      },
    })),
  ];
}

/** Translates each key once, instead of once for each row. */
function memoizeLabels(t: Translate): (key: TextKey) => string {
  return memoize((key: TextKey) => t(key));
}
