import type { Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Banner, Icon, Text, toast } from '../../ui';
import { useLocationPermission } from './use-location-permission';
import { useRecentPosition } from './use-recent-position';

/** Tells the driver of a running trip who sees their position, or what to do while nobody can. */
export function LocationNotice({ trip }: { trip: Shipment }): ReactElement | null {
  const { t } = useTranslation();
  const { locator } = useDevice();
  const { permission, ask } = useLocationPermission();
  if (trip.status !== 'in_transit' || !permission) return null;
  if (permission === 'granted') return <SharedWith trip={trip} />;

  async function allow(): Promise<void> {
    if ((await ask()) !== 'blocked') return;
    if (!locator.openSettings) toast(t('tracking.sharing.allowInBrowser'));
    else if (permission === 'blocked') await locator.openSettings();
  }

  return (
    <Banner
      tone="warning"
      icon="map-pin"
      message={t('tracking.sharing.off')}
      action={{ label: t('tracking.sharing.allow'), onPress: () => void allow() }}
    />
  );
}

function SharedWith({ trip }: { trip: Shipment }): ReactElement {
  const { t } = useTranslation();
  const isLocated = useRecentPosition() !== null;
  const { carrierName: carrier, ownerName: owner } = trip;
  return (
    <Text variant="small" color="secondary" align="center">
      <Icon name="radio" size={14} color={isLocated ? 'success' : 'secondary'} />{' '}
      {trip.ownerWorkspaceId === trip.carrierWorkspaceId
        ? t('tracking.sharing.withCarrier', { carrier })
        : t('tracking.sharing.withBoth', { carrier, owner })}
      {!isLocated && ` · ${t('tracking.sharing.searching')}`}
    </Text>
  );
}
