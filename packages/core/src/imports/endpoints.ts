import type { EndpointTable } from '../api/endpoint';

export const importEndpoints = {} as const satisfies EndpointTable;
