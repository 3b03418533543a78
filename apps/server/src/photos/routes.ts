import type { photoEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const photoRoutes: Routes<typeof photoEndpoints> = {};
