import { setImmediate } from 'node:timers/promises';

const BATCH_DURATION_MS = 5;

/** Yields to the event loop after each batch, so that other requests are served meanwhile. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let batchEndMs = 0;
  for (const [index, item] of items.entries()) {
    if (performance.now() >= batchEndMs) {
      await setImmediate();
      batchEndMs = performance.now() + BATCH_DURATION_MS;
    }
    results.push(mapItem(item, index));
  }
  return results;
}
