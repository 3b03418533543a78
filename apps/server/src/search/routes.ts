import type { searchEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { countShipments } from './count-shipments';
import { listShipments } from './list-shipments';

export const searchRoutes: Routes<typeof searchEndpoints> = {
  listShipments: (call) => listShipments(call, call.input),
  countShipments: (call) => countShipments(call, call.input),
};
