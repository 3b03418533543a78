import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useDevice } from '../../device/device';
import { useLocalAlerts } from './use-local-alerts';
import { useOpenNotification } from './use-open-notification';
import { usePushGateway } from './use-push-gateway';

/** Shows new notifications as the system's alerts, and opens the one that is tapped. */
export function NotificationAlerts(): null {
  const { notifier, pushGateway } = useDevice();
  const open = useOpenNotification();

  usePushGateway(pushGateway);
  useLocalAlerts(notifier);
  useEffect(() => notifier.onTap(open), [notifier, open]);
  // Whoever signs in next on a shared phone mustn't find this user's alerts.
  useEffect(() => () => void notifier.dismissAll().catch(noop), [notifier]);

  return null;
}
