import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Message, Page } from '@wayload/core';
import { useEffect } from 'react';
import { queryKeyOf, useApiList, useApiMutation, useApiQuery, useIsOffline } from '../../api';
import { useIsInFront } from '../live/use-is-in-front';

/** A shipment's messages, newest first. Once fetched, they can be read offline. */
export function useThread(id: string): UseInfiniteQueryResult<Message[]> {
  return useApiList('listMessages', { params: { id } });
}

export function useUnreadMessages(shipmentId: string): Message[] {
  const { data = [] } = useThread(shipmentId);
  return data.filter((message) => !message.read && message.shipmentId === shipmentId);
}

/** Those of these shipments that have unread messages, in one request. */
export function useUnreadThreads(shipmentIds: string[]): string[] {
  const { data } = useApiQuery(
    'findUnreadThreads',
    { input: { shipmentIds: [...shipmentIds].sort().join() } },
    { enabled: shipmentIds.length > 0, placeholderData: keepPreviousData },
  );
  return data?.shipmentIds ?? [];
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
