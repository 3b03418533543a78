import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  dateOrderIn,
  decimalMarkIn,
  invalidField,
  loadsIn,
  mayBookWith,
  readLoad,
  remarksOn,
  translatorFor,
  type CellNote,
  type ImportChoices,
  type ImportColumn,
  type ImportPreview,
  type ImportSetting,
  type LoadReading,
  type LoadRows,
  type PreviewLoad,
} from '@wayload/core';
import { chunk } from 'es-toolkit';
import type { MemberContext } from '../platform/context';
import { readMapping } from './column-mapping';
import { findBooked, findSuperseded } from './imported-loads';
import { carriersOf, placesNamedIn } from './known-names';
import { openFile, type Upload } from './open-file';

type KeyedReading = LoadReading & { key: string | null };

const LOADS_BETWEEN_PAUSES = 25;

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
  const loads = sheet.missing.length > 0 ? [] : loadsIn({ rows, columns: sheet.columns });
  const places = await placesNamedIn(context, loads.flat());
  const dates = dateOrderIn(loads.flat());
  const numbers = decimalMarkIn(loads.flat());

  const readings = await readLoads(loads, {
    viewer,
    now,
    language: viewer.language,
    places,
    carriers,
    carrierId,
    dateOrder: dates.settled ?? answers.dateOrder,
    decimalMark: numbers.settled ?? answers.decimalMark,
  });
  return {
    ...sheet,
    questions: {
      carrier: loads.some((load) => load.every(({ cells }) => !cells.carrier)),
      dateOrder: dates.question,
      decimalMark: numbers.question,
    },
    loads: await withHistory(context, readings, sheet.columns),
  };
}

/** Identical loads are numbered, so that two such rows are two trucks, on every import. */
function readLoads(loads: LoadRows[], setting: ImportSetting): Promise<KeyedReading[]> {
  const counts = new Map<string, number>();
  return mapPolitely(loads, (rows) => {
    const reading = readLoad(rows, setting);
    if (!reading.identity) return { ...reading, key: null };

    const content = hash('sha256', reading.identity, 'base64url');
    const count = (counts.get(content) ?? 0) + 1;
    counts.set(content, count);
    return { ...reading, key: `${content}/${count}` };
  });
}

async function withHistory(
  context: MemberContext,
  readings: KeyedReading[],
  columns: ImportColumn[],
): Promise<PreviewLoad[]> {
  const t = translatorFor(context.viewer.language);
  const booked = await findBooked(context, readings);
  const customerRefs = readings.flatMap(({ booking }) => booking?.customerRef ?? []);
  const superseded = await findSuperseded(context, customerRefs, booked.values());

  return mapPolitely(readings, ({ key, booking, rows, route, customerRef, flaws, warnings }) => {
    const bookedAs = booked.get(key) ?? null;
    const doubts = [...warnings, ...supersessionOf(rows, superseded.get(customerRef))];
    return {
      rows,
      route,
      customerRef,
      ready: key && booking ? { key, booking } : null,
      bookedAs,
      flaws: remarksOn(flaws, columns, t),
      warnings: bookedAs ? [] : remarksOn(doubts, columns, t),
    };
  });
}

function supersessionOf([row]: number[], ref: string | undefined): CellNote[] {
  if (!row || !ref) return [];
  const phrase = { key: 'importing.warning.sameReference', values: { ref } } as const;
  return [{ row, field: 'customerRef', phrase }];
}

/** Lets other requests in while thousands of loads are worked through. */
async function mapPolitely<Load, Result>(
  loads: Load[],
  work: (load: Load) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(loads, LOADS_BETWEEN_PAUSES)) {
    results.push(...batch.map(work));
    await setImmediate();
  }
  return results;
}
