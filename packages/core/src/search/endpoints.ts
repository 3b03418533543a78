import type { EndpointTable } from '../api/endpoint';
import { pageOf, pageQuerySchema } from '../api/paging';
import { shipmentSummarySchema } from '../shipments/summary';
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
} as const satisfies EndpointTable;
