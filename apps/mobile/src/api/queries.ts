import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  endpoints,
  type ChangeEvent,
  type EndpointName,
  type Page,
  type PageQuery,
} from '@wayload/core';
import { partition } from 'es-toolkit';
import { useEffect } from 'react';
import type { AnswerOf, RequestOf } from './client';
import { useApi } from './context';
import { isLongList, LONG_LIST_REFETCH_MS, mendLongList } from './long-lists';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure shows at once, and everything is fetched again when the API is back.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: 10_000,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function queryKeyOf<Name extends EndpointName>(
  name: Name,
  request?: RequestOf<Name>,
): QueryKey {
  return [endpoints[name].topic, name, request ?? {}];
}

/**
 * Marks a topic stale: its lists, and its single records unless the change names another one.
 * If several changes were merged into one, `changedIds` holds the `id` of each.
 */
export async function refreshTopic(
  client: QueryClient,
  { topic, id }: ChangeEvent,
  changedIds = [id],
): Promise<void> {
  const affected = client.getQueryCache().findAll({
    queryKey: [topic],
    predicate: ({ queryKey }) =>
      !id || ((queryKey[2] as { params?: { id?: string } }).params?.id ?? id) === id,
  });
  for (const query of affected) query.meta?.onChange?.(changedIds);
  const [long, short] = partition(affected, (query) => query.isActive() && isLongList(query));

  await Promise.all([
    client.invalidateQueries({ predicate: (query) => short.includes(query) }),
    ...long.map((list) => mendLongList(client, list, id)),
  ]);
}

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  options?: QueryOptions<AnswerOf<Name>>,
): UseQueryResult<AnswerOf<Name>> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeyOf(name, request),
    queryFn: () => api.call(name, request),
    ...options,
  });
}

type ListName = {
  [Name in EndpointName]: AnswerOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
type ItemOf<Name extends ListName> = AnswerOf<Name> extends Page<infer Item> ? Item : never;

interface ListOptions extends Pick<QueryOptions<unknown>, 'meta'> {
  staleTime?: number;
  enabled?: boolean;
  /** Fetches every page, for a list to choose from. */
  whole?: boolean;
  /** May be scrolled for dozens of pages, of which a change then refetches only one. */
  endless?: boolean;
}

const itemsOf = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap((page) => page.items);

/** A paged list as one array. While a new filter loads, the last one's items stay in view. */
export function useApiList<Name extends ListName>(
  name: Name,
  request: RequestOf<Name> & { input?: object },
  { enabled = true, whole = false, endless = false, meta, ...options }: ListOptions = {},
): UseInfiniteQueryResult<ItemOf<Name>[]> {
  const api = useApi();
  const readPage = <Item>(page: Partial<PageQuery>): Promise<Page<Item>> =>
    api.call(name, { ...request, input: { ...request.input, ...page } }) as Promise<Page<Item>>;

  const list = useInfiniteQuery({
    queryKey: [...queryKeyOf(name, request), 'pages'],
    queryFn: ({ pageParam: cursor }) => readPage<ItemOf<Name>>({ cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: itemsOf<ItemOf<Name>>,
    meta: endless ? { ...meta, readPage } : meta,
    refetchOnWindowFocus: (query) => !isLongList(query),
    refetchInterval: (query) => isLongList(query) && LONG_LIST_REFETCH_MS,
    // A long list stays enabled, because enabling it again would refetch every page.
    enabled: (query) => enabled || isLongList(query),
    ...options,
  });

  const { fetchNextPage, data } = list;
  const wantsMore = whole && list.hasNextPage && !list.isFetching && !list.isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, data, fetchNextPage]);
  return list;
}
