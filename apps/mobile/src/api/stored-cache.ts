import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import type { User } from '@wayload/core';
import { noop, orderBy, throttle } from 'es-toolkit';
import { version } from '../../package.json';
import { isWithheld } from './failure';

declare module '@tanstack/react-query' {
  interface Register {
    /** Whether a query is kept for use offline. Left out, it is kept while there is room. */
    queryMeta: { offline?: 'first' | 'never' };
  }
}

// Android cannot read back a large value, and the driver's queue needs the rest of the storage.
const MAX_CHARACTERS = 400_000;
const SAVE_EVERY_MS = 500;

const keyFor = (userId: string): string => `wayload.cache.${userId}`;
const savers = new Map<string, AbortController>();

/** Fills the client from this user's stored copy, and keeps that copy current until it is erased. */
export async function openStoredCache(
  client: QueryClient,
  { id: userId, workspaceId }: Pick<User, 'id' | 'workspaceId'>,
  saver: AbortController,
): Promise<void> {
  // A copy from another release may have another shape, and one from another company is not theirs.
  const edition = `${version} ${workspaceId}`;
  savers.set(userId, saver);
  const write = (): void =>
    void AsyncStorage.setItem(keyFor(userId), serialise(client, edition)).catch(noop);
  const save = throttle(write, SAVE_EVERY_MS, { signal: saver.signal, edges: ['trailing'] });

  const stored = await AsyncStorage.getItem(keyFor(userId));
  const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
    if (!saver.signal.aborted && (type === 'updated' || type === 'removed')) save();
  });
  saver.signal.addEventListener('abort', unsubscribe);

  const cache = JSON.parse(stored ?? '{}') as DehydratedState & { edition?: string };
  if (cache.edition === edition) hydrate(client, cache);
}

export async function eraseStoredCache(userId: string): Promise<void> {
  savers.get(userId)?.abort();
  await AsyncStorage.removeItem(keyFor(userId));
}

function isWorthKeeping({ state, meta }: Query): boolean {
  return state.data !== undefined && meta?.offline !== 'never' && !isWithheld(state.error);
}

function serialise(client: QueryClient, edition: string): string {
  const { queries } = dehydrate(client, { shouldDehydrateQuery: isWorthKeeping });
  const byWorth = orderBy(
    queries,
    [({ meta }) => meta?.offline === 'first', ({ state }) => state.dataUpdatedAt],
    ['desc', 'desc'],
  );

  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const { state, ...query } of byWorth) {
    const text = JSON.stringify({
      ...query,
      state: { ...state, status: 'success', error: null, isInvalidated: true },
    });
    if (text.length > room) continue;
    kept.push(text);
    room -= text.length;
  }
  return `{"edition":"${edition}","queries":[${kept.join()}]}`;
}
