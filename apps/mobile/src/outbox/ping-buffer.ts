import type { Ping } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import type { RecordStore } from './record-store';

const BATCH_SIZE = 200;
// Two weeks of one trip, in under 2 MB. The rest of the storage is for the driver's actions.
const MAX_BATCHES = 100;

export interface PingBatch {
  id: string;
  shipmentId: string;
  pings: Ping[];
}

export function oldestFirst(batches: PingBatch[]): PingBatch[] {
  return sortBy(batches, [({ pings }) => pings[0]?.at]);
}

export async function bufferPing(
  batchStore: RecordStore<PingBatch>,
  shipmentIds: string[],
  ping: Ping,
  newId: () => string,
): Promise<void> {
  await batchStore.put(
    shipmentIds.map((shipmentId) => {
      const open = batchStore
        .all()
        .find((batch) => batch.shipmentId === shipmentId && batch.pings.length < BATCH_SIZE);
      return { id: open?.id ?? newId(), shipmentId, pings: [...(open?.pings ?? []), ping] };
    }),
  );
  const surplus = oldestFirst(batchStore.all()).slice(0, -MAX_BATCHES);
  await batchStore.drop(surplus.map(({ id }) => id));
}

/** Removes only the pings in `sent`, since the batch may have grown meanwhile. */
export function removePings(batchStore: RecordStore<PingBatch>, sent: PingBatch): Promise<void> {
  const sentTimes = new Set(sent.pings.map(({ at }) => at));
  const batch = batchStore.all().find(({ id }) => id === sent.id);
  const pings = batch?.pings.filter(({ at }) => !sentTimes.has(at)) ?? [];
  return pings.length > 0 ? batchStore.put([{ ...sent, pings }]) : batchStore.drop([sent.id]);
}
