import type { accountEndpoints } from '@wayload/core';
import { bearerTokenOf, type Routes } from '../platform/call';
import { endSession } from './sessions';
import { readUser } from './users';

export const accountRoutes: Routes<typeof accountEndpoints> = {
  getMe: ({ db, viewer }) => readUser(db, viewer.id),
  signOut: (call) => endSession(call, bearerTokenOf(call.request)),
};
