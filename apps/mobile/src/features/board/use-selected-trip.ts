import { trailBeginsAt, type Coordinates, type Shipment } from '@wayload/core';
import { useMemo } from 'react';
import { useApiQuery, useMember } from '../../api';
import type { FreightMapProps } from '../../ui/map';
import { useIsScreenVisible } from './use-is-screen-visible';

interface SelectedTrip {
  shipment: Shipment | undefined;
  route: Pick<FreightMapProps, 'stops' | 'trail' | 'onward'>;
}

const toCoordinates = ({ lat, lng }: Coordinates): Coordinates => ({ lat, lng });

/** Loads the stops and trail of shipment `id`, which a `BoardEntry` omits. */
export function useSelectedTrip(id: string | undefined): SelectedTrip {
  const member = useMember();
  const subscribed = useIsScreenVisible();
  const params = { id: id ?? '' };
  const { data: shipment } = useApiQuery('getShipment', { params }, { subscribed, enabled: !!id });
  const hasTrail = !!shipment && trailBeginsAt(member, shipment) !== null;
  const { data: pings } = useApiQuery(
    'listPings',
    { params, input: {} },
    { subscribed, enabled: hasTrail, meta: { offline: 'never' } },
  );

  const route = useMemo(() => {
    if (!shipment) return {};
    const { stops, position } = shipment;
    const openStops = stops.filter(({ status }) => status !== 'done');
    return {
      stops: stops.map((stop) => ({
        ...toCoordinates(stop),
        kind: stop.kind,
        done: stop.status === 'done' && stop.outcome !== 'not_carried_out',
      })),
      trail: pings?.items.map(toCoordinates),
      onward: (position ? [position, ...openStops] : stops).map(toCoordinates),
    };
  }, [shipment, pings]);

  return { shipment, route };
}
