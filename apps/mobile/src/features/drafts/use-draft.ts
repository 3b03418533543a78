import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useUser } from '../../api';

export interface Draft<Value> {
  /** The value that was in storage on mount. */
  restored: Value | null;
  /** For use as the form's React key, so that `discard` resets the form. */
  discardCount: number;
  save: (value: Value) => Promise<void>;
  erase: () => Promise<void>;
  /** Erases the stored value and clears `restored`. */
  discard: () => void;
}

interface LoadedDraft<Value> extends Pick<Draft<Value>, 'restored' | 'discardCount'> {
  storageKey: string;
}

/**
 * Persists an unfinished form on this device, per user and workspace. Returns undefined until the
 * stored value is read and `onRestore` has settled. Storage errors never block the form.
 */
export function useDraft<Value>(
  name: string,
  onRestore: (value: Value) => void | Promise<void>,
): Draft<Value> | undefined {
  const user = useUser();
  const storageKey = `wayload.draft.${user.id}.${user.workspaceId}.${name}`;
  const [loaded, setLoaded] = useState<LoadedDraft<Value>>();
  const handleRestore = useEffectEvent(onRestore);

  useEffect(() => {
    async function restoreValue(): Promise<Value | null> {
      const value = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null') as Value | null;
      if (value !== null) await handleRestore(value);
      return value;
    }
    void restoreValue()
      .catch(() => null)
      .then((restored) => setLoaded({ storageKey, restored, discardCount: 0 }));
  }, [storageKey]);

  return useMemo(() => {
    if (loaded?.storageKey !== storageKey) return undefined;
    const { restored, discardCount } = loaded;
    const erase = (): Promise<void> => AsyncStorage.removeItem(storageKey).catch(noop);
    return {
      restored,
      discardCount,
      save: (value) => AsyncStorage.setItem(storageKey, JSON.stringify(value)).catch(noop),
      erase,
      discard() {
        void erase();
        setLoaded({ storageKey, restored: null, discardCount: discardCount + 1 });
      },
    };
  }, [loaded, storageKey]);
}
