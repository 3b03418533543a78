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
import { isWithheld } from './failure';
import { isLongList, topOf, type PageReader } from './long-lists';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Whether a query is kept for use offline. Left out, it is kept while there is room. */
      offline?: 'first' | 'never';
      /** Only an endless list has this. */
      readPage?: PageReader;
    };
  }
}

// Rises when an answer changes shape, and only then: a driver may open an update without signal.
const FORMAT = 1;

// Android cannot read back a large value, and the driver's queue needs the rest of the storage.
const MAX_CHARACTERS = 400_000;
const MAX_IDLE_QUERIES = 300;
const SAVE_EVERY_MS = 500;

const keyFor = (userId: string): string => `wayload.cache.${userId}`;
const savers = new Map<string, AbortController>();

/** Fills the client from this user's stored copy, and keeps that copy current until it is erased. */
export async function openStoredCache(
  client: QueryClient,
  { id: userId, workspaceId }: Pick<User, 'id' | 'workspaceId'>,
  saver: AbortController,
): Promise<void> {
  // A copy from another company is no longer theirs.
  const edition = `${FORMAT} ${workspaceId}`;
  savers.set(userId, saver);
  function write(): void {
    shedIdleQueries(client);
    AsyncStorage.setItem(keyFor(userId), serialise(client, edition)).catch(noop);
  }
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

function byWorth<Cached extends Pick<Query, 'state'> & Partial<Pick<Query, 'meta'>>>(
  queries: Cached[],
): Cached[] {
  return orderBy(
    queries,
    [
      ({ meta }) => meta?.offline === 'first',
      ({ meta }) => meta?.offline !== 'never',
      ({ state }) => state.dataUpdatedAt,
    ],
    ['desc'],
  );
}

/** Memory is bounded by count and not by age, since an old copy is still of use offline. */
function shedIdleQueries(client: QueryClient): void {
  const cache = client.getQueryCache();
  const idle = cache.findAll({
    fetchStatus: 'idle',
    predicate: (query) => query.getObserversCount() === 0,
  });
  for (const list of idle.filter(isLongList))
    list.setState({ data: topOf(list.state.data), isInvalidated: true });
  for (const query of byWorth(idle).slice(MAX_IDLE_QUERIES)) cache.remove(query);
}

function serialise(client: QueryClient, edition: string): string {
  const { queries } = dehydrate(client, { shouldDehydrateQuery: isWorthKeeping });
  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const { state, ...query } of byWorth(queries)) {
    const data = query.meta?.readPage ? topOf(state.data) : state.data;
    const text = JSON.stringify({
      ...query,
      state: { ...state, data, status: 'success', error: null, isInvalidated: true },
    });
    if (text.length > room) continue;
    kept.push(text);
    room -= text.length;
  }
  return `{"edition":"${edition}","queries":[${kept.join()}]}`;
}
