import type { QueryClient } from '@tanstack/react-query';
import type { ChangeEvent, Topic } from '@wayload/core';
import { delay } from 'es-toolkit';
import { refresh } from '../../api/queries';

const MIN_INTERVAL_MS = 500;

/**
 * Returns a function that refreshes a change's topic at once. Changes to that topic that arrive
 * during the refresh are merged into one more refresh after it.
 */
export function createThrottledRefresh(
  client: QueryClient,
  signal: AbortSignal,
): (change: ChangeEvent) => void {
  const pendingIdsByTopic = new Map<Topic, Set<ChangeEvent['id']>>();

  async function runRefresh({ topic, id }: ChangeEvent): Promise<void> {
    // A first fetch isn't restarted, and may have been answered before the change.
    const firstFetchCount = client.isFetching({
      queryKey: [topic],
      predicate: ({ state }) => !state.data,
    });
    const pendingIds = new Set(firstFetchCount > 0 ? [id] : []);

    pendingIdsByTopic.set(topic, pendingIds);
    await Promise.allSettled([refresh(client, { topic, id }), delay(MIN_INTERVAL_MS)]);
    pendingIdsByTopic.delete(topic);

    if (pendingIds.size > 0)
      requestRefresh({ topic, id: pendingIds.size === 1 ? [...pendingIds][0] : undefined });
  }

  function requestRefresh(change: ChangeEvent): void {
    const pendingIds = pendingIdsByTopic.get(change.topic);
    if (pendingIds) pendingIds.add(change.id);
    else if (!signal.aborted) void runRefresh(change);
  }

  return requestRefresh;
}
