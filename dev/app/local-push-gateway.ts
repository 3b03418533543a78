import { useSession } from '@wayload/mobile/src/api/session';
import { deviceEventStream } from '@wayload/mobile/src/device/event-stream';
import type { PushGateway, PushMessage } from '@wayload/mobile/src/device/push-gateway';
import { keepListening } from '@wayload/mobile/src/features/live/keep-listening';
import { AppState } from 'react-native';

/** Stands in for a push vendor: a made-up token, and a message for each notification written. */
export function localPushGateway(origin: string): PushGateway {
  return {
    register: async () => `local-push-token-${useSession.getState().session?.user.id}`,

    onMessage(handler) {
      let relay: AbortController | undefined;
      // Like the app's own stream, this one lets go of its connection in a hidden tab.
      const follow = (state: string): void => {
        relay?.abort();
        if (state !== 'background') relay = relayNotifications(origin, handler);
      };
      follow(AppState.currentState);
      const appState = AppState.addEventListener('change', follow);

      return () => {
        appState.remove();
        relay?.abort();
      };
    },
  };
}

function relayNotifications(
  origin: string,
  handler: (message: PushMessage) => void,
): AbortController {
  const relay = new AbortController();
  void keepListening(deviceEventStream, {
    origin,
    headers: { Authorization: `Bearer ${useSession.getState().session?.token}` },
    signal: relay.signal,
    onEvent({ topic, id }) {
      if (topic === 'notifications' && id) handler({ notificationId: id });
    },
  });
  return relay;
}
