import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useDevice } from '../../device/device';
import { useLocalAlerts } from './use-local-alerts';
import { useOpenNotification } from './use-open-notification';

/** Shows new notifications as the system's alerts, and opens the one that is tapped. */
export function NotificationAlerts(): null {
  const { notifier } = useDevice();
  const open = useOpenNotification();

  useLocalAlerts(notifier);
  useEffect(() => notifier.onTap(open), [notifier, open]);
  // Whoever signs in next on a shared phone mustn't find this user's alerts.
  useEffect(() => () => void notifier.dismissAll().catch(noop), [notifier]);

  return null;
}
