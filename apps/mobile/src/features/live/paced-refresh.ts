import type { QueryClient } from '@tanstack/react-query';
import type { ChangeEvent, Topic } from '@wayload/core';
import { delay, noop } from 'es-toolkit';
import { refresh } from '../../api/queries';

const PACE_MS = 500;

/** Refreshes a topic at once. Changes that arrive meanwhile become one refresh, afterwards. */
export function pacedRefresh(
  client: QueryClient,
  signal: AbortSignal,
): (change: ChangeEvent) => void {
  const waitingIds = new Map<Topic, Set<ChangeEvent['id']>>();

  async function run({ topic, id }: ChangeEvent): Promise<void> {
    // A first fetch isn't restarted, and may have been answered before the change.
    const loading = client.isFetching({ queryKey: [topic], predicate: ({ state }) => !state.data });
    const ids = new Set(loading ? [id] : []);

    waitingIds.set(topic, ids);
    await Promise.all([refresh(client, { topic, id }), delay(PACE_MS, { signal })]);
    waitingIds.delete(topic);

    if (ids.size > 0) take({ topic, id: ids.size === 1 ? [...ids][0] : undefined });
  }

  function take(change: ChangeEvent): void {
    const waiting = waitingIds.get(change.topic);
    if (waiting) waiting.add(change.id);
    else if (!signal.aborted) run(change).catch(noop);
  }

  return take;
}
