import { shipmentAsSeenBy } from '@wayload/core';

export const handlersFor = ({ shipments }) => ({
  listTrips: ({ viewer }) => ({
    items: shipments
      .filter(({ driverId }) => driverId === viewer.id)
      .map((trip) => shipmentAsSeenBy(viewer, trip)),
    nextCursor: null,
  }),
});
