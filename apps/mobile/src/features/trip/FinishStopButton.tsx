import type { Shipment, Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '../../ui';
import { useTripSteps } from './use-trip-steps';

/** Loaded or Unloaded. The last stop delivers the load for good, so it asks first. */
export function FinishStopButton({ trip, stop }: { trip: Shipment; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const { record, justStepped } = useTripSteps();
  const endsTrip = trip.stops.every(({ id, status }) => id === stop.id || status === 'done');

  async function finish(): Promise<void> {
    const isMeant =
      !endsTrip ||
      (await confirm({
        title: t('trip.lastStop.title'),
        message: t('trip.lastStop.message', { ref: trip.ref }),
        confirmLabel: t('trip.lastStop.confirm'),
        cancelLabel: t('trip.lastStop.cancel'),
      }));
    if (isMeant) await record(stop, 'done');
  }

  return (
    <Button
      size="large"
      icon="check"
      label={t(`trip.finish.${stop.kind}`)}
      disabled={justStepped}
      onPress={() => void finish()}
    />
  );
}
