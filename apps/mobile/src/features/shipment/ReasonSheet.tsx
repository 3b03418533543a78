import { reasonedDecisionSchema, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useSchemaForm } from '../../api';
import { Button, FormTextField, Sheet, Text, toast } from '../../ui';
import { RefusalBanner } from './RefusalBanner';

const reasonSchema = reasonedDecisionSchema.pick({ reason: true });

const ENDPOINTS = {
  cancel: 'cancelShipment',
  reject: 'rejectShipment',
  abandon: 'abandonTrip',
} as const;

export type FinalDecision = keyof typeof ENDPOINTS;

interface ReasonSheetProps {
  decision: FinalDecision;
  /** As it was when the sheet opened, since the sheet hides any later change. */
  shipment: Pick<Shipment, 'id' | 'ref' | 'version'>;
  visible: boolean;
  onClose: () => void;
  onReload: () => void;
}

export function ReasonSheet({
  decision,
  shipment: { id, ref, version },
  visible,
  onClose,
  onReload,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(reasonSchema, { defaultValues: { reason: '' } });
  const sending = useApiMutation(ENDPOINTS[decision]);

  function close(): void {
    if (sending.isError) sending.reset();
    onClose();
  }

  const send = form.handleSubmit(({ reason }) =>
    sending.mutate(
      { params: { id }, input: { version, reason } },
      {
        onSuccess() {
          onClose();
          toast(t(`shipment.${decision}.done`));
        },
      },
    ),
  );

  return (
    <Sheet
      visible={visible}
      title={t(`shipment.${decision}.title`, { ref })}
      subtitle={t('shipment.reason.final')}
      onClose={close}
      footer={
        <>
          <Button variant="outline" label={t('common.back')} onPress={close} />
          <Button
            label={t(`shipment.${decision}.confirm`)}
            busy={sending.isPending}
            onPress={send}
          />
        </>
      }
    >
      {decision === 'abandon' && <Text color="secondary">{t('shipment.abandon.effect')}</Text>}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('shipment.reason.label')}
        hint={t('shipment.reason.hint')}
        multiline
        autoFocus
      />
      <RefusalBanner
        error={sending.error}
        onReload={() => {
          close();
          onReload();
        }}
      />
    </Sheet>
  );
}
