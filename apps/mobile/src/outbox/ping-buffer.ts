import type { Ping } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import type { Shelf } from './shelf';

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
  shelf: Shelf<PingBatch>,
  shipmentIds: string[],
  ping: Ping,
  newId: () => string,
): Promise<void> {
  await shelf.put(
    shipmentIds.map((shipmentId) => {
      const open = shelf
        .all()
        .find((batch) => batch.shipmentId === shipmentId && batch.pings.length < BATCH_SIZE);
      return { id: open?.id ?? newId(), shipmentId, pings: [...(open?.pings ?? []), ping] };
    }),
  );
  const surplus = oldestFirst(shelf.all()).slice(0, -MAX_BATCHES);
  await shelf.drop(surplus.map(({ id }) => id));
}

/** Takes out only what was sent, since the batch may have grown meanwhile. */
export function removePings(shelf: Shelf<PingBatch>, sent: PingBatch): Promise<void> {
  const sentTimes = new Set(sent.pings.map(({ at }) => at));
  const batch = shelf.all().find(({ id }) => id === sent.id);
  const pings = batch?.pings.filter(({ at }) => !sentTimes.has(at)) ?? [];
  return pings.length > 0 ? shelf.put([{ ...sent, pings }]) : shelf.drop([sent.id]);
}
