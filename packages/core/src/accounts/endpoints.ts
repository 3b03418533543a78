import type { EndpointTable } from '../api/endpoint';
import { profileChangeSchema } from './profile';
import { codeEntrySchema, codeRequestSchema, newSessionSchema, signInLinkSchema } from './sign-in';
import { userSchema } from './user';

export const accountEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a sign-in code and link to an address',
    topic: 'account',
    access: 'public',
    input: codeRequestSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a mailed code',
    topic: 'account',
    access: 'public',
    input: codeEntrySchema,
    output: newSessionSchema,
  },
  redeemLink: {
    method: 'POST',
    path: '/auth/link',
    summary: "Sign in with a mailed link's token",
    topic: 'account',
    access: 'public',
    input: signInLinkSchema,
    output: newSessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    topic: 'account',
    access: 'signedIn',
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    summary: "End all of the user's sessions",
    topic: 'account',
    access: 'signedIn',
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    topic: 'account',
    access: 'signedIn',
    output: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the user's profile and settings",
    topic: 'account',
    access: 'signedIn',
    input: profileChangeSchema,
    output: userSchema,
  },
} as const satisfies EndpointTable;
