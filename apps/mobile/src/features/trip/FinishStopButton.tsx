import { isLastOpen, type Shipment, type Stop } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, confirm } from '../../ui';
import { ProofSheet } from '../proof/ProofSheet';
import { useProofDraft, type Evidence } from '../proof/use-proof-draft';
import { useTripSteps } from './use-trip-steps';

/** Loaded or Unloaded, with whatever proof has been taken. The last stop is final, so it asks first. */
export function FinishStopButton({ trip, stop }: { trip: Shipment; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const { record, justStepped } = useTripSteps();
  const draft = useProofDraft(stop);
  const [isTakingProof, setTakingProof] = useState(false);

  async function finish(evidence: Evidence): Promise<boolean> {
    const isMeant =
      !isLastOpen(stop, trip.stops) ||
      (await confirm({
        title: t('trip.lastStop.title'),
        message: t('trip.lastStop.message', { ref: trip.ref }),
        confirmLabel: t('trip.lastStop.confirm'),
        cancelLabel: t('trip.lastStop.cancel'),
      }));
    return isMeant && record(stop, 'done', evidence);
  }

  const isRefused = draft.form.getValues('outcome') === 'refused';
  const button = (
    <Button
      size="large"
      icon="check"
      label={t(isRefused ? 'proof.recordRefusal' : `trip.finish.${stop.kind}`)}
      disabled={justStepped}
      busy={draft.isBusy}
      onPress={() => draft.submit(finish, () => setTakingProof(true))}
    />
  );

  return (
    <>
      {button}
      {draft.hasLostPhotos && <Banner tone="warning" message={t('photos.draft.lostPhotos')} />}
      <Button
        variant="soft"
        icon={draft.hasEntries ? 'check-circle' : 'edit-2'}
        label={t(draft.hasEntries ? 'proof.review' : 'proof.add')}
        onPress={() => setTakingProof(true)}
      />
      {isTakingProof && (
        <ProofSheet
          shipment={trip}
          stop={stop}
          draft={draft}
          footer={button}
          onClose={() => setTakingProof(false)}
        />
      )}
    </>
  );
}
