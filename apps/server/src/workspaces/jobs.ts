import type { Job } from '../platform/jobs';
import { mailInvitation } from './invitation-mail';

export const workspaceJobs: Job[] = [mailInvitation];
