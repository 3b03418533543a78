import type { EndpointTable } from '../api/endpoint';
import { idField } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/paging';
import { fuelStopSchema, newFuelStopSchema } from './fuel-stop';

const onFuelStops = { path: '/fuel-stops', topic: 'shipments', access: 'member' } as const;

export const fuelEndpoints = {
  confirmFuelStop: {
    ...onFuelStops,
    method: 'POST',
    summary: 'Confirm a fuel stop',
    input: newFuelStopSchema,
    output: fuelStopSchema,
    creates: true,
  },
  listFuelStops: {
    ...onFuelStops,
    method: 'GET',
    summary: "List a shipment's fuel stops, newest first",
    input: pageQuerySchema.extend({ shipmentId: idField }),
    output: pageOf(fuelStopSchema),
  },
} as const satisfies EndpointTable;
