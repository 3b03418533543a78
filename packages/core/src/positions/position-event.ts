import type { Shipment } from '../shipments/shipment';

/** The one live event that carries values, since refetching for every position would not scale. */
export interface PositionEvent extends Pick<Shipment, 'id' | 'position' | 'eta'> {
  topic: 'position';
  stopEtas: Record<string, string>;
}

export function withPosition(
  shipment: Shipment,
  { position, eta, stopEtas }: PositionEvent,
): Shipment {
  const stops = shipment.stops.map((stop) => ({ ...stop, eta: stopEtas[stop.id] ?? null }));
  return { ...shipment, position, eta, stops };
}
