import AsyncStorage from '@react-native-async-storage/async-storage';
import { filterAsync, noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useUser } from '../../api';
import { useDevice } from '../../device/device';
import type { PhotoSource } from '../../device/photo-source';

interface Draft<Values> {
  values?: Values;
  photos: string[];
}

/** `picking` marks the one draft that a photo recovered from Android's camera belongs to. */
type Stored<Values> = Draft<Values> & { picking?: true };

type Restored<Values> = Draft<Values> & { lostPhotos: boolean };

interface DraftStore {
  saveBeforePicking: () => Promise<void>;
  erase: () => Promise<void>;
}

/** Keeps a form through a reload or an ended app, and hands it back when the form next opens. */
export function useDraft<Values>(
  name: string,
  draft: Draft<Values> | null,
  restore: (draft: Restored<Values>) => void,
): DraftStore {
  const { photoSource } = useDevice();
  const key = `wayload.draft.${useUser().id}.${name}`;
  const [saving, setSaving] = useState(false);
  const onRestore = useEffectEvent(restore);
  const text = draft && JSON.stringify(draft);

  useEffect(() => {
    void readDraft<Values>(key, photoSource)
      .then((stored) => stored && onRestore(stored), noop)
      .finally(() => setSaving(true));
  }, [key, photoSource]);

  useEffect(() => {
    if (saving) void store(key, text);
  }, [saving, key, text]);

  return {
    saveBeforePicking: () => store(key, JSON.stringify({ photos: [], ...draft, picking: true })),
    erase() {
      setSaving(false);
      return store(key, null);
    },
  };
}

/** A form must work even where its draft cannot be kept. */
function store(key: string, text: string | null): Promise<void> {
  return (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)).catch(noop);
}

async function readDraft<Values>(
  key: string,
  source: PhotoSource,
): Promise<Restored<Values> | null> {
  const stored = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Stored<Values> | null;
  if (!stored) return null;

  const kept = await filterAsync(stored.photos, (photo) => source.exists(photo));
  const recovered = stored.picking ? await recoverPhotos(source).catch(() => []) : [];
  return {
    values: stored.values,
    photos: [...kept, ...recovered],
    lostPhotos: kept.length < stored.photos.length,
  };
}

async function recoverPhotos(source: PhotoSource): Promise<string[]> {
  return Promise.all((await source.recover()).map((original) => source.shrink(original)));
}
