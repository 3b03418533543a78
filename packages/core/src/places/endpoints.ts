import type { EndpointTable } from '../api/endpoint';

export const placeEndpoints = {} as const satisfies EndpointTable;
