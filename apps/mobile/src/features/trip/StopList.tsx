import { isCarriedOut, isDrivenBy, siteNameOf, type Shipment, type Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useMember } from '../../api';
import { useNow } from '../../device/use-now';
import { isTripEntry, isUnsent, SyncBadge, useEntries } from '../../outbox';
import { Icon, ListGroup, Row, Stack, StopMarker, Tappable, Text } from '../../ui';
import { StopProof } from '../proof/StopProof';
import { StopTimes } from '../shipment/StopTimes';
import { StopWindow } from './StopWindow';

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
            <StopLine trip={trip} stop={stop} isChoosable />
          </Tappable>
        ) : (
          <StopLine key={stop.id} trip={trip} stop={stop} />
        ),
      )}
    </ListGroup>
  );
}

function StopLine({
  trip,
  stop,
  isChoosable,
}: {
  trip: Shipment;
  stop: Stop;
  isChoosable?: boolean;
}): ReactElement {
  const now = useNow();

  const name = siteNameOf(stop);

  return (
    <Row gap="md" padding="lg" align="start">
      <StopMarker kind={stop.kind} number={stop.seq} done={isCarriedOut(stop)} />
      <Stack gap="sm" grow>
        <Stack gap="xxs">
          <Text variant="subtitle">{name}</Text>
          {name !== stop.address && (
            <Text variant="small" color="secondary">
              {stop.address}
            </Text>
          )}
          {stop.status !== 'done' && (
            <StopWindow stop={stop} now={now} variant="small" weight="medium" />
          )}
          <StopTimes stop={stop} now={now} />
        </Stack>
        {stop.status === 'done' && <StopProof shipment={trip} stop={stop} />}
        <StopSyncBadge stop={stop} />
      </Stack>
      {isChoosable && <Icon name="chevron-right" color="secondary" />}
    </Row>
  );
}

/** Subscribes to the queue itself, so that a queue change does not render every stop again. */
function StopSyncBadge({ stop }: { stop: Stop }): ReactElement | undefined {
  // A completed stop's photos show their own badges.
  const unsentEntry = useEntries()
    .filter(isTripEntry)
    .filter(isUnsent)
    .find(
      (entry) =>
        entry.endpoint === 'recordStopEvent' &&
        entry.request.params.stopId === stop.id &&
        !(stop.doneAt && entry.photos.length),
    );
  return unsentEntry && <SyncBadge state={unsentEntry.state} />;
}
