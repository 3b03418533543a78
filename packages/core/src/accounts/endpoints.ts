import type { EndpointTable } from '../api/endpoint';
import { userSchema } from './user';

export const accountEndpoints = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    topic: 'account',
    access: 'signedIn',
    output: userSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    topic: 'account',
    access: 'signedIn',
  },
} as const satisfies EndpointTable;
