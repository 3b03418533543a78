import {
  isLastOpen,
  proofSchema,
  proofUnlessBlank,
  readStopTime,
  say,
  siteNameOf,
  toWallClock,
  type Shipment,
  type Stop,
  type StopEvent,
} from '@wayload/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApiMutation, useSchemaForm } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { Banner, confirm, DateTimeField, FormTextField, toast } from '../../ui';
import { SaveSheet } from '../../ui/SaveSheet';
import { OutcomeChoice } from '../proof/OutcomeChoice';

const typedEventSchema = proofSchema.extend({ wallClock: z.string() });

interface StopEventSheetProps {
  title: string;
  type: StopEvent['type'];
  shipment: Shipment;
  stop: Stop;
  onClose: () => void;
}

export function StopEventSheet({
  title,
  type,
  shipment,
  stop,
  onClose,
}: StopEventSheetProps): ReactElement {
  const { t } = useTranslation();
  const recording = useApiMutation('recordStopEvent');
  const form = useSchemaForm(typedEventSchema, {
    defaultValues: {
      wallClock: toWallClock(new Date(), stop.timeZone),
      outcome: 'complete',
      remarks: '',
    },
  });
  const { control } = form;
  const time = useController({ control, name: 'wallClock' });
  const outcome = useController({ control, name: 'outcome' }).field;
  const isBackdated = time.fieldState.isDirty;

  const submission = useSubmit(form, async ({ wallClock, ...proof }) => {
    const at = isBackdated
      ? readStopTime(wallClock, stop, shipment, new Date().toISOString())
      : { value: undefined };
    if ('flaw' in at) return form.setError('wallClock', { message: say(t, at.flaw) });

    await recording.mutateAsync({
      params: { id: shipment.id, stopId: stop.id },
      input: { type, at: at.value, proof: proofUnlessBlank(proof) },
    });
    onClose();
    toast(t('shipment.record.done'));
  });

  async function leave(): Promise<void> {
    const isMeant =
      !form.getValues('remarks') ||
      (await confirm({
        title: t('photos.draft.discardTitle'),
        message: t('photos.draft.discardMessage'),
        confirmLabel: t('photos.draft.discard'),
        cancelLabel: t('photos.draft.keep'),
        destructive: true,
      }));
    if (isMeant) onClose();
  }

  return (
    <SaveSheet
      visible
      title={title}
      subtitle={siteNameOf(stop)}
      submitLabel={t('shipment.record.confirm')}
      onClose={() => void leave()}
      {...submission}
    >
      <DateTimeField
        label={t('shipment.record.time')}
        hint={t('shipment.record.timeHint')}
        value={time.field.value}
        onChange={time.field.onChange}
        error={time.fieldState.error?.message}
      />
      {type === 'done' && (
        <>
          <OutcomeChoice value={outcome.value} onChange={outcome.onChange} />
          <FormTextField
            control={control}
            name="remarks"
            label={t('proof.remarks')}
            optional
            multiline
          />
          {isLastOpen(stop, shipment.stops) && (
            <Banner tone="warning" message={t('trip.lastStop.message', { ref: shipment.ref })} />
          )}
        </>
      )}
    </SaveSheet>
  );
}
