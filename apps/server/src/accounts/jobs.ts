import type { Job } from '../platform/jobs';

export const accountJobs: Job[] = [];
