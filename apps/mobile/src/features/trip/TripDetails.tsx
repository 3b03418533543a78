import type { Shipment, Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui';
import { ConsignmentNoteButton } from '../consignment-note/ConsignmentNoteButton';
import { LoadDetails } from './LoadDetails';
import { StopList } from './StopList';

interface TripDetailsProps {
  trip: Shipment;
  onChooseStop: (stop: Stop) => void;
}

export function TripDetails({ trip, onChooseStop }: TripDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('trip.stops')}>
        <StopList trip={trip} onChoose={onChooseStop} />
      </Section>
      <LoadDetails trip={trip} />
      <ConsignmentNoteButton shipment={trip} />
    </>
  );
}
