import { StackActions, useNavigation } from '@react-navigation/native';
import type { Shipment } from '@wayload/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../api';
import { Button, EmptyState, Screen } from '../../ui';
import { SyncBanner } from './SyncBanner';
import { useTrips } from './use-trips';

interface WithTripProps {
  id: string;
  children: (trip: Shipment) => ReactElement;
}

/** A screen about one of the driver's trips, which says so once the trip is no longer theirs. */
export function WithTrip({ id, children }: WithTripProps): ReactElement {
  const { t } = useTranslation();
  const trips = useTrips();
  const navigation = useNavigation();
  const trip = trips.data?.find((each) => each.id === id);
  const toTrips = (): void =>
    navigation.dispatch(StackActions.popTo('Sections', { screen: 'Trips' }));

  // A notification may tell of a new trip before the list has it.
  const { refetch } = trips;
  useEffect(() => void refetch({ cancelRefetch: false }), [id, refetch]);

  if (trip) return children(trip);
  return (
    <Screen title={t('trip.title')} onBack={navigation.goBack} pinned={<SyncBanner />}>
      <Loaded query={{ ...trips, data: trips.isFetching || trips.error ? undefined : trips.data }}>
        {() => (
          <EmptyState
            icon="slash"
            tone="danger"
            title={t('trip.gone.title')}
            message={t('trip.gone.message')}
            action={<Button label={t('trip.gone.action')} onPress={toTrips} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
