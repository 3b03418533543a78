import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertPermission, AlertTarget, Notifier } from './notifier-types';

export type { Notifier };

const CHANNEL_ID = 'shipments';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android reports "denied" before it has ever asked, so only `canAskAgain` tells. */
function permissionIn({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Android neither asks nor shows a banner without a channel. */
async function openChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

export const deviceNotifier: Notifier = {
  permission: async () => permissionIn(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    await openChannel(channelName);
    return permissionIn(await Notifications.requestPermissionsAsync());
  },

  async show({ tag, title, body, channelName, target }) {
    let permission = await deviceNotifier.permission();
    // The first piece of news is when the question makes sense.
    if (permission === 'askable') permission = await deviceNotifier.requestPermission(channelName);
    if (permission !== 'granted') return;

    await openChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { title, body, data: target, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    const answer = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as AlertTarget);
    };
    // The tap that started the app came before anyone listened.
    answer(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(answer);
    return () => taps.remove();
  },
};
