import type { Shipment, TimelineEntry } from '../shipments/shipment';

const TRIP_ENDINGS = ['delivered', 'cancelled', 'abandoned'] as const;
export type TripEnding = (typeof TRIP_ENDINGS)[number];
type TripEnd = TimelineEntry & { type: TripEnding };

/** The trip is theirs to start or to go on with. */
export function isDrivenBy(userId: string, { driverId, status }: Shipment): boolean {
  return driverId === userId && (status === 'assigned' || status === 'in_transit');
}

export function tripEndOf({ timeline }: Shipment): TripEnd | undefined {
  return timeline.find((entry): entry is TripEnd =>
    TRIP_ENDINGS.some((type) => type === entry.type),
  );
}

/** Who gave the driver this trip. Nobody, for an owner-driver who took it on. */
export function dispatcherOf({
  timeline,
  people,
  driverId,
}: Shipment): Shipment['people'][number] | undefined {
  const assignment = timeline.filter(({ type }) => type === 'assigned').at(-1);
  return people.find(({ id }) => id === assignment?.userId && id !== driverId);
}
