import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApiMutation } from '../../api';
import type { AlertTarget } from '../../device/notifier-types';

/** Goes where a notification leads, and marks it read. Offline, it simply stays unread. */
export function useOpenNotification(): (target: AlertTarget) => void {
  const linkTo = useLinkTo();
  const { mutate: markRead } = useApiMutation('markNotificationRead');

  return useCallback(
    ({ link, notificationId }) => {
      if (notificationId) markRead({ params: { id: notificationId } });
      linkTo(link);
    },
    [linkTo, markRead],
  );
}
