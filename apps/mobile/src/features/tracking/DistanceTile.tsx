import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Fact } from '../../ui';
import { preventWrap } from '../home/summary-words';

/** `km` is estimated from straight lines, so it is rounded to two significant digits. */
export function DistanceTile({ label, km }: { label: string; km: number }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const roundedKm = Math.round(Number(km.toPrecision(2)));
  const distance = preventWrap(formats.km(Math.max(1, roundedKm)));
  return (
    <Fact
      variant="tile"
      grow
      label={label}
      value={t(km < 1 ? 'tracking.under' : 'tracking.about', { distance })}
    />
  );
}
