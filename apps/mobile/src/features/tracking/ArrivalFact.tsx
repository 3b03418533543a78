import { delayOf, minutesLate, type Stop } from '@wayload/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Fact } from '../../ui';

type FactProps = ComponentProps<typeof Fact>;

interface ArrivalFactProps extends Pick<FactProps, 'label' | 'variant' | 'grow'> {
  stop: Stop;
  now: string;
  /** If true, an ETA within the window is shown as at risk. */
  hasBreakdown?: boolean;
}

/** When the truck reached a stop, or will, against the stop's window. */
export function ArrivalFact({
  stop,
  now,
  hasBreakdown,
  ...fact
}: ArrivalFactProps): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const arrival = stop.arrivedAt ?? stop.eta;
  if (!arrival) return null;

  function getPunctualityNote(at: string): Pick<FactProps, 'note' | 'noteColor'> {
    const delay = stop.arrivedAt ? minutesLate(at, stop.windowTo) : delayOf(at, stop.windowTo, now);
    if (delay === 'overdue') return { note: t('tracking.overdue'), noteColor: 'danger' };
    if (delay > 0)
      return {
        note: t('tracking.late', { duration: formats.duration(delay) }),
        noteColor: 'danger',
      };
    return hasBreakdown && !stop.arrivedAt
      ? { note: t('tracking.atRisk'), noteColor: 'warning' }
      : { note: t('tracking.onTime'), noteColor: 'success' };
  }

  return (
    <Fact
      {...fact}
      {...getPunctualityNote(arrival)}
      value={formats.moment(arrival, now, stop.timeZone)}
    />
  );
}
