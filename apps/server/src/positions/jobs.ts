import { DAY_MS, isoOf, POSITIONS_KEPT_DAYS } from '@wayload/core';
import type { Job } from '../platform/jobs';
import { erasePositionsBefore } from './erase-positions';

export const expirePositions: Job = {
  name: 'expire_positions',
  cron: '25 * * * *',
  run: ({ db, now }) =>
    erasePositionsBefore(db, isoOf(Date.parse(now) - POSITIONS_KEPT_DAYS * DAY_MS)),
};

export const positionJobs: Job[] = [expirePositions];
