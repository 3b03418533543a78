import type { Stop } from '../shipments/stop';
import type { TypedStop } from '../shipments/typed-booking';
import { foldText } from '../values/fold-text';
import { addDays, instantOf } from '../values/local-time';
import type { ImportField } from './import-fields';
import type { LoadRow, Objection } from './load-rows';
import type { DateOrder } from './preview';
import { isAmbiguousDay, typedDayIn } from './typed-day';
import { readTimes } from './typed-times';

type TypedWindow = Pick<TypedStop, 'windowFrom' | 'windowTo'>;

interface When {
  day: string | undefined;
  times: string[];
}

const UNREAD: TypedWindow = { windowFrom: '', windowTo: '' };

/** Joins a stop's date, from and until cells. Days without any time are open all day. */
export function windowIn(
  row: LoadRow,
  kind: Stop['kind'],
  dateOrder: DateOrder | undefined,
  object: Objection,
): TypedWindow {
  const [date, from, until] = (['day', 'windowFrom', 'windowTo'] as const).map((part) =>
    whenIn(row, `${kind}.${part}`, dateOrder, object),
  );
  if (!date || !from || !until) return UNREAD;

  const firstDay = from.day ?? date.day;
  if (!firstDay) {
    object(row, `${kind}.day`, { key: 'importing.flaw.noDay' });
    return UNREAD;
  }

  const [opens, rangeEnd] = from.times.length > 0 ? from.times : date.times;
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

function whenIn(
  row: LoadRow,
  field: ImportField,
  dateOrder: DateOrder | undefined,
  object: Objection,
): When | undefined {
  const text = row.cells[field] ?? '';
  const typed = typedDayIn(text);
  const { meanings = {}, rest = foldText(text) } = typed ?? {};
  const day = meanings[dateOrder ?? 'dayFirst'] ?? meanings.dayFirst ?? meanings.monthFirst;
  const midnight = day ? instantOf(`${day}T00:00`, 'UTC') : undefined;
  const times = readTimes(rest);

  if ('flaw' in times) object(row, field, times.flaw);
  else if (midnight && 'flaw' in midnight) object(row, field, midnight.flaw);
  else if (typed && isAmbiguousDay(typed) && !dateOrder) object(row, field, 'unanswered');
  else return { day, times: times.value };
  return undefined;
}
