import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { MAX_THREADS_PER_LOOKUP, type Message, type Page } from '@wayload/core';
import { chunk } from 'es-toolkit';
import { useEffect } from 'react';
import { queryKeyOf, useApi, useApiList, useApiMutation, useIsOffline } from '../../api';
import { useIsInFront } from '../live/use-is-in-front';

/** A shipment's messages, newest first. Once fetched, they can be read offline. */
export function useThread(id: string): UseInfiniteQueryResult<Message[]> {
  return useApiList('listMessages', { params: { id } });
}

export function useUnreadMessages(shipmentId: string): Message[] {
  const { data = [] } = useThread(shipmentId);
  return data.filter((message) => !message.read && message.shipmentId === shipmentId);
}

/** Returns those of `shipmentIds` that have unread messages. */
export function useUnreadThreads(shipmentIds: string[]): string[] {
  const api = useApi();
  const requests = chunk([...shipmentIds].sort(), MAX_THREADS_PER_LOOKUP).map((ids) => ({
    input: { shipmentIds: ids.join() },
  }));
  const { data: responses = [] } = useQuery({
    queryKey: [...queryKeyOf('findUnreadThreads'), requests],
    queryFn: () => Promise.all(requests.map((request) => api.call('findUnreadThreads', request))),
    placeholderData: keepPreviousData,
    // The key changes with every filter and page, so unused results would fill the cache.
    gcTime: 0,
  });
  return responses.flatMap((response) => response.shipmentIds);
}

/** Marks a thread read for as long as it is in view. Offline, it simply stays unread. */
export function useReading(id: string): void {
  const { mutate: markRead } = useApiMutation('markMessagesRead');
  const messageId = useUnreadMessages(id)[0]?.id;
  const isReading = [useIsFocused(), useIsInFront(), !useIsOffline()].every(Boolean);

  useEffect(() => {
    if (isReading && messageId) markRead({ params: { id, messageId } });
  }, [isReading, id, messageId, markRead]);
}

/** Puts a sent message in its thread, so that it stays in view as it leaves the queue. */
export function absorbMessage(client: QueryClient, message: Message): void {
  client.setQueriesData<InfiniteData<Page<Message>>>(threadFilter(message.shipmentId), (thread) => {
    const [newest, ...older] = thread?.pages ?? [];
    if (!thread || !newest || newest.items.some(({ id }) => id === message.id)) return undefined;
    return { ...thread, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
  });
}

export function forgetThread(client: QueryClient, shipmentId: string): void {
  client.removeQueries(threadFilter(shipmentId));
}

const threadFilter = (id: string): QueryFilters => ({
  queryKey: queryKeyOf('listMessages', { params: { id } }),
});
