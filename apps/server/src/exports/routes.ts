import type { exportEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const exportRoutes: Routes<typeof exportEndpoints> = {};
