import type { notificationEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { readFollowing, setFollowing } from './following';
import { countUnread, listNotifications, markAllRead, markRead } from './inbox';

export const notificationRoutes: Routes<typeof notificationEndpoints> = {
  listNotifications: (call) => listNotifications(call, call.input),
  countUnreadNotifications: countUnread,
  markNotificationRead: atomically((call) => markRead(call, call.params.id)),
  markAllNotificationsRead: atomically((call) => markAllRead(call)),
  getFollowing: (call) => readFollowing(call, call.params.id),
  setFollowing: atomically((call) => setFollowing(call, call.params.id, call.input.following)),
};
