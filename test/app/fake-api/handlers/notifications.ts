import { randomUUID } from 'node:crypto';
import { digestOf, found, buildChangeNotice, buildNotification } from '@wayload/core';

/** Who is told is the server's business, so a test says it: `api.notify(reader, shipment)`. */
export function handlersFor(api) {
  const notifications = [];
  const following = new Map();
  const inboxOf = ({ viewer }) => notifications.filter(({ userId }) => userId === viewer.id);

  api.notify = (reader, shipment, notice = buildChangeNotice(null, shipment)) => {
    const notification = buildNotification(reader, {
      ...shipment,
      id: randomUUID(),
      shipmentId: shipment.id,
      notice,
      digest: digestOf(shipment),
      driverName: api.users.find(({ id }) => id === shipment.driverId)?.name,
      read: false,
      at: new Date().toISOString(),
    });
    notifications.unshift(notification);
    return notification;
  };

  return {
    listNotifications: (call) => ({
      items: inboxOf(call).slice(0, call.input.limit),
      nextCursor: null,
    }),
    countUnreadNotifications: (call) => ({
      count: inboxOf(call).filter(({ read }) => !read).length,
    }),
    markNotificationRead(call) {
      found(inboxOf(call).find(({ id }) => id === call.params.id)).read = true;
    },
    markAllNotificationsRead: (call) => inboxOf(call).forEach((each) => (each.read = true)),
    getFollowing: ({ viewer, params }) => ({
      following: following.get(viewer.id + params.id) ?? false,
    }),
    setFollowing: ({ viewer, params, input }) =>
      void following.set(viewer.id + params.id, input.following),
  };
}
