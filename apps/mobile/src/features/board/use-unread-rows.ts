import { MAX_THREADS_PER_LOOKUP, type BoardRow } from '@wayload/core';
import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';
import { useUnreadThreads } from '../messages/use-thread';

/** Lookup windows overlap by half, so that one window always covers all visible rows. */
const WINDOW_STEP = MAX_THREADS_PER_LOOKUP / 2;

interface UnreadRows {
  unreadIds: string[];
  onViewableItemsChanged: (event: { viewableItems: ViewToken[] }) => void;
}

/** Finds unread threads among the `rows` near the viewport, in one request at any board size. */
export function useUnreadRows(rows: BoardRow[]): UnreadRows {
  const [startIndex, setStartIndex] = useState(0);
  const windowRows = rows.slice(startIndex, startIndex + MAX_THREADS_PER_LOOKUP);
  const unreadIds = useUnreadThreads(windowRows.map(({ id }) => id));

  const onViewableItemsChanged = useCallback<UnreadRows['onViewableItemsChanged']>((event) => {
    const firstIndex = event.viewableItems[0]?.index ?? 0;
    setStartIndex(firstIndex - (firstIndex % WINDOW_STEP));
  }, []);

  return { unreadIds, onViewableItemsChanged };
}
