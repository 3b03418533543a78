import { randomUUID } from 'node:crypto';
import { confirmFuelStop, found, maySeeFuelStop } from '@wayload/core';

export function handlersFor(api) {
  api.fuelStops = [];
  const shipmentOf = ({ shipmentId }) => found(api.shipments.find(({ id }) => id === shipmentId));

  return {
    confirmFuelStop(call) {
      const filling = { id: randomUUID(), ...call.input };
      api.fuelStops.push(confirmFuelStop(shipmentOf(filling), filling, call));
      return api.fuelStops.at(-1);
    },
    listFuelStops: ({ viewer, input }) => ({
      items: api.fuelStops
        .filter(({ shipmentId }) => shipmentId === input.shipmentId)
        .filter(({ driverId }) => maySeeFuelStop(viewer, shipmentOf(input), driverId))
        .reverse(),
      nextCursor: null,
    }),
  };
}
