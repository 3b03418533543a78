import * as z from 'zod';
import type { EndpointTable } from '../api/endpoint';

export const systemEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 while the database answers',
    topic: 'system',
    access: 'public',
    output: z.object({ status: z.literal('ok') }),
  },
} as const satisfies EndpointTable;
