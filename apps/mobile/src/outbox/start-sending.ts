import type { Courier } from './courier';
import { isWaiting, type Entry } from './entry';
import { openLane, type Delivery } from './lane';
import { inOrder } from './outbox';
import { sendEntry } from './send-entry';
import { createPingDeliverySource } from './send-pings';

/**
 * Empties the outbox until the signal ends it. Actions, photos and positions each have a lane, so
 * that a slow upload holds up nothing else. The function returned cuts every back-off short.
 */
export function startSending(courier: Courier, signal: AbortSignal): () => void {
  const { entries, pings } = courier.outbox;

  const firstWaiting = (belongs: (entry: Entry) => boolean) => (): Delivery | undefined => {
    const entry = inOrder(entries.all()).find((each) => isWaiting(each) && belongs(each));
    // Storing may still fail. The user would then be told so, and do it again.
    return entry && !entries.isBeingStored(entry) ? () => sendEntry(courier, entry) : undefined;
  };

  const getNextPingDelivery = createPingDeliverySource(courier);
  const deliverySources = [
    firstWaiting(({ endpoint }) => endpoint !== 'uploadPhoto'),
    firstWaiting(({ endpoint }) => endpoint === 'uploadPhoto'),
    () => (pings.store.getState().loaded ? getNextPingDelivery() : pings.load),
  ];

  // Loading is each lane's first task, so a failed read is retried with the same back-off.
  const lanes = deliverySources.map((getNextDelivery) =>
    openLane(() => (entries.store.getState().loaded ? getNextDelivery() : entries.load), signal),
  );

  const nudge = (): void => lanes.forEach((lane) => lane.nudge());
  for (const { store } of [entries, pings])
    signal.addEventListener('abort', store.subscribe(nudge));
  nudge();

  return () => lanes.forEach((lane) => lane.hurry());
}
