import type { issueEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const issueRoutes: Routes<typeof issueEndpoints> = {};
