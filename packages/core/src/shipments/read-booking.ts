import { round, sumBy } from 'es-toolkit';
import type { Language } from '../i18n/translations';
import type { StopWindow } from '../tracking/route-stop';
import { parseLocalTime, toWallClock } from '../values/local-time';
import type { Reading } from '../values/reading';
import { timeZoneAt } from '../values/time-zone';
import { readNumber, type DecimalMark, type NumberUnit } from '../values/typed-number';
import { readPosition } from '../values/typed-position';
import { bookingSchema, type Booking } from './booking';
import { readFields, type FieldsReading } from './read-fields';
import type { TypedBooking, TypedCargoLine, TypedStop } from './typed-booking';

/** How whoever typed a booking writes numbers. */
export interface Notation {
  language: Language;
  decimalMark?: DecimalMark;
}

export type StopSchedule = StopWindow & { timeZone: string };

const BLANK: Reading<never> = { flaw: { key: 'fields.required' } };

export function readBooking(typed: TypedBooking, notation: Notation): FieldsReading<Booking> {
  return readFields(bookingSchema, (take) => {
    const quantity = (path: string, text: string, unit: NumberUnit): number | undefined =>
      take(path, readQuantity(text, unit, notation));

    return {
      ...typed,
      stops: typed.stops.map((stop, index) => {
        const { position, windowFrom, windowTo } = readStop(stop, notation.language);
        return {
          ...stop,
          id: stop.origin,
          ...take(`stops.${index}.position`, position),
          windowFrom: take(`stops.${index}.windowFrom`, windowFrom),
          windowTo: take(`stops.${index}.windowTo`, windowTo),
        };
      }),
      cargo: typed.cargo.map(({ description, pieces, weightKg, pallets }, index) => ({
        description,
        pieces: quantity(`cargo.${index}.pieces`, pieces, 'pieces'),
        weightKg: quantity(`cargo.${index}.weightKg`, weightKg, 'kg'),
        pallets: pallets.trim() ? quantity(`cargo.${index}.pallets`, pallets, 'pallets') : null,
      })),
      container: typed.container && {
        ...typed.container,
        grossKg: quantity('container.grossKg', typed.container.grossKg, 'kg'),
      },
    };
  });
}

/** Where and when a stop is, as soon as that much can be read. */
export function scheduleOf(stop: TypedStop, language: Language): StopSchedule | undefined {
  const { position, timeZone, windowFrom, windowTo } = readStop(stop, language);
  if ('flaw' in position || 'flaw' in windowFrom || 'flaw' in windowTo) return undefined;
  return { ...position.value, timeZone, windowFrom: windowFrom.value, windowTo: windowTo.value };
}

/** Running totals, which leave out what cannot be read yet. */
export function runningTotalsOf(
  cargo: readonly TypedCargoLine[],
  notation: Notation,
): Record<'pieces' | 'weightKg' | 'pallets', number> {
  function total(field: 'pieces' | 'weightKg' | 'pallets', unit: NumberUnit): number {
    const readings = cargo.map((line) => readQuantity(line[field], unit, notation));
    return round(
      sumBy(readings, (reading) => ('value' in reading ? reading.value : 0)),
      6,
    );
  }
  return {
    pieces: total('pieces', 'pieces'),
    weightKg: total('weightKg', 'kg'),
    pallets: total('pallets', 'pallets'),
  };
}

export function readQuantity(
  text: string,
  unit: NumberUnit,
  { language, decimalMark }: Notation,
): Reading<number> {
  return text.trim() ? readNumber(text, language, { unit, decimalMark }) : BLANK;
}

function readStop(stop: TypedStop, language: Language) {
  const position = readPosition(stop.position, language);
  // Without a position any zone will do, so that the window's own flaws show in the same pass.
  const timeZone = 'value' in position ? timeZoneAt(position.value) : 'UTC';

  function readEdge(edge: 'windowFrom' | 'windowTo'): Reading<string> {
    const stored = stop.storedWindow?.[edge];
    if (stored && toWallClock(stored, timeZone) === stop[edge]) return { value: stored };
    return stop[edge] ? parseLocalTime(stop[edge], timeZone) : BLANK;
  }

  return { position, timeZone, windowFrom: readEdge('windowFrom'), windowTo: readEdge('windowTo') };
}
