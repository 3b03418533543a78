import { epochMsOf, isoOf } from '@wayload/core';
import type { Job } from '../platform/jobs';
import { eraseLateTraces } from '../privacy/traces';
import { IDLE_LIMIT_MS } from './sessions';

export const forgetDeadSignIns: Job = {
  name: 'forget_dead_sign_ins',
  cron: '20 * * * *',
  async run({ db, now }) {
    await db.rows('delete from sign_in_codes where expires_at <= $1', [now]);
    await db.rows('delete from allowance_uses where expires_at <= $1', [now]);
    await db.rows('delete from sessions where last_used_at < $1', [
      isoOf(epochMsOf(now) - IDLE_LIMIT_MS),
    ]);
  },
};

export const accountJobs: Job[] = [forgetDeadSignIns, eraseLateTraces];
