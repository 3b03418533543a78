import { randomUUID } from 'node:crypto';
import { found, photoWithId } from '@wayload/core';

export function handlersFor(api) {
  return {
    uploadPhoto({ input: { issueId, fuelStopId, stopId } }) {
      const records = [
        ...api.fuelStops,
        ...api.shipments.flatMap((s) => [...s.issues, ...s.stops]),
      ];
      const record = found(records.find(({ id }) => id === (issueId ?? fuelStopId ?? stopId)));
      const photo = photoWithId(randomUUID());
      if (fuelStopId) record.receiptUrl = photo.url;
      else record.photoUrls.push(photo.url);
      return photo;
    },
  };
}
