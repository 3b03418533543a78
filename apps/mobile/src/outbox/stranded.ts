import { isDrivenBy, MAX_PHOTOS, type Shipment } from '@wayload/core';
import { isWithheld } from '../api/failure';
import type { Courier } from './courier';
import {
  isTripEntry,
  isWaiting,
  WAITING,
  type Entry,
  type Progress,
  type TripEntry,
} from './entry';
import { inOrder } from './outbox';

const STRANDED: Partial<Progress> = {
  state: 'refused',
  reason: { key: 'outbox.stranded.reason' },
  stranded: true,
  reported: true,
};

/** Looks at the trip to learn why it refused an event. False if the trip doesn't explain it. */
export async function settleAgainstTrip(courier: Courier, event: TripEntry): Promise<boolean> {
  const trip = await courier.api
    .call('getShipment', { params: { id: event.shipmentId } })
    .catch((error: unknown) => {
      if (!isWithheld(error)) throw error;
    });

  if (trip && isOnRecord(event, trip, courier.userId)) {
    await courier.outbox.acknowledge(event.id, trip);
    return true;
  }
  if (trip && isDrivenBy(courier.userId, trip)) return false;

  await strand(courier, event.shipmentId);
  return true;
}

/** The office, or the driver on another phone, got there first. */
function isOnRecord(event: TripEntry, trip: Shipment, userId: string): boolean {
  if (trip.driverId !== userId) return false;
  if (event.endpoint === 'startTrip') return trip.timeline.some(({ type }) => type === 'started');

  const stop = trip.stops.find(({ id }) => id === event.request.params.stopId);
  return (
    stop?.status === 'done' && stop.outcome !== 'not_carried_out' && !event.request.input.proof
  );
}

/** Sets all of a trip's events aside together, so that they keep their order if it comes back. */
async function strand(courier: Courier, shipmentId: string): Promise<void> {
  const { entries } = courier.outbox;
  const events = inOrder(entries.all())
    .filter(isTripEntry)
    .filter((event) => event.shipmentId === shipmentId && isWaiting(event));

  await entries.putBestEffort([
    ...reportOf(
      courier,
      events.filter(({ reported }) => !reported),
    ),
    ...events.map((event) => ({ ...event, ...STRANDED })),
  ]);
}

function reportOf(courier: Courier, events: TripEntry[]): Entry[] {
  const last = events.at(-1);
  if (!last) return [];

  const { shipmentId, serial, at } = last;
  const description = courier.describeStranded(events);
  return [
    {
      ...WAITING,
      id: `${last.id}.report`,
      serial,
      at,
      shipmentId,
      endpoint: 'reportIssue',
      request: { input: { shipmentId, category: 'other', description, at } },
      label: { key: 'outbox.stranded.report' },
      photos: events.flatMap(({ photos }) => photos).slice(-MAX_PHOTOS.issue),
    },
  ];
}
