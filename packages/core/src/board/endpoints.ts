import type { EndpointTable } from '../api/endpoint';
import { boardSchema } from './board-entry';

export const boardEndpoints = {
  getBoard: {
    method: 'GET',
    path: '/board',
    summary: 'Read the open shipments, and closed ones that have an unresolved issue',
    topic: 'shipments',
    access: 'office',
    output: boardSchema,
  },
} as const satisfies EndpointTable;
