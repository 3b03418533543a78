import { unionBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Raise this when a stored shape changes, and convert the older records in `parseRecord`. */
const FORMAT = 1;

/** The part of AsyncStorage that a record store uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

interface RecordStoreState<Item> {
  items: Item[];
  loaded: boolean;
  loadError: Error | null;
}

export interface RecordStore<Item> {
  store: StoreApi<RecordStoreState<Item>>;
  /** Reads the stored records once. After a failure, the next call reads them again. */
  load(): Promise<void>;
  all(): Item[];
  /** Updates memory first, and rolls it back if the storage write fails. */
  put(items: Item[]): Promise<void>;
  /** For changes that a restart can safely lose. */
  putInMemory(items: Item[]): void;
  /** Like `put`, but keeps the items in memory if they cannot be stored. */
  putBestEffort(items: Item[]): Promise<void>;
  drop(ids: string[]): Promise<void>;
  isBeingStored(item: Item): boolean;
  /** Applies a storage write from another browser tab. */
  mirror(key: string, value: string | null): void;
}

/**
 * Records in memory and in storage. Each has a key of its own, so no stored value grows large and
 * two browser tabs never overwrite each other's records.
 */
export function createRecordStore<Item extends { id: string }>(
  storage: KeyValueStorage,
  prefix: string,
): RecordStore<Item> {
  const store = createStore<RecordStoreState<Item>>(() => ({
    items: [],
    loaded: false,
    loadError: null,
  }));
  let loadPromise: Promise<void> | undefined;
  const beingStored = new Set<Item>();
  const all = (): Item[] => store.getState().items;

  function replaceItems(ids: string[], items: Item[]): void {
    store.setState({ items: [...all().filter(({ id }) => !ids.includes(id)), ...items] });
  }

  async function readRecords(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const stored = (await storage.multiGet(keys)).flatMap(([, value]) => parseRecord<Item>(value));
    store.setState({
      items: unionBy(all(), stored, ({ id }) => id),
      loaded: true,
      loadError: null,
    });
  }

  const recordStore: RecordStore<Item> = {
    store,
    all,
    isBeingStored: (item) => beingStored.has(item),

    load() {
      loadPromise ??= readRecords().catch((loadError: Error) => {
        loadPromise = undefined;
        store.setState({ loadError });
        throw loadError;
      });
      return loadPromise;
    },

    async put(items) {
      if (items.length === 0) return;
      const ids = items.map(({ id }) => id);
      let storedItems = all().filter(({ id }) => ids.includes(id));
      items.forEach((item) => beingStored.add(item));
      replaceItems(ids, items);
      try {
        await storage.multiSet(
          items.map((item) => [prefix + item.id, JSON.stringify({ format: FORMAT, item })]),
        );
        storedItems = items;
      } finally {
        items.forEach((item) => beingStored.delete(item));
        const unchangedIds = items.filter((item) => all().includes(item)).map(({ id }) => id);
        replaceItems(
          unchangedIds,
          storedItems.filter(({ id }) => unchangedIds.includes(id)),
        );
      }
    },

    putInMemory: (items) =>
      replaceItems(
        items.map(({ id }) => id),
        items,
      ),
    putBestEffort: (items) => recordStore.put(items).catch(() => recordStore.putInMemory(items)),

    async drop(ids) {
      if (ids.length === 0) return;
      replaceItems(ids, []);
      await storage.multiRemove(ids.map((id) => prefix + id));
    },

    mirror(key, value) {
      if (key.startsWith(prefix))
        replaceItems([key.slice(prefix.length)], parseRecord<Item>(value));
    },
  };
  return recordStore;
}

/** A record that cannot be read stays in storage, and doesn't keep the others from being sent. */
function parseRecord<Item>(value: string | null): Item[] {
  try {
    const { format, item } = JSON.parse(value ?? '{}') as { format?: number; item: Item };
    return format === FORMAT ? [item] : [];
  } catch {
    return [];
  }
}
