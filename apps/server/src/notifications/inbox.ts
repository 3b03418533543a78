import {
  found,
  buildNotification,
  type Notification,
  type NotificationFacts,
  type Page,
  type PageQuery,
} from '@wayload/core';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { READABLE, readableBy, selectReadableFacts } from './notification-sql';

export async function listNotifications(
  { db, viewer }: MemberContext,
  query: PageQuery,
): Promise<Page<Notification>> {
  const rows = await db.rows<Numbered<NotificationFacts>>(selectReadableFacts('serial < $4'), [
    ...readableBy(viewer),
    ...pageBounds(query),
  ]);
  const { items, nextCursor } = toPage<NotificationFacts>(rows, query);
  return { items: items.map((facts) => buildNotification(viewer, facts)), nextCursor };
}

export function countUnread({ db, viewer }: MemberContext): Promise<{ count: number }> {
  return db.one(
    `select count(*) from (select from notifications n where ${READABLE} and not read limit 1000) unread`,
    readableBy(viewer),
  );
}

export async function markRead(context: MemberContext, id: string): Promise<void> {
  const [marked] = await Promise.all([
    context.db.row(
      `update notifications n set read = true where ${READABLE} and id = $4 returning id`,
      [...readableBy(context.viewer), id],
    ),
    tellOwnDevices(context),
  ]);
  found(marked);
}

export async function markAllRead(context: MemberContext): Promise<void> {
  await Promise.all([
    context.db.rows('update notifications set read = true where user_id = $1 and not read', [
      context.viewer.id,
    ]),
    tellOwnDevices(context),
  ]);
}

function tellOwnDevices({ db, viewer }: MemberContext): Promise<void> {
  return announce(db, { audiences: [viewer.id], event: { topic: 'notifications' } });
}
