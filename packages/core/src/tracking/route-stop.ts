import type { Coordinates } from '../values/geo';

export interface StopWindow extends Coordinates {
  windowFrom: string;
  windowTo: string;
}

/** As much of a stop as tracking needs. */
export interface RouteStop extends StopWindow {
  id: string;
  status: 'pending' | 'arrived' | 'done';
  arrivedAt?: string | null;
  doneAt?: string | null;
}
