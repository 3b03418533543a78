import type { EndpointTable } from '../api/endpoint';
import { pageOf, pageQuerySchema } from '../api/paging';
import { periodSchema } from './period';
import { countedShipmentSchema, figureQuerySchema, reportSchema } from './report';

export const reportEndpoints = {
  getReport: {
    method: 'GET',
    path: '/report',
    summary: "Read a period's loads, punctuality, waiting times, issues and fuel",
    topic: 'reports',
    access: 'office',
    input: periodSchema,
    output: reportSchema,
  },
  listCountedShipments: {
    method: 'GET',
    path: '/report/shipments',
    summary: 'List the shipments behind a figure of the report, the largest amount first',
    topic: 'reports',
    access: 'office',
    input: figureQuerySchema.safeExtend(pageQuerySchema.shape),
    output: pageOf(countedShipmentSchema),
  },
} as const satisfies EndpointTable;
