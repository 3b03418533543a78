import type { Shipment } from '../shipments/shipment';

/** The one live event that carries values, since refetching for every position would not scale. */
export interface PositionEvent extends Pick<Shipment, 'id' | 'position' | 'eta'> {
  topic: 'position';
  stopEtas: Record<string, string>;
}

/** Events from several servers can overtake each other, or the delivery. Those change nothing. */
export function withPosition(
  shipment: Shipment,
  { position, eta, stopEtas }: PositionEvent,
): Shipment {
  const isNewer = position && position.at > (shipment.position?.at ?? '');
  if (!isNewer || shipment.status !== 'in_transit') return shipment;

  const stops = shipment.stops.map((stop) => ({ ...stop, eta: stopEtas[stop.id] ?? null }));
  return { ...shipment, position, eta, stops };
}
