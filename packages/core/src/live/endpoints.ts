import type { EndpointTable } from '../api/endpoint';

export const liveEndpoints = {
  streamEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Hear what changes, as server-sent events',
    topic: 'system',
    access: 'member',
    produces: 'text/event-stream',
  },
} as const satisfies EndpointTable;
