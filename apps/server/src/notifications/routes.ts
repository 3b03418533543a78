import type { notificationEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const notificationRoutes: Routes<typeof notificationEndpoints> = {};
