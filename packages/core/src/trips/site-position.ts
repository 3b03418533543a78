import type { Stop } from '../shipments/stop';
import { distanceKm, type Coordinates } from '../values/geo';

/** Further from the pin than this, the driver is recording the event from somewhere else. */
const MAX_PIN_ERROR_KM = 10;

/** Whether the driver's `position` at a stop event can replace the stop's approximate pin. */
export function canCorrectPin(stop: Stop, position: Coordinates): boolean {
  return stop.approximate && distanceKm(stop, position) <= MAX_PIN_ERROR_KM;
}
