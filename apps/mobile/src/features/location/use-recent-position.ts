import { MINUTE_MS, type Coordinates } from '@wayload/core';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '../../device/use-now';
import { useLocationStream } from './location-stream';

const RECENT_MS = 2 * MINUTE_MS;

/** Where the phone is, if a running trip has lately located it. It never waits for a fix. */
export function useRecentPosition(): Coordinates | null {
  const now = Date.parse(useNow());
  return useLocationStream(
    useShallow(({ fix }) =>
      fix && now - Date.parse(fix.at) <= RECENT_MS ? { lat: fix.lat, lng: fix.lng } : null,
    ),
  );
}
