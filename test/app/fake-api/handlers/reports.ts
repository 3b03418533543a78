import { summaryOf } from '@wayload/core';

/** Figures exist only as SQL, so a test sets `api.report` and `api.amounts` by shipment id. */
export function handlersFor(api) {
  api.amounts = {};
  api.report = {
    totals: {
      loads: 0,
      weightKg: 0,
      pickupsOnTime: 0,
      deliveriesOnTime: 0,
      averageWaitMinutes: null,
      issues: 0,
    },
    weeks: [],
    partners: [],
    places: [],
    categories: [],
    vehicles: [],
  };

  return {
    getReport: () => api.report,
    listCountedShipments: () => ({
      items: api.shipments
        .filter(({ id }) => id in api.amounts)
        .map((shipment) => ({ ...summaryOf(shipment), amount: api.amounts[shipment.id] })),
      nextCursor: null,
    }),
  };
}
