import { nameOn, townOf, type Shipment, type TimelineEntry, type Translate } from '@wayload/core';
import { dotted } from '../home/summary-words';

/** What happened. */
export function titleOf(entry: TimelineEntry, shipment: Shipment, t: Translate): string {
  const stop = shipment.stops.find(({ id }) => id === entry.stopId);
  const place = stop && (stop.siteName ?? townOf(stop));
  if (entry.type === 'done') {
    const deed = stop?.outcome === 'refused' ? 'refused' : (stop?.kind ?? 'delivery');
    return t(`shipment.event.${deed}`, { place });
  }
  const driver = entry.driverId && nameOn(shipment, entry.driverId, t);
  return t(`shipment.event.${entry.type}`, { place, driver });
}

/** Who did it, and what it meant for the driver. */
export function bylineOf(
  { type, userId, driverId, stopId, vehiclePlate }: TimelineEntry,
  shipment: Shipment,
  t: Translate,
): string {
  const name = nameOn(shipment, userId, t);
  if (!driverId) return name;

  const driver = nameOn(shipment, driverId, t);
  if (stopId) return t('shipment.event.forDriver', { name, driver });
  return dotted(name, vehiclePlate, type === 'amended' && t('shipment.event.released', { driver }));
}
