import { filterAsync } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../device/device';
import type { PhotoSource } from '../../device/photo-source';
import { useDraft } from '../drafts/use-draft';

interface Entries<Values> {
  values?: Values;
  photos: string[];
}

/** `picking` marks the one draft that a photo recovered from Android's camera belongs to. */
type StoredEntries<Values> = Entries<Values> & { picking?: true };

type RestoredEntries<Values> = Entries<Values> & { lostPhotos: boolean };

interface PhotoDraft {
  saveBeforePicking: () => Promise<void>;
  /** Also stops saving, since the form still holds its entries. */
  erase: () => Promise<void>;
}

/** `useDraft` for a form with photos: saves `entries` on change, and checks the files on restore. */
export function usePhotoDraft<Values>(
  name: string,
  entries: Entries<Values> | null,
  onRestore: (restored: RestoredEntries<Values>) => void,
): PhotoDraft {
  const { photoSource } = useDevice();
  const [isErased, setIsErased] = useState(false);
  const draft = useDraft<StoredEntries<Values>>(name, async (stored) =>
    onRestore(await restoreEntries(stored, photoSource)),
  );

  const serializedEntries = JSON.stringify(entries);
  const saveEntries = useEffectEvent(() => (entries ? draft?.save(entries) : draft?.erase()));
  useEffect(() => {
    if (!isErased) void saveEntries();
  }, [draft, isErased, serializedEntries]);

  return {
    async saveBeforePicking() {
      await draft?.save({ photos: [], ...entries, picking: true });
    },
    async erase() {
      setIsErased(true);
      await draft?.erase();
    },
  };
}

async function restoreEntries<Values>(
  { values, photos, picking }: StoredEntries<Values>,
  source: PhotoSource,
): Promise<RestoredEntries<Values>> {
  const existingPhotos = await filterAsync(photos, (photo) => source.exists(photo));
  const recoveredPhotos = picking ? await recoverPhotos(source).catch(() => []) : [];
  return {
    values,
    photos: [...existingPhotos, ...recoveredPhotos],
    lostPhotos: existingPhotos.length < photos.length,
  };
}

async function recoverPhotos(source: PhotoSource): Promise<string[]> {
  return Promise.all((await source.recover()).map((original) => source.shrink(original)));
}
