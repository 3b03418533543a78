import type { Job } from '../platform/jobs';

export const notificationJobs: Job[] = [];
