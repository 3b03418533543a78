import { isEqual } from 'es-toolkit';
import type { Stop } from '../shipments/stop';
import type { TypedStop } from '../shipments/typed-booking';
import { foldText } from '../values/fold-text';
import { addDays, isOnCalendar } from '../values/local-time';
import type { ImportField } from './import-fields';
import type { LoadRow, Objection } from './load-rows';
import type { DateOrder } from './preview';
import { isAmbiguousDay, parseTypedDay } from './typed-day';
import { readTimes } from './typed-times';

type TypedWindow = Pick<TypedStop, 'windowFrom' | 'windowTo'>;

interface DateCell {
  day: string | undefined;
  times: string[];
}

const UNREAD: TypedWindow = { windowFrom: '', windowTo: '' };

/** Joins a stop's date, from and until cells. Days without any time are open all day. */
export function parseWindow(
  row: LoadRow,
  kind: Stop['kind'],
  dateOrder: DateOrder | undefined,
  object: Objection,
): TypedWindow {
  const [date, from, until] = (['day', 'windowFrom', 'windowTo'] as const).map((part) =>
    parseDateCell(row, `${kind}.${part}`, dateOrder, object),
  );
  if (!date || !from || !until) return UNREAD;

  const firstDay = from.day ?? date.day;
  if (!firstDay) {
    object(row, `${kind}.day`, { key: 'importing.flaw.noDay' });
    return UNREAD;
  }

  // Database exports append 00:00 to a plain date.
  const dateTimes = isEqual(date.times, ['00:00']) ? [] : date.times;
  const [opens, rangeEnd] = from.times.length > 0 ? from.times : dateTimes;
  const closes = until.times.at(-1) ?? rangeEnd ?? (opens ? undefined : '23:59');
  if (!closes) {
    object(row, `${kind}.windowTo`, { key: 'importing.flaw.noEnd' });
    return UNREAD;
  }

  const lastDay = until.day ?? firstDay;
  const closesAtMidnight = closes === '24:00' || (closes === '00:00' && !until.day);
  return {
    windowFrom: `${firstDay}T${opens ?? '00:00'}`,
    windowTo: closesAtMidnight ? `${addDays(lastDay, 1)}T00:00` : `${lastDay}T${closes}`,
  };
}

function parseDateCell(
  row: LoadRow,
  field: ImportField,
  dateOrder: DateOrder | undefined,
  object: Objection,
): DateCell | undefined {
  const text = row.cells[field] ?? '';
  const typed = parseTypedDay(text);
  const { meanings = {}, rest = foldText(text) } = typed ?? {};
  const day = meanings[dateOrder ?? 'dayFirst'] ?? meanings.dayFirst ?? meanings.monthFirst;
  const times = readTimes(rest);

  if ('flaw' in times) object(row, field, times.flaw);
  else if (day && !isOnCalendar(`${day}T00:00`))
    object(row, field, { key: 'format.time.impossible' });
  else if (typed && isAmbiguousDay(typed) && !dateOrder) object(row, field, 'unanswered');
  else return { day, times: times.value };
  return undefined;
}
