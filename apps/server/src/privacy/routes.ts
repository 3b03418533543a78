import type { privacyEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { closeWorkspace } from './close-workspace';
import { deleteOwnAccount } from './erase-account';
import { personalDataReply } from './personal-data';

// No idempotency key is kept: it would outlive its account, and a repeat has no session anyway.
export const privacyRoutes: Routes<typeof privacyEndpoints> = {
  exportMe: async (call) => personalDataReply(call),
  deleteMe: deleteOwnAccount,
  closeWorkspace: (call) => closeWorkspace(call, call.input),
};
