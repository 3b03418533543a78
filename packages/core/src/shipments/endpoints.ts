import type { EndpointTable } from '../api/endpoint';
import { amendedBookingSchema, bookingSchema } from './booking';
import { assignmentSchema, decisionSchema, reasonedDecisionSchema } from './dispatch';
import { tripStartSchema } from './drive';
import { shipmentSchema } from './shipment';
import { stopEventSchema } from './stop';

// Open to every member, so that the lifecycle decides between 403 and 404.
const onShipment = { topic: 'shipments', access: 'member', output: shipmentSchema } as const;

export const shipmentEndpoints = {
  bookShipment: {
    ...onShipment,
    method: 'POST',
    path: '/shipments',
    summary: 'Book a shipment',
    access: 'office',
    input: bookingSchema,
    creates: true,
  },
  getShipment: {
    ...onShipment,
    method: 'GET',
    path: '/shipments/:id',
    summary: 'Read a shipment with its stops and history',
  },
  amendShipment: {
    ...onShipment,
    method: 'PUT',
    path: '/shipments/:id',
    summary: 'Amend a shipment',
    input: amendedBookingSchema,
  },
  acceptShipment: {
    ...onShipment,
    method: 'POST',
    path: '/shipments/:id/accept',
    summary: 'Accept a requested shipment',
    input: decisionSchema,
  },
  rejectShipment: {
    ...onShipment,
    method: 'POST',
    path: '/shipments/:id/reject',
    summary: 'Reject a requested shipment',
    input: reasonedDecisionSchema,
  },
  cancelShipment: {
    ...onShipment,
    method: 'POST',
    path: '/shipments/:id/cancel',
    summary: 'Cancel a shipment before its trip starts',
    input: reasonedDecisionSchema,
  },
  assignDriver: {
    ...onShipment,
    method: 'POST',
    path: '/shipments/:id/assign',
    summary: 'Assign or change the driver and vehicle',
    input: assignmentSchema,
  },
  startTrip: {
    ...onShipment,
    method: 'POST',
    path: '/shipments/:id/start',
    summary: 'Start the trip',
    input: tripStartSchema,
  },
  recordStopEvent: {
    ...onShipment,
    method: 'POST',
    path: '/shipments/:id/stops/:stopId/events',
    summary: 'Record arriving at or finishing a stop',
    input: stopEventSchema,
  },
  abandonTrip: {
    ...onShipment,
    method: 'POST',
    path: '/shipments/:id/abandon',
    summary: 'End a failed trip, closing its remaining stops as not carried out',
    input: reasonedDecisionSchema,
  },
} as const satisfies EndpointTable;
