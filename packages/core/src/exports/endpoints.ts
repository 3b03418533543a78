import type { EndpointTable } from '../api/endpoint';

export const exportEndpoints = {} as const satisfies EndpointTable;
