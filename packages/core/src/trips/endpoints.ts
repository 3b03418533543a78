import type { EndpointTable } from '../api/endpoint';

export const tripEndpoints = {} as const satisfies EndpointTable;
