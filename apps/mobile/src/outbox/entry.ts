import type { EndpointName, PhotoTarget, Phrase } from '@wayload/core';
import type { RequestOf } from '../api/client';

interface ActionFor<Name extends EndpointName> {
  endpoint: Name;
  request: RequestOf<Name>;
  shipmentId: string;
  /** What the list of unsent items calls it. */
  label: Phrase;
  /** Local URIs of JPEGs, which are uploaded once the action has arrived. */
  photos?: string[];
}

export type Action<Name extends EndpointName = EndpointName> = {
  [Each in Name]: ActionFor<Each>;
}[Name];

export interface Progress {
  /** `sent` is only for a trip's events, which stay a while: see `Outbox.acknowledge`. */
  state: 'waiting' | 'refused' | 'sent';
  serverErrors: number;
  /** Why it was refused. */
  reason?: Phrase;
  /** Refused because its trip was cancelled, ended or given to someone else. */
  stranded?: boolean;
  /** An issue has told the dispatcher of it. */
  reported?: boolean;
  sentAt?: string;
}

interface Queued extends Progress {
  /** Also its idempotency key. */
  id: string;
  serial: number;
  at: string;
  /** Names in the photo store. */
  photos: string[];
}

export type Entry<Name extends EndpointName = EndpointName> = Action<Name> & Queued;

export type TripEntry = Entry<'startTrip' | 'recordStopEvent'>;

export const WAITING: Progress = {
  state: 'waiting',
  serverErrors: 0,
  reason: undefined,
  stranded: undefined,
};

export const isWaiting = ({ state }: Progress): boolean => state === 'waiting';
export const isUnsent = ({ state }: Progress): boolean => state !== 'sent';

export function isTripEntry(entry: Entry): entry is TripEntry {
  return entry.endpoint === 'startTrip' || entry.endpoint === 'recordStopEvent';
}

export function areEventsOfOneTrip(one: Entry, other: Entry): boolean {
  return isTripEntry(one) && isTripEntry(other) && one.shipmentId === other.shipmentId;
}

export function photoTargetOf(entry: Entry, answer: unknown): PhotoTarget {
  if (entry.endpoint === 'recordStopEvent') return { stopId: entry.request.params.stopId };
  const { id } = answer as { id: string };
  return entry.endpoint === 'confirmFuelStop' ? { fuelStopId: id } : { issueId: id };
}

/** One upload for each photo. Their keys follow from the action's, so making them twice is harmless. */
export function uploadsOf(
  { id, serial, at, shipmentId, photos }: Queued & { shipmentId: string },
  target: PhotoTarget,
): Entry[] {
  return photos.map((name, index) => ({
    ...WAITING,
    id: `${id}.${index}`,
    serial,
    at,
    shipmentId,
    endpoint: 'uploadPhoto',
    request: { input: target },
    label: { key: 'outbox.photo' },
    photos: [name],
  }));
}
