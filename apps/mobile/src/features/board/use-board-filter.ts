import { filterBoardRows, type BoardRow, type ConcernKind } from '@wayload/core';
import { useMemo, useState } from 'react';

export interface BoardFilter {
  filteredRows: BoardRow[];
  /** Unique per combination of `kind` and search text. */
  key: string;
  kind: ConcernKind | null;
  searchText: string;
  setKind: (kind: ConcernKind | null) => void;
  setSearchText: (text: string) => void;
  clearFilter: () => void;
}

export function useBoardFilter(rows: BoardRow[]): BoardFilter {
  const [kind, setKind] = useState<ConcernKind | null>(null);
  const [searchText, setSearchText] = useState('');
  const filteredRows = useMemo(
    () => filterBoardRows(rows, kind, searchText),
    [rows, kind, searchText],
  );

  function clearFilter(): void {
    setKind(null);
    setSearchText('');
  }

  return {
    filteredRows,
    key: `${kind} ${searchText}`,
    kind,
    searchText,
    setKind,
    setSearchText,
    clearFilter,
  };
}
