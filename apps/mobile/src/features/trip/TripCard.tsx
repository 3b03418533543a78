import { useNavigation } from '@react-navigation/native';
import {
  currentStopOf,
  digestOf,
  formatRoute,
  shownStatusOf,
  siteNameOf,
  summaryOf,
  totalWeightKg,
  tripEndOf,
  type AgendaGroup,
  type Shipment,
  type Stop,
} from '@wayload/core';
import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../device/locale';
import { isUnsent, SyncBadge, useEntries } from '../../outbox';
import {
  Button,
  Card,
  Divider,
  Fact,
  Icon,
  Row,
  Stack,
  StatusBadge,
  StopMarker,
  Tappable,
  Text,
  space,
} from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { UnreadBadge } from '../messages/UnreadBadge';
import { loadOf } from '../shipment/cargo-words';
import { StartTripButton } from './StartTripButton';
import { StopWindow } from './StopWindow';

interface TripCardProps {
  trip: Shipment;
  group: AgendaGroup;
  now: string;
  hasUnread: boolean;
}

export function TripCard({ trip, group, now, hasUnread }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const end = tripEndOf(trip);
  const open = (): void => navigation.navigate('Trip', { id: trip.id });

  return (
    <Card
      variant={group === 'running' ? 'dark' : 'plain'}
      padding="none"
      gap="none"
      testID={`trips-card-${trip.id}`}
    >
      <Tappable onPress={open}>
        <Stack padding="lg">
          <Row wrap>
            <StatusBadge status={shownStatusOf(summaryOf(trip))} />
            {hasUnread && <UnreadBadge shipmentId={trip.id} />}
            <TripSyncBadge shipmentId={trip.id} />
          </Row>
          <Row>
            <Stack gap="xxs" grow>
              <Text variant="title">{formatRoute(digestOf(trip))}</Text>
              <Text variant="small" color="secondary">
                {joinDetails(trip.ref, end ? formats.moment(end.at, now) : trip.vehiclePlate)}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="secondary" />
          </Row>
          {!end && <WayAhead trip={trip} now={now} />}
          {end?.type === 'delivered' && trip.container && (
            <Fact
              variant="tile"
              label={t('trip.load.returnDepot')}
              value={trip.container.returnDepot}
            />
          )}
        </Stack>
      </Tappable>
      {!end && (
        <Stack style={styles.foot}>
          {group === 'running' ? (
            <Button size="large" icon="arrow-right" label={t('trip.continue')} onPress={open} />
          ) : (
            <StartTripButton trip={trip} variant={group === 'coming' ? 'outline' : 'primary'} />
          )}
        </Stack>
      )}
    </Card>
  );
}

/** Subscribes to the queue itself, so that a queue change does not render the whole card. */
function TripSyncBadge({ shipmentId }: { shipmentId: string }): ReactElement | undefined {
  const unsentEntry = useEntries().find(
    (entry) => entry.shipmentId === shipmentId && isUnsent(entry),
  );
  return unsentEntry && <SyncBadge state={unsentEntry.state} />;
}

/** The next stop and the last, and what is carried between them. */
function WayAhead({ trip, now }: Pick<TripCardProps, 'trip' | 'now'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const stops: Stop[] = uniq(compact([currentStopOf(trip.stops), trip.stops.at(-1)]));
  const figures = [
    t('trip.stopCount', { count: trip.stops.length }),
    loadOf(trip, t),
    formats.tonnes(trip.container?.grossKg ?? totalWeightKg(trip.cargo)),
  ];

  return (
    <>
      <Divider />
      {stops.map((stop) => (
        <Row key={stop.id} gap="md">
          <StopMarker kind={stop.kind} number={stop.seq} />
          <Stack gap="none" grow>
            <Text variant="subtitle">{siteNameOf(stop)}</Text>
            <StopWindow
              stop={stop}
              now={now}
              color={stop.status === 'pending' && stop.windowTo < now ? 'danger' : 'secondary'}
            />
          </Stack>
        </Row>
      ))}
      <Text variant="small" color="secondary">
        {joinDetails(...figures)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ foot: { margin: space.lg, marginTop: space.none } });
