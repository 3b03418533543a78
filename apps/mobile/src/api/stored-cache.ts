import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
  type QueryState,
} from '@tanstack/react-query';
import type { User } from '@wayload/core';
import { Mutex, omit, orderBy, throttle } from 'es-toolkit';
import { create } from 'zustand';
import { readChunkedText, removeChunkedText, writeChunkedText } from './chunked-storage';
import { isWithheld } from './failure';
import { isLongList, topOf, type PageReader } from './long-lists';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `first` is stored whatever its size. By default a query is stored if it fits the budget. */
      offline?: 'first' | 'never';
      /** Only an endless list has this. */
      readPage?: PageReader;
      /** Called before a change invalidates the query. An undefined id means any record. */
      onChange?: (ids: (string | undefined)[]) => void;
    };
  }
}

// Rises when an answer changes shape, and only then: a driver may open an update without signal.
const FORMAT = 1;

// The driver's queue needs the rest of the storage. Queries marked `first` don't count.
const MAX_OPTIONAL_CHARACTERS = 400_000;
const MAX_IDLE_QUERIES = 300;
const SAVE_EVERY_MS = 500;

// Constant, so that a failed refetch leaves the serialised text unchanged and causes no write.
const RESTORED_STATE: Omit<QueryState, 'data' | 'dataUpdatedAt'> = {
  status: 'success',
  fetchStatus: 'idle',
  isInvalidated: true,
  dataUpdateCount: 1,
  error: null,
  errorUpdateCount: 0,
  errorUpdatedAt: 0,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  fetchMeta: null,
};

const getCacheKey = (userId: string): string => `wayload.cache.${userId}`;
const controllersByUser = new Map<string, AbortController>();
const storageMutex = new Mutex();

export const useCacheStatus = create(() => ({ hasWriteFailed: false }));

/** Hydrates `client` from the user's stored copy, and updates that copy until `controller` aborts. */
export async function openStoredCache(
  client: QueryClient,
  { id: userId, workspaceId }: Pick<User, 'id' | 'workspaceId'>,
  controller: AbortController,
): Promise<void> {
  // A copy from another company is no longer theirs.
  const edition = `${FORMAT} ${workspaceId}`;
  const { signal } = controller;
  controllersByUser.set(userId, controller);
  let storedText = await restoreCache(client, userId, edition);

  async function writeIfChanged(): Promise<void> {
    await storageMutex.acquire();
    try {
      if (signal.aborted) return;
      shedIdleQueries(client);
      const text = serialiseCache(client, edition);
      if (text !== storedText) await writeChunkedText(getCacheKey(userId), text);
      storedText = text;
      useCacheStatus.setState({ hasWriteFailed: false });
    } catch {
      useCacheStatus.setState({ hasWriteFailed: true });
    } finally {
      storageMutex.release();
    }
  }
  const scheduleWrite = throttle(() => void writeIfChanged(), SAVE_EVERY_MS, {
    signal,
    edges: ['trailing'],
  });

  const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
    if (!signal.aborted && (type === 'updated' || type === 'removed')) scheduleWrite();
  });
  signal.addEventListener('abort', unsubscribe);
}

/** Returns the stored text. An unreadable copy counts as none, and the next write replaces it. */
async function restoreCache(
  client: QueryClient,
  userId: string,
  edition: string,
): Promise<string | null> {
  try {
    const text = await readChunkedText(getCacheKey(userId));
    const cache = JSON.parse(text ?? '{}') as DehydratedState & { edition?: string };
    if (cache.edition === edition) hydrate(client, cache);
    return text;
  } catch {
    return null;
  }
}

export async function eraseStoredCache(userId: string): Promise<void> {
  controllersByUser.get(userId)?.abort();
  await storageMutex.acquire();
  await removeChunkedText(getCacheKey(userId)).finally(() => storageMutex.release());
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

function serialiseCache(client: QueryClient, edition: string): string {
  const { queries } = dehydrate(client, { shouldDehydrateQuery: isWorthKeeping });
  const serialisedQueries: string[] = [];
  let remainingCharacters = MAX_OPTIONAL_CHARACTERS;
  for (const { state, ...query } of byWorth(queries)) {
    const data = query.meta?.readPage ? topOf(state.data) : state.data;
    const text = JSON.stringify({
      ...omit(query, ['dehydratedAt']),
      state: { ...RESTORED_STATE, data, dataUpdatedAt: state.dataUpdatedAt },
    });
    const cost = query.meta?.offline === 'first' ? 0 : text.length;
    if (cost > remainingCharacters) continue;
    serialisedQueries.push(text);
    remainingCharacters -= cost;
  }
  return `{"edition":"${edition}","queries":[${serialisedQueries.join()}]}`;
}
