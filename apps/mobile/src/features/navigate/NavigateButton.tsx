import type { Stop } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { useLocationStream } from '../location/location-stream';
import { NavigateSheet } from './NavigateSheet';

export function NavigateButton({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function openSheet(): void {
    // Positions stop while another app is in front, so one is sent while the driver chooses.
    useLocationStream.getState().reportNow();
    setOpen(true);
  }

  return (
    <>
      <Button
        size="large"
        variant="outline"
        icon="navigation"
        label={t('trip.navigate.action')}
        onPress={openSheet}
      />
      {isOpen && <NavigateSheet stop={stop} onClose={() => setOpen(false)} />}
    </>
  );
}
