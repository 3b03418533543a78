import type { Language } from '../i18n/translations';
import { DAY_MS } from '../values/instant';
import { addDays, localDayOf } from '../values/local-time';
import type { Shipment } from './shipment';
import { toTypedBooking, type TypedBooking, type TypedStop } from './typed-booking';

/**
 * A new booking like this shipment, from tomorrow if its pickup has passed. A rejected or cancelled
 * load still has to go, so it keeps its references. After any other, they belong to the old trip.
 */
export function repeatOf(shipment: Shipment, language: Language, now: string): TypedBooking {
  const typed = toTypedBooking(shipment, language);
  const [pickup] = shipment.stops;
  const stops = typed.stops.map(({ origin, storedWindow, ...stop }) => stop);
  const hasPassed = pickup && pickup.windowTo < now;
  const repeat = {
    ...typed,
    stops: hasPassed ? movedToDay(stops, addDays(localDayOf(now, pickup.timeZone), 1)) : stops,
  };

  if (shipment.status === 'rejected') return { ...repeat, carrierWorkspaceId: '' };
  return shipment.status === 'cancelled' ? repeat : withoutReferences(repeat);
}

function withoutReferences({ stops, container, ...booking }: TypedBooking): TypedBooking {
  return {
    ...booking,
    customerRef: '',
    stops: stops.map((stop) => ({ ...stop, gateRef: '' })),
    container: container && { ...container, containerNo: '', sealNo: '', releaseRef: '' },
  };
}

/** Blank while the first stop has no window. */
export function firstDayOf(stops: readonly TypedStop[]): string {
  return stops[0]?.windowFrom.split('T')[0] ?? '';
}

/** Moves every window by the same number of days, so that the first opens on `day`. */
export function movedToDay(stops: readonly TypedStop[], day: string): TypedStop[] {
  const days = (Date.parse(day) - Date.parse(firstDayOf(stops))) / DAY_MS || 0;
  return stops.map((stop) => ({
    ...stop,
    windowFrom: stop.windowFrom && addDays(stop.windowFrom, days),
    windowTo: stop.windowTo && addDays(stop.windowTo, days),
  }));
}
