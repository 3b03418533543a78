import type { EndpointTable } from '../api/endpoint';
import { pageOf, pageQuerySchema } from '../api/paging';
import { colleagueSchema } from './colleague';
import { partnershipSchema } from './partnership';

export const workspaceEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: "List the workspace's members",
    topic: 'workspace',
    access: 'office',
    input: pageQuerySchema,
    output: pageOf(colleagueSchema),
  },
  listPartnerships: {
    method: 'GET',
    path: '/partnerships',
    summary: "List the workspace's partnerships",
    topic: 'workspace',
    access: 'office',
    input: pageQuerySchema,
    output: pageOf(partnershipSchema),
  },
} as const satisfies EndpointTable;
