import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { applyPositionEvent, buildBoardRows, type Board, type BoardRow } from '@wayload/core';
import { useEffect, useMemo } from 'react';
import { isWithheld, queryKeyOf, useApi, useMember } from '../../api';
import { useNow } from '../../device/use-now';
import { createBoardLoader } from './board-loader';
import { useBatchedPositions } from './use-batched-positions';
import { useIsScreenVisible } from './use-is-screen-visible';

interface LiveBoard {
  query: UseQueryResult<Board>;
  rows: BoardRow[];
  now: string;
}

/** Unsubscribes while the screen is hidden. `staleTime: 0` forces a refetch when it is shown again. */
export function useBoard(): LiveBoard {
  const member = useMember();
  const now = useNow();
  const isVisible = useIsScreenVisible();
  const positions = useBatchedPositions(isVisible);
  const api = useApi();
  const { loadBoard, recordChanges } = useMemo(() => createBoardLoader(api), [api]);
  const query = useQuery({
    queryKey: queryKeyOf('getBoard'),
    queryFn: loadBoard,
    subscribed: isVisible,
    staleTime: 0,
    meta: { offline: 'never', onChange: recordChanges },
  });

  // A hidden board misses position events, so any entry may be outdated.
  useEffect(() => {
    if (!isVisible) recordChanges([undefined]);
  }, [isVisible, recordChanges]);

  const entries = isWithheld(query.error) ? undefined : query.data?.entries;
  const rows = useMemo(() => {
    const updatedEntries = entries?.map((entry) =>
      applyPositionEvent(entry, positions.get(entry.id)),
    );
    return buildBoardRows(updatedEntries ?? [], member, now);
  }, [entries, positions, member, now]);

  return { query, rows, now };
}
