import {
  currentStopOf,
  digestOf,
  dispatcherOf,
  formatRoute,
  isDrivenBy,
  type Shipment,
  type Stop,
} from '@wayload/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Card, Columns, Deferred, Screen, Text, useIsDesk } from '../../ui';
import { FuelStopList } from '../fuel/FuelStopList';
import { LocationNotice } from '../location/LocationNotice';
import { CallButton } from '../shipment/CallButton';
import { AllStopsButton } from './AllStopsButton';
import { CurrentStop } from './CurrentStop';
import { LostTripNotices } from './LostTripNotices';
import { StorageWarning } from './StorageWarning';
import { SyncBanner } from './SyncBanner';
import { TripDetails } from './TripDetails';
import { TripEnd } from './TripEnd';
import { TripIssues } from './TripIssues';
import { TripTiles } from './TripTiles';

export function TripPage({ trip, onBack }: { trip: Shipment; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [chosenId, setChosenId] = useState<string>();

  const chosen = trip.stops.find(({ id, status }) => id === chosenId && status !== 'done');
  const stop = isDrivenBy(useMember().id, trip) ? (chosen ?? currentStopOf(trip.stops)) : undefined;
  const choose = ({ id }: Stop): void => setChosenId(id);
  const dispatcher = dispatcherOf(trip);
  const isRunning = trip.status === 'in_transit';

  return (
    <Screen
      width={isDesk ? 'wide' : 'regular'}
      title={
        stop
          ? t('trip.stopOf', { seq: stop.seq, total: trip.stops.length })
          : formatRoute(digestOf(trip))
      }
      subtitle={trip.ref}
      onBack={onBack}
      actions={
        <Deferred eager>
          {stop && !isDesk && <AllStopsButton trip={trip} onChoose={choose} />}
          {dispatcher && <CallButton name={dispatcher.name} phone={dispatcher.phone} />}
        </Deferred>
      }
      pinned={<SyncBanner />}
      scrollKey={stop?.id}
      testID="trip-screen"
    >
      <LostTripNotices except={trip.id} />
      <StorageWarning />
      <Columns
        aside={
          <>
            <Deferred eager={isDesk}>
              <TripDetails trip={trip} onChooseStop={choose} />
            </Deferred>
            <FuelStopList shipment={trip} />
            <TripIssues trip={trip} />
          </>
        }
      >
        {stop ? <CurrentStop trip={trip} stop={stop} /> : <TripEnd trip={trip} />}
        <Deferred eager>
          <TripTiles trip={trip} />
          {isRunning && <LocationNotice trip={trip} />}
          {isRunning && <StayAwake />}
          {trip.notes !== '' && (
            <Card gap="xs">
              <Text variant="overline" color="secondary">
                {t('trip.notes')}
              </Text>
              <Text selectable>{trip.notes}</Text>
            </Card>
          )}
        </Deferred>
      </Columns>
    </Screen>
  );
}

/** Positions are taken only in the foreground, which a sleeping screen would end. */
function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
