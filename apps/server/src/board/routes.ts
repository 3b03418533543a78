import type { boardEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const boardRoutes: Routes<typeof boardEndpoints> = {};
