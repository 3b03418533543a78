import * as z from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { pageOf, pageQuerySchema } from '../api/paging';
import { PING_REJECTIONS } from '../tracking/ping-filter';
import { crewAdviceSchema } from './duty';
import { vehicleSchema, vehicleTermsSchema } from './vehicle';

const trackerReceiptSchema = z.object({
  /** Why the position was left out, if it was. */
  dropped: z.enum([...PING_REJECTIONS, 'unreadable']).nullable(),
});

export type TrackerReceipt = z.output<typeof trackerReceiptSchema>;

const inFleet = { topic: 'fleet', access: 'dispatch' } as const;
const fromTracker = {
  topic: 'fleet',
  access: 'public',
  path: '/trackers/:secret',
  output: trackerReceiptSchema,
} as const;

export const fleetEndpoints = {
  listFleet: {
    ...inFleet,
    method: 'GET',
    path: '/vehicles',
    summary: "List the company's vehicles, newest first, with what each is doing",
    input: pageQuerySchema,
    output: pageOf(vehicleSchema),
  },
  addVehicle: {
    ...inFleet,
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle',
    input: vehicleTermsSchema,
    output: vehicleSchema,
    creates: true,
  },
  editVehicle: {
    ...inFleet,
    method: 'PUT',
    path: '/vehicles/:id',
    summary: "Change a vehicle's plate or trailer",
    input: vehicleTermsSchema,
    output: vehicleSchema,
  },
  removeVehicle: {
    ...inFleet,
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Remove a vehicle and its tracker address. Its trips keep the plate',
  },
  issueTrackerAddress: {
    ...inFleet,
    method: 'POST',
    path: '/vehicles/:id/tracker',
    summary: "Make a secret address for a vehicle's tracker. Every call replaces the one before",
    output: z.object({ path: z.string() }),
    creates: true,
  },
  revokeTrackerAddress: {
    ...inFleet,
    method: 'DELETE',
    path: '/vehicles/:id/tracker',
    summary: "Revoke a vehicle's tracker address",
  },
  reportFromTracker: {
    ...fromTracker,
    method: 'POST',
    summary: 'Take a position in the OsmAnd protocol, as a query, a form or JSON',
  },
  reportFromTrackerByQuery: {
    ...fromTracker,
    method: 'GET',
    summary: 'Take a position in the OsmAnd protocol, as a query',
  },
  getCrewAdvice: {
    method: 'GET',
    path: '/shipments/:id/crew-advice',
    summary: "Read each driver's last vehicle, and the carrier's trips that overlap this one",
    topic: 'shipments',
    access: 'dispatch',
    output: crewAdviceSchema,
  },
} as const satisfies EndpointTable;
