import type { EndpointTable } from '../api/endpoint';

export const reportEndpoints = {} as const satisfies EndpointTable;
