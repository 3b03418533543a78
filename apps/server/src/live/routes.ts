import type { liveEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const liveRoutes: Routes<typeof liveEndpoints> = {};
