import { randomUUID } from 'node:crypto';
import { claimsVehicle, invalidField, overlaps, summaryOf, vehicleWithPlate } from '@wayload/core';

export function handlersFor(api) {
  const vehicles = [];
  const fleetOf = (viewer) =>
    vehicles.filter(({ workspaceId }) => workspaceId === viewer.workspaceId);
  const tripsOf = (viewer) =>
    api.shipments
      .filter((trip) => trip.driverId && trip.carrierWorkspaceId === viewer.workspaceId)
      .map(summaryOf);
  const dutiesOf = (viewer) =>
    tripsOf(viewer).filter(({ status }) => status === 'assigned' || status === 'in_transit');
  const change = ({ id }, changes) =>
    Object.assign(
      vehicles.find((vehicle) => vehicle.id === id),
      changes,
    );

  return {
    listFleet: ({ viewer }) => ({
      items: fleetOf(viewer).map((vehicle) => {
        const crew = { vehicleId: vehicle.id, vehiclePlate: vehicle.plate };
        return {
          ...vehicle,
          duty: dutiesOf(viewer).find((duty) => claimsVehicle(duty, crew)) ?? null,
        };
      }),
      nextCursor: null,
    }),
    addVehicle({ viewer, input }) {
      if (vehicleWithPlate(fleetOf(viewer), input.plate))
        throw invalidField('plate', { key: 'fleet.duplicate' });
      vehicles.unshift({
        ...input,
        id: randomUUID(),
        workspaceId: viewer.workspaceId,
        tracker: null,
        duty: null,
      });
      return vehicles[0];
    },
    issueTrackerAddress({ params }) {
      change(params, { tracker: { heardAt: null } });
      return { path: `/api/trackers/${randomUUID()}` };
    },
    revokeTrackerAddress: ({ params }) => void change(params, { tracker: null }),
    getCrewAdvice({ viewer, params, now }) {
      const load = summaryOf(api.shipments.find(({ id }) => id === params.id));
      return {
        lastVehicles: tripsOf(viewer).map(({ driverId, vehiclePlate }) => ({
          driverId,
          plate: vehiclePlate,
        })),
        overlapping: dutiesOf(viewer).filter(
          (duty) => duty.id !== load.id && overlaps(load, duty, now),
        ),
      };
    },
  };
}
