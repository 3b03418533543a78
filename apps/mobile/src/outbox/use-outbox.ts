import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueries, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { EndpointName } from '@wayload/core';
import { compact, uniq } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUser, type RequestOf } from '../api';
import { useDevice } from '../device/device';
import { isUnsent, type Entry } from './entry';
import { inOrder, openOutbox, type Outbox } from './outbox';

// An open outbox lives as long as the query client: for one user's one sign-in.
const outboxes = new WeakMap<QueryClient, Outbox>();

export function useOutbox(): Outbox {
  const client = useQueryClient();
  const { id: userId } = useUser();
  const { photoStore } = useDevice();

  const outbox =
    outboxes.get(client) ??
    openOutbox({ userId, storage: AsyncStorage, photoStore, newId: randomUUID });
  outboxes.set(client, outbox);
  return outbox;
}

/** Everything in the queue, in the order of sending. */
export function useEntries(): Entry[] {
  return useStore(
    useOutbox().entries.store,
    useShallow(({ items }) => inOrder(items)),
  );
}

export function useIsOutboxLoaded(): boolean {
  return useStore(useOutbox().entries.store, ({ loaded }) => loaded);
}

export function useOutboxLoadError(): Error | null {
  return useStore(useOutbox().entries.store, ({ loadError }) => loadError);
}

/** Actions and photos that are waiting or were refused. Positions don't count. */
export function useUnsentCount(): number {
  return useStore(useOutbox().entries.store, ({ items }) => items.filter(isUnsent).length);
}

export interface Unsent<Name extends EndpointName> extends Pick<Entry, 'id' | 'at' | 'reason'> {
  request: RequestOf<Name>;
  /** URIs that an `Image` can show. */
  photos: string[];
  state: 'waiting' | 'refused';
}

export function useUnsent<Name extends EndpointName>(
  endpoint: Name,
  shipmentId: string,
): Unsent<Name>[] {
  const { photoStore } = useDevice();
  const entries = useEntries().filter(
    (entry) => entry.endpoint === endpoint && entry.shipmentId === shipmentId && isUnsent(entry),
  );
  const names = uniq(entries.flatMap(({ photos }) => photos));
  const uris = useQueries({
    queries: names.map((name) => ({
      queryKey: ['unsentPhoto', name, {}],
      queryFn: () => photoStore.uriOf(name),
      gcTime: 0,
      meta: { offline: 'never' as const },
    })),
  });

  return entries.map((entry) => ({
    ...(entry as Unsent<EndpointName> as Unsent<Name>),
    photos: compact(entry.photos.map((name) => uris[names.indexOf(name)]?.data)),
  }));
}
