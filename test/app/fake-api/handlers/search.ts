import {
  hasRight,
  localDayOf,
  searchTermsOf,
  searchTextOf,
  SHIPMENT_STATUSES,
  summaryOf,
} from '@wayload/core';

function matches(shipment, viewer, { status, q, from, to, partnerId }) {
  const { ownerWorkspaceId: owner, carrierWorkspaceId: carrier, stops } = shipment;
  const pickupDay = localDayOf(stops[0].windowFrom, stops[0].timeZone);
  return (
    hasRight('see', viewer, shipment) &&
    (!status || status.includes(shipment.status)) &&
    (!from || pickupDay >= from) &&
    (!to || pickupDay <= to) &&
    (!partnerId || partnerId === (owner === viewer.workspaceId ? carrier : owner)) &&
    searchTermsOf(q ?? '').every((term) => searchTextOf(shipment).includes(term))
  );
}

export function handlersFor({ shipments }) {
  const matching = (viewer, filter) =>
    shipments.filter((shipment) => matches(shipment, viewer, filter));

  return {
    listShipments({ viewer, input: { cursor = Infinity, limit, ...filter } }) {
      const left = matching(viewer, filter)
        .filter((shipment) => shipments.indexOf(shipment) < Number(cursor))
        .reverse();
      return {
        items: left.slice(0, limit).map(summaryOf),
        nextCursor: left.length > limit ? String(shipments.indexOf(left[limit - 1])) : null,
      };
    },
    countShipments: ({ viewer, input }) =>
      Object.fromEntries(
        SHIPMENT_STATUSES.map((status) => [
          status,
          matching(viewer, { ...input, status: [status] }).length,
        ]),
      ),
  };
}
