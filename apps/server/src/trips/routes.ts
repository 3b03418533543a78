import type { tripEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { listTrips } from './list-trips';

export const tripRoutes: Routes<typeof tripEndpoints> = { listTrips };
