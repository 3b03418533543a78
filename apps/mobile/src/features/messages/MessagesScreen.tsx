import { digestOf, formatRoute } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { SyncBanner } from '../trip/SyncBanner';
import { WithTrip } from '../trip/WithTrip';
import { Thread } from './Thread';

export function MessagesScreen({ route, navigation }: ScreenOf<'Messages'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithTrip id={route.params.id}>
      {(trip) => (
        <Screen
          title={t('messages.title')}
          subtitle={joinDetails(trip.ref, formatRoute(digestOf(trip)))}
          onBack={navigation.goBack}
          pinned={<SyncBanner />}
          scroll={false}
        >
          <Thread key={trip.id} shipment={trip} />
        </Screen>
      )}
    </WithTrip>
  );
}
