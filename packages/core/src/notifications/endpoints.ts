import type { EndpointTable } from '../api/endpoint';

export const notificationEndpoints = {} as const satisfies EndpointTable;
