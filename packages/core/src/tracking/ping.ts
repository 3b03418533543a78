import type { Coordinates } from '../values/geo';

/** Where a truck was, and when. */
export interface Ping extends Coordinates {
  at: string;
  speedKmh?: number | null;
}
