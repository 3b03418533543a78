import type { EndpointTable } from '../api/endpoint';
import { idField } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/paging';
import { issueNoteSchema, issueReportSchema, newIssueSchema } from './issue-report';

const onIssue = { topic: 'shipments', access: 'member', output: issueReportSchema } as const;

export const issueEndpoints = {
  reportIssue: {
    ...onIssue,
    method: 'POST',
    path: '/issues',
    summary: 'Report an issue with a shipment',
    input: newIssueSchema,
    creates: true,
  },
  listIssues: {
    ...onIssue,
    method: 'GET',
    path: '/issues',
    summary: "List a shipment's issues, newest first",
    input: pageQuerySchema.extend({ shipmentId: idField }),
    output: pageOf(issueReportSchema),
  },
  acknowledgeIssue: {
    ...onIssue,
    method: 'POST',
    path: '/issues/:id/acknowledge',
    summary: 'Acknowledge an open issue',
    input: issueNoteSchema,
  },
  resolveIssue: {
    ...onIssue,
    method: 'POST',
    path: '/issues/:id/resolve',
    summary: 'Resolve an issue',
    input: issueNoteSchema,
  },
} as const satisfies EndpointTable;
