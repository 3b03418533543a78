import { isDrivenBy, townOf, type Shipment, type Stop } from '@wayload/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { SyncBadge, useUnsent } from '../../outbox';
import { Badge, Icon, ListGroup, Row, Stack, StopMarker, Tappable, Text } from '../../ui';

interface StopListProps {
  trip: Shipment;
  onChoose: (stop: Stop) => void;
}

/** Every stop of a trip. Choosing an open one makes it the current stop, out of turn if need be. */
export function StopList({ trip, onChoose }: StopListProps): ReactElement {
  const isOpen = isDrivenBy(useMember().id, trip);
  return (
    <ListGroup>
      {trip.stops.map((stop) =>
        isOpen && stop.status !== 'done' ? (
          <Tappable key={stop.id} onPress={() => onChoose(stop)}>
            <StopLine stop={stop} isChoosable />
          </Tappable>
        ) : (
          <StopLine key={stop.id} stop={stop} />
        ),
      )}
    </ListGroup>
  );
}

function StopLine({ stop, isChoosable }: { stop: Stop; isChoosable?: boolean }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const unsent = useUnsent('recordStopEvent', stop.shipmentId).find(
    ({ request }) => request.params.stopId === stop.id,
  );

  const name = stop.siteName ?? townOf(stop);
  const isSkipped = stop.outcome === 'not_carried_out';
  const when = (at: string): string => formats.moment(at, now, stop.timeZone);
  const events = compact([
    stop.arrivedAt && `${t('trip.arrive')} ${when(stop.arrivedAt)}`,
    !isSkipped && stop.doneAt && `${t(`trip.finish.${stop.kind}`)} ${when(stop.doneAt)}`,
  ]);

  return (
    <Row gap="md" padding="lg" align="start">
      <StopMarker kind={stop.kind} number={stop.seq} done={stop.status === 'done' && !isSkipped} />
      <Stack gap="xxs" grow>
        <Text variant="subtitle">{name}</Text>
        {name !== stop.address && (
          <Text variant="small" color="secondary">
            {stop.address}
          </Text>
        )}
        <Text variant="small" weight="medium">
          {events.join(' · ') ||
            `${t(`common.stopKind.${stop.kind}`)} · ${formats.window(stop, now)}`}
        </Text>
        {isSkipped && <Badge tone="danger" label={t('common.status.not_carried_out')} />}
        {unsent && <SyncBadge state={unsent.state} />}
      </Stack>
      {isChoosable && <Icon name="chevron-right" color="secondary" />}
    </Row>
  );
}
