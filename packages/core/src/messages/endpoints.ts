import type { EndpointTable } from '../api/endpoint';

export const messageEndpoints = {} as const satisfies EndpointTable;
