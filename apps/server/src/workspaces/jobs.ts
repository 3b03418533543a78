import type { Job } from '../platform/jobs';

export const workspaceJobs: Job[] = [];
