import type { fuelEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { listFuelStops, readFuelStop, recordFuelStop } from './fuel-stops';

export const fuelRoutes: Routes<typeof fuelEndpoints> = {
  confirmFuelStop: atomically((call) => recordFuelStop(call, call.input), readFuelStop),
  listFuelStops: (call) => listFuelStops(call, call.input),
};
