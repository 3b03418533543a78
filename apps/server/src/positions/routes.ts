import type { positionEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const positionRoutes: Routes<typeof positionEndpoints> = {};
