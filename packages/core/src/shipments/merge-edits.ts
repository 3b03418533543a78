import { isEqual, isPlainObject, mapValues } from 'es-toolkit';
import type { TypedBooking } from './typed-booking';

interface Edits<Value> {
  /** What both started from. */
  base: Value;
  mine: Value;
  theirs: Value;
}

/** Takes in what someone else saved, and keeps what was typed in the fields that they didn't touch. */
export function mergeEdits({ base, mine, theirs }: Edits<TypedBooking>): TypedBooking {
  // Cargo lines are known by their description, so a renamed one is recognised by its place.
  const renamed = new Map(
    base.cargo.flatMap(({ origin }, index) => {
      const successor = theirs.cargo[index]?.origin;
      const isRenamed = !rowIn(theirs.cargo, origin) && successor && !rowIn(base.cargo, successor);
      return isRenamed ? [[origin, successor] as const] : [];
    }),
  );
  const cargoOf = ({ cargo }: TypedBooking): TypedBooking['cargo'] =>
    cargo.map((line) => ({ ...line, origin: renamed.get(line.origin) ?? line.origin }));

  return {
    ...mergeFields({ base, mine, theirs }),
    stops: mergeRows({ base: base.stops, mine: mine.stops, theirs: theirs.stops }),
    cargo: mergeRows({ base: cargoOf(base), mine: cargoOf(mine), theirs: theirs.cargo }),
  };
}

function mergeFields<Value>({ base, mine, theirs }: Edits<Value>): Value {
  if (isEqual(base, theirs)) return mine;
  if (!isPlainObject(base) || !isPlainObject(mine) || !isPlainObject(theirs)) return theirs;
  return mapValues(theirs as Record<string, unknown>, (value, key) =>
    mergeFields<unknown>({ base: base[key], mine: mine[key], theirs: value }),
  ) as Value;
}

type Row = { origin?: string };

function rowIn<Item extends Row>(rows: Item[], origin: string | undefined): Item | undefined {
  return origin ? rows.find((row) => row.origin === origin) : undefined;
}

function mergeRows<Item extends Row>(rows: Edits<Item[]>): Item[] {
  return arrangementOf(rows).map((row) => {
    const [base, mine, theirs] = [rows.base, rows.mine, rows.theirs].map((side) =>
      rowIn(side, row.origin),
    );
    return base && mine && theirs ? mergeFields({ base, mine, theirs }) : row;
  });
}

/** Their order if they changed it, and otherwise mine. What either added or removed stays so. */
function arrangementOf<Item extends Row>({ base, mine, theirs }: Edits<Item[]>): Item[] {
  const originsOf = (rows: Item[]): Row['origin'][] => rows.map(({ origin }) => origin);
  if (isEqual(originsOf(base), originsOf(theirs))) return mine;

  const rows = theirs.filter(({ origin }) => rowIn(mine, origin) || !rowIn(base, origin));
  let next = 0;
  for (const row of mine) {
    const kept = rowIn(rows, row.origin);
    if (kept) next = rows.indexOf(kept) + 1;
    else if (!row.origin) rows.splice(next++, 0, row);
  }
  return rows;
}
