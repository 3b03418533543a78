import type { workspaceEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { listMembers } from './members';
import { listPartnerships } from './partnerships';

export const workspaceRoutes: Routes<typeof workspaceEndpoints> = {
  listMembers: (call) => listMembers(call, call.input),
  listPartnerships: (call) => listPartnerships(call, call.input),
};
