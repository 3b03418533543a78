import { extendTrail, trailBeginsAt, type Coordinates, type Shipment } from '@wayload/core';
import { useMemo } from 'react';
import { useApiQuery, useMember } from '../../api';

/** The way driven, as far back as the user may see it. It always ends at the truck. */
export function useTrail(shipment: Shipment): Coordinates[] {
  const { id, position } = shipment;
  const from = trailBeginsAt(useMember(), shipment);
  const { data } = useApiQuery(
    'listPings',
    { params: { id }, input: {} },
    { enabled: from !== null, meta: { offline: 'never' } },
  );

  return useMemo(
    () =>
      extendTrail(data?.items ?? [], id, position)
        .filter(({ at }) => from !== null && at >= from)
        .map(({ lat, lng }) => ({ lat, lng })),
    [data, id, position, from],
  );
}
