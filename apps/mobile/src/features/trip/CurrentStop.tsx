import { isReachable, type Shipment, type Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../ui';
import { ArrivalPrompt } from '../location/ArrivalPrompt';
import { NavigateButton } from '../navigate/NavigateButton';
import { FinishStopButton } from './FinishStopButton';
import { StartTripButton } from './StartTripButton';
import { StopCard } from './StopCard';
import { useTripSteps } from './use-trip-steps';

interface CurrentStopProps {
  trip: Shipment;
  stop: Stop;
}

export function CurrentStop({ trip, stop }: CurrentStopProps): ReactElement {
  return (
    <>
      <StopCard trip={trip} stop={stop} />
      <NavigateButton stop={stop} />
      <NextStep trip={trip} stop={stop} />
    </>
  );
}

function NextStep({ trip, stop }: CurrentStopProps): ReactElement {
  const { t } = useTranslation();
  const { record, justStepped } = useTripSteps();

  if (trip.status === 'assigned') return <StartTripButton trip={trip} />;
  if (!isReachable(stop, trip.stops)) return <Banner message={t('problems.nothingLoaded')} />;
  if (stop.status === 'arrived') return <FinishStopButton key={stop.id} trip={trip} stop={stop} />;

  const arrive = (): void => void record(stop, 'arrived');
  return (
    <>
      <Button
        size="large"
        icon="map-pin"
        label={t('trip.arrive')}
        disabled={justStepped}
        onPress={arrive}
      />
      <ArrivalPrompt stop={stop} onArrived={arrive} />
    </>
  );
}
