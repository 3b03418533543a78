import type { BoardRow } from '@wayload/core';
import { debounce, differenceBy, keyBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { ViewProps } from 'react-native';

/** Long enough to press Assign after Accept on a touch screen. */
const UNFREEZE_DELAY_MS = 4000;

/** `isRemoved` marks a row that left the board while the order was frozen. */
export type ListedRow = BoardRow & { isRemoved?: true };

interface FrozenOrder {
  listedRows: ListedRow[];
  isOutOfOrder: boolean;
  sortRows: () => void;
  /** Pointer and touch handlers for the list's container. */
  handlers: ViewProps;
}

/** Freezes the row order during a hover or touch. Rows still update, and new ones are appended. */
export function useFrozenOrder(filteredRows: BoardRow[], allRows: BoardRow[]): FrozenOrder {
  const [frozenRows, setFrozenRows] = useState<ListedRow[] | null>(null);
  const [scheduleUnfreeze] = useState(() => debounce(() => setFrozenRows(null), UNFREEZE_DELAY_MS));
  useEffect(() => scheduleUnfreeze.cancel, [scheduleUnfreeze]);

  const listedRows = useMemo(
    () => (frozenRows ? applyFrozenOrder(frozenRows, filteredRows, allRows) : filteredRows),
    [frozenRows, filteredRows, allRows],
  );
  if (frozenRows && listedRows.length > frozenRows.length) setFrozenRows(listedRows);

  function freezeOrder(): void {
    scheduleUnfreeze.cancel();
    if (!frozenRows) setFrozenRows(listedRows);
  }

  return {
    listedRows,
    isOutOfOrder: listedRows.some(({ id }, index) => id !== filteredRows[index]?.id),
    sortRows: () => setFrozenRows(frozenRows && filteredRows),
    handlers: {
      onPointerEnter: freezeOrder,
      onTouchStart: freezeOrder,
      onPointerLeave: scheduleUnfreeze,
      onTouchEnd: scheduleUnfreeze,
      onTouchCancel: scheduleUnfreeze,
    },
  };
}

const getId = ({ id }: BoardRow): string => id;

function applyFrozenOrder(
  frozenRows: ListedRow[],
  filteredRows: BoardRow[],
  allRows: BoardRow[],
): ListedRow[] {
  const rowsById = keyBy(allRows, getId);
  const updatedRows = frozenRows.map(
    (row): ListedRow =>
      rowsById[row.id] ?? { ...row, concerns: [], action: 'open', isRemoved: true },
  );
  return [...updatedRows, ...differenceBy(filteredRows, frozenRows, getId)];
}
