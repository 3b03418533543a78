import type { Stop } from '@wayload/core';
import { uniq } from 'es-toolkit';
import { useUnsent, type Entry } from '../../outbox';

interface StopPhotos {
  photos: string[];
  /** Set while some are still in the queue. */
  unsentState: Entry['state'] | undefined;
}

/** A stop's photos on the server, and those that wait on this device. */
export function useStopPhotos({ id, shipmentId, photoUrls }: Stop): StopPhotos {
  const unsent = [
    ...useUnsent('recordStopEvent', shipmentId).filter(
      ({ request }) => request.params.stopId === id,
    ),
    ...useUnsent('uploadPhoto', shipmentId).filter(({ request }) => request.input?.stopId === id),
  ].filter(({ photos }) => photos.length > 0);

  return {
    photos: uniq([...photoUrls, ...unsent.flatMap(({ photos }) => photos)]),
    unsentState: unsent[0]?.state,
  };
}
