import type { EndpointTable } from '../api/endpoint';

export const issueEndpoints = {} as const satisfies EndpointTable;
