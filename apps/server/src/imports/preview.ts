import { hash } from 'node:crypto';
import {
  invalidField,
  mayBookWith,
  remarksOn,
  translatorFor,
  type ImportChoices,
  type ImportColumn,
  type ImportPreview,
  type PreviewLoad,
  type SheetRow,
} from '@wayload/core';
import {
  findDateOrder,
  findDecimalMark,
  groupCarriersByName,
  groupLoads,
  mapSheetRow,
  readLoad,
  type CellNote,
  type ImportSetting,
  type LoadReading,
  type LoadRows,
} from '@wayload/core/booking';
import type { MemberContext } from '../platform/context';
import { readMapping } from './column-mapping';
import { findBooked, findBookedBySource, findSuperseded } from './imported-loads';
import { carriersOf, placesNamedIn } from './known-names';
import { mapInBatches } from './map-in-batches';
import { openFile, type Upload } from './open-file';

type KeyedReading = LoadReading & { key: string | null; sourceKey: string };

export async function previewImport(
  context: MemberContext,
  file: Upload,
  { tab, ...answers }: ImportChoices,
): Promise<ImportPreview> {
  const { viewer, now } = context;
  const [mapping, carriers] = await Promise.all([readMapping(context), carriersOf(context)]);
  const { carrierId } = answers;
  if (carrierId && !carriers.some(({ id }) => id === carrierId && mayBookWith(viewer, id)))
    throw invalidField('carrierId', { key: 'fields.notAPartner' });

  const { rows, ...sheet } = await openFile(file, mapping, tab);
  const readableRows = sheet.missing.length > 0 ? [] : rows;
  const loads = groupLoads(
    await mapInBatches(readableRows, (row) => mapSheetRow(row, sheet.columns)),
  );
  const places = await placesNamedIn(context, loads.flat());
  const dates = findDateOrder(loads.flat());
  const numbers = findDecimalMark(loads.flat());

  const readings = await readLoads(loads, rows, {
    viewer,
    now,
    language: viewer.language,
    places,
    carriers: groupCarriersByName(carriers),
    carrierId,
    dateOrder: dates.settled ?? answers.dateOrder,
    decimalMark: numbers.settled ?? answers.decimalMark,
  });
  const validLoads = loads.filter((_, index) => readings[index]?.flaws.length === 0);
  return {
    ...sheet,
    questions: {
      carrier: validLoads.some((load) => load.every(({ cells }) => !cells.carrier)),
      dateOrder: dates.question,
      decimalMark: numbers.question,
    },
    loads: await addImportHistory(context, readings, sheet.columns),
  };
}

function readLoads(
  loads: LoadRows[],
  sheetRows: SheetRow[],
  setting: ImportSetting,
): Promise<KeyedReading[]> {
  const cellsByRow = new Map(
    sheetRows.map(({ number, cells, mergedCells = {} }) => [number, [cells, mergedCells]]),
  );
  const createKey = createKeyGenerator();
  const createSourceKey = createKeyGenerator();

  return mapInBatches(loads, (rows) => {
    const reading = readLoad(rows, setting);
    const source = JSON.stringify(rows.map(({ number }) => cellsByRow.get(number)));
    return {
      ...reading,
      key: reading.identity && createKey(reading.identity),
      sourceKey: createSourceKey(source),
    };
  });
}

/** Repeats of a `content` are numbered, so that two identical rows are two loads on every import. */
function createKeyGenerator(): (content: string) => string {
  const counts = new Map<string, number>();
  return (content) => {
    const digest = hash('sha256', content, 'base64url');
    const count = (counts.get(digest) ?? 0) + 1;
    counts.set(digest, count);
    return `${digest}/${count}`;
  };
}

async function addImportHistory(
  context: MemberContext,
  readings: KeyedReading[],
  columns: ImportColumn[],
): Promise<PreviewLoad[]> {
  const t = translatorFor(context.viewer.language);
  const sourceKeys = readings.map(({ sourceKey }) => sourceKey);
  const [booked, bookedBySource] = await Promise.all([
    findBooked(context, readings),
    findBookedBySource(context, sourceKeys),
  ]);
  const customerRefs = readings.flatMap(({ booking }) => booking?.customerRef ?? []);
  const superseded = await findSuperseded(context, customerRefs, [
    ...booked.values(),
    ...bookedBySource.values(),
  ]);

  return mapInBatches(readings, (reading) => {
    const { key, sourceKey, booking, rows, route, customerRef, flaws, warnings } = reading;
    // A shipment that one load matches by `key` is not also another load's.
    const sourceMatch = bookedBySource.get(sourceKey);
    const isUnclaimed = sourceMatch && !booked.has(sourceMatch.key);
    const bookedAs = booked.get(key) ?? (isUnclaimed ? sourceMatch : null);
    const allWarnings = [...warnings, ...buildSupersessionNotes(rows, superseded.get(customerRef))];
    return {
      rows,
      route,
      customerRef,
      ready: key && booking ? { key, sourceKey, booking } : null,
      bookedAs,
      flaws: bookedAs ? [] : remarksOn(flaws, columns, t),
      warnings: bookedAs ? [] : remarksOn(allWarnings, columns, t),
    };
  });
}

function buildSupersessionNotes([row]: number[], ref: string | undefined): CellNote[] {
  if (!row || !ref) return [];
  const phrase = { key: 'importing.warning.sameReference', values: { ref } } as const;
  return [{ row, field: 'customerRef', phrase }];
}
