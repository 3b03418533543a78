import type { EndpointTable } from '../api/endpoint';

export const privacyEndpoints = {} as const satisfies EndpointTable;
