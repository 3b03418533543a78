import { unionBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Raise this when a stored shape changes, and convert the older records in `parse`. */
const FORMAT = 1;

/** The part of AsyncStorage that a shelf needs. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

interface ShelfState<Item> {
  items: Item[];
  loaded: boolean;
  loadError: Error | null;
}

export interface Shelf<Item> {
  store: StoreApi<ShelfState<Item>>;
  /** Reads the stored records once. After a failure, the next call reads them again. */
  load(): Promise<void>;
  all(): Item[];
  /** Shows the items at once, and takes them back if they cannot be stored. */
  put(items: Item[]): Promise<void>;
  /** For changes that a restart can safely lose. */
  putInMemory(items: Item[]): void;
  /** Like `put`, but keeps the items in memory if they cannot be stored. */
  putBestEffort(items: Item[]): Promise<void>;
  drop(ids: string[]): Promise<void>;
  isBeingStored(item: Item): boolean;
  /** Takes in a write that another browser tab made. */
  mirror(key: string, value: string | null): void;
}

/**
 * Records in memory and in storage. Each has a key of its own, so no stored value grows large and
 * two browser tabs never overwrite each other's records.
 */
export function openShelf<Item extends { id: string }>(
  storage: KeyValueStorage,
  prefix: string,
): Shelf<Item> {
  const store = createStore<ShelfState<Item>>(() => ({
    items: [],
    loaded: false,
    loadError: null,
  }));
  let loadPromise: Promise<void> | undefined;
  const beingStored = new Set<Item>();
  const all = (): Item[] => store.getState().items;

  function replace(ids: string[], items: Item[]): void {
    store.setState({ items: [...all().filter(({ id }) => !ids.includes(id)), ...items] });
  }

  async function readRecords(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const stored = (await storage.multiGet(keys)).flatMap(([, value]) => parse<Item>(value));
    store.setState({
      items: unionBy(all(), stored, ({ id }) => id),
      loaded: true,
      loadError: null,
    });
  }

  const shelf: Shelf<Item> = {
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
      let outcome = all().filter(({ id }) => ids.includes(id));
      items.forEach((item) => beingStored.add(item));
      replace(ids, items);
      try {
        await storage.multiSet(
          items.map((item) => [prefix + item.id, JSON.stringify({ format: FORMAT, item })]),
        );
        outcome = items;
      } finally {
        items.forEach((item) => beingStored.delete(item));
        const untouched = items.filter((item) => all().includes(item)).map(({ id }) => id);
        replace(
          untouched,
          outcome.filter(({ id }) => untouched.includes(id)),
        );
      }
    },

    putInMemory: (items) =>
      replace(
        items.map(({ id }) => id),
        items,
      ),
    putBestEffort: (items) => shelf.put(items).catch(() => shelf.putInMemory(items)),

    async drop(ids) {
      if (ids.length === 0) return;
      replace(ids, []);
      await storage.multiRemove(ids.map((id) => prefix + id));
    },

    mirror(key, value) {
      if (key.startsWith(prefix)) replace([key.slice(prefix.length)], parse<Item>(value));
    },
  };
  return shelf;
}

/** A record that cannot be read stays in storage, and doesn't keep the others from being sent. */
function parse<Item>(value: string | null): Item[] {
  try {
    const { format, item } = JSON.parse(value ?? '{}') as { format?: number; item: Item };
    return format === FORMAT ? [item] : [];
  } catch {
    return [];
  }
}
