import type { EndpointTable } from '../api/endpoint';

export const boardEndpoints = {} as const satisfies EndpointTable;
