import type { fleetEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const fleetRoutes: Routes<typeof fleetEndpoints> = {};
