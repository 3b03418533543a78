import {
  boardEntrySchema,
  digestOf,
  hasRight,
  OPEN_STATUSES,
  searchTextOf,
  trackedTripOf,
} from '@wayload/core';
import { unansweredAmendments } from '../../../../apps/mobile/src/features/shipment/history';

function toBoardEntry(shipment, viewer, users) {
  const { origin, destination, weightKg, container, exception } = digestOf(shipment);
  const isCarrier = viewer.workspaceId === shipment.carrierWorkspaceId;
  const isOwner = viewer.workspaceId === shipment.ownerWorkspaceId;
  const isRunning = shipment.status === 'in_transit';

  return boardEntrySchema.parse({
    ...shipment,
    partnerName: isOwner && isCarrier ? null : shipment[isOwner ? 'carrierName' : 'ownerName'],
    origin: origin.town,
    destination: destination.town,
    pickupFrom: origin.windowFrom,
    pickupTo: origin.windowTo,
    weightKg,
    containerType: container?.containerType ?? null,
    abandoned: exception === 'not_carried_out',
    searchText: searchTextOf(shipment),
    driverPhone: users.find(({ id }) => isCarrier && id === shipment.driverId)?.phone ?? null,
    startedAt: trackedTripOf(shipment)?.startedAt ?? null,
    position: isRunning ? shipment.position : null,
    pendingStops: shipment.stops.filter(({ status }) => isRunning && status === 'pending'),
    amendedPaths: unansweredAmendments(shipment).flatMap(({ changes }) => Object.keys(changes)),
    openIssues: shipment.issues
      .filter(({ status }) => status !== 'resolved')
      .map(({ category }) => category)
      .reverse(),
  });
}

export const handlersFor = ({ shipments, users }) => ({
  getBoard: ({ viewer, input: { ids } }) => ({
    entries: shipments
      .filter((shipment) => hasRight('see', viewer, shipment))
      .filter(({ id }) => !ids || ids.includes(id))
      .map((shipment) => toBoardEntry(shipment, viewer, users))
      .filter(({ status, openIssues }) => OPEN_STATUSES.includes(status) || openIssues.length > 0),
    truncated: false,
  }),
});
