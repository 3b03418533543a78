import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { digestOf, formatRoute, isDrivenBy, tripEndOf, type Shipment } from '@wayload/core';
import { unionBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useMember } from '../../api';
import { forgetThread } from '../messages/use-thread';

interface LostTrip {
  id: string;
  ref: string;
  route: string;
  how: 'cancelled' | 'abandoned' | 'withdrawn';
}

// Kept with the cached data, so that a notice outlasts a restart and goes when its user signs out.
const lostTrips = queryOptions<LostTrip[]>({
  queryKey: ['device', 'lostTrips', {}],
  queryFn: skipToken,
  meta: { offline: 'first' },
});

/** The trips that were taken from the driver, each until they dismiss it. */
export function useLostTrips(): { lost: LostTrip[]; dismiss: (id: string) => void } {
  const client = useQueryClient();
  const { data: lost = [] } = useQuery(lostTrips);
  return {
    lost,
    dismiss: (id) =>
      client.setQueryData(
        lostTrips.queryKey,
        lost.filter((trip) => trip.id !== id),
      ),
  };
}

/** Holds each list of trips against the one before it, which at first is the stored one. */
export function useLostTripWatch(trips: Shipment[] | undefined): void {
  const client = useQueryClient();
  const { id: userId } = useMember();
  const openBefore = useRef<Shipment[]>([]);

  useEffect(() => {
    if (!trips) return;
    const open = trips.filter((trip) => isDrivenBy(userId, trip));
    const isClosed = ({ id }: { id: string }): boolean => !open.some((trip) => trip.id === id);
    const losses = openBefore.current.filter(isClosed).flatMap((trip) => lossOf(trip, trips));

    openBefore.current = open;
    for (const { id, how } of losses) if (how === 'withdrawn') forgetThread(client, id);
    client.setQueryData(lostTrips.queryKey, (earlier = []) =>
      unionBy(losses, earlier.filter(isClosed), ({ id }) => id),
    );
  }, [trips, client, userId]);
}

function lossOf(before: Shipment, trips: Shipment[]): LostTrip[] {
  const { id, ref } = before;
  const after = trips.find((trip) => trip.id === id);
  const how = (after && tripEndOf(after)?.type) ?? 'withdrawn';
  return how === 'delivered' ? [] : [{ id, ref, route: formatRoute(digestOf(before)), how }];
}
