import { filterAsync } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../device/device';
import type { PhotoSource } from '../../device/photo-source';
import { useDraft } from '../drafts/use-draft';

interface DraftContent<Values> {
  values?: Values;
  photos: string[];
}

/** `picking` marks the one draft that a photo recovered from Android's camera belongs to. */
type StoredContent<Values> = DraftContent<Values> & { picking?: true };

type RestoredContent<Values> = DraftContent<Values> & { lostPhotos: boolean };

interface PhotoDraft {
  saveBeforePicking: () => Promise<void>;
  /** Also stops saving, since the form still holds its content. */
  erase: () => Promise<void>;
}

/** `useDraft` for a form with photos: saves `content` on change, and checks the files on restore. */
export function usePhotoDraft<Values>(
  name: string,
  content: DraftContent<Values> | null,
  onRestore: (restored: RestoredContent<Values>) => void,
): PhotoDraft {
  const { photoSource } = useDevice();
  const [isErased, setIsErased] = useState(false);
  const draft = useDraft<StoredContent<Values>>(name, async (stored) =>
    onRestore(await restoreContent(stored, photoSource)),
  );

  const serializedContent = JSON.stringify(content);
  const saveContent = useEffectEvent(() => (content ? draft?.save(content) : draft?.erase()));
  useEffect(() => {
    if (!isErased) void saveContent();
  }, [draft, isErased, serializedContent]);

  return {
    async saveBeforePicking() {
      await draft?.save({ photos: [], ...content, picking: true });
    },
    async erase() {
      setIsErased(true);
      await draft?.erase();
    },
  };
}

async function restoreContent<Values>(
  { values, photos, picking }: StoredContent<Values>,
  source: PhotoSource,
): Promise<RestoredContent<Values>> {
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
