import type { privacyEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const privacyRoutes: Routes<typeof privacyEndpoints> = {};
