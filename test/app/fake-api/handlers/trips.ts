import { redactShipment } from '@wayload/core';

export const handlersFor = ({ shipments }) => ({
  listTrips: ({ viewer }) => ({
    items: shipments
      .filter(({ driverId }) => driverId === viewer.id)
      .map((trip) => redactShipment(viewer, trip)),
    nextCursor: null,
  }),
});
