import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { MAX_TEXT_LENGTH, type Place } from '@wayload/core';
import { useEffect, useState } from 'react';
import { useApiList } from '../../api';

const TYPING_PAUSE_MS = 200;

/** The saved places that match, asked for whenever the typing pauses. */
export function usePlaceSearch(typed: string): UseInfiniteQueryResult<Place[]> {
  const wanted = typed.trim().slice(0, MAX_TEXT_LENGTH);
  const [q, setQ] = useState(wanted);
  useEffect(() => {
    const pause = setTimeout(() => setQ(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [wanted]);
  return useApiList('listPlaces', { input: { q } }, { meta: q ? { offline: 'never' } : undefined });
}
