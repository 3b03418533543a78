import type { EndpointTable } from '../api/endpoint';
import { pageOf, pageQuerySchema } from '../api/paging';
import { pingBatchSchema, pingReceiptSchema, positionPingSchema } from './position-ping';

const onPings = { path: '/shipments/:id/pings', topic: 'positions', access: 'member' } as const;

export const positionEndpoints = {
  sendPings: {
    ...onPings,
    method: 'POST',
    summary: 'Report positions of a trip, in any order and however late',
    input: pingBatchSchema,
    output: pingReceiptSchema,
  },
  listPings: {
    ...onPings,
    method: 'GET',
    summary: 'Read the trail, oldest first: thinned to one page, or in full with a limit or cursor',
    input: pageQuerySchema.extend({ limit: pageQuerySchema.shape.limit.unwrap().optional() }),
    output: pageOf(positionPingSchema),
  },
} as const satisfies EndpointTable;
