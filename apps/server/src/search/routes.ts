import type { searchEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { pageReply } from '../platform/paging';
import { countShipments } from './count-shipments';
import { listShipments } from './list-shipments';

export const searchRoutes: Routes<typeof searchEndpoints> = {
  listShipments: async (call) => pageReply(await listShipments(call, call.input)),
  countShipments: (call) => countShipments(call, call.input),
};
