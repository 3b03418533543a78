import type { EndpointTable } from '../api/endpoint';

export const consignmentNoteEndpoints = {} as const satisfies EndpointTable;
