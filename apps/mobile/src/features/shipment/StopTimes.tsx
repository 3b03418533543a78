import { minutesWaitedAt, type Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { IconLine } from './IconLine';

/** When the truck came, when it was done, and how long it has waited. */
export function StopTimes({ stop, now }: { stop: Stop; now: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { kind, arrivedAt, doneAt, outcome } = stop;
  const waited = minutesWaitedAt(stop, now);
  const at = (instant: string): { time: string } => ({
    time: formats.moment(instant, now, stop.timeZone),
  });

  return (
    <>
      <IconLine icon="map-pin" text={arrivedAt && t('shipment.stop.arrived', at(arrivedAt))} />
      {(outcome === 'complete' || outcome === 'partial') && (
        <IconLine icon="check-circle" text={doneAt && t(`shipment.stop.${kind}`, at(doneAt))} />
      )}
      {waited ? (
        <IconLine
          icon="watch"
          text={t(doneAt ? 'shipment.stop.waited' : 'shipment.stop.waiting', {
            duration: formats.duration(waited),
          })}
        />
      ) : null}
    </>
  );
}
