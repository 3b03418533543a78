import type { EndpointTable } from '../api/endpoint';

export const consignmentNoteEndpoints = {
  getConsignmentNote: {
    method: 'GET',
    path: '/shipments/:id/consignment-note',
    summary: "Print the consignment note, in the CMR's boxes and the reader's language",
    topic: 'shipments',
    access: 'member',
    produces: 'application/pdf',
  },
} as const satisfies EndpointTable;

export const consignmentNoteFileName = ({ ref }: { ref: string }): string => `CMR-${ref}.pdf`;
