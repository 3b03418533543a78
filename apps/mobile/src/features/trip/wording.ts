import { digestOf, formatContainerNumber, type Shipment, type Translate } from '@wayload/core';
import { sumBy } from 'es-toolkit';

export function routeOf(trip: Shipment): string {
  const { origin, destination } = digestOf(trip);
  return `${origin.town} → ${destination.town}`;
}

/** What a driver counts at the ramp: pallets if everything is on them, or else pieces. */
function countOf(cargo: Shipment['cargo'], t: Translate): string {
  return cargo.every(({ pallets }) => pallets)
    ? t('trip.load.pallets', { count: sumBy(cargo, ({ pallets }) => pallets ?? 0) })
    : t('trip.load.pieces', { count: sumBy(cargo, ({ pieces }) => pieces) });
}

export function loadOf({ container, cargo }: Shipment, t: Translate): string {
  return container ? formatContainerNumber(container.containerNo) : countOf(cargo, t);
}
