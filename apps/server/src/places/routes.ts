import type { placeEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const placeRoutes: Routes<typeof placeEndpoints> = {};
