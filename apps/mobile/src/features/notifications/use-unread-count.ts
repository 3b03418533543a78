import { useApiQuery } from '../../api';

export function useUnreadCount(): number {
  return useApiQuery('countUnreadNotifications', {}).data?.count ?? 0;
}
