import type { Job } from '../platform/jobs';

export const positionJobs: Job[] = [];
