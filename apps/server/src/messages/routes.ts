import type { messageEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const messageRoutes: Routes<typeof messageEndpoints> = {};
