import type { Shipment } from '@wayload/core';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, useIsDesk } from '../../ui';
import { ConsignmentNoteButton } from '../consignment-note/ConsignmentNoteButton';
import { LoadDetails } from './LoadDetails';
import { StopList } from './StopList';

interface TripDetailsProps {
  trip: Shipment;
  onChooseStop: (stopId: string) => void;
}

/** Renders in the background, so that a tap on the current stop does not wait for every stop. */
export function TripDetails({ trip, onChooseStop }: TripDetailsProps): ReactElement | null {
  // On a phone the details start below the fold, so their first render is deferred too.
  const deferredTrip = useDeferredValue(trip, useIsDesk() ? trip : null);
  return deferredTrip && <DetailSections trip={deferredTrip} onChooseStop={onChooseStop} />;
}

const DetailSections = memo(function DetailSections({
  trip,
  onChooseStop,
}: TripDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('trip.stops')}>
        <StopList trip={trip} onChoose={({ id }) => onChooseStop(id)} />
      </Section>
      <LoadDetails trip={trip} />
      <ConsignmentNoteButton shipment={trip} />
    </>
  );
});
