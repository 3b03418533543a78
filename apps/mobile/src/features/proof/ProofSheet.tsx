import { MAX_PHOTOS, siteNameOf, type Shipment, type Stop } from '@wayload/core';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FormTextField, Sheet } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { PhotoPicker } from '../photos/PhotoPicker';
import { loadOf } from '../shipment/cargo-words';
import { OutcomeChoice } from './OutcomeChoice';
import { SignatureField } from './SignatureField';
import type { ProofDraft } from './use-proof-draft';
import { useStopPhotos } from './use-stop-photos';

interface HandoverProps {
  shipment: Shipment;
  stop: Stop;
  draft: ProofDraft;
}

interface ProofSheetProps extends HandoverProps {
  photosOnly?: boolean;
  footer: ReactNode;
  onClose: () => void;
}

export function ProofSheet({
  photosOnly,
  footer,
  onClose,
  ...handover
}: ProofSheetProps): ReactElement {
  const { t } = useTranslation();
  const { stop, draft } = handover;
  const room = MAX_PHOTOS.stop - useStopPhotos(stop).photos.length;

  return (
    <Sheet
      visible
      title={t(`proof.title.${stop.kind}`)}
      subtitle={siteNameOf(stop)}
      footer={footer}
      onClose={onClose}
    >
      {draft.hasLostPhotos && <Banner tone="warning" message={t('photos.draft.lostPhotos')} />}
      {!photosOnly && <HandoverFields {...handover} />}
      {room > 0 && <PhotoPicker label={t('proof.papers')} max={room} {...draft.picking} />}
    </Sheet>
  );
}

function HandoverFields({ shipment, stop, draft: { form } }: HandoverProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const outcome = useController({ control, name: 'outcome' }).field;
  const signature = useController({ control, name: 'signature' }).field;
  const statement = joinDetails(
    shipment.ref,
    siteNameOf(stop),
    // With more stops, the booking doesn't say which goods belong to which.
    shipment.stops.length === 2 && loadOf(shipment, t),
    t(`proof.outcome.${outcome.value ?? 'complete'}`),
  );

  return (
    <>
      <OutcomeChoice value={outcome.value} onChange={outcome.onChange} />
      <FormTextField
        control={control}
        name="remarks"
        label={t('proof.remarks')}
        placeholder={t(`proof.prompt.${outcome.value ?? 'complete'}`)}
        optional
        multiline
      />
      <FormTextField
        control={control}
        name="signerName"
        label={t('proof.signerName')}
        optional
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <SignatureField
        path={signature.value ?? null}
        onChange={signature.onChange}
        statement={statement}
      />
    </>
  );
}
