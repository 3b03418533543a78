import { useTranslation } from 'react-i18next';

/** The spoken name of a control that may carry a count badge. */
export function useUnreadLabel(label: string, unread?: number): string {
  const { t } = useTranslation();
  return unread ? t('ui.withUnread', { label, unread }) : label;
}
