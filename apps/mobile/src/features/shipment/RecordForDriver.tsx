import { actsAs, isReachable, may, type Shipment, type Stop, type StopEvent } from '@wayload/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Button, Row } from '../../ui';
import { StopEventSheet } from './StopEventSheet';

/** A dispatcher's way to record a stop for a driver whose phone has died. */
export function RecordForDriver({ shipment, stop }: { shipment: Shipment; stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const [chosen, setChosen] = useState<StopEvent['type']>();

  const standsIn = may('recordStop', member, shipment) && !actsAs(['driver'], member, shipment);
  if (!standsIn || stop.status === 'done' || !isReachable(stop, shipment.stops)) return null;

  const types: StopEvent['type'][] = stop.status === 'pending' ? ['arrived', 'done'] : ['done'];
  const labelOf = (type: StopEvent['type']): string =>
    t(`shipment.record.${type === 'done' ? stop.kind : type}`);

  return (
    <Row wrap>
      {types.map((type) => (
        <Button
          key={type}
          size="small"
          variant="soft"
          label={labelOf(type)}
          onPress={() => setChosen(type)}
        />
      ))}
      {chosen && (
        <StopEventSheet
          title={labelOf(chosen)}
          type={chosen}
          shipment={shipment}
          stop={stop}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Row>
  );
}
