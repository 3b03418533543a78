import type { EndpointTable } from '../api/endpoint';
import { pageOf, pageQuerySchema } from '../api/paging';
import { shipmentSummarySchema } from '../shipments/summary';
import { statusCountsSchema } from './counts';
import { shipmentFilterSchema } from './filter';

export const searchEndpoints = {
  listShipments: {
    method: 'GET',
    path: '/shipments',
    summary: 'List and search shipments, newest first',
    topic: 'shipments',
    access: 'member',
    input: shipmentFilterSchema.extend(pageQuerySchema.shape),
    output: pageOf(shipmentSummarySchema),
  },
  countShipments: {
    method: 'GET',
    path: '/shipment-counts',
    summary: 'Count shipments by status, each up to 1,000, or 100 in a search',
    topic: 'shipments',
    access: 'member',
    input: shipmentFilterSchema.omit({ status: true }),
    output: statusCountsSchema,
  },
} as const satisfies EndpointTable;
