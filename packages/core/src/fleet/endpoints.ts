import type { EndpointTable } from '../api/endpoint';

export const fleetEndpoints = {} as const satisfies EndpointTable;
