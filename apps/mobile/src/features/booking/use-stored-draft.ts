import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { toast } from '../../ui';

export interface StoredDraft<Draft> {
  /** What was stored when the screen opened. */
  restored: Draft | null;
  /** Rises with each discarding, as a key for the form to start afresh by. */
  round: number;
  keep: (draft: Draft) => void;
  /** After a save. */
  erase: () => void;
  discard: () => void;
}

/** An unfinished form on this device, undefined while it is read. Full storage never stops a booking. */
export function useStoredDraft<Draft>(name: string): StoredDraft<Draft> | undefined {
  const { t } = useTranslation();
  const { id, workspaceId } = useMember();
  const key = `wayload.draft.${id}.${workspaceId}.${name}`;
  const [opening, setOpening] = useState<{ restored: Draft | null; round: number }>();

  useEffect(() => {
    void AsyncStorage.getItem(key)
      .then((text) => JSON.parse(text ?? 'null') as Draft | null)
      .catch(() => null)
      .then((restored) => setOpening({ restored, round: 0 }));
  }, [key]);

  useEffect(() => {
    if (opening?.restored) toast(t('booking.draft.restored'));
  }, [opening, t]);

  const erase = (): void => void AsyncStorage.removeItem(key).catch(noop);
  return (
    opening && {
      ...opening,
      keep: (draft) => void AsyncStorage.setItem(key, JSON.stringify(draft)).catch(noop),
      erase,
      discard() {
        erase();
        setOpening({ restored: null, round: opening.round + 1 });
      },
    }
  );
}
