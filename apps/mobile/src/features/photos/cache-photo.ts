import type { QueryClient } from '@tanstack/react-query';
import type { Photo } from '@wayload/core';
import { union } from 'es-toolkit';
import { updateCachedShipment } from '../../api';
import type { Entry } from '../../outbox';
import { updateCachedFuelStops } from '../fuel/cache-fuel-stop';

/** Adds an uploaded photo to its record, so that it stays visible once it is dequeued. */
export function cachePhoto(
  client: QueryClient,
  { shipmentId, request }: Entry<'uploadPhoto'>,
  { url }: Photo,
): void {
  const { fuelStopId, issueId, stopId } = request.input ?? {};
  if (fuelStopId) {
    updateCachedFuelStops(client, shipmentId, (fuelStops) =>
      fuelStops.map((fuelStop) =>
        fuelStop.id === fuelStopId ? { ...fuelStop, receiptUrl: url } : fuelStop,
      ),
    );
  } else {
    updateCachedShipment(client, shipmentId, (shipment) => ({
      ...shipment,
      issues: addPhotoUrl(shipment.issues, issueId, url),
      stops: addPhotoUrl(shipment.stops, stopId, url),
    }));
  }
}

function addPhotoUrl<Subject extends { id: string; photoUrls: string[] }>(
  subjects: Subject[],
  subjectId: string | undefined,
  url: string,
): Subject[] {
  return subjects.map((subject) =>
    subject.id === subjectId ? { ...subject, photoUrls: union(subject.photoUrls, [url]) } : subject,
  );
}
