import type { issueEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { fileIssue, handleIssue, listIssues, readIssue } from './issues';

export const issueRoutes: Routes<typeof issueEndpoints> = {
  reportIssue: atomically((call) => fileIssue(call, call.input), readIssue),
  listIssues: (call) => listIssues(call, call.input),
  acknowledgeIssue: atomically(
    (call) => handleIssue(call, call.params.id, 'acknowledged', call.input.note),
    readIssue,
  ),
  resolveIssue: atomically(
    (call) => handleIssue(call, call.params.id, 'resolved', call.input.note),
    readIssue,
  ),
};
