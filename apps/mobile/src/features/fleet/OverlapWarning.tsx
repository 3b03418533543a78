import { formatRoute, type Duty } from '@wayload/core';
import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { useVehicleWords } from './use-vehicle-words';

const MAX_NAMED = 2;

interface OverlapWarningProps {
  ofDriver: Duty[];
  ofVehicle: Duty[];
}

/** Only a warning, since one truck often carries several loads. */
export function OverlapWarning({ ofDriver, ofVehicle }: OverlapWarningProps): ReactElement {
  const { t } = useTranslation();
  const { timingOf } = useVehicleWords();
  const duties = union(ofDriver, ofVehicle);
  const lines = duties
    .slice(0, MAX_NAMED)
    .map((duty) => joinDetails(formatRoute(duty.digest), timingOf(duty)));
  const more = duties.length - lines.length;
  if (more > 0) lines.push(t('fleet.assign.overlap.more', { more }));

  const withDriver = ofVehicle.length > 0 ? 'both' : 'driver';
  const whose = ofDriver.length > 0 ? withDriver : 'vehicle';
  return (
    <Banner tone="warning" title={t(`fleet.assign.overlap.${whose}`)} message={lines.join('\n')} />
  );
}
