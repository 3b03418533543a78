import type { reportEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const reportRoutes: Routes<typeof reportEndpoints> = {};
