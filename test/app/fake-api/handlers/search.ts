import { hasRight, searchTermsOf, searchTextOf, summaryOf } from '@wayload/core';

export const handlersFor = ({ shipments }) => ({
  listShipments: ({ viewer, input: { status, q } }) => ({
    items: shipments
      .filter((shipment) => hasRight('see', viewer, shipment))
      .filter((shipment) => !status || status.includes(shipment.status))
      .filter((shipment) =>
        searchTermsOf(q ?? '').every((term) => searchTextOf(shipment).includes(term)),
      )
      .map(summaryOf)
      .reverse(),
    nextCursor: null,
  }),
});
