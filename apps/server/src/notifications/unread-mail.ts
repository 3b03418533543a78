import {
  buildNotification,
  translatorFor,
  type NotificationFacts,
  type Reader,
} from '@wayload/core';
import { compact } from 'es-toolkit';
import { enqueue, type Job } from '../platform/jobs';
import type { Mail } from '../platform/mail';
import { readableBy, selectReadableFacts } from './notification-sql';

const MAX_LISTED = 20;

interface UnreadBatch {
  userId: string;
  notificationIds: string[];
}

type Recipient = Reader & { email: string };

// Once one notification is due, the person's later ones go with it, so a burst makes one mail.
const CLAIM_DUE = `
  with claimed as (
    update notifications set awaits_mail = false
    where id = any(array(
      select id from notifications
      where awaits_mail and not read and user_id in (
        select user_id from notifications
        where awaits_mail and not read and at <= $1::timestamptz - interval '5 minutes'
      )
      for no key update skip locked
    ))
    returning id, user_id
  )
  select user_id as "userId", json_agg(id) as "notificationIds" from claimed group by user_id`;

/** A sweep, so that a booking doesn't pay for a job that is seldom needed. */
export const sweepUnread: Job = {
  name: 'sweep_unread_notifications',
  cron: '* * * * *',
  run: (context) =>
    context.db.transaction(async (db) => {
      const batches = await db.rows<UnreadBatch>(CLAIM_DUE, [context.now]);
      await Promise.all(batches.map((batch) => enqueue(db, mailUnread, batch)));
    }),
};

export const mailUnread: Job<UnreadBatch> = {
  name: 'mail_unread_notifications',
  async run({ db, mailer, publicUrl }, { userId, notificationIds }) {
    const recipient = await db.row<Recipient>(
      `select id, email, language, role, workspace_id as "workspaceId" from users
       where id = $1 and email is not null and notify_prefs -> 'email' is distinct from 'false'`,
      [userId],
    );
    if (!recipient?.workspaceId) return;

    const unread = await db.rows<NotificationFacts>(
      selectReadableFacts('id = any($4) and not read'),
      [...readableBy(recipient), notificationIds, notificationIds.length],
    );
    if (unread.length > 0) await mailer.send(buildUnreadMail(unread, recipient, publicUrl));
  },
};

function buildUnreadMail(
  unread: NotificationFacts[],
  recipient: Recipient,
  publicUrl: string,
): Mail {
  const t = translatorFor(recipient.language);
  // A typed reason stays out, since it may quote a release reference.
  const listed = unread.slice(0, MAX_LISTED).map((facts) => ({
    ...buildNotification(recipient, { ...facts, reason: null }),
    ref: facts.ref,
  }));
  const more = unread.length - listed.length;
  const onlyOne = unread.length === 1 ? listed[0] : undefined;

  return {
    to: recipient.email,
    subject: onlyOne
      ? `${onlyOne.title} · ${onlyOne.ref}`
      : t('notifications.unreadCount', { count: unread.length }),
    text: compact([
      ...listed.map(({ title, body, link }) => `${title}\n${body}\n${publicUrl}${link}`),
      more > 0 && `${t('notifications.mail.more', { more })}\n${publicUrl}/notifications`,
      `${t('notifications.mail.why')}\n${publicUrl}/profile`,
    ]).join('\n\n'),
  };
}
