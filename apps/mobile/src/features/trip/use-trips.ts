import type { UseQueryResult } from '@tanstack/react-query';
import type { Page, Shipment } from '@wayload/core';
import { noop } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { useApiQuery, useMember } from '../../api';
import { useEntries, useIsOutboxLoaded, useOutbox, useOutboxLoadError } from '../../outbox';
import { withQueue } from './with-queue';

const NO_TRIPS: Shipment[] = [];

export interface TripsQuery extends Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'> {
  data: Shipment[] | undefined;
}

/** The user's trips as the server last told of them. */
export function useServerTrips(): UseQueryResult<Page<Shipment>> {
  return useApiQuery('listTrips', {}, { enabled: useMember().drives, meta: { offline: 'first' } });
}

/** The user's trips, with everything that they have done on this device, sent or not. */
export function useTrips(): TripsQuery {
  const member = useMember();
  const { data: page, error, isFetching, refetch: refetchPage } = useServerTrips();
  const outbox = useOutbox();
  const entries = useEntries();
  const isLoaded = useIsOutboxLoaded();
  const loadError = useOutboxLoadError();

  const data = useMemo(() => {
    if (!member.drives && !page) return NO_TRIPS;
    return isLoaded ? page?.items.map((trip) => withQueue(trip, entries, member)) : undefined;
  }, [page, entries, isLoaded, member]);

  const refetch = useCallback<TripsQuery['refetch']>(
    (options) => {
      outbox.entries.load().catch(noop);
      return refetchPage(options);
    },
    [outbox, refetchPage],
  );

  return { data, error: loadError ?? error, isFetching, refetch };
}
