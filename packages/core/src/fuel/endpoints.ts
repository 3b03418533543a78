import type { EndpointTable } from '../api/endpoint';

export const fuelEndpoints = {} as const satisfies EndpointTable;
