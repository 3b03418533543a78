import { compact, pick, uniqBy } from 'es-toolkit';
import type { Phrase } from '../i18n/translations';
import { MAX_CARGO_LINES, MAX_STOPS, type Booking } from '../shipments/booking';
import { findBookingWarnings } from '../shipments/booking-warnings';
import { readBooking } from '../shipments/read-booking';
import { foldText } from '../values/fold-text';
import { checkCells, lightWeightsIn } from './cell-checks';
import { cellOfPath } from './cell-of-path';
import { IMPORT_FIELDS, STOP_FIELDS } from './import-fields';
import {
  hasAnyField,
  type CellNote,
  type LoadRow,
  type LoadRows,
  type Objection,
} from './load-rows';
import { statedSiteIn } from './row-site';
import { buildLoadLayout, buildTypedLoad, type ImportSetting, type LoadLayout } from './typed-load';

export interface LoadReading {
  rows: number[];
  route: string[];
  customerRef: string;
  /** Null while the load has flaws or awaits an answer. */
  booking: Booking | null;
  /** The same for the same load, however its file is spelt. Null until that much is known. */
  identity: string | null;
  flaws: CellNote[];
  warnings: CellNote[];
}

const MAX_ROWS_OF_A_LOAD = MAX_STOPS + MAX_CARGO_LINES;

/** Puts a load's rows through the booking form's rules, and traces each flaw back to its cell. */
export function readLoad(rows: LoadRows, setting: ImportSetting): LoadReading {
  const rowError = findRowError(rows);
  if (rowError) return rejectLoad(rows, rowError);

  const flaws: CellNote[] = [];
  const unread = new Set<string>();
  const object: Objection = ({ number: row }, field, why) => {
    if (why !== 'unanswered') flaws.push({ row, field, phrase: why });
    unread.add(subjectOf({ row, field }));
  };

  const layout = buildLoadLayout(rows);
  checkCells(rows, setting, object);
  const typed = buildTypedLoad(layout, setting, object);
  const reading = readBooking(typed, setting);
  const notesOn = (phrases: Record<string, Phrase>): CellNote[] =>
    Object.entries(phrases)
      .map(([path, phrase]) => ({ ...cellOfPath(path, layout), phrase }))
      .filter((note) => !unread.has(subjectOf(note)));

  const booking = 'value' in reading && flaws.length === 0 ? reading.value : null;
  const lacksOnlyCarrier = [...unread].every((subject) => subject.endsWith('carrier'));
  return {
    rows: rows.map(({ number }) => number),
    route: compact(typed.stops.map(({ town, siteName, address }) => town || siteName || address)),
    customerRef: typed.customerRef,
    booking: unread.size === 0 ? booking : null,
    identity: booking && lacksOnlyCarrier ? identityOf(booking, layout) : null,
    flaws: uniqBy(
      [...flaws, ...notesOn('flaws' in reading ? reading.flaws : {})],
      ({ row, field }) => `${row} ${field}`,
    ),
    warnings: [
      ...notesOn(findBookingWarnings(typed, setting, setting.now)),
      ...lightWeightsIn(rows, setting),
    ],
  };
}

/** A site's cells are read together, and so are a window's. One fault there is reported once. */
function subjectOf({ row, field }: Omit<CellNote, 'phrase'>): string {
  return `${row} ${field}`
    .replace(/\.(siteName|address|position|lat|lng)$/, ' site')
    .replace(/\.(day|windowFrom|windowTo)$/, ' window');
}

/**
 * Only what the file itself says. A saved place may be edited between two imports, and another
 * carrier chosen in the preview, and the load is still the same one.
 */
function identityOf(booking: Booking, { rows, stops }: LoadLayout): string {
  const terms = JSON.stringify([
    pick(booking, ['customerRef', 'shipper', 'consignee', 'cargo', 'container', 'notes']),
    rows.some(({ cells }) => cells.carrier) && booking.carrierWorkspaceId,
    booking.stops.map(({ kind, lat, lng, windowFrom, windowTo, gateRef }, index) => {
      const { position, ...site } = statedSiteIn(stops[index]?.row ?? rows[0], kind);
      return [kind, site, position && [lat, lng], windowFrom, windowTo, gateRef];
    }),
  ]);
  return foldText(terms);
}

/** Finds a reason not to read `rows` at all, which replaces the errors of their single cells. */
function findRowError(rows: LoadRows): CellNote | undefined {
  if (rows.length > MAX_ROWS_OF_A_LOAD) {
    const values = { limit: MAX_ROWS_OF_A_LOAD };
    return createRowNote(rows[0], { key: 'importing.flaw.overlong', values });
  }

  const hiddenRow = rows.find(({ isHidden }) => isHidden);
  if (hiddenRow) return createRowNote(hiddenRow, { key: 'importing.flaw.hidden' });

  const hasStop = rows.some((row) => hasAnyField(row, STOP_FIELDS));
  return hasStop ? undefined : createRowNote(rows[0], { key: 'importing.flaw.noStops' });
}

function createRowNote({ number, cells }: LoadRow, phrase: Phrase): CellNote {
  return { row: number, field: IMPORT_FIELDS.find((field) => cells[field]) ?? 'load', phrase };
}

function rejectLoad(rows: LoadRows, flaw: CellNote): LoadReading {
  return {
    rows: rows.map(({ number }) => number),
    route: [],
    customerRef: '',
    booking: null,
    identity: null,
    flaws: [flaw],
    warnings: [],
  };
}
