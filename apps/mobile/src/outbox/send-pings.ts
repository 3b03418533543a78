import { groupBy, maxBy } from 'es-toolkit';
import type { Courier } from './courier';
import { isTripEntry, isUnsent, isWaiting, type Entry } from './entry';
import { isRefusal, type Delivery } from './lane';
import { oldestFirst, removePings, type PingBatch } from './ping-buffer';

/** Each trip's newest position goes first and alone. Its trail follows once no action is waiting. */
export function createPingDeliverySource({ outbox, api }: Courier): () => Delivery | undefined {
  const newestSent = new Map<string, string>();
  const isNews = ({ shipmentId, pings }: PingBatch): boolean =>
    pings.some(({ at }) => at > (newestSent.get(shipmentId) ?? ''));

  async function send(batch: PingBatch): Promise<void> {
    const { shipmentId, pings } = batch;
    await api
      .call('sendPings', { params: { id: shipmentId }, input: { pings } })
      .catch((error: unknown) => {
        // Positions that their trip refuses are of no use to anyone.
        if (!isRefusal(error)) throw error;
      });
    if (pings[0] && isNews(batch)) newestSent.set(shipmentId, pings[0].at);
    await removePings(outbox.pings, batch);
  }

  return () => {
    const entries = outbox.entries.all();
    const batches = outbox.pings
      .all()
      .filter(({ shipmentId }) => canSendPings(shipmentId, entries));
    const actionWaits = entries.some(
      (entry) => isWaiting(entry) && entry.endpoint !== 'uploadPhoto',
    );

    const batch =
      newestOfEachTrip(batches).find(isNews) ?? (actionWaits ? undefined : oldestFirst(batches)[0]);
    return batch && (() => send(batch));
  };
}

/** Pings are refused before the trip's start, and imply a delay if they overtake a stop event. */
function canSendPings(shipmentId: string, entries: Entry[]): boolean {
  const events = entries.filter((entry) => isTripEntry(entry) && entry.shipmentId === shipmentId);
  // A refused start may have been followed by one that succeeded.
  const starts = events.filter(({ endpoint }) => endpoint === 'startTrip');
  const isUnstarted = starts.length > 0 && starts.every(isUnsent);
  return !isUnstarted && !events.some(isWaiting);
}

function newestOfEachTrip(batches: PingBatch[]): PingBatch[] {
  const lasts = batches.map((batch) => ({ ...batch, pings: batch.pings.slice(-1) }));
  return Object.values(groupBy(lasts, ({ shipmentId }) => shipmentId)).flatMap(
    (ofTrip) => maxBy(ofTrip, ({ pings }) => Date.parse(pings[0]?.at ?? '')) ?? [],
  );
}
