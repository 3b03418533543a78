import type { accountEndpoints } from '@wayload/core';
import type { Request } from 'express';
import { bearerTokenOf, type Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { sendCode, type VisitorContext } from './send-code';
import { endAllSessions, endSession, tiePushTokenTo } from './sessions';
import { signInWithCode, signInWithLink } from './sign-in';
import { readUser, updateProfile } from './users';

function visitorOf(call: Omit<VisitorContext, 'ip'> & { request: Request }): VisitorContext {
  return { ...call, ip: call.request.ip ?? '' };
}

export const accountRoutes: Routes<typeof accountEndpoints> = {
  requestCode: (call) => sendCode(visitorOf(call), call.input.email),
  verifyCode: (call) => signInWithCode(visitorOf(call), call.input),
  redeemLink: (call) => signInWithLink(visitorOf(call), call.input.token),
  signOut: (call) => endSession(call, bearerTokenOf(call.request)),
  signOutEverywhere: atomically(({ db, viewer }) => endAllSessions(db, viewer.id)),
  getMe: ({ db, viewer }) => readUser(db, viewer.id),
  updateMe: atomically(
    async (call) => {
      if (call.input.pushToken) await tiePushTokenTo(call, bearerTokenOf(call.request));
      return updateProfile(call, call.input);
    },
    ({ db }, id) => readUser(db, id),
  ),
};
