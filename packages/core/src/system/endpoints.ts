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
  describeApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read this API as an OpenAPI 3.1 document',
    topic: 'system',
    access: 'public',
    produces: 'application/json',
  },
} as const satisfies EndpointTable;
