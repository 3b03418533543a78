import {
  getPersonName,
  siteNameOf,
  type Shipment,
  type TimelineEntry,
  type Translate,
} from '@wayload/core';
import { joinDetails } from '../../ui/join-details';

/** What happened. */
export function titleOf(entry: TimelineEntry, shipment: Shipment, t: Translate): string {
  const stop = shipment.stops.find(({ id }) => id === entry.stopId);
  const place = stop && siteNameOf(stop);
  if (entry.type === 'done') {
    const deed = stop?.outcome === 'refused' ? 'refused' : (stop?.kind ?? 'delivery');
    return t(`shipment.event.${deed}`, { place });
  }
  const driver = entry.driverId && getPersonName(shipment, entry.driverId, t);
  const event = entry.type === 'assigned' ? kindOfAssignment(entry, shipment) : entry.type;
  return t(`shipment.event.${event}`, { place, driver });
}

function kindOfAssignment(
  entry: TimelineEntry,
  { timeline }: Shipment,
): 'assigned' | 'handedOver' | 'vehicleChanged' {
  if (entry.status !== 'in_transit') return 'assigned';
  const assignments = timeline.filter(({ type }) => type === 'assigned');
  const previous = assignments[assignments.indexOf(entry) - 1];
  return previous?.driverId === entry.driverId ? 'vehicleChanged' : 'handedOver';
}

/** Who did it, and what it meant for the driver. */
export function bylineOf(
  { type, userId, driverId, stopId, vehiclePlate }: TimelineEntry,
  shipment: Shipment,
  t: Translate,
): string {
  const name = getPersonName(shipment, userId, t);
  if (!driverId) return name;

  const driver = getPersonName(shipment, driverId, t);
  if (stopId) return t('shipment.event.forDriver', { name, driver });
  return joinDetails(
    name,
    vehiclePlate,
    type === 'amended' && t('shipment.event.released', { driver }),
  );
}
