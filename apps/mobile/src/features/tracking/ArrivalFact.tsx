import { delayOf, minutesLate, type Stop } from '@wayload/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Fact } from '../../ui';

type FactProps = ComponentProps<typeof Fact>;

interface ArrivalFactProps extends Pick<FactProps, 'label' | 'variant' | 'grow'> {
  stop: Stop;
  now: string;
}

/** When the truck reached a stop, or will, against the stop's window. */
export function ArrivalFact({ stop, now, ...fact }: ArrivalFactProps): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const arrival = stop.arrivedAt ?? stop.eta;
  if (!arrival) return null;

  function verdictOn(at: string): Pick<FactProps, 'note' | 'noteColor'> {
    const delay = stop.arrivedAt ? minutesLate(at, stop.windowTo) : delayOf(at, stop.windowTo, now);
    if (delay === 'overdue') return { note: t('tracking.overdue'), noteColor: 'danger' };
    return delay > 0
      ? { note: t('tracking.late', { duration: formats.duration(delay) }), noteColor: 'danger' }
      : { note: t('tracking.onTime'), noteColor: 'success' };
  }

  return (
    <Fact {...fact} {...verdictOn(arrival)} value={formats.moment(arrival, now, stop.timeZone)} />
  );
}
