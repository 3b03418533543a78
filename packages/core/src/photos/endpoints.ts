import type { EndpointTable } from '../api/endpoint';

export const photoEndpoints = {} as const satisfies EndpointTable;
