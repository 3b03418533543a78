import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../api';
import { Button, EmptyState, Screen } from '../../ui';
import { SyncBanner } from './SyncBanner';
import { TripPage } from './TripPage';
import { useTrips } from './use-trips';

export function TripScreen({ route, navigation }: ScreenOf<'Trip'>): ReactElement {
  const { t } = useTranslation();
  const trips = useTrips();
  const { id } = route.params;
  const trip = trips.data?.find((each) => each.id === id);
  const toTrips = (): void => navigation.popTo('Sections', { screen: 'Trips' });

  // A notification may tell of a new trip before the list has it.
  const { refetch } = trips;
  useEffect(() => void refetch({ cancelRefetch: false }), [id, refetch]);

  if (trip) return <TripPage key={id} trip={trip} onBack={navigation.goBack} />;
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
