import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import { useUnreadCount } from './use-unread-count';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell"
      label={t('common.section.notifications')}
      badge={useUnreadCount()}
      onPress={() => navigation.navigate('Sections', { screen: 'Notifications' }, { pop: true })}
      testID="notification-bell"
    />
  );
}
