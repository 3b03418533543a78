import type { Stop } from '@wayload/core';
import { delay } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { useLocationControls } from '../location/use-location-controls';
import { NavigateSheet } from './NavigateSheet';

const LONGEST_WAIT_FOR_POSITION_MS = 2000;

export function NavigateButton({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const { sendPositionNow } = useLocationControls();
  const [positionSent, setPositionSent] = useState<Promise<void> | null>(null);

  // Positions stop while another app is in front, so one goes out as the driver chooses.
  const offerApps = (): void =>
    setPositionSent(Promise.race([sendPositionNow(), delay(LONGEST_WAIT_FOR_POSITION_MS)]));

  return (
    <>
      <Button
        size="large"
        variant="outline"
        icon="navigation"
        label={t('trip.navigate.action')}
        onPress={offerApps}
      />
      {positionSent && (
        <NavigateSheet
          stop={stop}
          positionSent={positionSent}
          onClose={() => setPositionSent(null)}
        />
      )}
    </>
  );
}
