import type { EndpointTable } from '../api/endpoint';

export const liveEndpoints = {} as const satisfies EndpointTable;
