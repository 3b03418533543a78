import type { tripEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const tripRoutes: Routes<typeof tripEndpoints> = {};
