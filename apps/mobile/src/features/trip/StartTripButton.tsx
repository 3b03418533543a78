import { useNavigation } from '@react-navigation/native';
import { digestOf, isPickupToday, type Shipment } from '@wayload/core';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Button, confirm, type ButtonProps } from '../../ui';
import { useLocationPermission } from '../location/use-location-permission';
import { useTripSteps } from './use-trip-steps';

interface StartTripButtonProps extends Pick<ButtonProps, 'variant'> {
  trip: Shipment;
}

export function StartTripButton({ trip, variant }: StartTripButtonProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { ask: askPermission } = useLocationPermission(false);
  const { start, justStepped } = useTripSteps();

  async function startTrip(): Promise<void> {
    const now = new Date().toISOString();
    const isMeant =
      isPickupToday(trip, now) ||
      (await confirm({
        title: t('trip.otherDay.title'),
        message: t('trip.otherDay.message', { window: formats.window(digestOf(trip).origin, now) }),
        confirmLabel: t('trip.otherDay.confirm'),
      }));
    if (!isMeant || !(await start(trip))) return;

    navigation.navigate('Trip', { id: trip.id });
    // The trip runs with or without the permission.
    askPermission().catch(noop);
  }

  return (
    <Button
      size="large"
      variant={variant}
      icon="play"
      label={t('trip.start')}
      disabled={justStepped}
      onPress={() => void startTrip()}
    />
  );
}
