import { useState } from 'react';
import { useDevice } from '../../device/device';
import type { PhotoOrigin } from '../../device/photo-source';

export interface Picking {
  photos: string[];
  onChange: (photos: string[]) => void;
  max: number;
  /** The last chance to save a draft: Android may end the app while its camera is open. */
  beforePicking?: () => Promise<void>;
  /** A form must wait with sending while photos are being prepared. */
  onPreparing?: (preparing: boolean) => void;
}

type Setback = 'noCamera' | 'unreadable' | 'tooMany';

interface PickingState {
  add: (origin: PhotoOrigin) => Promise<void>;
  preparing: boolean;
  setback: Setback | null;
}

export function usePicking({
  photos,
  onChange,
  max,
  beforePicking,
  onPreparing,
}: Picking): PickingState {
  const { photoSource } = useDevice();
  const [preparing, setPreparing] = useState(false);
  const [setback, setSetback] = useState<Setback | null>(null);
  const room = max - photos.length;

  function showPreparing(busy: boolean): void {
    setPreparing(busy);
    onPreparing?.(busy);
  }

  // One at a time, since each takes tens of megabytes while it is open.
  async function prepare(originals: string[]): Promise<void> {
    let all = photos;
    showPreparing(true);
    for (const original of originals) {
      try {
        all = [...all, await photoSource.shrink(original)];
        onChange(all);
      } catch {
        setSetback('unreadable');
      }
    }
    showPreparing(false);
  }

  async function add(origin: PhotoOrigin): Promise<void> {
    if (preparing) return;
    await beforePicking?.();
    const originals = await photoSource.pick(origin, room).catch(() => null);
    if (originals === null) return setSetback('unreadable');
    if (originals === 'denied') return setSetback('noCamera');

    setSetback(originals.length > room ? 'tooMany' : null);
    await prepare(originals.slice(0, room));
  }

  return { add, preparing, setback };
}
