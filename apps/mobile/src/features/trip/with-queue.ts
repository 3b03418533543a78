import {
  recordStopEvent,
  Refusal,
  startTrip,
  stopEventSchema,
  validate,
  type Member,
  type Shipment,
} from '@wayload/core';
import { isTripEntry, type Entry, type TripEntry } from '../../outbox';

/** The trip as it will be once the queue has arrived, by the rules that the server will apply. */
export function withQueue(trip: Shipment, entries: Entry[], driver: Member): Shipment {
  return entries
    .filter(isTripEntry)
    .filter(({ shipmentId, state }) => shipmentId === trip.id && state !== 'refused')
    .reduce((soFar, event) => withEvent(soFar, event, driver), trip);
}

function withEvent(trip: Shipment, event: TripEntry, viewer: Member): Shipment {
  const act = { viewer, now: event.at };
  try {
    if (event.endpoint === 'startTrip') return startTrip(trip, event.request.input ?? {}, act);
    const { params, input } = event.request;
    return recordStopEvent(trip, params.stopId, validate(stopEventSchema, input), act);
  } catch (error) {
    // The trip has the event already, or has ended without it.
    if (error instanceof Refusal) return trip;
    throw error;
  }
}
