import { difference, uniq } from 'es-toolkit';
import { STOP_KINDS } from '../shipments/booking';
import { isAmbiguousNumber, readNumber, type DecimalMark } from '../values/typed-number';
import { QUANTITY_FIELDS, collectTexts, type LoadRow } from './load-rows';
import type { DateOrder } from './preview';
import { isAmbiguousDay, parseTypedDay } from './typed-day';

/** How a file writes something: settled by its own cells, or else asked with one as the example. */
interface Convention<Answer> {
  settled?: Answer;
  question: string | null;
}

/** An unambiguous date in `rows`, such as 13/04/2027, determines how 03/04/2027 is parsed. */
export function findDateOrder(rows: readonly LoadRow[]): Convention<DateOrder> {
  const fields = STOP_KINDS.flatMap(
    (kind) => [`${kind}.day`, `${kind}.windowFrom`, `${kind}.windowTo`] as const,
  );
  return conventionAmong(collectTexts(rows, fields), (text) => {
    const day = parseTypedDay(text);
    if (!day || day.meanings.dayFirst === day.meanings.monthFirst) return undefined;
    if (isAmbiguousDay(day)) return 'either';
    return day.meanings.dayFirst ? 'dayFirst' : 'monthFirst';
  });
}

/**
 * An unambiguous number in `rows`, such as 300,5, determines how 24.000 is parsed. Coordinates and
 * `numericFields` are ignored, because their decimal point doesn't come from the file's author.
 */
export function findDecimalMark(rows: readonly LoadRow[]): Convention<DecimalMark> {
  const typedNumbers = rows.flatMap((row) =>
    collectTexts([row], difference(QUANTITY_FIELDS, row.numericFields)),
  );
  return conventionAmong(typedNumbers, (text) => {
    if (isAmbiguousNumber(text)) return 'either';
    const [last, before] = (text.match(/[.,](?=\d)/g) ?? []).reverse();
    if (!last || last === before || 'flaw' in readNumber(text, 'en')) return undefined;
    return last === '.' ? '.' : ',';
  });
}

function conventionAmong<Answer extends string>(
  cells: string[],
  verdictOn: (text: string) => Answer | 'either' | undefined,
): Convention<Answer> {
  const texts = uniq(cells);
  const verdicts = texts.map(verdictOn);
  const proven = uniq(verdicts).filter(
    (verdict): verdict is Answer => !!verdict && verdict !== 'either',
  );
  return proven.length === 1
    ? { settled: proven[0], question: null }
    : { question: texts[verdicts.indexOf('either')] ?? null };
}
