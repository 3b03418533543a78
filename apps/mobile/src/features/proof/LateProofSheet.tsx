import type { Shipment, Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '../../ui';
import { useTripSteps } from '../trip/use-trip-steps';
import { ProofSheet } from './ProofSheet';
import { useProofDraft, type Evidence } from './use-proof-draft';

interface LateProofSheetProps {
  shipment: Shipment;
  stop: Stop;
  photosOnly: boolean;
  onClose: () => void;
}

/** Adds to a stop that is done, also after delivery. */
export function LateProofSheet({ onClose, ...sheet }: LateProofSheetProps): ReactElement {
  const { t } = useTranslation();
  const { record, addPhotos } = useTripSteps();
  const { stop } = sheet;
  const draft = useProofDraft(stop);

  async function add(evidence: Evidence): Promise<boolean> {
    const isStored = await (evidence.proof
      ? record(stop, 'done', evidence)
      : addPhotos(stop, evidence.photos));
    if (isStored) onClose();
    return isStored;
  }

  function leave(): void {
    onClose();
    if (draft.hasEntries) toast(t('proof.draftKept'));
  }

  return (
    <ProofSheet
      {...sheet}
      draft={draft}
      onClose={leave}
      footer={
        <Button
          label={t('common.save')}
          disabled={!draft.hasEntries}
          busy={draft.isBusy}
          onPress={() => draft.submit(add)}
        />
      }
    />
  );
}
