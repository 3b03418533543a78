import * as z from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { requiredText } from '../api/fields';

export const privacyEndpoints = {
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download everything held about the user',
    topic: 'account',
    access: 'signedIn',
    produces: 'application/json',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: "Delete the user's account, unless they are the last admin",
    topic: 'account',
    access: 'signedIn',
  },
  closeWorkspace: {
    method: 'POST',
    path: '/workspace/close',
    summary: "Close the workspace, confirmed by its name, and delete its only admin's account",
    topic: 'workspace',
    access: 'admin',
    input: z.object({ confirmation: requiredText }),
  },
} as const satisfies EndpointTable;

export const PERSONAL_DATA_FILE_NAME = 'wayload-my-data.json';
