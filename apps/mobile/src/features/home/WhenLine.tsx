import type { Formats, ShipmentSummary } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Badge, Row, Text } from '../../ui';
import { DelayNote } from './DelayNote';

export interface SummaryProps {
  shipment: ShipmentSummary;
  now: string;
}

interface Milestone {
  kind: 'pickup' | 'delivery' | 'eta' | 'delivered' | 'ended';
  time: string;
  /** Set while the truck can still be late for it. */
  due?: { eta: string; windowTo: string };
}

/** The one time that matters in a shipment's status, and what is wrong with it. */
export function WhenLine({ shipment, now }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const { kind, time, due } = milestoneOf(shipment, now, useFormats());
  const { exception } = shipment.digest;
  return (
    <Row wrap>
      <Text variant="small" weight={kind === 'eta' ? 'semibold' : 'regular'}>
        {t(`home.when.${kind}`, { time })}
      </Text>
      {due && <DelayNote {...due} now={now} />}
      {(exception === 'partial' || exception === 'refused') && (
        <Badge tone="danger" icon="alert-triangle" label={t(`shipment.exception.${exception}`)} />
      )}
    </Row>
  );
}

function milestoneOf(
  { status, eta, digest }: ShipmentSummary,
  now: string,
  formats: Formats,
): Milestone {
  const { origin, destination, lastDoneAt, exception } = digest;
  const moment = (instant: string): string => formats.moment(instant, now, destination.timeZone);

  if (status === 'delivered' && lastDoneAt) {
    return {
      kind: exception === 'not_carried_out' ? 'ended' : 'delivered',
      time: moment(lastDoneAt),
    };
  }
  if (status === 'in_transit' && eta) {
    return { kind: 'eta', time: moment(eta), due: { eta, windowTo: destination.windowTo } };
  }

  const next = status === 'in_transit' ? destination : origin;
  const calledOff = status === 'cancelled' || status === 'rejected';
  return {
    kind: next === origin ? 'pickup' : 'delivery',
    time: formats.window(next, now),
    due: calledOff ? undefined : { eta: next.windowTo, windowTo: next.windowTo },
  };
}
