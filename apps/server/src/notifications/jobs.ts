import type { Job } from '../platform/jobs';
import { mailUnread, sweepUnread } from './unread-mail';

export const forgetOldNotifications: Job = {
  name: 'forget_old_notifications',
  cron: '25 * * * *',
  async run({ db, now }) {
    await db.rows(`delete from notifications where at < $1::timestamptz - interval '90 days'`, [
      now,
    ]);
  },
};

export const notificationJobs: Job[] = [sweepUnread, mailUnread, forgetOldNotifications];
