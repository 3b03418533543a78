import type { EndpointTable } from '../api/endpoint';

export const positionEndpoints = {} as const satisfies EndpointTable;
