import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import type { AlertPermission } from '../../device/notifier-types';
import { Banner } from '../../ui';

/** Offers the system's alerts until the user has said yes or no. */
export function AlertOffer(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useDevice();
  const [permission, setPermission] = useState<AlertPermission>();
  useFocusEffect(
    useCallback(() => void notifier.permission().then(setPermission, noop), [notifier]),
  );
  if (permission !== 'askable') return null;

  const ask = (): void =>
    void notifier.requestPermission(t('notifications.alerts.channel')).then(setPermission, noop);
  return (
    <Banner
      tone="neutral"
      icon="bell"
      message={t('notifications.alerts.offer')}
      action={{ label: t('notifications.alerts.turnOn'), onPress: ask }}
    />
  );
}
