import type { QueryClient } from '@tanstack/react-query';
import type { ChangeEvent, Topic } from '@wayload/core';
import { delay } from 'es-toolkit';
import { refreshTopic } from '../../api/queries';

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

  async function runRefresh(topic: Topic, ids: ChangeEvent['id'][]): Promise<void> {
    if (signal.aborted) return;

    // A first fetch isn't restarted, and may have been answered before the change.
    const firstFetchCount = client.isFetching({
      queryKey: [topic],
      predicate: ({ state }) => !state.data,
    });
    const pendingIds = new Set(firstFetchCount > 0 ? ids : []);
    const id = ids.length === 1 ? ids[0] : undefined;

    pendingIdsByTopic.set(topic, pendingIds);
    await Promise.allSettled([refreshTopic(client, { topic, id }, ids), delay(MIN_INTERVAL_MS)]);
    pendingIdsByTopic.delete(topic);

    if (pendingIds.size > 0) void runRefresh(topic, [...pendingIds]);
  }

  return ({ topic, id }) => {
    const pendingIds = pendingIdsByTopic.get(topic);
    if (pendingIds) pendingIds.add(id);
    else void runRefresh(topic, [id]);
  };
}
