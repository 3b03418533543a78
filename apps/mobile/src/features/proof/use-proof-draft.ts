import {
  HANDOVER_OUTCOMES,
  proofSchema,
  proofUnlessBlank,
  type Proof,
  type Stop,
} from '@wayload/core';
import { useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useSchemaForm } from '../../api';
import { usePhotoDraft } from '../photos/use-photo-draft';
import type { Picking } from '../photos/use-picking';

export interface Evidence {
  proof: Proof | undefined;
  photos: string[];
}

export interface ProofDraft {
  form: UseFormReturn<z.input<typeof proofSchema>, unknown, Proof>;
  picking: Omit<Picking, 'max'>;
  hasEntries: boolean;
  hasLostPhotos: boolean;
  isBusy: boolean;
  /** Checks the draft and hands it to `store`. It is erased once that answers true. */
  submit: (store: (evidence: Evidence) => Promise<boolean>, onInvalid?: () => void) => void;
}

/** A stop's proof while it is being taken. It stays on the device until it is in the queue. */
export function useProofDraft(stop: Stop): ProofDraft {
  const outcome = HANDOVER_OUTCOMES.find((value) => value === stop.outcome) ?? 'complete';
  const form = useSchemaForm(proofSchema, {
    defaultValues: { outcome, signerName: '', signature: null, remarks: '' },
  });
  const values = useWatch({ control: form.control });
  const { isDirty, isSubmitting } = useFormState(form);
  const [photos, setPhotos] = useState<string[]>([]);
  const [hasLostPhotos, setLostPhotos] = useState(false);
  const [isPreparing, setPreparing] = useState(false);
  const hasEntries = isDirty || photos.length > 0;

  const photoDraft = usePhotoDraft(
    `proof.${stop.id}`,
    hasEntries ? { values, photos } : null,
    (draft) => {
      if (!isDirty) form.reset(draft.values, { keepDefaultValues: true });
      setPhotos(draft.photos);
      setLostPhotos(draft.lostPhotos);
    },
  );

  return {
    form,
    hasEntries,
    hasLostPhotos,
    isBusy: isPreparing || isSubmitting,
    picking: {
      photos,
      beforePicking: photoDraft.saveBeforePicking,
      onPreparing: setPreparing,
      onChange(chosen) {
        setPhotos(chosen);
        setLostPhotos(false);
      },
    },
    submit: (store, onInvalid) =>
      void form.handleSubmit(async (proof) => {
        // An unchanged form only repeats the recorded outcome, which a signed stop would refuse.
        const changedProof = isDirty ? proofUnlessBlank(proof) : undefined;
        if (await store({ proof: changedProof, photos })) await photoDraft.erase();
      }, onInvalid)(),
  };
}
