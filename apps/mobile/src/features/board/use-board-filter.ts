import { filterBoardRows, type BoardRow, type ConcernKind } from '@wayload/core';
import { useDeferredValue, useMemo, useState } from 'react';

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
  const query = useDeferredValue(searchText);
  const filteredRows = useMemo(() => filterBoardRows(rows, kind, query), [rows, kind, query]);

  function clearFilter(): void {
    setKind(null);
    setSearchText('');
  }

  return {
    filteredRows,
    key: `${kind} ${query}`,
    kind,
    searchText,
    setKind,
    setSearchText,
    clearFilter,
  };
}
