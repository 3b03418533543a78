import type { fuelEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const fuelRoutes: Routes<typeof fuelEndpoints> = {};
