import { hasNewerPosition, type PositionEvent } from '@wayload/core';
import { useEffect, useState } from 'react';
import { subscribeToPositions } from '../tracking/cache-position';

const FLUSH_INTERVAL_MS = 1000;

type PositionsById = ReadonlyMap<string, PositionEvent>;

/** Returns each shipment's latest position event, re-rendering at most once per flush interval. */
export function useBatchedPositions(isEnabled: boolean): PositionsById {
  const [positions, setPositions] = useState<PositionsById>(new Map());

  useEffect(() => {
    if (!isEnabled) return undefined;
    const buffer: PositionEvent[] = [];
    const unsubscribe = subscribeToPositions((event) => buffer.push(event));
    const timer = setInterval(() => {
      const events = buffer.splice(0);
      if (events.length > 0) setPositions((previous) => mergeEvents(previous, events));
    }, FLUSH_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isEnabled]);

  return positions;
}

function mergeEvents(previous: PositionsById, events: PositionEvent[]): PositionsById {
  const merged = new Map(previous);
  for (const event of events) {
    if (hasNewerPosition(event, merged.get(event.id))) merged.set(event.id, event);
  }
  return merged;
}
