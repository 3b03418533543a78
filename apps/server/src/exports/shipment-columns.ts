import {
  digestOf,
  nameOn,
  shownStatusOf,
  totalWeightKg,
  wallClockOf,
  type Shipment,
  type Stop,
  type Translate,
} from '@wayload/core';
import { sumBy } from 'es-toolkit';
import type { SheetColumn } from './sheet-reply';

type Columns = SheetColumn<Shipment>[];

const WIDE = 30;

export function shipmentColumns(t: Translate): Columns {
  return [
    ...headColumns(t),
    ...routeEndColumns('pickup', t),
    ...routeEndColumns('delivery', t),
    { heading: t('exporting.column.stops'), kind: 'number', value: ({ stops }) => stops.length },
    ...cargoColumns(t),
    ...containerColumns(t),
    {
      heading: t('exporting.column.driver'),
      value: (shipment) => shipment.driverId && nameOn(shipment, shipment.driverId, t),
    },
    { heading: t('exporting.column.plate'), value: ({ vehiclePlate }) => vehiclePlate },
    { heading: t('exporting.column.issues'), kind: 'number', value: ({ issues }) => issues.length },
    { heading: t('exporting.column.notes'), width: WIDE, value: ({ notes }) => notes },
  ];
}

function headColumns(t: Translate): Columns {
  const statusOf = (shipment: Shipment): string =>
    t(`common.status.${shownStatusOf({ status: shipment.status, digest: digestOf(shipment) })}`);
  return [
    { heading: t('exporting.column.ref'), value: ({ ref }) => ref },
    { heading: t('exporting.column.customerRef'), value: ({ customerRef }) => customerRef },
    { heading: t('exporting.column.status'), value: statusOf },
    {
      heading: t('exporting.column.type'),
      width: 11,
      value: ({ type }) => t(`common.shipmentType.${type}`),
    },
    { heading: t('exporting.column.customer'), width: WIDE, value: ({ ownerName }) => ownerName },
    {
      heading: t('exporting.column.carrier'),
      width: WIDE,
      value: ({ carrierName }) => carrierName,
    },
    { heading: t('exporting.column.shipper'), width: WIDE, value: ({ shipper }) => shipper.name },
    {
      heading: t('exporting.column.consignee'),
      width: WIDE,
      value: ({ consignee }) => consignee.name,
    },
  ];
}

/** The first pickup or the last delivery, with its times on its own clock. */
function routeEndColumns(end: Stop['kind'], t: Translate): Columns {
  const words = { stop: t(`common.stopKind.${end}`) };
  const stopOf = ({ stops }: Shipment): Stop | undefined => stops.at(end === 'pickup' ? 0 : -1);

  const place: Columns = (['siteName', 'address', 'town'] as const).map((field) => ({
    heading: t(`exporting.stop.${field}`, words),
    width: field === 'town' ? undefined : WIDE,
    value: (shipment) => stopOf(shipment)?.[field],
  }));
  const times: Columns = (['windowFrom', 'windowTo', 'arrivedAt', 'doneAt'] as const).map(
    (field) => ({
      heading: t(`exporting.stop.${field}`, words),
      kind: 'time',
      value(shipment) {
        const stop = stopOf(shipment);
        // Such a stop was closed by the office, and nothing was loaded or unloaded then.
        if (field === 'doneAt' && stop?.outcome === 'not_carried_out') return null;
        return stop?.[field] && wallClockOf(stop[field], stop.timeZone);
      },
    }),
  );
  return [...place, ...times];
}

function cargoColumns(t: Translate): Columns {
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
      value: ({ cargo }) => totalWeightKg(cargo),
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

function containerColumns(t: Translate): Columns {
  return [
    {
      heading: t('exporting.column.containerType'),
      value: ({ container }) => container && t(`common.containerType.${container.containerType}`),
    },
    ...CONTAINER_FIELDS.map((field): SheetColumn<Shipment> => ({
      heading: t(`exporting.column.${field}`),
      kind: field === 'grossKg' ? 'number' : 'text',
      value: ({ container }) => container?.[field],
    })),
  ];
}
