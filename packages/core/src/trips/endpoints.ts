import type { EndpointTable } from '../api/endpoint';
import { pageOf } from '../api/paging';
import { shipmentSchema } from '../shipments/shipment';

export const tripEndpoints = {
  listTrips: {
    method: 'GET',
    path: '/trips',
    summary: 'List your running, assigned and recently ended trips, whole and on one page',
    topic: 'shipments',
    access: 'member',
    output: pageOf(shipmentSchema),
  },
} as const satisfies EndpointTable;
