import type { reportEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { listCountedShipments } from './counted-shipments';
import { readReport } from './read-report';

export const reportRoutes: Routes<typeof reportEndpoints> = {
  getReport: (call) => readReport(call, call.input),
  listCountedShipments: (call) => listCountedShipments(call, call.input),
};
