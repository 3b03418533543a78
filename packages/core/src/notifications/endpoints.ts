import * as z from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { pageOf, pageQuerySchema } from '../api/paging';
import { notificationSchema } from './notification';

const inbox = { topic: 'notifications', access: 'member' } as const;
const following = {
  topic: 'notifications',
  access: 'office',
  path: '/shipments/:id/following',
} as const;
const followingSchema = z.object({ following: z.boolean() });

export const notificationEndpoints = {
  listNotifications: {
    ...inbox,
    method: 'GET',
    path: '/notifications',
    summary: 'List your notifications, newest first',
    input: pageQuerySchema,
    output: pageOf(notificationSchema),
  },
  countUnreadNotifications: {
    ...inbox,
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Count your unread notifications, up to 1,000',
    output: z.object({ count: z.int() }),
  },
  markNotificationRead: {
    ...inbox,
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
  },
  markAllNotificationsRead: {
    ...inbox,
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all your notifications as read',
  },
  getFollowing: {
    ...following,
    method: 'GET',
    summary: 'See whether you follow a shipment',
    output: followingSchema,
  },
  setFollowing: {
    ...following,
    method: 'PUT',
    summary: 'Follow a shipment, or stop following it',
    input: followingSchema,
  },
} as const satisfies EndpointTable;
