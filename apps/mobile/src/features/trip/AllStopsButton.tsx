import type { Shipment, Stop } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '../../ui';
import { StopList } from './StopList';

interface AllStopsButtonProps {
  trip: Shipment;
  onChoose: (stop: Stop) => void;
}

export function AllStopsButton({ trip, onChoose }: AllStopsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function choose(stop: Stop): void {
    setOpen(false);
    onChoose(stop);
  }

  return (
    <>
      <IconButton icon="list" label={t('trip.allStops')} onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('trip.allStops')}
        subtitle={t('trip.chooseStop')}
        onClose={() => setOpen(false)}
      >
        <StopList trip={trip} onChoose={choose} />
      </Sheet>
    </>
  );
}
