import type { ReactElement } from 'react';
import { TripPage } from './TripPage';
import { WithTrip } from './WithTrip';

export function TripScreen({ route, navigation }: ScreenOf<'Trip'>): ReactElement {
  return (
    <WithTrip id={route.params.id}>
      {(trip) => <TripPage key={trip.id} trip={trip} onBack={navigation.goBack} />}
    </WithTrip>
  );
}
