import { DAY_MS, isoOf, type Ping } from '@wayload/core';
import { difference, Mutex, noop, sortBy } from 'es-toolkit';
import type { PhotoStore } from '../device/photo-store';
import {
  areEventsOfOneTrip,
  isTripEntry,
  photoTargetOf,
  uploadsOf,
  WAITING,
  type Action,
  type Entry,
  type Progress,
} from './entry';
import { bufferPing, type PingBatch } from './ping-buffer';
import { createRecordStore, type KeyValueStorage, type RecordStore } from './record-store';

const KEEP_SENT_MS = 3 * DAY_MS;

interface OutboxOptions {
  userId: string;
  storage: KeyValueStorage;
  photoStore: PhotoStore;
  newId: () => string;
}

interface StopPhotos {
  shipmentId: string;
  stopId: string;
  photos: string[];
}

/** One user's unsent actions, photos and positions. `startSending` delivers them. */
export interface Outbox {
  entries: RecordStore<Entry>;
  pings: RecordStore<PingBatch>;
  photoStore: PhotoStore;
  /** Resolves once the action is safely stored, and rejects if it could not be. */
  submit(action: Action): Promise<void>;
  addStopPhotos(photos: StopPhotos): Promise<void>;
  addPing(shipmentIds: string[], ping: Ping): void;
  mark(ids: string[], progress: Partial<Progress>): Promise<void>;
  /**
   * Makes way for an action's photos. A trip's events stay on as `sent`, so that neither a late
   * answer to an older read nor a restart before the cache is saved can wind the trip back.
   */
  acknowledge(id: string, answer: unknown): Promise<void>;
  /** A trip's events build on each other, so they are retried together. */
  retry(entry: Entry): Promise<void>;
  discard(ids: string[]): Promise<void>;
  /** Puts a trip's stranded events back in line, with their original times. */
  resume(shipmentId: string): Promise<void>;
  forgetLongSent(): Promise<void>;
  /** For a deleted account. */
  erase(): Promise<void>;
}

export function inOrder(entries: Entry[]): Entry[] {
  return sortBy(entries, ['serial', 'id']);
}

const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id);

export function openOutbox({ userId, storage, photoStore, newId }: OutboxOptions): Outbox {
  const entries = createRecordStore<Entry>(storage, `wayload.outbox.${userId}.`);
  const pings = createRecordStore<PingBatch>(storage, `wayload.pings.${userId}.`);
  const enqueueMutex = new Mutex();
  const photosInUse = (): string[] => entries.all().flatMap(({ photos }) => photos);
  const unsentAmong = (ids: string[]): Entry[] =>
    entries.all().filter(({ id, state }) => ids.includes(id) && state !== 'sent');

  async function erasePhotosIfUnused(names: string[]): Promise<void> {
    await Promise.all(difference(names, photosInUse()).map(photoStore.erase)).catch(noop);
  }

  type Stamp = Progress & Pick<Entry, 'id' | 'serial' | 'at' | 'photos'>;

  async function enqueue(uris: string[], createEntries: (stamp: Stamp) => Entry[]): Promise<void> {
    const at = new Date().toISOString();
    const copies = uris.map((uri) => ({ name: newId(), uri }));
    const photos = copies.map(({ name }) => name);
    // Without the lock, a later action would overtake one whose photos are still being copied.
    await enqueueMutex.acquire();
    try {
      await entries.load();
      for (const { name, uri } of copies) await photoStore.keep(name, uri);
      // Counted and not timed, so that setting the clock back cannot reorder the queue.
      const serial = Math.max(0, ...entries.all().map((entry) => entry.serial)) + 1;
      await entries.put(createEntries({ ...WAITING, id: newId(), serial, at, photos }));
    } finally {
      enqueueMutex.release();
      await erasePhotosIfUnused(photos);
    }
  }

  function mark(ids: string[], progress: Partial<Progress>): Promise<void> {
    return entries.putBestEffort(unsentAmong(ids).map((entry) => ({ ...entry, ...progress })));
  }

  async function requeue(isMeant: (entry: Entry) => boolean | undefined): Promise<void> {
    await entries.load();
    await mark(
      idsOf(entries.all().filter((entry) => entry.state === 'refused' && isMeant(entry))),
      WAITING,
    );
  }

  async function discard(ids: string[]): Promise<void> {
    const photos = photosInUse();
    await entries.drop(ids);
    await erasePhotosIfUnused(photos);
  }

  return {
    entries,
    pings,
    photoStore,
    discard,
    submit: (action) => enqueue(action.photos ?? [], (stamp) => [{ ...action, ...stamp }]),
    addStopPhotos: ({ shipmentId, stopId, photos }) =>
      enqueue(photos, (stamp) => uploadsOf({ ...stamp, shipmentId }, { stopId })),
    // A position that cannot be stored is not worth an alarm: the next comes in a minute.
    addPing: (shipmentIds, ping) => void bufferPing(pings, shipmentIds, ping, newId).catch(noop),
    mark,
    retry: (entry) => requeue((other) => other.id === entry.id || areEventsOfOneTrip(entry, other)),
    resume: (shipmentId) => requeue((entry) => entry.stranded && entry.shipmentId === shipmentId),

    async acknowledge(id, answer) {
      const [entry] = unsentAmong([id]);
      if (!entry) return;
      const hasPhotos = entry.endpoint !== 'uploadPhoto' && entry.photos.length > 0;
      const uploads = hasPhotos ? uploadsOf(entry, photoTargetOf(entry, answer)) : [];
      const sentEntry: Entry = { ...entry, state: 'sent', sentAt: new Date().toISOString() };
      try {
        await entries.put(uploads);
        if (isTripEntry(entry)) await entries.put([{ ...sentEntry, photos: [] }]);
        else await entries.drop([id]);
      } catch {
        // Full storage must not block the queue. The stored entry and its photos remain, and a
        // restart sends them again under the same idempotency keys.
        entries.putInMemory([sentEntry, ...uploads]);
      }
      await erasePhotosIfUnused(entry.photos);
    },

    async forgetLongSent() {
      await entries.load();
      const limit = isoOf(Date.now() - KEEP_SENT_MS);
      await discard(idsOf(entries.all().filter(({ sentAt }) => sentAt && sentAt < limit)));
    },

    async erase() {
      await Promise.all([entries.load(), pings.load()]);
      await Promise.all([discard(idsOf(entries.all())), pings.drop(idsOf(pings.all()))]);
    },
  };
}
