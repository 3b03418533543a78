import {
  currentStopOf,
  roadKm,
  roadKmToGo,
  routeKm,
  townOf,
  type Shipment,
  type Stop,
} from '@wayload/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Card, Fact, radius, Row, Stack, Text } from '../../ui';
import { isBrokenDown } from '../shipment/history';
import { ArrivalFact } from './ArrivalFact';
import { DistanceTile } from './DistanceTile';
import { TripMap } from './TripMap';

interface TripProps {
  shipment: Shipment;
  now: string;
}

/** The planned route before the start, the truck and its ETA on the road, and the trail after. */
export function TrackingCard({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const stop = shipment.status === 'in_transit' ? currentStopOf(shipment.stops) : undefined;
  return (
    <Card padding="none" gap="none" aria-label={t('tracking.title')} style={styles.card}>
      <TripMap shipment={shipment} now={now} />
      <Stack padding="lg">
        {stop ? (
          <Progress shipment={shipment} stop={stop} now={now} />
        ) : (
          <RouteFacts shipment={shipment} now={now} />
        )}
      </Stack>
    </Card>
  );
}

function Progress({ shipment, stop, now }: TripProps & { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { stops, position } = shipment;
  const hasBreakdown = isBrokenDown(shipment);
  const isOnSite = stop.status === 'arrived';
  const lastStop = stops.filter(({ status }) => status === 'pending').at(-1);
  return (
    <>
      <Stack gap="xxs">
        <Text variant="overline" color="secondary">
          {t(isOnSite ? 'tracking.onSite' : 'tracking.nextStop')}
        </Text>
        <Text variant="title" heading={2}>
          {compact([stop.siteName, townOf(stop)]).join(', ')}
        </Text>
      </Stack>
      <Row wrap>
        <ArrivalFact
          hasBreakdown={hasBreakdown}
          variant="tile"
          grow
          label={t(isOnSite ? 'tracking.arrived' : 'tracking.eta')}
          stop={stop}
          now={now}
        />
        {position && lastStop && (
          <DistanceTile
            label={t('tracking.toGo')}
            km={isOnSite ? roadKmToGo(stops, stop) : roadKm(position, stop)}
          />
        )}
      </Row>
      <Fact label={t('tracking.window')} value={formats.window(stop, now)} />
      {lastStop && lastStop !== stop && (
        <ArrivalFact
          hasBreakdown={hasBreakdown}
          label={t('tracking.etaAt', { town: townOf(lastStop) })}
          stop={lastStop}
          now={now}
        />
      )}
    </>
  );
}

function RouteFacts({ shipment: { stops, status }, now }: TripProps): ReactElement {
  const { t } = useTranslation();
  const lastStop = stops.at(-1);
  const isCompleted =
    status === 'delivered' && stops.every(({ outcome }) => outcome !== 'not_carried_out');
  return (
    <Row wrap>
      {isCompleted && lastStop?.arrivedAt ? (
        <ArrivalFact variant="tile" grow label={t('tracking.arrived')} stop={lastStop} now={now} />
      ) : (
        <Fact variant="tile" grow label={t('tracking.stops')} value={stops.length} />
      )}
      <DistanceTile
        label={t(isCompleted ? 'tracking.route' : 'tracking.plannedRoute')}
        km={routeKm(stops)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.xl } });
