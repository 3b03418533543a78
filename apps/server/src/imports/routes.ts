import type { importEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const importRoutes: Routes<typeof importEndpoints> = {};
