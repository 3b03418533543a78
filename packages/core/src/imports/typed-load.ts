import { uniq, uniqBy } from 'es-toolkit';
import type { Member } from '../accounts/user';
import { STOP_KINDS, type ContainerType } from '../shipments/booking';
import type { Notation } from '../shipments/read-booking';
import type { Stop } from '../shipments/stop';
import type { TypedBooking, TypedContainer } from '../shipments/typed-booking';
import { CARGO_FIELDS, STOP_FIELDS_BY_KIND, type ImportField } from './import-fields';
import { collectTexts, type LoadRow, type LoadRows, type Objection } from './load-rows';
import type { DateOrder } from './preview';
import { readCarrier, type CarriersByName } from './row-carrier';
import { siteIn, type PlacesByName } from './row-site';
import { parseWindow } from './row-window';

/** All that a file's rows are read against. */
export interface ImportSetting extends Notation {
  viewer: Member;
  now: string;
  places: PlacesByName;
  carriers: CarriersByName;
  /** For the loads that name none. */
  carrierId?: string;
  dateOrder?: DateOrder;
}

/** Which row each of a load's stops and cargo lines comes from. */
export interface LoadLayout {
  rows: LoadRows;
  stops: { kind: Stop['kind']; row: LoadRow }[];
  cargo: LoadRow[];
}

/** The trade's other names for our types, with their ISO 6346 size and type codes. */
const CONTAINER_NAMES: [ContainerType, RegExp][] = [
  ['20GP', /^(20(ft)?(gp|dv|dc|st)?|22g1)$/i],
  ['40GP', /^(40(ft)?(gp|dv|dc|st)|42g1)$/i],
  ['40HC', /^(40(ft)?(hc|hq|highcube)|45g1)$/i],
  ['45HC', /^(45(ft)?(hc|hq|highcube)|l5g1)$/i],
  ['reefer', /^((20|40)?(ft)?(reefer|rf|rh)|kühlcontainer|chłodnia|chłodniczy)$/i],
];

/** Pickups come before deliveries. A stop that is repeated beside more cargo is one stop. */
export function buildLoadLayout(rows: LoadRows): LoadLayout {
  function rowsWith(fields: readonly ImportField[]): LoadRow[] {
    const filled = rows.filter(({ cells }) => fields.some((field) => cells[field]));
    return filled.length > 0 ? filled : [rows[0]];
  }

  const stops = STOP_KINDS.flatMap((kind) => {
    const fields = STOP_FIELDS_BY_KIND[kind];
    const distinct = uniqBy(rowsWith(fields), (row) => collectTexts([row], fields).join('\n'));
    return distinct.map((row) => ({ kind, row }));
  });
  return { rows, stops, cargo: rowsWith(CARGO_FIELDS) };
}

/** Fills in the booking form from a load's rows. */
export function buildTypedLoad(
  layout: LoadLayout,
  setting: ImportSetting,
  object: Objection,
): TypedBooking {
  const { rows } = layout;
  const container = containerIn(rows);
  const stops = layout.stops.map(({ kind, row }) => ({
    kind,
    ...siteIn(row, kind, setting.places, object),
    ...parseWindow(row, kind, setting.dateOrder, object),
    gateRef: row.cells[`${kind}.gateRef`] ?? '',
  }));
  const partyAt = (end: number, party: 'shipper' | 'consignee'): TypedBooking['shipper'] => ({
    name: firstIn(rows, party) || (stops.at(end)?.siteName ?? ''),
    address: firstIn(rows, `${party}Address`),
    contact: firstIn(rows, `${party}Contact`),
  });

  return {
    type: container ? 'container' : 'road',
    carrierWorkspaceId: carrierIn(rows, setting, object) ?? setting.viewer.workspaceId,
    customerRef: uniq(collectTexts(rows, ['customerRef'])).join(', '),
    shipper: partyAt(0, 'shipper'),
    consignee: partyAt(-1, 'consignee'),
    stops,
    cargo: layout.cargo.map(
      ({ cells: { description = '', pieces = '', weightKg = '', pallets = '' } }) => ({
        description,
        pieces,
        weightKg,
        pallets,
      }),
    ),
    container,
    notes: uniq(collectTexts(rows, ['notes'])).join('\n'),
  };
}

function carrierIn(
  rows: LoadRows,
  { carriers, carrierId, viewer }: ImportSetting,
  object: Objection,
): string | undefined {
  const row = rows.find(({ cells }) => cells.carrier);
  if (!row) {
    if (!carrierId) object(rows[0], 'carrier', 'unanswered');
    return carrierId;
  }
  const carrier = readCarrier(firstIn(rows, 'carrier'), carriers, viewer);
  if ('value' in carrier) return carrier.value;
  object(row, 'carrier', carrier.flaw);
  return undefined;
}

function containerIn(rows: LoadRows): TypedContainer | null {
  const type = firstIn(rows, 'containerType');
  const bareType = type.replace(/[\s'’"-]/g, '');
  const particulars = {
    containerType: CONTAINER_NAMES.find(([, names]) => names.test(bareType))?.[0] ?? type,
    containerNo: firstIn(rows, 'containerNo'),
    sealNo: firstIn(rows, 'sealNo'),
    terminal: firstIn(rows, 'terminal'),
    releaseRef: firstIn(rows, 'releaseRef'),
    returnDepot: firstIn(rows, 'returnDepot'),
  };
  // Road loads have a gross weight too, so that alone makes no container.
  return Object.values(particulars).some(Boolean)
    ? { ...particulars, grossKg: firstIn(rows, 'grossKg') }
    : null;
}

function firstIn(rows: LoadRows, field: ImportField): string {
  return rows.find(({ cells }) => cells[field])?.cells[field] ?? '';
}
