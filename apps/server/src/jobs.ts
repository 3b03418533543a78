import { accountJobs } from './accounts/jobs';
import { notificationJobs } from './notifications/jobs';
import { forgetOldKeys } from './platform/idempotency';
import type { Job } from './platform/jobs';
import { positionJobs } from './positions/jobs';
import { reindexShipments } from './search/reindex-shipments';
import { workspaceJobs } from './workspaces/jobs';

export const JOBS: Job[] = [
  reindexShipments,
  ...accountJobs,
  ...notificationJobs,
  ...positionJobs,
  ...workspaceJobs,
  forgetOldKeys,
];
